import { chunk } from "es-toolkit/array";
import { StyleSheet, View } from "react-native";

import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";

const MAX_LABEL_COUNT = 6;
/** With more bars than `MAX_LABEL_COUNT`, only the middle one of each group this size is labelled. */
const LABEL_GROUP_SIZE = 3;

/** Labels the bars of `TrendBars`, and underlines the selected one. */
export function TrendAxis({ labels, selectedIndex }: { labels: string[]; selectedIndex: number }) {
  const { colors } = useAppTheme();
  const groupSize = labels.length > MAX_LABEL_COUNT ? LABEL_GROUP_SIZE : 1;
  const visibleLabels = chunk(labels, groupSize).map((group) => group[Math.floor(groupSize / 2)]);

  return (
    <View aria-hidden style={styles.axis}>
      <View style={styles.row}>
        {labels.map((label, index) => (
          <View
            key={label}
            style={[styles.marker, index === selectedIndex && { backgroundColor: colors.primary }]}
          />
        ))}
      </View>
      <View style={styles.row}>
        {visibleLabels.map((label) => (
          <SecondaryText
            key={label}
            variant="labelSmall"
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {label}
          </SecondaryText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { gap: spacing.xxs, marginTop: -spacing.xs },
  row: { flexDirection: "row" },
  marker: { flex: 1, height: 3, borderRadius: 2 },
  label: { flex: 1, textAlign: "center" },
});
