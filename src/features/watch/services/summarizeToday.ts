import type { LocalDate } from "@hapjang/contracts/primitives";
import type { MessageOfType } from "@hapjang/contracts/watchMessages";

import { computeDayStats, getDayStat, getDisplayedTarget } from "../../../core/records/dayStats";
import type { SessionRepository } from "../../../core/records/SessionRepository";
import { addDays } from "../../../core/time/localDates";

export function summarizeToday(
  sessionRepository: SessionRepository,
  date: LocalDate,
): MessageOfType<"contextUpdated">["today"] {
  // An overnight session that started yesterday adds to today's count.
  const yesterday = addDays(date, -1);
  const recentSessions = sessionRepository
    .listEntries()
    .map((entry) => entry.session)
    .filter((session) => session.kind !== "meditation" && session.startedAt >= yesterday);
  const bowSessions = recentSessions.filter((session) => session.kind === "bow");
  const dayStat = getDayStat(computeDayStats({ bowSessions, meditationSessions: [] }), date);
  return {
    date,
    bowCount: dayStat.bowCount,
    target: getDisplayedTarget(sessionRepository.getState(), dayStat),
    sessionIds: recentSessions.map((session) => session.id),
  };
}
