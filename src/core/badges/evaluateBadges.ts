import type { SharedBadge } from "@hapjang/contracts/api/badges";
import { BADGE_KEYS } from "@hapjang/contracts/badgeKeys";
import type { LocalDate, OffsetDateTime } from "@hapjang/contracts/primitives";
import type { PracticeSession } from "@hapjang/contracts/sessions";

import type { Badge } from "../../models/badges";
import type { DayStat, PracticeRecords } from "../../models/records";
import { compareSessions } from "../records/compareSessions";
import { computeDayStats, getDayStat } from "../records/dayStats";
import { getLocalDate } from "../time/offsetDateTimes";
import { advanceMetric, type RecordedDay } from "./badgeMetrics";
import { BADGE_RULES, type BadgeRule, getBadgeCategory } from "./badgeRules";
import { isAnyHoliday } from "./holidays";

type RuleResult = Pick<Badge, "earnedAt" | "sessionId" | "progress">;

function listRecordedDays(records: PracticeRecords, dayStats: DayStat[]): RecordedDay[] {
  const dayByDate = new Map<LocalDate, RecordedDay>();
  let previousDay: RecordedDay | undefined;
  for (const dayStat of dayStats) {
    const day = { dayStat, sessions: [], previousDay };
    dayByDate.set(dayStat.date, day);
    previousDay = day;
  }
  for (const session of [...records.bowSessions, ...records.meditationSessions]) {
    dayByDate.get(getLocalDate(session.startedAt))?.sessions.push(session);
  }
  return [...dayByDate.values()];
}

/** Returns `day` as it would be if `sessions` were the only records. */
function rebuildDay(day: RecordedDay, sessions: PracticeSession[]): RecordedDay {
  const { date } = day.dayStat;
  const dayStats = computeDayStats({
    bowSessions: sessions.filter((session) => session.kind === "bow"),
    meditationSessions: sessions.filter((session) => session.kind === "meditation"),
  });
  return {
    ...day,
    dayStat: getDayStat(dayStats, date),
    sessions: sessions.filter((session) => getLocalDate(session.startedAt) === date),
  };
}

/** Returns the first moment of the session that lies on `date`. */
function getStartOnDate({ startedAt }: PracticeSession, date: LocalDate): OffsetDateTime {
  const midnight = `${date}T00:00:00`;
  const utcOffset = startedAt.slice(midnight.length);
  return getLocalDate(startedAt) === date ? startedAt : midnight + utcOffset;
}

/** Finds the first day that reaches `threshold`, then replays that day session by session. */
function evaluateRule({ metric, threshold }: BadgeRule, days: RecordedDay[]): RuleResult {
  let previousValue = 0;
  let maxValue = 0;

  for (const day of days) {
    const value = advanceMetric(metric, previousValue, day);
    if (value >= threshold) {
      // An overnight session of the previous day counts towards this one too.
      const previousSessions = day.previousDay?.sessions ?? [];
      const sessions = [...previousSessions, ...day.sessions].sort(compareSessions);
      for (const [index, session] of sessions.entries()) {
        const partialDay = rebuildDay(day, sessions.slice(0, index + 1));
        if (advanceMetric(metric, previousValue, partialDay) >= threshold) {
          const earnedAt = getStartOnDate(session, day.dayStat.date);
          return { earnedAt, sessionId: session.id, progress: threshold };
        }
      }
    }
    previousValue = value;
    maxValue = Math.max(maxValue, value);
  }
  return { earnedAt: null, sessionId: null, progress: maxValue };
}

/**
 * Returns every badge, earned or locked, in the order of `BADGE_KEYS`. Pass `dayStats` if they have
 * already been computed from `records`.
 */
export function evaluateBadges(
  records: PracticeRecords,
  sharedBadges: SharedBadge[],
  dayStats = computeDayStats(records),
): Badge[] {
  const days = listRecordedDays(records, dayStats);
  const holidayDays = days.filter(({ dayStat }) => isAnyHoliday(dayStat.date));

  return BADGE_KEYS.map((key) => {
    const rule = BADGE_RULES[key];
    const sharedBadge = sharedBadges.find((candidate) => candidate.key === key);
    const badge = {
      key,
      category: getBadgeCategory(key),
      threshold: rule.threshold,
      isShared: sharedBadge !== undefined,
      ...evaluateRule(rule, rule.metric.kind === "holiday" ? holidayDays : days),
    };
    return sharedBadge && sharedBadge.earnedAt !== badge.earnedAt
      ? { ...badge, earnedAt: sharedBadge.earnedAt, sessionId: null, progress: rule.threshold }
      : badge;
  });
}
