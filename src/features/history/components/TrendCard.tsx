import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { AppIconButton } from "../../../components/AppIconButton";
import { OutlinedCard } from "../../../components/OutlinedCard";
import type { PeriodUnit } from "../../../core/time/periods";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { firstSessionDateAtom } from "../atoms";
import { useTrend } from "../hooks/useTrend";
import { TotalsRow } from "./TotalsRow";
import { TrendAxis } from "./TrendAxis";
import { TrendBars } from "./TrendBars";

const CHARTS = [
  { metric: "bowCount", colorRole: "bowingFill", height: 104 },
  { metric: "meditationMin", colorRole: "meditation", height: 56 },
] as const;

export function TrendCard({ unit }: { unit: PeriodUnit }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const firstSessionDate = useAtomValue(firstSessionDateAtom);
  const [periodsAgo, setPeriodsAgo] = useState(0);
  const { periods, selectedPeriod, selectedIndex } = useTrend(unit, periodsAgo);

  return (
    <OutlinedCard contentStyle={styles.card}>
      <View style={styles.header}>
        <Text
          role="heading"
          accessibilityLiveRegion="polite"
          variant="titleMedium"
          style={styles.title}
        >
          {selectedPeriod.label}
        </Text>
        <AppIconButton
          icon="chevron-left"
          iconColor={colors.onSurface}
          accessibilityLabel={t(`history.previous.${unit}`)}
          disabled={selectedPeriod.startDate <= firstSessionDate}
          onPress={() => setPeriodsAgo(periodsAgo + 1)}
        />
        <AppIconButton
          icon="chevron-right"
          iconColor={colors.onSurface}
          accessibilityLabel={t(`history.next.${unit}`)}
          disabled={periodsAgo === 0}
          onPress={() => setPeriodsAgo(periodsAgo - 1)}
        />
      </View>
      <View style={styles.body}>
        <TotalsRow totals={selectedPeriod.totals} />
        {CHARTS.map(({ metric, colorRole, height }) => (
          <TrendBars
            key={metric}
            title={t(`history.trends.charts.${metric}`)}
            bars={periods.map(({ label, totals }) => ({ label, value: totals[metric] }))}
            selectedIndex={selectedIndex}
            color={colors[colorRole]}
            height={height}
            onSelect={(index) => setPeriodsAgo(periodsAgo + selectedIndex - index)}
          />
        ))}
        <TrendAxis labels={periods.map((period) => period.axisLabel)} />
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xxs },
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, marginLeft: spacing.sm },
  body: { gap: spacing.sm, padding: spacing.sm, paddingTop: 0 },
});
