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

export function TodayBowCount() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const records = useAtomValue(recordsAtom);
  const todayStat = useAtomValue(todayStatAtom);
  const { bowCount } = todayStat;
  const target = getDisplayedTarget(records, todayStat);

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
          variant={bowCount < 1000 ? "displayLarge" : "displayMedium"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.text, styles.count]}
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
  count: { marginTop: spacing.xs, marginBottom: -spacing.sm },
});
