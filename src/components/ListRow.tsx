import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";
import type { Tone } from "../theme/tones";
import { AppIcon, type IconName } from "./AppIcon";
import { IconCircle } from "./IconCircle";
import { SecondaryText } from "./SecondaryText";

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Drawn where `icon` would be. */
  leading?: ReactNode;
  /** A control of its own at the end of the row. Without one, a pressable row shows a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const { colors } = useAppTheme();
  const content = (
    <View style={styles.content}>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.fill}>
        <Text variant="titleMedium">{title}</Text>
        {description !== undefined && <SecondaryText>{description}</SecondaryText>}
      </View>
      {onPress && !trailing && <AppIcon name="chevron-right" color={colors.onSurfaceVariant} />}
    </View>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <TouchableRipple role="button" onPress={onPress} style={styles.fill}>
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.fill}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  trailing: { flexDirection: "row", alignItems: "center", paddingRight: spacing.md },
});
