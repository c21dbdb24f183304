import { clamp } from "es-toolkit/math";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { useAnimatedProgress } from "../../../hooks/useAnimatedProgress";

const STROKE_WIDTH = 6;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface MeditationRingProps {
  size: number;
  /** The filled fraction. Values above 1 show a full ring. */
  progress: number;
  color: string;
  trackColor: string;
  accessibilityLabel: string;
  children: ReactNode;
}

export function MeditationRing({
  size,
  progress,
  color,
  trackColor,
  accessibilityLabel,
  children,
}: MeditationRingProps) {
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: "none",
    strokeWidth: STROKE_WIDTH,
  };
  const animatedProgress = useAnimatedProgress(progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View
        accessible
        role="progressbar"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(clamp(progress, 0, 1) * 100)}
        style={styles.ring}
      >
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={trackColor} />
          {progress > 0 && (
            <AnimatedCircle
              {...circleProps}
              animatedProps={arcProps}
              stroke={color}
              strokeDasharray={[circumference, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
