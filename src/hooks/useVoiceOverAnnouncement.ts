import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Speaks `message` on mount and when it changes. Use it beside a live region, which iOS lacks. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
