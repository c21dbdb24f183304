import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { AppButton } from "../../../components/AppButton";
import { AppIcon } from "../../../components/AppIcon";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { SecondaryText } from "../../../components/SecondaryText";
import { useFormatters } from "../../../hooks/useFormatters";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import type { GoalProgress } from "../services/goalProgress";

const COLLAPSED_DAY_COUNT = 3;

/** Explains the hollow beads, latest first. It is left out when no day was missed. */
export function MissedDaysCard({ progress: { goal, status, days } }: { progress: GoalProgress }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const missedDays = days.filter((day) => day.status === "missed").reverse();
  const listedDays = isExpanded ? missedDays : missedDays.slice(0, COLLAPSED_DAY_COUNT);
  if (missedDays.length === 0) {
    return null;
  }

  return (
    <OutlinedCard contentStyle={styles.content}>
      <View>
        <Text role="heading" variant="titleMedium">
          {t("goal.missed.title", { count: missedDays.length })}
        </Text>
        <SecondaryText variant="bodyMedium">
          {t(status === "active" ? "goal.missed.activeMessage" : "goal.missed.pastMessage")}
        </SecondaryText>
      </View>
      {listedDays.map(({ date, bowCount }) => (
        <View key={date} accessible style={styles.row}>
          <AppIcon name="circle-outline" size={14} color={colors.bowingFill} />
          <Text variant="bodyMedium" style={styles.date}>
            {formatDate(date, "weekdayMonthDay")}
          </Text>
          <SecondaryText>
            {t("goal.bowProgress", { bowCount, target: goal.dailyBowCount })}
          </SecondaryText>
        </View>
      ))}
      {listedDays.length < missedDays.length && (
        <AppButton onPress={() => setIsExpanded(true)}>{t("goal.missed.showAll")}</AppButton>
      )}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  date: { flex: 1 },
});
