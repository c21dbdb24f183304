import { compact } from "es-toolkit/array";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { userSettingsAtom } from "../../../atoms/preferenceAtoms";
import { DawnSky } from "../../../components/DawnSky";
import { StatRow } from "../../../components/StatRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { dawnColors } from "../../../theme/colors";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { firstSessionDateAtom, lifetimeTotalsAtom, longestStreakAtom } from "../atoms";

const RIDGE_HEIGHT = 44;

export function LifetimeCard() {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { isStreakVisible } = useAtomValue(userSettingsAtom);
  const { bowCount, practiceDayCount, meditationMin } = useAtomValue(lifetimeTotalsAtom);
  const longestStreak = useAtomValue(longestStreakAtom);
  const firstDate = useAtomValue(firstSessionDateAtom);

  return (
    <View style={styles.card}>
      <View accessible style={styles.sky}>
        <DawnSky ridgeHeight={RIDGE_HEIGHT} groundHeight={2} />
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
      <View style={styles.ground}>
        <StatRow
          valueColor={dawnColors.text}
          labelColor={dawnColors.secondaryText}
          stats={compact([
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
          ])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: cornerRadius.hero,
    overflow: "hidden",
    backgroundColor: dawnColors.nearRidge,
  },
  sky: {
    paddingTop: spacing.md,
    paddingBottom: RIDGE_HEIGHT,
    paddingHorizontal: spacing.sm,
    gap: spacing.xxs,
  },
  caption: { color: dawnColors.secondaryText, textAlign: "center" },
  bowCount: { color: dawnColors.text, textAlign: "center" },
  ground: { paddingHorizontal: spacing.sm, paddingTop: spacing.xxs, paddingBottom: spacing.md },
});
