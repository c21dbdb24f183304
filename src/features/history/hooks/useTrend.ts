import { range } from "es-toolkit/math";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { todayAtom } from "../../../atoms/deviceAtoms";
import { localeAtom } from "../../../atoms/preferenceAtoms";
import { dayStatsAtom } from "../../../atoms/recordAtoms";
import { computeTotals, selectDayStats } from "../../../core/records/trends";
import { getYear } from "../../../core/time/monthGrid";
import { getPeriod, type Period, type PeriodUnit } from "../../../core/time/periods";
import { useFormatters } from "../../../hooks/useFormatters";

const BAR_COUNT_BY_UNIT = { week: 12, month: 12, year: 6 };

/** Returns the selected period, and the page of periods that holds it, oldest first. */
export function useTrend(unit: PeriodUnit, selectedPeriodsAgo: number) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { weekStartsOn } = useAtomValue(localeAtom);
  const dayStats = useAtomValue(dayStatsAtom);
  const today = useAtomValue(todayAtom);

  function formatLabels({ startDate, endDate }: Period) {
    switch (unit) {
      case "week": {
        const start = formatDate(startDate, "monthDay");
        const label = t("history.trends.dateRange", {
          start,
          end: formatDate(endDate, "monthDay"),
        });
        const year = getYear(endDate);
        return {
          label: year === getYear(today) ? label : t("history.trends.withYear", { label, year }),
          axisLabel: start,
        };
      }
      case "month":
        return {
          label: formatDate(startDate, "yearMonth"),
          axisLabel: formatDate(startDate, "shortMonth"),
        };
      case "year":
        return { label: formatDate(startDate, "year"), axisLabel: String(getYear(startDate)) };
    }
  }

  function summarizePeriod(periodsAgo: number) {
    const period = getPeriod(unit, periodsAgo, today, weekStartsOn);
    return {
      ...period,
      ...formatLabels(period),
      periodsAgo,
      totals: computeTotals(selectDayStats(dayStats, period)),
    };
  }

  const barCount = BAR_COUNT_BY_UNIT[unit];
  const pageOffset = selectedPeriodsAgo - (selectedPeriodsAgo % barCount);
  const periods = range(pageOffset, pageOffset + barCount)
    .reverse()
    .map(summarizePeriod);
  return {
    periods,
    selectedPeriod: summarizePeriod(selectedPeriodsAgo),
    selectedIndex: periods.findIndex((period) => period.periodsAgo === selectedPeriodsAgo),
  };
}
