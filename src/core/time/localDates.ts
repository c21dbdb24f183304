// A `LocalDate` is computed as midnight UTC, so that no result depends on the device's time zone.
import type { LocalDate } from "@hapjang/contracts/primitives";
import { millisecondsInDay } from "date-fns/constants";

/** A calendar month: `2027-03`. */
export type LocalMonth = string;

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns the `dayCount` dates that end at `endDate`, oldest first. */
export function listDatesEndingAt(endDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(endDate, index + 1 - dayCount));
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}
