import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, Text } from "react-native-paper";

import { OutlinedCard } from "../../../components/OutlinedCard";
import { ProgressBar } from "../../../components/ProgressBar";
import { SecondaryText } from "../../../components/SecondaryText";
import { useFormatters } from "../../../hooks/useFormatters";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import type { GoalProgress } from "../services/goalProgress";

function Statistic({ value, label }: { value: number; label: string }) {
  const { formatNumber } = useFormatters();
  return (
    <View accessible style={styles.statistic}>
      <Text variant="headlineLarge">{formatNumber(value)}</Text>
      <SecondaryText>{label}</SecondaryText>
    </View>
  );
}

export function GoalStatsCard({ progress }: { progress: GoalProgress }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { goal, status, days, dayNumber, metDayCount, totalBowCount } = progress;
  const currentDay = status === "active" ? days[dayNumber - 1] : undefined;
  const remainingDayCount = days.filter(
    (day) => day.status === "current" || day.status === "unreached",
  ).length;

  return (
    <OutlinedCard contentStyle={styles.content}>
      {currentDay && (
        <>
          <View style={styles.row}>
            <Text variant="titleMedium">
              {t(currentDay.status === "met" ? "goal.todayMet" : "goal.today")}
            </Text>
            <SecondaryText variant="bodyMedium">
              {t("goal.bowProgress", { bowCount: currentDay.bowCount, target: goal.dailyBowCount })}
            </SecondaryText>
          </View>
          <ProgressBar
            progress={currentDay.bowCount / goal.dailyBowCount}
            accessibilityLabel={t("goal.today")}
            color={colors.bowingFill}
          />
          <Divider bold style={styles.divider} />
        </>
      )}
      <View style={styles.row}>
        <Statistic value={metDayCount} label={t("goal.stats.metDays", { count: metDayCount })} />
        <Statistic value={totalBowCount} label={t("goal.stats.bows", { count: totalBowCount })} />
        {currentDay && (
          <Statistic
            value={remainingDayCount}
            label={t("goal.stats.remainingDays", { count: remainingDayCount })}
          />
        )}
      </View>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
  divider: { marginVertical: spacing.xs },
  statistic: { flexGrow: 1, alignItems: "center" },
});
