import type { LocalDate } from "@hapjang/contracts/primitives";
import { maxBy, orderBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";

import type { Badge, BadgeForecast } from "../../models/badges";
import type { DayStat } from "../../models/records";
import { getDayStat } from "../records/dayStats";
import { computeStreak, hasPractice } from "../records/streaks";
import { addDays, listDatesEndingAt } from "../time/localDates";
import { BADGE_RULES } from "./badgeRules";
import { findNextHolidayDate } from "./holidays";

const PACE_DAY_COUNT = 14;
const MAX_FORECAST_DAY_COUNT = 3650;

/** Lists the days that set the pace. Days before the first record would understate it. */
function listRecentStats(dayStats: DayStat[], today: LocalDate): DayStat[] {
  const firstDate = dayStats[0]?.date ?? today;
  return listDatesEndingAt(today, PACE_DAY_COUNT)
    .filter((date) => date >= firstDate)
    .map((date) => getDayStat(dayStats, date));
}

export function forecastBadges(
  badges: Badge[],
  dayStats: DayStat[],
  today: LocalDate,
): BadgeForecast[] {
  const recentStats = listRecentStats(dayStats, today);
  const todayStat = getDayStat(dayStats, today);

  /** Today is the first of the remaining days, unless it has already been counted. */
  function getLastDate(remainingDayCount: number, isTodayCounted: boolean): LocalDate {
    return addDays(today, isTodayCounted ? remainingDayCount : remainingDayCount - 1);
  }

  function forecastLockedBadge(badge: Badge): BadgeForecast {
    const { metric, threshold } = BADGE_RULES[badge.key];
    switch (metric.kind) {
      case "total": {
        const recentTotal = sumBy(recentStats, metric.measureDay);
        const remaining = threshold - badge.progress;
        const dayCount = Math.ceil((remaining * recentStats.length) / recentTotal);
        if (recentTotal === 0 || dayCount > MAX_FORECAST_DAY_COUNT) {
          return { ...badge, expectedDate: null };
        }
        return { ...badge, expectedDate: getLastDate(dayCount, metric.measureDay(todayStat) > 0) };
      }
      case "streak": {
        const streak = computeStreak(dayStats, today, metric.isPracticeDay);
        const lastDate = getLastDate(threshold - streak, metric.isPracticeDay(todayStat));
        return { ...badge, progress: streak, expectedDate: streak > 0 ? lastDate : null };
      }
      case "holiday":
        return { ...badge, expectedDate: findNextHolidayDate(metric.holiday, today) };
      case "daily":
      case "session":
        // No day so far has earned the badge, so more days like them will not.
        return { ...badge, expectedDate: null };
    }
  }

  return badges.map((badge) =>
    badge.earnedAt ? { ...badge, expectedDate: null } : forecastLockedBadge(badge),
  );
}

export function getCompletedFraction({ progress, threshold }: Badge): number {
  return progress / threshold;
}

/**
 * Returns the locked badge that is due first or, with no recent practice, the one nearest to
 * complete. Returns `undefined` when none is locked.
 */
export function findNextBadge(
  forecasts: BadgeForecast[],
  dayStats: DayStat[],
  today: LocalDate,
): BadgeForecast | undefined {
  const lockedBadges = forecasts.filter((badge) => !badge.earnedAt);
  const [firstDueBadge] = orderBy(
    lockedBadges.filter((badge) => badge.expectedDate),
    ["expectedDate", getCompletedFraction],
    ["asc", "desc"],
  );
  const hasRecentPractice = listRecentStats(dayStats, today).some(hasPractice);
  return hasRecentPractice && firstDueBadge
    ? firstDueBadge
    : maxBy(lockedBadges, getCompletedFraction);
}
