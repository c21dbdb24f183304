import { range } from "es-toolkit/math";
import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { useAnimatedProgress } from "../hooks/useAnimatedProgress";
import { dawnColors } from "../theme/colors";
import { formatPolarPoint } from "./MedalDesigns";

const HALO_SIZE = 420;
const RAY_COUNT = 36;
const RAYS_PATH = range(RAY_COUNT)
  .map(
    (index) =>
      `M0 0L${formatPolarPoint(100, (index - 0.14) / RAY_COUNT)}L${formatPolarPoint(100, (index + 0.14) / RAY_COUNT)}Z`,
  )
  .join("");

/** Grows `children` into view on rays of light. Under reduced motion both appear at once. */
export function MedalHalo({ children }: { children: ReactNode }) {
  const gradientId = useId();
  const progress = useAnimatedProgress(1);
  const haloStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ rotate: `${interpolate(progress.get(), [0, 1], [-30, 0])}deg` }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.4, 1]) }],
  }));

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.halo, haloStyle]}>
        <Svg width={HALO_SIZE} height={HALO_SIZE} viewBox="-100 -100 200 200">
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0.2} stopColor={dawnColors.gold} stopOpacity={0.45} />
              <Stop offset={0.6} stopColor={dawnColors.gold} stopOpacity={0.12} />
              <Stop offset={1} stopColor={dawnColors.gold} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={80} fill={`url(#${gradientId})`} />
          <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
      <Animated.View style={contentStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  halo: { position: "absolute" },
});
