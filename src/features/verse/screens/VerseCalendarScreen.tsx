import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { todayAtom } from "../../../atoms/deviceAtoms";
import { personalVersesAtom } from "../../../atoms/personalVerseAtoms";
import { MonthCalendar } from "../../../components/MonthCalendar";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { Screen } from "../../../components/Screen";
import { SectionHeading } from "../../../components/SectionHeading";
import { getMonth } from "../../../core/time/localDates";
import { getFirstDate } from "../../../core/time/monthGrid";
import type { ScreenProps } from "../../../models/routes";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";
import { CardHeader } from "../components/CardHeader";
import { PersonalVerseCard } from "../components/PersonalVerseCard";
import { VerseQuote } from "../components/VerseQuote";
import { WriteVerseButton } from "../components/WriteVerseButton";
import { useDateLabel } from "../hooks/useDateLabel";

export function VerseCalendarScreen({ navigation }: ScreenProps<"VerseCalendar">) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const today = useAtomValue(todayAtom);
  const personalVerses = useAtomValue(personalVersesAtom);
  const [selectedDate, setSelectedDate] = useState(today);
  const dateLabel = useDateLabel(selectedDate, "weekdayMonthDay");
  const personalText = personalVerses.get(selectedDate);
  const verseMark = {
    label: t("verse.calendar.mark"),
    fillColor: colors.bowingContainer,
    textColor: colors.bowing,
    dotColor: colors.bowing,
  };

  return (
    <Screen title={t("verse.calendar.title")}>
      <OutlinedCard contentStyle={styles.calendar}>
        <MonthCalendar
          month={getMonth(selectedDate)}
          selectedDate={selectedDate}
          getDayMark={(date) => (personalVerses.has(date) ? verseMark : undefined)}
          onMonthChange={(month) =>
            setSelectedDate(month === getMonth(today) ? today : getFirstDate(month))
          }
          onSelectDate={setSelectedDate}
        />
      </OutlinedCard>
      <SectionHeading>{dateLabel}</SectionHeading>
      {personalText === undefined ? (
        <WriteVerseButton date={selectedDate} />
      ) : (
        <PersonalVerseCard date={selectedDate} text={personalText} />
      )}
      <OutlinedCard
        onPress={() => navigation.navigate("Verse", { date: selectedDate })}
        contentStyle={styles.verse}
      >
        <CardHeader title={t("verse.calendar.dayVerse")} tone="bowing" />
        <VerseQuote date={selectedDate} />
      </OutlinedCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: 0 },
  verse: { gap: spacing.xs },
});
