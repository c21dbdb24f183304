import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Divider, Text } from "react-native-paper";

import { OutlinedCard } from "../../../components/OutlinedCard";
import { ProgressBar } from "../../../components/ProgressBar";
import { SecondaryText } from "../../../components/SecondaryText";
import { SplitRow } from "../../../components/SplitRow";
import { StatRow } from "../../../components/StatRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import type { GoalProgress } from "../services/goalProgress";

export function GoalStatsCard({ progress }: { progress: GoalProgress }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatters();
  const { goal, status, days, dayNumber, metDayCount, totalBowCount } = progress;
  const currentDay = status === "active" ? days[dayNumber - 1] : undefined;
  const remainingDayCount = days.filter(
    (day) => day.status === "current" || day.status === "unreached",
  ).length;

  function buildStat(key: "metDays" | "bows" | "remainingDays", count: number) {
    return { value: formatNumber(count), label: t(`goal.stats.${key}`, { count }) };
  }

  return (
    <OutlinedCard contentStyle={styles.content}>
      {currentDay && (
        <>
          <SplitRow>
            <Text variant="titleMedium">
              {t(currentDay.status === "met" ? "goal.todayMet" : "goal.today")}
            </Text>
            <SecondaryText variant="bodyMedium">
              {currentDay.status === "met"
                ? t("common.bowCount", { count: currentDay.bowCount })
                : t("goal.bowProgress", {
                    bowCount: currentDay.bowCount,
                    target: goal.dailyBowCount,
                  })}
            </SecondaryText>
          </SplitRow>
          <ProgressBar
            progress={currentDay.bowCount / goal.dailyBowCount}
            accessibilityLabel={t("goal.today")}
            color={colors.bowingFill}
          />
          <Divider bold style={styles.divider} />
        </>
      )}
      <StatRow
        stats={[
          buildStat("metDays", metDayCount),
          buildStat("bows", totalBowCount),
          ...(currentDay ? [buildStat("remainingDays", remainingDayCount)] : []),
        ]}
      />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  divider: { marginVertical: spacing.xs },
});
