import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { MIN_TOUCH_SIZE, spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly Value[];
  value: Value;
  getLabel(option: Value): string;
  onChange(option: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[
        styles.group,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <TouchableRipple
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primaryContainer }]}
          >
            <Text
              variant={isSelected ? "labelLarge" : "bodyMedium"}
              style={[
                styles.label,
                { color: isSelected ? colors.primary : colors.onSurfaceVariant },
              ]}
            >
              {getLabel(option)}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    overflow: "hidden",
  },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center", padding: spacing.xxs },
  label: { textAlign: "center" },
});
