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

/** Despite `hourCycle`, Hermes can give `5:00 pm` on iOS and `24:05` on Android. */
function convertTo24Hour(hour: number, wallTime: string): number {
  if (!/[ap]m/i.test(wallTime)) {
    return hour % 24;
  }
  return (hour % 12) + (/pm/i.test(wallTime) ? 12 : 0);
}

/** On Hermes, `Date.getTimezoneOffset` keeps the time zone in which the process started. */
function getUtcOffsetMin(epochMs = Date.now()): number {
  const wallTime = getWallTimeFormat(getTimeZone()).format(epochMs);
  const [day, month = NaN, year = NaN, hour = NaN, minute] = wallTime.split(/\D+/).map(Number);
  const hourOfDay = convertTo24Hour(hour, wallTime);
  const wallTimeMin = Date.UTC(year, month - 1, day, hourOfDay, minute) / millisecondsInMinute;
  return wallTimeMin - Math.floor(epochMs / millisecondsInMinute);
}

export const systemClock: Clock = { getNowMs: () => Date.now(), getUtcOffsetMin, getTimeZone };
