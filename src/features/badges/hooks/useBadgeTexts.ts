import type { LocalDate } from "@hapjang/contracts/primitives";
import { daysInWeek } from "date-fns/constants";
import { secondsToMinutes } from "date-fns/secondsToMinutes";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { todayAtom } from "../../../atoms/deviceAtoms";
import { BADGE_RULES } from "../../../core/badges/badgeRules";
import { joinPhrases } from "../../../core/i18n/joinPhrases";
import { countDaysBetween } from "../../../core/time/localDates";
import { getLocalDate } from "../../../core/time/offsetDateTimes";
import { useFormatters } from "../../../hooks/useFormatters";
import type { BadgeForecast } from "../../../models/badges";

/** A date further away than this needs its year. */
const MAX_DAYS_WITHOUT_YEAR = 364;

interface BadgeTexts {
  /** A few words: `Dec 9, 2026`, `3 days to go`. */
  caption: string;
  /** One line: `18 of 21 days · likely on Monday`. `null` when the rule is all there is to say. */
  summary: string | null;
}

export function useBadgeTexts(badge: BadgeForecast): BadgeTexts {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAtomValue(todayAtom);
  const { kind, unit: metricUnit } = BADGE_RULES[badge.key].metric;

  function describeDate(date: LocalDate) {
    const dayCount = countDaysBetween(today, date);
    const distantStyle = dayCount <= MAX_DAYS_WITHOUT_YEAR ? "monthDay" : "yearMonthDay";
    return {
      key: (["today", "tomorrow"] as const)[dayCount] ?? ("later" as const),
      date: formatDate(date, dayCount < daysInWeek ? "weekday" : distantStyle),
    };
  }

  if (badge.earnedAt) {
    const date = getLocalDate(badge.earnedAt);
    return {
      caption: formatDate(date, "compact"),
      summary: t("badges.detail.earnedOn", { date: formatDate(date, "yearMonthDay") }),
    };
  }

  const due = badge.expectedDate ? describeDate(badge.expectedDate) : null;
  if (kind === "holiday" && due) {
    const caption = t(`badges.due.${due.key}`, { date: due.date });
    return { caption, summary: t("badges.holidayHint", { due: caption }) };
  }
  if (metricUnit === "sessions" || badge.threshold === 1) {
    return { caption: t("badges.locked"), summary: null };
  }

  const unit = metricUnit === "seconds" ? "minutes" : metricUnit;
  const progress = unit === "minutes" ? secondsToMinutes(badge.progress) : badge.progress;
  const threshold = unit === "minutes" ? secondsToMinutes(badge.threshold) : badge.threshold;
  const progressText = t(`badges.progress.${unit}`, { progress, threshold });

  if (kind === "total" || kind === "streak") {
    return {
      caption: t(`badges.remaining.${unit}`, { count: threshold - progress }),
      summary: due
        ? joinPhrases([progressText, t(`badges.likely.${due.key}`, { date: due.date })])
        : progressText,
    };
  }
  return progress > 0
    ? {
        caption: t(`badges.best.${unit}`, { progress }),
        summary: t("badges.bestSoFar", { progress: progressText }),
      }
    : { caption: t("badges.locked"), summary: null };
}
