import { secondsInMinute } from "date-fns/constants";
import { sumBy } from "es-toolkit/math";

import type { DayStat } from "../../models/records";
import { countDaysBetween } from "../time/localDates";
import type { Period } from "../time/periods";
import { sliceByPeriod } from "./sliceByPeriod";
import { hasBows, hasPractice } from "./streaks";

export interface PracticeTotals {
  bowCount: number;
  /** The days with bows or meditation. */
  practiceDayCount: number;
  meditationMin: number;
}

export function computeTotals(dayStats: DayStat[]): PracticeTotals {
  return {
    bowCount: sumBy(dayStats, (dayStat) => dayStat.bowCount),
    practiceDayCount: dayStats.filter(hasPractice).length,
    meditationMin: Math.floor(
      sumBy(dayStats, (dayStat) => dayStat.meditationSec) / secondsInMinute,
    ),
  };
}

export function selectDayStats(dayStats: DayStat[], period: Period): DayStat[] {
  return sliceByPeriod(dayStats, period, (dayStat) => dayStat.date);
}

export function computeLongestStreak(dayStats: DayStat[]): number {
  let longestStreak = 0;
  let streak = 0;
  let previousDate;
  for (const { date } of dayStats.filter(hasBows)) {
    streak = previousDate && countDaysBetween(previousDate, date) === 1 ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
    previousDate = date;
  }
  return longestStreak;
}
