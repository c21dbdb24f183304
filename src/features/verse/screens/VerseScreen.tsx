import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { todayAtom } from "../../../atoms/deviceAtoms";
import { personalVersesAtom } from "../../../atoms/personalVerseAtoms";
import { AppIconButton } from "../../../components/AppIconButton";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { Screen } from "../../../components/Screen";
import { SecondaryText } from "../../../components/SecondaryText";
import type { ScreenProps } from "../../../models/routes";
import { spacing } from "../../../theme/spacing";
import { PersonalVerseCard } from "../components/PersonalVerseCard";
import { VerseHeroCard } from "../components/VerseHeroCard";
import { WriteVerseButton } from "../components/WriteVerseButton";
import { useVerse } from "../hooks/useVerse";

export function VerseScreen({ navigation, route }: ScreenProps<"Verse">) {
  const { t } = useTranslation();
  const today = useAtomValue(todayAtom);
  const date = route.params?.date ?? today;
  const { explanation } = useVerse(date);
  const personalText = useAtomValue(personalVersesAtom).get(date);

  return (
    <Screen
      title={t("verse.title")}
      actions={
        <AppIconButton
          icon="calendar-month-outline"
          accessibilityLabel={t("verse.calendar.title")}
          // `pop` returns to the calendar that opened this verse, if one did.
          onPress={() => navigation.navigate("VerseCalendar", undefined, { pop: true })}
        />
      }
    >
      {personalText !== undefined && <PersonalVerseCard date={date} text={personalText} />}
      <VerseHeroCard date={date} />
      <View style={styles.explanation}>
        <Text role="heading" variant="titleMedium">
          {t("verse.meaning")}
        </Text>
        <SecondaryText selectable variant="bodyLarge" lineBreakStrategyIOS="hangul-word">
          {explanation}
        </SecondaryText>
      </View>
      {personalText === undefined && (
        <OutlinedCard>
          <Text role="heading" variant="titleMedium">
            {t("verse.personal.title")}
          </Text>
          <SecondaryText style={styles.invitation}>{t("verse.personal.invitation")}</SecondaryText>
          <WriteVerseButton date={date} />
        </OutlinedCard>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: spacing.xxs, margin: spacing.xxs },
  invitation: { marginTop: spacing.xxs, marginBottom: spacing.sm },
});
