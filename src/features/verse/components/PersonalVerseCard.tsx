import type { LocalDate } from "@hapjang/contracts/primitives";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppIconButton } from "../../../components/AppIconButton";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { SerifText } from "../../../components/SerifText";
import { spacing } from "../../../theme/spacing";
import { CardHeader } from "./CardHeader";

export function PersonalVerseCard({ date, text }: { date: LocalDate; text: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <OutlinedCard contentStyle={styles.content}>
      <CardHeader title={t("verse.personal.title")} tone="primary" />
      <SerifText selectable>{text}</SerifText>
      <AppIconButton
        icon="pencil-outline"
        size={20}
        accessibilityLabel={t("verse.personal.edit")}
        onPress={() => navigation.navigate("PersonalVerseEditor", { date })}
        style={styles.editButton}
      />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  editButton: { position: "absolute", top: 2, right: 2 },
});
