import { debounce } from "es-toolkit";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { AppIcon } from "../../../src/components/AppIcon";
import { combineSubscriptions } from "../../../src/core/emitter";
import { lightColors as colors } from "../../../src/theme/colors";
import { fonts } from "../../../src/theme/fonts";
import { spacing } from "../../../src/theme/spacing";
import type { Feedback } from "../../../watch/typescript/effects";
import type { WatchHost } from "../WatchHost";

const PULSE_DURATION_MS = 600;
const LABEL_DURATION_MS = 4000;

const FEEDBACK_LABELS: Record<Feedback, string> = {
  palmsConfirmed: "Palms confirmed",
  tap: "Tap",
  vibrationCue: "Vibration cue",
  bellCue: "Bell cue",
  targetReached: "Target alert",
  limitReached: "Limit alert",
  prompt: "Prompt",
  calibrationSaved: "Success",
  calibrationFailed: "Failure",
  meditationEnded: "End vibration",
};

/** Shows each haptic as a ring that fades around `children`, with its name below. */
export function HapticPulse({ host, children }: { host: WatchHost; children: ReactNode }) {
  const [feedback, setFeedback] = useState<Feedback | null>(null);
  const intensity = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: intensity.get() }));

  useEffect(() => {
    const clearLabel = debounce(() => setFeedback(null), LABEL_DURATION_MS);
    const unsubscribe = host.onFeedback((nextFeedback) => {
      setFeedback(nextFeedback);
      clearLabel();
      intensity.set(
        withSequence(
          withTiming(1, { duration: 0 }),
          withTiming(0, { duration: PULSE_DURATION_MS }),
        ),
      );
    });
    return combineSubscriptions(unsubscribe, clearLabel.cancel);
  }, [host, intensity]);

  return (
    <View style={styles.container}>
      <View>
        <Animated.View style={[StyleSheet.absoluteFill, styles.pulse, pulseStyle]} />
        {children}
      </View>
      <View role="status" aria-label="Haptic" style={styles.label}>
        {feedback && (
          <>
            <AppIcon
              name={feedback === "bellCue" ? "bell-ring" : "vibrate"}
              color={colors.onSurface}
              size={18}
            />
            <Text style={styles.text}>{FEEDBACK_LABELS[feedback]}</Text>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center" },
  pulse: { backgroundColor: colors.bowingFill, borderRadius: "50%" },
  text: { ...fonts.labelLarge, color: colors.onSurface },
  label: { alignItems: "center", flexDirection: "row", gap: spacing.xxs, height: spacing.lg },
});
