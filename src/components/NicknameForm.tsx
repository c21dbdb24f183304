import {
  findNicknameViolation,
  MAX_NICKNAME_LENGTH,
  MIN_NICKNAME_LENGTH,
  nicknameSchema,
} from "@hapjang/contracts/nickname";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { getErrorMessageKey } from "../core/api/getErrorMessageKey";
import { AppButton } from "./AppButton";
import { AppDialog } from "./AppDialog";
import { TextField } from "./TextField";

const LENGTH_LIMITS = { min: MIN_NICKNAME_LENGTH, max: MAX_NICKNAME_LENGTH };

interface NicknameFormProps {
  initialNickname: string | null;
  submitLabel: string;
  /** Receives a valid, normalised nickname. A rejection is explained under the field. */
  onSubmit(nickname: string): Promise<unknown>;
  onCancel(): void;
}

/** A dialog that is open while it is mounted. Once text is typed, only Cancel discards it. */
export function NicknameForm({
  initialNickname,
  submitLabel,
  onSubmit,
  onCancel,
}: NicknameFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { nickname: initialNickname ?? "" },
  });

  function validateNickname(text: string) {
    const violation = findNicknameViolation(text);
    return violation ? t(`account.nickname.violations.${violation}`, LENGTH_LIMITS) : true;
  }

  const submitForm = handleSubmit(async ({ nickname }) => {
    try {
      await onSubmit(nicknameSchema.parse(nickname));
    } catch (error) {
      setError("nickname", { message: t(getErrorMessageKey(error)) });
    }
  });

  return (
    <AppDialog
      title={t("account.nickname.title")}
      onDismiss={formState.isDirty ? Keyboard.dismiss : onCancel}
      actions={
        <>
          <AppButton onPress={onCancel}>{t("common.cancel")}</AppButton>
          <AppButton
            mode="contained"
            loading={formState.isSubmitting}
            disabled={formState.isSubmitting}
            onPress={submitForm}
          >
            {submitLabel}
          </AppButton>
        </>
      }
    >
      <Controller
        control={control}
        name="nickname"
        rules={{ validate: validateNickname }}
        render={({ field, fieldState }) => (
          <TextField
            label={t("account.nickname.label")}
            hint={t("account.nickname.hint", LENGTH_LIMITS)}
            errorMessage={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
            autoFocus
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      />
    </AppDialog>
  );
}
