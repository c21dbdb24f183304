import { range } from "es-toolkit/math";
import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { useAnimatedProgress } from "../hooks/useAnimatedProgress";
import { dawnColors } from "../theme/colors";
import { formatPolarPoint } from "./MedalDesigns";

const HALO_SIZE = 380;
const RAY_COUNT = 36;
const RAYS_PATH = range(RAY_COUNT)
  .map(
    (index) =>
      `M0 0L${formatPolarPoint(100, (index - 0.08) / RAY_COUNT)}L${formatPolarPoint(100, (index + 0.08) / RAY_COUNT)}Z`,
  )
  .join("");

/** Grows `children` into view on rays of light. Under reduced motion both appear at once. */
export function MedalHalo({ children }: { children: ReactNode }) {
  const glowGradientId = useId();
  const rayGradientId = useId();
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
            <RadialGradient id={glowGradientId}>
              <Stop offset={0} stopColor={dawnColors.gold} stopOpacity={0.4} />
              <Stop offset={0.55} stopColor={dawnColors.gold} stopOpacity={0.16} />
              <Stop offset={1} stopColor={dawnColors.gold} stopOpacity={0} />
            </RadialGradient>
            <RadialGradient id={rayGradientId}>
              <Stop offset={0.3} stopColor={dawnColors.gold} stopOpacity={0} />
              <Stop offset={0.5} stopColor={dawnColors.gold} stopOpacity={0.22} />
              <Stop offset={0.75} stopColor={dawnColors.gold} stopOpacity={0.07} />
              <Stop offset={1} stopColor={dawnColors.gold} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={80} fill={`url(#${glowGradientId})`} />
          <Path d={RAYS_PATH} fill={`url(#${rayGradientId})`} />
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
