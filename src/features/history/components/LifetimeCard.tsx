import { compact } from "es-toolkit/array";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { userSettingsAtom } from "../../../atoms/preferenceAtoms";
import { DawnFooterCard } from "../../../components/DawnFooterCard";
import { StatRow } from "../../../components/StatRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";
import { firstSessionDateAtom, lifetimeTotalsAtom, longestStreakAtom } from "../atoms";

export function LifetimeCard() {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { isStreakVisible } = useAtomValue(userSettingsAtom);
  const { bowCount, practiceDayCount, meditationMin } = useAtomValue(lifetimeTotalsAtom);
  const longestStreak = useAtomValue(longestStreakAtom);
  const firstDate = useAtomValue(firstSessionDateAtom);

  const stats = compact([
    {
      value: formatNumber(practiceDayCount),
      label: t("history.units.days", { count: practiceDayCount }),
    },
    {
      value: formatNumber(meditationMin),
      label: t("history.units.minutes", { count: meditationMin }),
    },
    isStreakVisible && {
      value: formatNumber(longestStreak),
      label: t("history.trends.longestStreak"),
    },
  ]);

  return (
    <DawnFooterCard
      footer={
        <StatRow valueColor={dawnColors.text} labelColor={dawnColors.secondaryText} stats={stats} />
      }
    >
      <View accessible style={styles.total}>
        <Text variant="bodyMedium" style={styles.caption}>
          {t("history.trends.lifetimeSince", { date: formatDate(firstDate, "yearMonthDay") })}
        </Text>
        <Text
          variant="displayMedium"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.bowCount}
        >
          {formatNumber(bowCount)}
        </Text>
      </View>
    </DawnFooterCard>
  );
}

const styles = StyleSheet.create({
  total: { gap: spacing.xxs },
  caption: { color: dawnColors.secondaryText, textAlign: "center" },
  bowCount: { color: dawnColors.text, textAlign: "center" },
});
