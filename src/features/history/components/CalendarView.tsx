import type { LocalDate } from "@hapjang/contracts/primitives";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { todayAtom } from "../../../atoms/deviceAtoms";
import { dayStatsAtom } from "../../../atoms/recordAtoms";
import { MonthCalendar } from "../../../components/MonthCalendar";
import { OutlinedCard } from "../../../components/OutlinedCard";
import { computeTotals, selectDayStats } from "../../../core/records/trends";
import { getMonth, type LocalMonth } from "../../../core/time/localDates";
import { getFirstDate } from "../../../core/time/monthGrid";
import { getMonthPeriod } from "../../../core/time/periods";
import { spacing } from "../../../theme/spacing";
import { useDayMarks } from "../hooks/useDayMarks";
import { AddSessionButton } from "./AddSessionButton";
import { CalendarLegend } from "./CalendarLegend";
import { DaySessions } from "./DaySessions";
import { ScrollingContent } from "./ScrollingContent";
import { TotalsRow } from "./TotalsRow";

export function CalendarView() {
  const buildDayMark = useDayMarks();
  const dayStats = useAtomValue(dayStatsAtom);
  const today = useAtomValue(todayAtom);
  // `null` follows today across midnight.
  const [pinnedDate, setPinnedDate] = useState<LocalDate | null>(null);
  const selectedDate = pinnedDate ?? today;
  const month = getMonth(selectedDate);
  // After a flight west, the latest session can be dated later than today.
  const latestDate = dayStats.at(-1)?.date ?? today;

  function selectDate(date: LocalDate) {
    setPinnedDate(date === today ? null : date);
  }

  function selectMonth(nextMonth: LocalMonth) {
    const lastSessionDate = selectDayStats(dayStats, getMonthPeriod(nextMonth)).at(-1)?.date;
    selectDate(
      nextMonth === getMonth(today) ? today : (lastSessionDate ?? getFirstDate(nextMonth)),
    );
  }

  function getDayMark(date: LocalDate) {
    const [dayStat] = selectDayStats(dayStats, { startDate: date, endDate: date });
    return dayStat && buildDayMark(dayStat);
  }

  return (
    <ScrollingContent>
      <OutlinedCard contentStyle={styles.card}>
        <MonthCalendar
          month={month}
          selectedDate={selectedDate}
          maxDate={latestDate > today ? latestDate : today}
          getDayMark={getDayMark}
          onMonthChange={selectMonth}
          onSelectDate={selectDate}
        />
        <CalendarLegend />
        <View style={styles.totals}>
          <Divider bold />
          <TotalsRow totals={computeTotals(selectDayStats(dayStats, getMonthPeriod(month)))} />
        </View>
      </OutlinedCard>
      <DaySessions date={selectedDate} />
      {selectedDate <= today && <AddSessionButton date={selectedDate} />}
    </ScrollingContent>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  totals: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
