import { getTimeZone } from "react-native-localize";

import type { Clock } from "../Clock";

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getUtcOffsetMin: (epochMs = Date.now()) => -new Date(epochMs).getTimezoneOffset(),
  getTimeZone,
};
