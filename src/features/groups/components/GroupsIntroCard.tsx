import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { DawnCard } from "../../../components/DawnCard";
import { dawnColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";

export function GroupsIntroCard() {
  const { t } = useTranslation();
  return (
    <DawnCard ridgeHeight={48} groundHeight={8} style={styles.card}>
      <Text role="heading" variant="headlineSmall" style={styles.text}>
        {t("groups.list.introTitle")}
      </Text>
      <Text variant="bodyMedium" style={styles.text}>
        {t("groups.list.introMessage")}
      </Text>
    </DawnCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, padding: 20, paddingBottom: 68 },
  text: { color: dawnColors.text },
});
