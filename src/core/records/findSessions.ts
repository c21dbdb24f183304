import type { LocalDate } from "@hapjang/contracts/primitives";
import type { PracticeSession } from "@hapjang/contracts/sessions";

import type { PracticeRecords } from "../../models/records";
import { addDays } from "../time/localDates";
import { getLocalDate } from "../time/offsetDateTimes";
import { compareSessions } from "./compareSessions";
import { listSessionDates } from "./sessionDates";
import { sliceByPeriod } from "./sliceByPeriod";

export function findSessionById(
  records: PracticeRecords,
  sessionId: string,
): PracticeSession | undefined {
  const hasId = (session: PracticeSession) => session.id === sessionId;
  return records.bowSessions.findLast(hasId) ?? records.meditationSessions.findLast(hasId);
}

/** Returns the sessions that count for `date`, oldest first. An overnight one counts for two dates. */
export function findSessionsByDate(records: PracticeRecords, date: LocalDate): PracticeSession[] {
  const period = { startDate: addDays(date, -1), endDate: date };
  return [records.bowSessions, records.meditationSessions]
    .flatMap((sessions: PracticeSession[]) =>
      sliceByPeriod(sessions, period, (session) => getLocalDate(session.startedAt)),
    )
    .filter((session) => listSessionDates(session).includes(date))
    .sort(compareSessions);
}
