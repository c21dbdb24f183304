import type { LocalDate } from "@hapjang/contracts/primitives";
import { daysInWeek } from "date-fns/constants";
import { range } from "es-toolkit/math";
import { useAtomValue } from "jotai";
import { StyleSheet, View } from "react-native";

import { todayAtom } from "../atoms/deviceAtoms";
import { localeAtom } from "../atoms/preferenceAtoms";
import { addDays, type LocalMonth } from "../core/time/localDates";
import { addMonths, getFirstDate, getWeekStart, listMonthWeeks } from "../core/time/monthGrid";
import { useFormatters } from "../hooks/useFormatters";
import { spacing } from "../theme/spacing";
import { DAY_HEIGHT, type DayMark, MonthCalendarDay } from "./MonthCalendarDay";
import { MonthCalendarHeader } from "./MonthCalendarHeader";
import { MonthCalendarPager } from "./MonthCalendarPager";
import { SecondaryText } from "./SecondaryText";

interface MonthCalendarProps {
  month: LocalMonth;
  selectedDate: LocalDate;
  /** Later dates and months are disabled. Without it, every date can be selected. */
  maxDate?: LocalDate;
  getDayMark(date: LocalDate): DayMark | undefined;
  onMonthChange(month: LocalMonth): void;
  onSelectDate(date: LocalDate): void;
}

/** A swipeable month whose weeks start as the locale's do. It brings its own padding. */
export function MonthCalendar({
  month,
  selectedDate,
  maxDate,
  getDayMark,
  onMonthChange,
  onSelectDate,
}: MonthCalendarProps) {
  const { formatDate } = useFormatters();
  const { weekStartsOn } = useAtomValue(localeAtom);
  const today = useAtomValue(todayAtom);
  const weekStart = getWeekStart(today, weekStartsOn);

  const isDateEnabled = (date: LocalDate) => maxDate === undefined || date <= maxDate;
  const isMonthEnabled = (candidate: LocalMonth) => isDateEnabled(getFirstDate(candidate));

  function renderMonth(pageMonth: LocalMonth) {
    return listMonthWeeks(pageMonth, weekStartsOn).map((week, rowIndex) => (
      <View key={rowIndex} style={styles.row}>
        {week.map((date, columnIndex) =>
          date ? (
            <MonthCalendarDay
              key={date}
              date={date}
              mark={getDayMark(date)}
              isToday={date === today}
              isSelected={date === selectedDate}
              isDisabled={!isDateEnabled(date)}
              isFocusable={pageMonth === month}
              onPress={() => onSelectDate(date)}
            />
          ) : (
            <View key={columnIndex} style={styles.emptyCell} />
          ),
        )}
      </View>
    ));
  }

  return (
    <View style={styles.calendar}>
      <MonthCalendarHeader
        month={month}
        isMonthEnabled={isMonthEnabled}
        onMonthChange={onMonthChange}
      />
      <View aria-hidden style={styles.row}>
        {range(daysInWeek).map((columnIndex) => (
          <SecondaryText key={columnIndex} maxFontSizeMultiplier={1.4} style={styles.weekday}>
            {formatDate(addDays(weekStart, columnIndex), "narrowWeekday")}
          </SecondaryText>
        ))}
      </View>
      <MonthCalendarPager
        month={month}
        hasNextMonth={isMonthEnabled(addMonths(month, 1))}
        height={listMonthWeeks(month, weekStartsOn).length * DAY_HEIGHT}
        renderMonth={renderMonth}
        onMonthChange={onMonthChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: spacing.xxs },
  row: { flexDirection: "row" },
  weekday: { flex: 1, marginBottom: spacing.xxs, textAlign: "center" },
  emptyCell: { flex: 1 },
});
