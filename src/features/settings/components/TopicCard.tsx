import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import type { IconName } from "../../../components/AppIcon";
import { IconCircle } from "../../../components/IconCircle";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";
import type { Tone } from "../../../theme/tones";

interface TopicCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Each line is a paragraph. */
  body: string;
  children?: ReactNode;
}

export function TopicCard({ icon, tone, title, body, children }: TopicCardProps) {
  return (
    <OutlinedCard contentStyle={styles.card}>
      <View style={styles.header}>
        <IconCircle icon={icon} tone={tone} />
        <Text role="heading" variant="titleMedium" style={styles.title}>
          {title}
        </Text>
      </View>
      {body.split("\n").map((paragraph) => (
        <SecondaryText key={paragraph} variant="bodyMedium">
          {paragraph}
        </SecondaryText>
      ))}
      {children}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
