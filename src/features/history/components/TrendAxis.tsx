import { chunk } from "es-toolkit/array";
import { StyleSheet, View } from "react-native";

import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";

const MAX_LABEL_COUNT = 6;
/** With more bars than `MAX_LABEL_COUNT`, only the middle one of each such group is labelled. */
const LABEL_GROUP_SIZE = 3;

/** Labels the bars of the `TrendBars` above it. */
export function TrendAxis({ labels }: { labels: string[] }) {
  const groupSize = labels.length > MAX_LABEL_COUNT ? LABEL_GROUP_SIZE : 1;
  const visibleLabels = chunk(labels, groupSize).map((group) => group[Math.floor(groupSize / 2)]);

  return (
    <View aria-hidden style={styles.axis}>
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
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: "row", marginTop: -spacing.xs },
  label: { flex: 1, textAlign: "center" },
});
