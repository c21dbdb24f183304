import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { cornerRadius, MIN_TOUCH_SIZE, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";

interface ChoiceChipsProps<Value> {
  accessibilityLabel: string;
  options: readonly Value[];
  value: Value;
  getLabel(option: Value): string;
  /** Called for the selected option too. */
  onSelect(option: Value): void;
  /** A grid fills its width with up to three chips a line. A row needs a horizontal `ScrollView`. */
  layout?: "grid" | "row";
}

export function ChoiceChips<Value extends string | number | null>(props: ChoiceChipsProps<Value>) {
  const { accessibilityLabel, options, value, getLabel, onSelect, layout = "grid" } = props;
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.group, styles[layout]]}>
      {options.map((option) => (
        <ChoiceChip
          key={String(option)}
          label={getLabel(option)}
          isSelected={option === value}
          isInGrid={layout === "grid"}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  isInGrid: boolean;
  onPress(): void;
}

function ChoiceChip({ label, isSelected, isInGrid, onPress }: ChoiceChipProps) {
  const { colors } = useAppTheme();
  const { color, ...chipColors } = isSelected
    ? {
        color: colors.primary,
        backgroundColor: colors.primaryContainer,
        borderColor: colors.primary,
      }
    : {
        color: colors.onSurfaceVariant,
        backgroundColor: colors.surface,
        borderColor: colors.outlineVariant,
      };

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.touchTarget,
        isInGrid && styles.gridCell,
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.chip, isInGrid && styles.gridChip, chipColors]}>
        <Text variant="labelLarge" style={{ color }}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", columnGap: spacing.xs },
  row: { paddingHorizontal: spacing.md },
  grid: { flexWrap: "wrap" },
  gridCell: { flexGrow: 1, minWidth: "24%" },
  gridChip: { paddingHorizontal: spacing.xs },
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingVertical: spacing.xxs,
  },
  pressed: { opacity: 0.6 },
  chip: {
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadius.chip,
    borderWidth: 1,
  },
});
