import { clamp } from "es-toolkit/math";
import { useEffect } from "react";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

const FILL_DURATION_MS = 900;

/** Animates from 0 to `progress`, clamped to [0, 1]. Under reduced motion Reanimated jumps instead. */
export function useAnimatedProgress(progress: number): SharedValue<number> {
  const animatedProgress = useSharedValue(0);

  useEffect(() => {
    animatedProgress.set(
      withTiming(clamp(progress, 0, 1), {
        duration: FILL_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [animatedProgress, progress]);

  return animatedProgress;
}
