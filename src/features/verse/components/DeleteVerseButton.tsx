import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { useAppTheme } from "../../../theme/themes";

/** Calls `onDelete` once the user has confirmed. */
export function DeleteVerseButton({ onDelete }: { onDelete(): void }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <AppButton textColor={colors.error} onPress={() => setIsConfirming(true)}>
        {t("verse.delete.button")}
      </AppButton>
      {isConfirming && (
        <ConfirmDialog
          title={t("verse.delete.title")}
          message={t("verse.delete.message")}
          confirmLabel={t("common.delete")}
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
