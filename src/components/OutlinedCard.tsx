import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { cornerRadius, spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";

interface OutlinedCardProps {
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function OutlinedCard({
  onPress,
  accessibilityLabel,
  contentStyle,
  children,
}: OutlinedCardProps) {
  const { colors } = useAppTheme();
  const content = <View style={[styles.content, contentStyle]}>{children}</View>;

  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      {onPress ? (
        <TouchableRipple role="button" aria-label={accessibilityLabel} onPress={onPress}>
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: cornerRadius.card, borderWidth: 1, overflow: "hidden" },
  content: { padding: spacing.md },
});
