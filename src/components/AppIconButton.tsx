import { StyleSheet } from "react-native";
import { IconButton, type IconButtonProps } from "react-native-paper";

import { MIN_TOUCH_SIZE } from "../theme/spacing";
import type { IconName } from "./AppIcon";

type AppIconButtonProps = Omit<IconButtonProps, "icon" | "ref"> & {
  icon: IconName;
  accessibilityLabel: string;
};

/** Paper's icon button at the full touch size, with a required label. */
export function AppIconButton({ style, ...buttonProps }: AppIconButtonProps) {
  return <IconButton style={[styles.button, style]} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    margin: 0,
  },
});
