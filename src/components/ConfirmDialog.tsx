import { useTranslation } from "react-i18next";

import { useAppTheme } from "../theme/themes";
import { AppButton } from "./AppButton";
import { AppDialog } from "./AppDialog";
import { SecondaryText } from "./SecondaryText";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onDismiss(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onDismiss,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <AppButton disabled={isBusy} onPress={onDismiss}>
            {cancelLabel ?? t("common.cancel")}
          </AppButton>
          <AppButton
            textColor={isDestructive ? colors.error : colors.primary}
            loading={isBusy}
            disabled={isBusy}
            onPress={onConfirm}
          >
            {confirmLabel}
          </AppButton>
        </>
      }
    >
      <SecondaryText variant="bodyLarge">{message}</SecondaryText>
    </AppDialog>
  );
}
