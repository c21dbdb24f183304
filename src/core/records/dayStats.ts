import { DEFAULT_BOW_TARGET } from "@hapjang/contracts/limits";
import type { LocalDate } from "@hapjang/contracts/primitives";
import { secondsInMinute } from "date-fns/constants";

import type { DayStat, PracticeRecords } from "../../models/records";
import { getLocalDate } from "../time/offsetDateTimes";
import { splitBowsByDate } from "./sessionDates";

function createEmptyDayStat(date: LocalDate): DayStat {
  return {
    date,
    bowCount: 0,
    minTarget: null,
    maxTarget: null,
    targetMet: false,
    meditationSec: 0,
    meditationMin: 0,
  };
}

/** Returns one statistic for each date that has a session, oldest first. */
export function computeDayStats({ bowSessions, meditationSessions }: PracticeRecords): DayStat[] {
  const dayStatByDate = new Map<LocalDate, DayStat>();

  function getOrCreateDayStat(date: LocalDate): DayStat {
    let dayStat = dayStatByDate.get(date);
    if (!dayStat) {
      dayStat = createEmptyDayStat(date);
      dayStatByDate.set(date, dayStat);
    }
    return dayStat;
  }

  for (const session of bowSessions) {
    const shares = splitBowsByDate(session);
    const isOvernightTargetMet = shares.length > 1 && session.count >= session.target;
    for (const { date, bowCount } of shares) {
      const dayStat = getOrCreateDayStat(date);
      dayStat.bowCount += bowCount;
      dayStat.minTarget = Math.min(dayStat.minTarget ?? Infinity, session.target);
      dayStat.maxTarget = Math.max(dayStat.maxTarget ?? 0, session.target);
      dayStat.targetMet ||= isOvernightTargetMet || dayStat.bowCount >= dayStat.minTarget;
    }
  }

  for (const session of meditationSessions) {
    const dayStat = getOrCreateDayStat(getLocalDate(session.startedAt));
    dayStat.meditationSec += session.actualSec;
    dayStat.meditationMin = Math.floor(dayStat.meditationSec / secondsInMinute);
  }

  return [...dayStatByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Returns zeros for a date without a session. Recent dates are found fastest. */
export function getDayStat(dayStats: DayStat[], date: LocalDate): DayStat {
  const dayStat = dayStats.findLast((candidate) => candidate.date <= date);
  return dayStat?.date === date ? dayStat : createEmptyDayStat(date);
}

/** Returns the day's largest target, or before any bow, the target that was last used. */
export function getDisplayedTarget(records: PracticeRecords, dayStat: DayStat): number {
  return dayStat.maxTarget ?? records.bowSessions.at(-1)?.target ?? DEFAULT_BOW_TARGET;
}
