import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { AppIcon, type IconName } from "../../../components/AppIcon";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { type Tone, useToneColors } from "../../../theme/tones";

interface StatusChipProps {
  icon: IconName;
  label: string;
  tone: Tone;
}

export function StatusChip({ icon, label, tone }: StatusChipProps) {
  const { color, backgroundColor } = useToneColors(tone);
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <AppIcon name={icon} color={color} size={16} />
      <Text variant="labelMedium" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    minHeight: 28,
    maxWidth: "100%",
    borderRadius: cornerRadius.chip,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  label: { flexShrink: 1 },
});
