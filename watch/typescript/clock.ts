export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The time of one event. Every field is an integer. */
export interface ClockReading {
  /** Wall-clock time. It dates a session and never measures a duration. */
  epochMs: number;
  /** Time since boot, including sleep. */
  monotonicMs: number;
  utcOffsetMin: number;
}

/** Returns the local calendar date: `2027-03-10`. */
export function formatLocalDate(epochMs: number, utcOffsetMin: number): string {
  return formatOffsetDateTime(epochMs, utcOffsetMin).slice(0, "yyyy-MM-dd".length);
}

/** Returns the local time in whole seconds with its UTC offset: `2027-03-10T05:00:00+09:00`. */
export function formatOffsetDateTime(epochMs: number, utcOffsetMin: number): string {
  const localDateTime = new Date(epochMs + utcOffsetMin * MINUTE_MS)
    .toISOString()
    .slice(0, "yyyy-MM-ddTHH:mm:ss".length);
  const sign = utcOffsetMin < 0 ? "-" : "+";
  const hours = String(Math.floor(Math.abs(utcOffsetMin) / 60)).padStart(2, "0");
  const minutes = String(Math.abs(utcOffsetMin) % 60).padStart(2, "0");
  return `${localDateTime}${sign}${hours}:${minutes}`;
}
