import { Text } from "react-native-paper";

import { useVoiceOverAnnouncement } from "../hooks/useVoiceOverAnnouncement";
import { useAppTheme } from "../theme/themes";

/** The error under a form field. Screen readers announce it. */
export function FieldError({ message }: { message: string | undefined }) {
  const { colors } = useAppTheme();
  useVoiceOverAnnouncement(message);
  return (
    <Text
      role="alert"
      // React Native's `Text` ignores `aria-live`.
      accessibilityLiveRegion="polite"
      variant="bodySmall"
      style={{ color: colors.error }}
    >
      {message}
    </Text>
  );
}
