import type { ComponentProps } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "../../../components/TextField";
import type { NumberRange } from "../services/wholeNumberField";

interface NumberFieldProps<Input extends FieldValues, Output> extends ComponentProps<
  typeof TextField
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** The range that the form's schema accepts. The hint and the error message name it. */
  range: NumberRange;
}

export function NumberField<Input extends FieldValues, Output>({
  control,
  name,
  range: { min, max },
  ...textFieldProps
}: NumberFieldProps<Input, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      hint={t("history.number.hint", { min, max })}
      errorMessage={fieldState.error && t("history.number.invalid", { min, max })}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...textFieldProps}
    />
  );
}
