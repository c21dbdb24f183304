import { ActivityIndicator, StyleSheet } from "react-native";
import { Button, type ButtonProps } from "react-native-paper";

import { MIN_TOUCH_SIZE } from "../theme/spacing";

/** Paper truncates a label at one line, and iOS scales text by up to 3.57. */
const MAX_LABEL_FONT_SCALE = 2;

/** Paper's own spinner is announced as a progress bar with no name. */
function renderSpinner({ color }: { color: string }) {
  return <ActivityIndicator aria-hidden color={color} />;
}

/** Paper's button at the full touch size. */
export function AppButton({ icon, loading, style, contentStyle, ...buttonProps }: ButtonProps) {
  return (
    <Button
      icon={loading ? renderSpinner : icon}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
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
