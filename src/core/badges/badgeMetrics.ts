import type { PracticeSession } from "@hapjang/contracts/sessions";

import type { DayStat } from "../../models/records";
import { hasPractice } from "../records/streaks";
import { countDaysBetween } from "../time/localDates";
import { type HolidayKey, isHoliday } from "./holidays";

/** A quantity that practice raises. A badge is earned when its metric first reaches a threshold. */
export type BadgeMetric = { unit: "bows" | "days" | "seconds" | "sessions" } & (
  | { kind: "session"; measureSession(session: PracticeSession): number }
  | { kind: "daily" | "total"; measureDay(dayStat: DayStat): number }
  | { kind: "streak"; isPracticeDay(dayStat: DayStat): boolean }
  | { kind: "holiday"; holiday: HolidayKey }
);

export interface RecordedDay {
  dayStat: DayStat;
  /** The sessions that start on this day, in no defined order. */
  sessions: PracticeSession[];
  /** The recorded day before this one, which need not be the day before. */
  previousDay: RecordedDay | undefined;
}

/** Returns the value of `metric` after a day, given its value after the previous recorded day. */
export function advanceMetric(
  metric: BadgeMetric,
  previousValue: number,
  { dayStat, sessions, previousDay }: RecordedDay,
): number {
  switch (metric.kind) {
    case "session":
      return sessions.reduce((max, session) => Math.max(max, metric.measureSession(session)), 0);
    case "daily":
      return metric.measureDay(dayStat);
    case "total":
      return previousValue + metric.measureDay(dayStat);
    case "streak":
      if (!metric.isPracticeDay(dayStat)) {
        return 0;
      }
      return previousDay && countDaysBetween(previousDay.dayStat.date, dayStat.date) === 1
        ? previousValue + 1
        : 1;
    case "holiday":
      return Number(isHoliday(metric.holiday, dayStat.date) && hasPractice(dayStat));
  }
}
