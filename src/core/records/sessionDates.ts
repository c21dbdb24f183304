import type { LocalDate } from "@hapjang/contracts/primitives";
import type { BowSession, PracticeSession } from "@hapjang/contracts/sessions";
import { secondsInDay, secondsInHour } from "date-fns/constants";

import { addDays } from "../time/localDates";
import { getLocalDate, getSecondOfDay } from "../time/offsetDateTimes";

const MIN_OVERNIGHT_SEC = secondsInHour;

interface DayShare {
  date: LocalDate;
  bowCount: number;
}

/**
 * A session belongs to the day it starts on. One that ends an hour or more after midnight shares
 * its count between both days in proportion to time.
 */
export function splitBowsByDate({ startedAt, durationSec, count }: BowSession): DayShare[] {
  const date = getLocalDate(startedAt);
  const secAfterMidnight = getSecondOfDay(startedAt) + durationSec - secondsInDay;
  if (secAfterMidnight < MIN_OVERNIGHT_SEC) {
    return [{ date, bowCount: count }];
  }
  const nextDayCount = Math.round((count * secAfterMidnight) / durationSec);
  return [
    { date, bowCount: count - nextDayCount },
    { date: addDays(date, 1), bowCount: nextDayCount },
  ];
}

/** Lists the dates whose totals include `session`. */
export function listSessionDates(session: PracticeSession): LocalDate[] {
  return session.kind === "bow"
    ? splitBowsByDate(session).map((share) => share.date)
    : [getLocalDate(session.startedAt)];
}
