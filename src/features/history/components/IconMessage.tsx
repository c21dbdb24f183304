import { StyleSheet, View } from "react-native";

import type { IconName } from "../../../components/AppIcon";
import { IconCircle } from "../../../components/IconCircle";
import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";
import type { Tone } from "../../../theme/tones";

interface IconMessageProps {
  icon: IconName;
  message: string;
  tone?: Tone;
}

/** Says why a card has no content. */
export function IconMessage({ icon, message, tone = "neutral" }: IconMessageProps) {
  return (
    <View style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <SecondaryText variant="bodyMedium" style={styles.message}>
        {message}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  message: { flex: 1 },
});
