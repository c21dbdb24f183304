import { minutesInHour, secondsInHour, secondsInMinute } from "date-fns/constants";
import type { TFunction } from "i18next";

function splitDuration(durationSec: number) {
  return {
    hours: Math.floor(durationSec / secondsInHour),
    minutes: Math.floor(durationSec / secondsInMinute) % minutesInHour,
    seconds: durationSec % secondsInMinute,
  };
}

/** Formats as `45 s`, `16 min` or `7 h 30 min`, rounded down. */
export function formatDurationWithUnits(durationSec: number, t: TFunction): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  if (hours > 0) {
    return minutes > 0
      ? t("history.duration.hoursMinutes", { hours, minutes })
      : t("history.duration.hours", { hours });
  }
  return minutes > 0
    ? t("history.duration.minutes", { minutes })
    : t("history.duration.seconds", { seconds });
}

/** Formats as `16:12` or `7:30:00`. */
export function formatClockDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const padField = (value: number) => String(value).padStart(2, "0");
  return hours > 0
    ? `${hours}:${padField(minutes)}:${padField(seconds)}`
    : `${minutes}:${padField(seconds)}`;
}
