import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";

/** Three longer values would not fit a 320-point screen at the large size. */
const MAX_LARGE_VALUE_LENGTH = 5;

export interface Stat {
  value: string;
  unit?: string;
  label: string;
}

interface StatRowProps {
  stats: Stat[];
  valueColor?: string;
  labelColor?: string;
}

/** Large figures side by side, each over its label. */
export function StatRow({ stats, valueColor, labelColor }: StatRowProps) {
  const { colors } = useAppTheme();
  const isCompact = stats.some(({ value }) => value.length > MAX_LARGE_VALUE_LENGTH);
  const valueStyle = { color: valueColor ?? colors.onSurface };

  return (
    <View style={styles.row}>
      {stats.map(({ value, unit, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value}${unit ?? ""} ${label}`}
          style={[styles.stat, !isCompact && styles.equalWidth]}
        >
          <Text variant="headlineLarge" style={[valueStyle, isCompact && styles.compactValue]}>
            {value}
            {unit !== undefined && <Text variant="bodyLarge" style={valueStyle}>{` ${unit}`}</Text>}
          </Text>
          <Text variant="bodySmall" style={{ color: labelColor ?? colors.onSurfaceVariant }}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  stat: { flexGrow: 1, alignItems: "center" },
  equalWidth: { minWidth: "30%" },
  compactValue: { fontSize: 23, lineHeight: 30 },
});
