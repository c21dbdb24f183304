import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { recordsAtom, todayStatAtom } from "../../../atoms/recordAtoms";
import { BowProgressRing } from "../../../components/BowProgressRing";
import { getDisplayedTarget } from "../../../core/records/dayStats";
import { useFormatters } from "../../../hooks/useFormatters";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";

const RING_SIZE = 212;
const MAX_FONT_SCALE = 1.15;
/** Four digits do not fit in the ring at the largest size. */
const MAX_LARGE_COUNT = 999;

export function TodayBowCount() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const records = useAtomValue(recordsAtom);
  const todayStat = useAtomValue(todayStatAtom);
  const { bowCount } = todayStat;
  const target = getDisplayedTarget(records, todayStat);
  const isLarge = bowCount <= MAX_LARGE_COUNT;

  return (
    <View
      accessible
      role="img"
      aria-label={t("today.ringLabel", { bowCount, target })}
      style={styles.ring}
    >
      <BowProgressRing size={RING_SIZE} progress={bowCount / target}>
        <Text variant="bodyMedium" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {t("today.bowsToday")}
        </Text>
        <Text
          variant={isLarge ? "displayLarge" : "displayMedium"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.text, isLarge ? styles.largeCount : styles.mediumCount]}
        >
          {formatNumber(bowCount)}
        </Text>
        <Text variant="bodyMedium" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {records.bowSessions.length > 0
            ? t("today.ofTarget", { target })
            : t("today.firstUseHint")}
        </Text>
      </BowProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center" },
  text: { color: dawnColors.text },
  // Newsreader's figures sit high in their line.
  largeCount: { marginTop: spacing.xs, marginBottom: -spacing.sm },
  mediumCount: { marginTop: spacing.xs, marginBottom: -spacing.xxs },
});
