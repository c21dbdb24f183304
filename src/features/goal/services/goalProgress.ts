import type { LocalDate } from "@hapjang/contracts/primitives";
import { sumBy } from "es-toolkit/math";

import { addDays, countDaysBetween, listDatesEndingAt } from "../../../core/time/localDates";
import type { PracticeGoal } from "../../../models/practiceGoal";
import type { DayStat } from "../../../models/records";

export interface GoalDay {
  date: LocalDate;
  bowCount: number;
  /** `current` is today before its count is met. `unreached` is later, or cut off by `stopDate`. */
  status: "met" | "missed" | "current" | "unreached";
}

export interface GoalProgress {
  goal: PracticeGoal;
  status: "upcoming" | "active" | "completed" | "ended";
  endDate: LocalDate;
  /** Today's position, where `startDate` is 1. */
  dayNumber: number;
  days: GoalDay[];
  metDayCount: number;
  totalBowCount: number;
}

export function getGoalEndDate({
  startDate,
  dayCount,
}: Pick<PracticeGoal, "startDate" | "dayCount">): LocalDate {
  return addDays(startDate, dayCount - 1);
}

export function isGoalOpen({ status }: GoalProgress): boolean {
  return status === "upcoming" || status === "active";
}

function evaluateDay(
  goal: PracticeGoal,
  date: LocalDate,
  bowCount: number,
  today: LocalDate,
): GoalDay {
  const lastCountedDate = goal.stopDate ?? today;
  if (date > lastCountedDate) {
    return { date, bowCount: 0, status: "unreached" };
  }
  if (bowCount >= goal.dailyBowCount) {
    return { date, bowCount, status: "met" };
  }
  if (date < lastCountedDate) {
    return { date, bowCount, status: "missed" };
  }
  return { date, bowCount, status: goal.stopDate ? "unreached" : "current" };
}

/** A goal that runs to its end is completed if most of its days were met. */
function getStatus(
  goal: PracticeGoal,
  days: GoalDay[],
  metDayCount: number,
): GoalProgress["status"] {
  if (days.every(({ status }) => status === "met" || status === "missed")) {
    return metDayCount > goal.dayCount / 2 ? "completed" : "ended";
  }
  if (goal.stopDate) {
    return "ended";
  }
  return days.every(({ status }) => status === "unreached") ? "upcoming" : "active";
}

export function computeGoalProgress(
  goal: PracticeGoal,
  dayStats: DayStat[],
  today: LocalDate,
): GoalProgress {
  const endDate = getGoalEndDate(goal);
  const bowCountByDate = new Map(
    dayStats
      .filter(({ date }) => date >= goal.startDate && date <= endDate)
      .map(({ date, bowCount }) => [date, bowCount]),
  );
  const days = listDatesEndingAt(endDate, goal.dayCount).map((date) =>
    evaluateDay(goal, date, bowCountByDate.get(date) ?? 0, today),
  );
  const metDayCount = days.filter(({ status }) => status === "met").length;
  return {
    goal,
    status: getStatus(goal, days, metDayCount),
    endDate,
    dayNumber: countDaysBetween(goal.startDate, today) + 1,
    days,
    metDayCount,
    totalBowCount: sumBy(days, (day) => day.bowCount),
  };
}
