import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { userSettingsAtom } from "../../../atoms/preferenceAtoms";
import { dayStatsAtom, streakAtom, weekStatsAtom } from "../../../atoms/recordAtoms";
import { DawnCard } from "../../../components/DawnCard";
import { WeekDots } from "../../../components/WeekDots";
import { hasBows } from "../../../core/records/streaks";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";
import { TodayBowCount } from "./TodayBowCount";

export function BowSummaryCard() {
  const { t } = useTranslation();
  const { isStreakVisible } = useAtomValue(userSettingsAtom);
  const streak = useAtomValue(streakAtom);
  const weekStats = useAtomValue(weekStatsAtom);
  const hasEverBowed = useAtomValue(dayStatsAtom).some(hasBows);
  const noStreakText = t(hasEverBowed ? "today.streakEnded" : "common.noStreak");

  return (
    <DawnCard style={styles.card}>
      <TodayBowCount />
      <View style={[styles.footer, !isStreakVisible && styles.centeredFooter]}>
        {isStreakVisible && (
          <Text variant="titleMedium" maxFontSizeMultiplier={1.3} style={styles.streak}>
            {streak > 0 ? t("common.streak", { count: streak }) : noStreakText}
          </Text>
        )}
        <WeekDots
          weekStats={weekStats}
          isPracticeDay={hasBows}
          accessibilityLabel={t("today.weekLabel", { count: weekStats.filter(hasBows).length })}
          dotColor={dawnColors.gold}
          textColor={dawnColors.secondaryText}
        />
      </View>
    </DawnCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, padding: spacing.md, paddingBottom: spacing.xs },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  centeredFooter: { justifyContent: "center" },
  streak: { flexShrink: 1, color: dawnColors.text },
});
