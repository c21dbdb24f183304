import type { LocalDate } from "@hapjang/contracts/primitives";

import { addDays, countDaysBetween } from "./localDates";
// Written by scripts/generateLunarTable.mts.
import lunarTable from "./lunarTable.json";

interface LunarDate {
  month: number;
  day: number;
  /** A leap month repeats the number of the month before it. */
  isLeapMonth: boolean;
}

/** Returns `date` in the Korean lunar calendar, or `null` outside the bundled table. */
export function getLunarDate(date: LocalDate): LunarDate | null {
  const lunarMonth = lunarTable.months.findLast(({ startDate }) => startDate <= date);
  if (!lunarMonth || date > lunarTable.lastDate) {
    return null;
  }
  const { startDate, month, isLeapMonth } = lunarMonth;
  return { month, day: countDaysBetween(startDate, date) + 1, isLeapMonth };
}

/** Lists the dates of `day` in each regular (not leap) lunar `month`, oldest first. */
export function listDatesOfLunarDay(month: number, day: number): LocalDate[] {
  return lunarTable.months
    .filter((lunarMonth) => lunarMonth.month === month && !lunarMonth.isLeapMonth)
    .map(({ startDate }) => addDays(startDate, day - 1));
}

/** Lists the dates of a solar term in Korea, oldest first. */
export function listDatesOfSolarTerm(term: keyof typeof lunarTable.solarTerms): LocalDate[] {
  return lunarTable.solarTerms[term];
}
