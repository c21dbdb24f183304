import { type ReactNode, useEffect } from "react";
import { BackHandler, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { ModalPortal } from "./ModalPortal";

interface ModalOverlayProps {
  accessibilityLabel: string;
  backgroundColor: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onDismiss(): void;
  children: ReactNode;
}

function OverlayContent({
  accessibilityLabel,
  backgroundColor,
  onDismiss,
  children,
}: ModalOverlayProps) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(1)), [opacity]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-live="polite"
      aria-label={accessibilityLabel}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { backgroundColor }, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Covers the whole window, safe areas included, while it is mounted. */
export function ModalOverlay(props: ModalOverlayProps) {
  return (
    <ModalPortal>
      <OverlayContent {...props} />
    </ModalPortal>
  );
}
