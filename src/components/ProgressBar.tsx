import { clamp } from "es-toolkit/math";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useAnimatedProgress } from "../hooks/useAnimatedProgress";
import { useAppTheme } from "../theme/themes";

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** The filled fraction. Values above 1 show a full bar. */
  progress: number;
  accessibilityLabel: string;
  color?: string;
  trackColor?: string;
}

export function ProgressBar({ progress, accessibilityLabel, color, trackColor }: ProgressBarProps) {
  const { colors } = useAppTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(clamp(progress, 0, 1) * 100)}
      style={[styles.bar, { backgroundColor: trackColor ?? colors.outlineVariant }]}
    >
      <Animated.View
        style={[styles.bar, { backgroundColor: color ?? colors.primary }, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
