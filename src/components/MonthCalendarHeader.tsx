import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import type { LocalMonth } from "../core/time/localDates";
import { addMonths, getFirstDate } from "../core/time/monthGrid";
import { useFormatters } from "../hooks/useFormatters";
import { cornerRadius, MIN_TOUCH_SIZE, spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";
import { AppIcon } from "./AppIcon";
import { AppIconButton } from "./AppIconButton";
import { MonthCalendarPicker } from "./MonthCalendarPicker";

interface MonthCalendarHeaderProps {
  month: LocalMonth;
  isMonthEnabled(month: LocalMonth): boolean;
  onMonthChange(month: LocalMonth): void;
}

export function MonthCalendarHeader({
  month,
  isMonthEnabled,
  onMonthChange,
}: MonthCalendarHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nextMonth = addMonths(month, 1);

  function selectMonth(selectedMonth: LocalMonth) {
    setIsPickerOpen(false);
    onMonthChange(selectedMonth);
  }

  return (
    <View style={styles.header}>
      <TouchableRipple
        borderless
        role="button"
        accessibilityHint={t("history.calendar.chooseMonth")}
        onPress={() => setIsPickerOpen(true)}
        style={styles.titleButton}
      >
        <View style={styles.titleRow}>
          <Text aria-live="polite" variant="titleMedium" style={styles.title}>
            {formatDate(getFirstDate(month), "yearMonth")}
          </Text>
          <AppIcon name="menu-down" color={colors.onSurfaceVariant} />
        </View>
      </TouchableRipple>
      <AppIconButton
        icon="chevron-left"
        iconColor={colors.onSurface}
        accessibilityLabel={t("history.previous.month")}
        onPress={() => onMonthChange(addMonths(month, -1))}
      />
      <AppIconButton
        icon="chevron-right"
        iconColor={colors.onSurface}
        accessibilityLabel={t("history.next.month")}
        disabled={!isMonthEnabled(nextMonth)}
        onPress={() => onMonthChange(nextMonth)}
      />
      {isPickerOpen && (
        <MonthCalendarPicker
          selectedMonth={month}
          isMonthEnabled={isMonthEnabled}
          onSelect={selectMonth}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  titleButton: { flexShrink: 1, marginRight: "auto", borderRadius: cornerRadius.chip },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.sm,
  },
  title: { flexShrink: 1 },
});
