import { Text, type TextProps } from "react-native-paper";

import { useAppTheme } from "../theme/themes";

export function SecondaryText({ variant = "bodySmall", style, ...textProps }: TextProps<never>) {
  const { colors } = useAppTheme();
  return (
    <Text variant={variant} style={[{ color: colors.onSurfaceVariant }, style]} {...textProps} />
  );
}
