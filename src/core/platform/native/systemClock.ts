import { millisecondsInMinute } from "date-fns/constants";
import { memoize } from "es-toolkit/function";
import { getTimeZone } from "react-native-localize";

import type { Clock } from "../Clock";

/** Formats as `10/03/2027, 05:00`. */
const getWallTimeFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat("en-GB", {
      timeZone,
      hourCycle: "h23",
      day: "numeric",
      month: "numeric",
      year: "numeric",
      hour: "numeric",
      minute: "numeric",
    }),
);

/** On Hermes, `Date.getTimezoneOffset` keeps the time zone in which the process started. */
function getUtcOffsetMin(epochMs = Date.now()): number {
  const wallTime = getWallTimeFormat(getTimeZone()).format(epochMs);
  const [day, month = NaN, year = NaN, hour, minute] = wallTime.split(/\D+/).map(Number);
  const wallTimeMin = Date.UTC(year, month - 1, day, hour, minute) / millisecondsInMinute;
  return wallTimeMin - Math.floor(epochMs / millisecondsInMinute);
}

export const systemClock: Clock = { getNowMs: () => Date.now(), getUtcOffsetMin, getTimeZone };
