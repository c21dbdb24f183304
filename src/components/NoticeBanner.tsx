import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { cornerRadius, MIN_TOUCH_SIZE, spacing } from "../theme/spacing";
import { type Tone, useToneColors } from "../theme/tones";
import { AppButton } from "./AppButton";
import { AppIcon, type IconName } from "./AppIcon";

interface NoticeBannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function NoticeBanner({ icon, message, tone = "bowing", action }: NoticeBannerProps) {
  const { color, backgroundColor } = useToneColors(tone);
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <AppIcon name={icon} color={color} />
      <Text variant="bodyMedium" style={styles.message}>
        {message}
      </Text>
      {action && (
        <AppButton compact textColor={color} onPress={action.onPress} style={styles.action}>
          {action.label}
        </AppButton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: cornerRadius.card,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  message: { flex: 1, marginLeft: spacing.sm, marginRight: spacing.xs, marginVertical: spacing.xs },
  action: { minWidth: MIN_TOUCH_SIZE },
});
