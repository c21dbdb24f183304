import { noop } from "es-toolkit/function";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { AppDialog } from "../../../components/AppDialog";

interface SubmitDialogProps {
  title: string;
  submitLabel: string;
  canSubmit?: boolean;
  isSubmitting: boolean;
  onSubmit(): void;
  onCancel(): void;
  children: ReactNode;
}

/** A dialog that sends a request, and cannot be dismissed until the request has ended. */
export function SubmitDialog({
  title,
  submitLabel,
  canSubmit = true,
  isSubmitting,
  onSubmit,
  onCancel,
  children,
}: SubmitDialogProps) {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={title}
      onDismiss={isSubmitting ? noop : onCancel}
      actions={
        <>
          <AppButton disabled={isSubmitting} onPress={onCancel}>
            {t("common.cancel")}
          </AppButton>
          <AppButton
            mode="contained"
            loading={isSubmitting}
            disabled={isSubmitting || !canSubmit}
            onPress={onSubmit}
          >
            {submitLabel}
          </AppButton>
        </>
      }
    >
      {children}
    </AppDialog>
  );
}
