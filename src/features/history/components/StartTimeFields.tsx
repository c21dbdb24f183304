import { useAtomValue } from "jotai";
import { useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { todayAtom } from "../../../atoms/deviceAtoms";
import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { usePlatformComponents } from "../../../components/PlatformComponents";
import { useFormatters } from "../../../hooks/useFormatters";
import { useFormatDay } from "../hooks/useFormatDay";
import type { MissedSessionInput, MissedSessionValues } from "../services/missedSession";

interface StartTimeFieldsProps {
  control: Control<MissedSessionInput, unknown, MissedSessionValues>;
}

export function StartTimeFields({ control }: StartTimeFieldsProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const { DatePicker } = usePlatformComponents();
  const today = useAtomValue(todayAtom);
  const [pickerMode, setPickerMode] = useState<"date" | "time" | null>(null);
  const fields = {
    date: useController({ control, name: "date" }).field,
    time: useController({ control, name: "time" }).field,
  };

  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar-blank-outline"
          title={formatDay(fields.date.value)}
          description={t("history.add.date")}
          onPress={() => setPickerMode("date")}
        />
        <ListRow
          icon="clock-outline"
          title={formatTime(fields.time.value)}
          description={t("history.add.time")}
          onPress={() => setPickerMode("time")}
        />
      </ListCard>
      {pickerMode && (
        <DatePicker
          title={t(`history.add.${pickerMode}`)}
          mode={pickerMode}
          value={fields[pickerMode].value}
          maxDate={pickerMode === "date" ? today : undefined}
          onConfirm={(value) => {
            fields[pickerMode].onChange(value);
            setPickerMode(null);
          }}
          onDismiss={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
