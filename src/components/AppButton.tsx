import { StyleSheet } from "react-native";
import { Button, type ButtonProps } from "react-native-paper";

import { MIN_TOUCH_SIZE } from "../theme/spacing";

/** Paper's button at the full touch size. */
export function AppButton({ style, contentStyle, ...buttonProps }: ButtonProps) {
  return (
    <Button
      style={[styles.button, style]}
      contentStyle={[styles.content, contentStyle]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: MIN_TOUCH_SIZE / 2 },
  content: { minHeight: MIN_TOUCH_SIZE },
});
