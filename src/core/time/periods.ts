import type { LocalDate } from "@hapjang/contracts/primitives";
import { daysInWeek } from "date-fns/constants";

import { addDays, getMonth, type LocalMonth } from "./localDates";
import { addMonths, getFirstDate, getLastDate, getWeekStart, getYear } from "./monthGrid";

export const PERIOD_UNITS = ["week", "month", "year"] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both ends are inclusive. */
export interface Period {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function getMonthPeriod(month: LocalMonth): Period {
  return { startDate: getFirstDate(month), endDate: getLastDate(month) };
}

/** Returns the week, month or year that is `periodsAgo` before the one that contains `today`. */
export function getPeriod(
  unit: PeriodUnit,
  periodsAgo: number,
  today: LocalDate,
  weekStartsOn: number,
): Period {
  switch (unit) {
    case "week": {
      const startDate = addDays(getWeekStart(today, weekStartsOn), -periodsAgo * daysInWeek);
      return { startDate, endDate: addDays(startDate, daysInWeek - 1) };
    }
    case "month":
      return getMonthPeriod(addMonths(getMonth(today), -periodsAgo));
    case "year": {
      const year = getYear(today) - periodsAgo;
      return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
    }
  }
}
