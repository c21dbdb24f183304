import { noop } from "es-toolkit/function";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { useAccountAction } from "../hooks/useAccountAction";

interface ActionDialogProps {
  /** Selects the dialog's texts. */
  name: "turnOff" | "signOut" | "delete";
  isDestructive?: boolean;
  action(): Promise<void>;
  onClose(): void;
}

/** Asks before it runs `action`, and stays open until `action` has ended. */
export function ActionDialog({ name, isDestructive, action, onClose }: ActionDialogProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useAccountAction(action, t(`account.${name}.done`));
  return (
    <ConfirmDialog
      title={t(`account.${name}.title`)}
      message={t(`account.${name}.message`)}
      confirmLabel={t(`account.${name}.confirm`)}
      isDestructive={isDestructive}
      isBusy={isPending}
      onConfirm={() => mutate(undefined, { onSettled: onClose })}
      onDismiss={isPending ? noop : onClose}
    />
  );
}
