import { useTranslation } from "react-i18next";

import { useFormatters } from "../../../hooks/useFormatters";
import type { GoalProgress } from "../services/goalProgress";

export function useGoalTexts({ goal, status, endDate, dayNumber, metDayCount }: GoalProgress) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { dayCount, dailyBowCount, startDate } = goal;
  return {
    statusText: t(`goal.status.${metDayCount === dayCount ? "fulfilled" : status}`, {
      dayNumber,
      dayCount,
      date: formatDate(startDate, "monthDay"),
    }),
    termsText: t("goal.terms", { count: dailyBowCount, dayCount }),
    metDaysText: t("goal.metDays", { metDayCount, dayCount }),
    dateRangeText: t("goal.dateRange", {
      startDate: formatDate(startDate, "yearMonthDay"),
      endDate: formatDate(goal.stopDate ?? endDate, "yearMonthDay"),
    }),
  };
}
