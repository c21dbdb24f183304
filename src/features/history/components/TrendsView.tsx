import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "../../../components/SegmentedControl";
import { PERIOD_UNITS, type PeriodUnit } from "../../../core/time/periods";
import { LifetimeCard } from "./LifetimeCard";
import { ScrollingContent } from "./ScrollingContent";
import { TrendCard } from "./TrendCard";

export function TrendsView() {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<PeriodUnit>("week");
  return (
    <ScrollingContent>
      <LifetimeCard />
      <SegmentedControl
        accessibilityLabel={t("history.trends.periodLabel")}
        options={PERIOD_UNITS}
        value={unit}
        getLabel={(option) => t(`history.trends.periods.${option}`)}
        onChange={setUnit}
      />
      <TrendCard key={unit} unit={unit} />
    </ScrollingContent>
  );
}
