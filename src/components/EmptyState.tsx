import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { dawnColors } from "../theme/colors";
import { spacing } from "../theme/spacing";
import { AppButton } from "./AppButton";
import { AppIcon, type IconName } from "./AppIcon";
import { DawnCard } from "./DawnCard";
import { SecondaryText } from "./SecondaryText";

const ILLUSTRATION_SIZE = 112;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Stands in for content that is missing or failed to load, and names the next step. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <DawnCard ridgeHeight={28} groundHeight={12} style={styles.illustration}>
        <AppIcon name={icon} color={dawnColors.gold} size={40} />
      </DawnCard>
      <Text role="heading" variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      <SecondaryText variant="bodyMedium" style={styles.text}>
        {message}
      </SecondaryText>
      {action && (
        <AppButton mode="contained-tonal" onPress={action.onPress} style={styles.action}>
          {action.label}
        </AppButton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.lg,
  },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    borderRadius: ILLUSTRATION_SIZE / 2,
    alignItems: "center",
    paddingTop: spacing.lg,
    marginBottom: spacing.xs,
  },
  text: { maxWidth: 300, textAlign: "center" },
  action: { marginTop: spacing.xs },
});
