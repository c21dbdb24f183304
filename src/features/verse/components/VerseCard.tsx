import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { todayAtom } from "../../../atoms/deviceAtoms";
import { personalVersesAtom } from "../../../atoms/personalVerseAtoms";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { SecondaryText } from "../../../components/SecondaryText";
import { SerifText } from "../../../components/SerifText";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { useDateLabel } from "../hooks/useDateLabel";
import { CardHeader } from "./CardHeader";
import { VerseQuote } from "./VerseQuote";

const MAX_PERSONAL_LINE_COUNT = 4;

/** Today's verse, with the user's own above it. */
export function VerseCard() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const today = useAtomValue(todayAtom);
  const personalText = useAtomValue(personalVersesAtom).get(today);
  const dateLabel = useDateLabel(today, "monthDay");

  return (
    <OutlinedCard onPress={() => navigation.navigate("Verse")} contentStyle={styles.content}>
      <CardHeader title={t("verse.today")} tone="bowing" detail={dateLabel} />
      {personalText !== undefined && (
        <View style={[styles.personalVerse, { borderColor: colors.outlineVariant }]}>
          <SerifText numberOfLines={MAX_PERSONAL_LINE_COUNT}>{personalText}</SerifText>
          <SecondaryText>{t("verse.personal.title")}</SecondaryText>
        </View>
      )}
      <VerseQuote date={today} />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  personalVerse: {
    gap: spacing.xs,
    marginBottom: spacing.xxs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
  },
});
