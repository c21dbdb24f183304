import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { dawnColors } from "../theme/colors";
import { spacing } from "../theme/spacing";
import { DawnCard } from "./DawnCard";

const RIDGE_HEIGHT = 44;

/** Two centred lines of text on the dawn sky. */
export function DawnMessageCard({ title, message }: { title: string; message: string }) {
  return (
    <DawnCard ridgeHeight={RIDGE_HEIGHT} groundHeight={spacing.xs} style={styles.card}>
      <Text variant="headlineSmall" style={styles.text}>
        {title}
      </Text>
      <Text variant="bodyMedium" style={styles.text}>
        {message}
      </Text>
    </DawnCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, padding: spacing.lg, paddingBottom: RIDGE_HEIGHT + spacing.lg },
  text: { color: dawnColors.text, textAlign: "center" },
});
