import type { BADGE_KEYS_BY_CATEGORY } from "@hapjang/contracts/badgeKeys";
import type { LocalDate } from "@hapjang/contracts/primitives";

import { listDatesOfLunarDay, listDatesOfSolarTerm } from "../time/lunarCalendar";
import { getYear } from "../time/monthGrid";

export type HolidayKey = (typeof BADGE_KEYS_BY_CATEGORY.seasonal)[number];

/** New Year's Day has a fixed date, so it needs no table. */
const DATES_BY_HOLIDAY: Record<Exclude<HolidayKey, "new-year">, Set<LocalDate>> = {
  "lunar-new-year": new Set(listDatesOfLunarDay(1, 1)),
  "first-full-moon": new Set(listDatesOfLunarDay(1, 15)),
  "renunciation-day": new Set(listDatesOfLunarDay(2, 8)),
  "parinirvana-day": new Set(listDatesOfLunarDay(2, 15)),
  "buddhas-birthday": new Set(listDatesOfLunarDay(4, 8)),
  ullambana: new Set(listDatesOfLunarDay(7, 15)),
  chuseok: new Set(listDatesOfLunarDay(8, 15)),
  "bodhi-day": new Set(listDatesOfLunarDay(12, 8)),
  ipchun: new Set(listDatesOfSolarTerm("ipchun")),
  "winter-solstice": new Set(listDatesOfSolarTerm("winterSolstice")),
};

const ALL_TABLE_DATES = new Set(Object.values(DATES_BY_HOLIDAY).flatMap((dates) => [...dates]));

export function isHoliday(holiday: HolidayKey, date: LocalDate): boolean {
  return holiday === "new-year" ? date.endsWith("-01-01") : DATES_BY_HOLIDAY[holiday].has(date);
}

export function isAnyHoliday(date: LocalDate): boolean {
  return ALL_TABLE_DATES.has(date) || isHoliday("new-year", date);
}

/** Returns the first date of `holiday` on or after `date`, or `null` beyond the bundled table. */
export function findNextHolidayDate(holiday: HolidayKey, date: LocalDate): LocalDate | null {
  if (holiday === "new-year") {
    return isHoliday(holiday, date) ? date : `${getYear(date) + 1}-01-01`;
  }
  return [...DATES_BY_HOLIDAY[holiday]].find((holidayDate) => holidayDate >= date) ?? null;
}
