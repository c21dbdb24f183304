import { localDateSchema } from "@hapjang/contracts/primitives";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { AppButton } from "../../src/components/AppButton";
import { AppDialog } from "../../src/components/AppDialog";
import type { DatePickerProps } from "../../src/components/PlatformComponents";
import { TextField } from "../../src/components/TextField";

/** Takes the date or time as text in a field that is labelled with `title`. */
export function FakeDatePicker({
  title,
  mode,
  value,
  minDate,
  maxDate,
  onConfirm,
  onDismiss,
}: DatePickerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const schema =
    mode === "date"
      ? localDateSchema.refine((date) => date >= (minDate ?? date) && date <= (maxDate ?? date))
      : z.iso.time({ precision: -1 });

  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <AppButton onPress={onDismiss}>{t("common.cancel")}</AppButton>
          <AppButton disabled={!schema.safeParse(text).success} onPress={() => onConfirm(text)}>
            {t("common.ok")}
          </AppButton>
        </>
      }
    >
      <TextField
        label={title}
        hint={mode === "date" ? "YYYY-MM-DD" : "HH:MM"}
        value={text}
        onChangeText={setText}
      />
    </AppDialog>
  );
}
