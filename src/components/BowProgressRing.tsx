import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import { useAnimatedProgress } from "../hooks/useAnimatedProgress";
import { dawnColors } from "../theme/colors";

const BEAD_COUNT = 108;
const RING_RADIUS = 94;
const BEAD_RADIUS = 2.35;
const HEAD_BEAD_RADIUS = 5;
const HEAD_BEAD_GAP_RAD = 0.11;

/** Beads run clockwise from the head bead at the bottom. */
function buildBeadPath(index: number): string {
  const angle = HEAD_BEAD_GAP_RAD + (index * 2 * (Math.PI - HEAD_BEAD_GAP_RAD)) / (BEAD_COUNT - 1);
  const left = (-RING_RADIUS * Math.sin(angle) - BEAD_RADIUS).toFixed(2);
  const middle = (RING_RADIUS * Math.cos(angle)).toFixed(2);
  const arc = `a${BEAD_RADIUS} ${BEAD_RADIUS} 0 1 0`;
  return `M${left} ${middle}${arc} ${2 * BEAD_RADIUS} 0${arc} ${-2 * BEAD_RADIUS} 0`;
}

const BEAD_PATHS = Array.from({ length: BEAD_COUNT }, (_, index) => buildBeadPath(index));
const TRACK_PATH = BEAD_PATHS.join("");

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface BowProgressRingProps {
  size: number;
  /** The filled fraction. Values above 1 show a full ring. */
  progress: number;
  trackColor?: string;
  children?: ReactNode;
}

export function BowProgressRing({
  size,
  progress,
  trackColor = dawnColors.track,
  children,
}: BowProgressRingProps) {
  const animatedProgress = useAnimatedProgress(progress);
  const filledBeadProps = useAnimatedProps(() => {
    const filledCount = Math.round(animatedProgress.get() * BEAD_COUNT);
    return { d: `M0 0${BEAD_PATHS.slice(0, filledCount).join("")}` };
  });

  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Path d={TRACK_PATH} fill={trackColor} />
        <AnimatedPath animatedProps={filledBeadProps} fill={dawnColors.gold} />
        <Circle cy={RING_RADIUS} r={HEAD_BEAD_RADIUS} fill={dawnColors.gold} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center" },
});
