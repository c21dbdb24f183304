import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { SecondaryText } from "../../../components/SecondaryText";
import { SerifText } from "../../../components/SerifText";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";

export function IntentionCard({ intention }: { intention: string }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <OutlinedCard contentStyle={styles.content}>
      <View style={styles.header}>
        <Text variant="labelLarge" style={[styles.title, { color: colors.bowing }]}>
          {t("goal.intention")}
        </Text>
        <AppIcon name="lock-outline" size={16} color={colors.onSurfaceVariant} />
        <SecondaryText>{t("goal.private")}</SecondaryText>
      </View>
      <SerifText selectable>{intention}</SerifText>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  title: { flex: 1 },
});
