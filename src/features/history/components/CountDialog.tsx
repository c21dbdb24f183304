import { MAX_BOW_COUNT } from "@hapjang/contracts/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useAtomValue } from "jotai";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { z } from "zod";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { AppButton } from "../../../components/AppButton";
import { AppDialog } from "../../../components/AppDialog";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { createWholeNumberSchema } from "../services/wholeNumberField";
import { NumberField } from "./NumberField";

const COUNT_RANGE = { min: 0, max: MAX_BOW_COUNT };
const formSchema = z.object({ count: createWholeNumberSchema(COUNT_RANGE) });

interface CountDialogProps {
  initialCount: number;
  /** A rejection is reported in the dialog, which stays open. */
  onSave(count: number): Promise<void>;
  onClose(): void;
}

export function CountDialog({ initialCount, onSave, onClose }: CountDialogProps) {
  const { t } = useTranslation();
  const { reportError } = useAtomValue(deviceServicesAtom);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { count: String(initialCount) },
  });

  const submitForm = handleSubmit(async ({ count }) => {
    try {
      if (count !== initialCount) {
        await onSave(count);
      }
      onClose();
    } catch (error) {
      reportError("Storing a typed count failed", error);
      setError("root", { type: "saveFailed" });
    }
  });

  return (
    <AppDialog
      title={t("history.bow.editCount")}
      onDismiss={formState.isDirty ? Keyboard.dismiss : onClose}
      actions={
        <>
          <AppButton onPress={onClose}>{t("common.cancel")}</AppButton>
          <AppButton mode="contained" disabled={formState.isSubmitting} onPress={submitForm}>
            {t("common.save")}
          </AppButton>
        </>
      }
    >
      <NumberField
        control={control}
        name="count"
        range={COUNT_RANGE}
        label={t("history.bow.countLabel")}
        autoFocus
        onSubmitEditing={submitForm}
      />
      {formState.errors.root && (
        <NoticeBanner icon="alert-circle-outline" tone="error" message={t("common.saveFailed")} />
      )}
    </AppDialog>
  );
}
