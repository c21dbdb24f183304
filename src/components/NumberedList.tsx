import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { useToneColors } from "../theme/tones";

const MARKER_SIZE = 24;

/** Instructions to follow in order. */
export function NumberedList({ items }: { items: string[] }) {
  const { color, backgroundColor } = useToneColors("primary");
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <View key={item} accessible style={styles.item}>
          <View style={[styles.marker, { backgroundColor }]}>
            <Text variant="labelMedium" style={{ color }}>
              {index + 1}
            </Text>
          </View>
          <Text variant="bodyLarge" style={styles.text}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1 },
});
