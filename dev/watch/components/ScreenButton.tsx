import { use } from "react";
import { Pressable, StyleSheet, Text } from "react-native";

import { AppIcon, type IconName } from "../../../src/components/AppIcon";
import { semiBold } from "../../../src/theme/fonts";
import { MIN_TOUCH_SIZE, spacing } from "../../../src/theme/spacing";
import type { WatchButton } from "../../../watch/typescript/events";
import { WatchContext } from "../WatchContext";
import { watchColors } from "../watchTheme";

const TONES = {
  neutral: { backgroundColor: watchColors.neutral, color: watchColors.text },
  bowing: { backgroundColor: watchColors.bowing, color: watchColors.onBowing },
  meditation: { backgroundColor: watchColors.meditation, color: watchColors.onMeditation },
  link: { backgroundColor: "transparent", color: watchColors.link },
  muted: { backgroundColor: "transparent", color: watchColors.secondaryText },
};

interface ScreenButtonProps {
  button: WatchButton;
  label?: string;
  icon?: IconName;
  accessibilityLabel?: string;
  tone?: keyof typeof TONES;
  width?: number;
}

export function ScreenButton({
  button,
  label,
  icon,
  accessibilityLabel,
  tone = "neutral",
  width = MIN_TOUCH_SIZE,
}: ScreenButtonProps) {
  const { pressButton } = use(WatchContext);
  const { backgroundColor, color } = TONES[tone];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => pressButton(button)}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor, width },
        pressed && styles.pressed,
      ]}
    >
      {icon && <AppIcon name={icon} color={color} size={label ? 20 : 24} />}
      {label && <Text style={[styles.label, { color }]}>{label}</Text>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: MIN_TOUCH_SIZE / 2,
    flexDirection: "row",
    gap: spacing.xs,
    height: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
  label: { ...semiBold, fontSize: 16 },
  pressed: { opacity: 0.7 },
});
