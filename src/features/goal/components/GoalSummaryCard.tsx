import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { OutlinedCard } from "../../../components/OutlinedCard";
import { SecondaryText } from "../../../components/SecondaryText";
import { SplitRow } from "../../../components/SplitRow";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { useGoalTexts } from "../hooks/useGoalTexts";
import { type GoalProgress, isGoalOpen } from "../services/goalProgress";
import { GoalBeadRows } from "./GoalBeadRows";

interface GoalSummaryCardProps {
  progress: GoalProgress;
  onPress(): void;
}

export function GoalSummaryCard({ progress, onPress }: GoalSummaryCardProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { statusText, termsText, metDaysText, dateRangeText } = useGoalTexts(progress);
  const { goal, days, dayNumber } = progress;

  function describeProgress(): string {
    const currentDay = days[dayNumber - 1];
    if (!isGoalOpen(progress)) {
      return metDaysText;
    }
    if (!currentDay) {
      return termsText;
    }
    return currentDay.status === "met"
      ? t("goal.todayMet")
      : t("goal.remainingToday", { count: goal.dailyBowCount - currentDay.bowCount });
  }

  return (
    <OutlinedCard onPress={onPress}>
      <Text variant="labelLarge" style={{ color: colors.bowing }}>
        {isGoalOpen(progress) ? t("goal.cardTitle") : dateRangeText}
      </Text>
      <SplitRow style={styles.header}>
        <Text variant="titleMedium">{statusText}</Text>
        <SecondaryText>{describeProgress()}</SecondaryText>
      </SplitRow>
      <GoalBeadRows progress={progress} />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 2, marginBottom: spacing.xs },
});
