import type { LocalDate } from "@hapjang/contracts/primitives";

import type { DayStat } from "../../models/records";
import { addDays, countDaysBetween } from "../time/localDates";

export function hasBows(dayStat: DayStat): boolean {
  return dayStat.bowCount > 0;
}

export function hasMeditation(dayStat: DayStat): boolean {
  return dayStat.meditationSec > 0;
}

export function hasPractice(dayStat: DayStat): boolean {
  return hasBows(dayStat) || hasMeditation(dayStat);
}

/** Counts the consecutive practice days that end today, or yesterday while today has none. */
export function computeStreak(
  dayStats: DayStat[],
  today: LocalDate,
  isPracticeDay = hasBows,
): number {
  // After a flight west, the last session can be dated tomorrow.
  const tomorrow = addDays(today, 1);
  const practiceDays = dayStats.filter(
    (dayStat) => dayStat.date <= tomorrow && isPracticeDay(dayStat),
  );
  let streak = 0;
  let laterDate = today;
  for (const { date } of practiceDays.reverse()) {
    if (countDaysBetween(date, laterDate) > 1) {
      break;
    }
    streak += 1;
    laterDate = date;
  }
  return streak;
}
