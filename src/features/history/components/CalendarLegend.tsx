import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { SecondaryText } from "../../../components/SecondaryText";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";

function LegendItem({ label, swatchStyle }: { label: string; swatchStyle: StyleProp<ViewStyle> }) {
  return (
    <View style={styles.item}>
      <View style={swatchStyle} />
      <SecondaryText variant="labelSmall">{label}</SecondaryText>
    </View>
  );
}

/** Hidden from screen readers, because each day's label already says what its mark means. */
export function CalendarLegend() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem
        label={t("history.calendar.legend.targetMet")}
        swatchStyle={[styles.circle, styles.targetMet]}
      />
      <LegendItem
        label={t("history.calendar.legend.bows")}
        swatchStyle={[
          styles.circle,
          { backgroundColor: colors.bowingContainer, borderColor: colors.bowingFill },
        ]}
      />
      <LegendItem
        label={t("history.calendar.legend.meditation")}
        swatchStyle={[styles.dot, { backgroundColor: colors.meditation }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.sm,
  },
  item: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  circle: { width: 10, height: 10, borderRadius: 5, borderWidth: 1 },
  targetMet: { backgroundColor: dawnColors.gold, borderColor: dawnColors.gold },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
