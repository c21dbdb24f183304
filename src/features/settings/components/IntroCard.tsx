import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { AppIcon, type IconName } from "../../../components/AppIcon";
import { DawnCard } from "../../../components/DawnCard";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";

const RIDGE_HEIGHT = 52;

/** Opens a page of text with its main point. */
export function IntroCard({ icon, message }: { icon: IconName; message: string }) {
  return (
    <DawnCard ridgeHeight={RIDGE_HEIGHT} groundHeight={spacing.xs} style={styles.card}>
      <AppIcon name={icon} color={dawnColors.gold} size={36} />
      <Text variant="headlineSmall" style={styles.message}>
        {message}
      </Text>
    </DawnCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingBottom: RIDGE_HEIGHT + spacing.md,
  },
  message: { color: dawnColors.text, textAlign: "center" },
});
