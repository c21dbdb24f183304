import type { LocalDate } from "@hapjang/contracts/primitives";
import { daysInWeek, monthsInYear } from "date-fns/constants";
import { chunk } from "es-toolkit/array";
import { range } from "es-toolkit/math";

import { addDays, countDaysBetween, getMonth, type LocalMonth } from "./localDates";

export function getFirstDate(month: LocalMonth): LocalDate {
  return `${month}-01`;
}

export function getLastDate(month: LocalMonth): LocalDate {
  return addDays(getFirstDate(addMonths(month, 1)), -1);
}

export function getYear(dateOrMonth: LocalDate | LocalMonth): number {
  return Number(dateOrMonth.slice(0, 4));
}

/** Counts the months since January of year 0, so that consecutive months differ by 1. */
export function getMonthIndex(month: LocalMonth): number {
  return getYear(month) * monthsInYear + Number(month.slice(5, 7)) - 1;
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const date = new Date(getFirstDate(month));
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** Returns the first date of the week that contains `date`. A `weekStartsOn` of 0 is Sunday. */
export function getWeekStart(date: LocalDate, weekStartsOn: number): LocalDate {
  const columnIndex = (new Date(date).getUTCDay() - weekStartsOn + daysInWeek) % daysInWeek;
  return addDays(date, -columnIndex);
}

/** Returns one row of seven cells for each week of `month`. Cells outside `month` are `null`. */
export function listMonthWeeks(month: LocalMonth, weekStartsOn: number): (LocalDate | null)[][] {
  const startDate = getWeekStart(getFirstDate(month), weekStartsOn);
  const rowCount = Math.ceil((countDaysBetween(startDate, getLastDate(month)) + 1) / daysInWeek);
  const cells = range(rowCount * daysInWeek)
    .map((index) => addDays(startDate, index))
    .map((date) => (getMonth(date) === month ? date : null));
  return chunk(cells, daysInWeek);
}
