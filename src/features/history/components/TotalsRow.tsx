import { useTranslation } from "react-i18next";

import { StatRow } from "../../../components/StatRow";
import type { PracticeTotals } from "../../../core/records/trends";
import { useFormatters } from "../../../hooks/useFormatters";

export function TotalsRow({ totals }: { totals: PracticeTotals }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { bowCount, practiceDayCount, meditationMin } = totals;
  return (
    <StatRow
      stats={[
        { value: formatNumber(bowCount), label: t("history.units.bows", { count: bowCount }) },
        {
          value: formatNumber(practiceDayCount),
          label: t("history.units.days", { count: practiceDayCount }),
        },
        {
          value: formatNumber(meditationMin),
          label: t("history.units.minutes", { count: meditationMin }),
        },
      ]}
    />
  );
}
