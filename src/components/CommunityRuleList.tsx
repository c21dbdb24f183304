import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { IconCircle } from "./IconCircle";
import { SecondaryText } from "./SecondaryText";

const RULES = [
  { key: "kindness", icon: "hand-heart-outline" },
  { key: "privacy", icon: "eye-off-outline" },
  { key: "promotion", icon: "bullhorn-outline" },
  { key: "reporting", icon: "flag-outline" },
] as const;

export function CommunityRuleList() {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {RULES.map(({ key, icon }) => (
        <View key={key} style={styles.rule}>
          <IconCircle icon={icon} />
          <View style={styles.text}>
            <Text variant="titleMedium">{t(`settings.rules.${key}.title`)}</Text>
            <SecondaryText variant="bodyMedium">
              {t(`settings.rules.${key}.description`)}
            </SecondaryText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  rule: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1 },
});
