import type { LocalDate, OffsetDateTime } from "@hapjang/contracts/primitives";
import {
  millisecondsInMinute,
  millisecondsInSecond,
  secondsInHour,
  secondsInMinute,
} from "date-fns/constants";

import type { Clock } from "../platform/Clock";

/** A time of day on a 24-hour clock: `05:30`. */
export type LocalTime = string;

export function formatOffsetDateTime(epochMs: number, utcOffsetMin: number): OffsetDateTime {
  const offsetMs = utcOffsetMin * millisecondsInMinute;
  const localDateTime = new Date(epochMs + offsetMs).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${localDateTime}${offsetMs < 0 ? "-" : "+"}${offset}`;
}

/** The result keeps the UTC offset of `dateTime`. */
export function addSeconds(dateTime: OffsetDateTime, durationSec: number): OffsetDateTime {
  const epochMs = Date.parse(dateTime);
  const wallTimeMs = Date.parse(`${dateTime.slice(0, 19)}Z`);
  const utcOffsetMin = (wallTimeMs - epochMs) / millisecondsInMinute;
  return formatOffsetDateTime(epochMs + durationSec * millisecondsInSecond, utcOffsetMin);
}

/** Returns the date where `dateTime` happened, wherever the phone is now. */
export function getLocalDate(dateTime: OffsetDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getLocalTime(dateTime: OffsetDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

export function getCurrentDateTime(clock: Clock): OffsetDateTime {
  return formatOffsetDateTime(clock.getNowMs(), clock.getUtcOffsetMin());
}

export function getCurrentDate(clock: Clock): LocalDate {
  return getLocalDate(getCurrentDateTime(clock));
}

/** Returns the moment at which the device's time zone reads `time` on `date`. */
export function resolveLocalTime(clock: Clock, date: LocalDate, time: LocalTime): OffsetDateTime {
  const wallTimeMs = Date.parse(`${date}T${time}:00Z`);
  // The first estimate can lie on the other side of a daylight saving change.
  const estimateMs = wallTimeMs - clock.getUtcOffsetMin(wallTimeMs) * millisecondsInMinute;
  const epochMs = wallTimeMs - clock.getUtcOffsetMin(estimateMs) * millisecondsInMinute;
  return formatOffsetDateTime(epochMs, clock.getUtcOffsetMin(epochMs));
}

/** Returns the seconds from local midnight to `dateTime`. */
export function getSecondOfDay(dateTime: OffsetDateTime): number {
  const hours = Number(dateTime.slice(11, 13));
  const minutes = Number(dateTime.slice(14, 16));
  const seconds = Number(dateTime.slice(17, 19));
  return hours * secondsInHour + minutes * secondsInMinute + seconds;
}
