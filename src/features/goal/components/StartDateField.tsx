import type { LocalDate } from "@hapjang/contracts/primitives";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { usePlatformComponents } from "../../../components/PlatformComponents";
import { useFormatters } from "../../../hooks/useFormatters";
import { MAX_GOAL_START_DATE, MIN_GOAL_START_DATE } from "../../../models/practiceGoal";

interface StartDateFieldProps {
  value: LocalDate;
  onChange(date: LocalDate): void;
}

export function StartDateField({ value, onChange }: StartDateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = usePlatformComponents();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(date: LocalDate) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar-start-outline"
          title={t("goal.editor.startsOn", { date: formatDate(value, "yearMonthDay") })}
          description={t("goal.editor.startHint")}
          onPress={openPicker}
        />
      </ListCard>
      {isPickerOpen && (
        <DatePicker
          title={t("goal.editor.startDate")}
          mode="date"
          value={value}
          minDate={MIN_GOAL_START_DATE}
          maxDate={MAX_GOAL_START_DATE}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
