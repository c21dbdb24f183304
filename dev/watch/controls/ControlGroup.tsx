import { Pressable, StyleSheet, Text, View } from "react-native";

import { AppIcon, type IconName } from "../../../src/components/AppIcon";
import { lightColors as colors } from "../../../src/theme/colors";
import { fonts } from "../../../src/theme/fonts";
import { spacing } from "../../../src/theme/spacing";

export interface Control {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ControlGroup({ title, controls }: { title: string; controls: Control[] }) {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.grid}>
        {controls.map(({ label, icon, onPress, isDisabled }, index) => (
          <Pressable
            // A toggle changes its label, and a key made of the label would drop its focus.
            key={index}
            role="button"
            disabled={isDisabled}
            onPress={onPress}
            style={({ pressed }) => [
              styles.button,
              pressed && styles.pressed,
              isDisabled && styles.disabled,
            ]}
          >
            <AppIcon name={icon} color={colors.primary} size={18} />
            <Text style={styles.label}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xxs },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xxs },
  button: {
    alignItems: "center",
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderRadius: spacing.sm,
    borderWidth: 1,
    flexBasis: "45%",
    flexDirection: "row",
    flexGrow: 1,
    gap: 6,
    minHeight: 44,
    paddingHorizontal: spacing.xs,
  },
  title: { ...fonts.labelMedium, color: colors.onSurfaceVariant },
  label: { ...fonts.labelLarge, color: colors.onSurface },
  pressed: { backgroundColor: colors.primaryContainer },
  disabled: { opacity: 0.45 },
});
