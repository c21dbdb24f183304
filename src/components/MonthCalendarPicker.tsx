import { monthsInYear } from "date-fns/constants";
import { range } from "es-toolkit/math";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { todayAtom } from "../atoms/deviceAtoms";
import { getMonth, type LocalMonth } from "../core/time/localDates";
import { addMonths, getFirstDate, getYear } from "../core/time/monthGrid";
import { useFormatters } from "../hooks/useFormatters";
import { AppButton } from "./AppButton";
import { AppDialog } from "./AppDialog";
import { AppIconButton } from "./AppIconButton";

interface MonthCalendarPickerProps {
  selectedMonth: LocalMonth;
  isMonthEnabled(month: LocalMonth): boolean;
  onSelect(month: LocalMonth): void;
  onDismiss(): void;
}

/** A dialog that jumps to any month of any year. */
export function MonthCalendarPicker({
  selectedMonth,
  isMonthEnabled,
  onSelect,
  onDismiss,
}: MonthCalendarPickerProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAtomValue(todayAtom);
  const [year, setYear] = useState(getYear(selectedMonth));
  const january = `${year}-01`;
  const months = range(monthsInYear).map((index) => addMonths(january, index));

  return (
    <AppDialog
      title={t("history.calendar.chooseMonth")}
      onDismiss={onDismiss}
      actions={
        <>
          <AppButton onPress={onDismiss}>{t("common.cancel")}</AppButton>
          <AppButton onPress={() => onSelect(getMonth(today))}>
            {t("history.calendar.currentMonth")}
          </AppButton>
        </>
      }
    >
      <View style={styles.yearRow}>
        <AppIconButton
          icon="chevron-left"
          accessibilityLabel={t("history.previous.year")}
          onPress={() => setYear(year - 1)}
        />
        <Text aria-live="polite" variant="titleMedium">
          {formatDate(getFirstDate(january), "year")}
        </Text>
        <AppIconButton
          icon="chevron-right"
          accessibilityLabel={t("history.next.year")}
          disabled={!isMonthEnabled(addMonths(january, monthsInYear))}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.months}>
        {months.map((month) => (
          <AppButton
            key={month}
            compact
            mode={month === selectedMonth ? "contained" : "text"}
            disabled={!isMonthEnabled(month)}
            onPress={() => onSelect(month)}
            style={styles.month}
          >
            {formatDate(getFirstDate(month), "shortMonth")}
          </AppButton>
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  months: { flexDirection: "row", flexWrap: "wrap" },
  month: { width: "33.3%" },
});
