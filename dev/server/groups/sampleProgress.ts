import type { DailyProgress } from "@hapjang/contracts/api/progress";

const NO_PRACTICE: DailyProgress = { bowCount: 0, meditationMin: 0, targetMet: false };
const PARTIAL_PRACTICE: DailyProgress = { bowCount: 54, meditationMin: 5, targetMet: false };
export const FULL_PRACTICE: DailyProgress = { bowCount: 108, meditationMin: 15, targetMet: true };

/** Each member skips a day at a different interval, so that streaks differ. */
export function getPastProgress(memberIndex: number, epochDay: number): DailyProgress {
  const skipIntervalDays = 13 + ((memberIndex * 7) % 31);
  return (epochDay + memberIndex) % skipIntervalDays === 0 ? NO_PRACTICE : FULL_PRACTICE;
}

/** Two of every five members have not finished today. */
export function getTodayProgress(memberIndex: number, epochDay: number): DailyProgress {
  switch ((memberIndex * 2 + epochDay) % 5) {
    case 0:
      return NO_PRACTICE;
    case 1:
      return PARTIAL_PRACTICE;
    default:
      return FULL_PRACTICE;
  }
}
