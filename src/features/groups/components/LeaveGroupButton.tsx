import type { Group } from "@hapjang/contracts/api/groups";
import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { AppButton } from "../../../components/AppButton";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { useAppTheme } from "../../../theme/themes";
import { groupActionsAtom } from "../atoms";
import { useGroupMutation } from "../hooks/useGroupMutation";
import { getGroupName } from "../services/groupNames";

interface LeaveGroupButtonProps {
  group: Group;
  isOffline: boolean;
  onLeft(): void;
}

export function LeaveGroupButton({ group, isOffline, onLeft }: LeaveGroupButtonProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { leaveGroup } = useAtomValue(groupActionsAtom);
  const showSnackbar = useSetAtom(snackbarAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveMutation = useGroupMutation(async () => {
    await leaveGroup(group.id);
    showSnackbar({ message: t("groups.leave.done") });
    onLeft();
  });

  function closeDialog() {
    setIsConfirming(false);
  }

  return (
    <>
      <AppButton
        textColor={colors.error}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      >
        {t("groups.leave.action")}
      </AppButton>
      {isConfirming && (
        <ConfirmDialog
          title={t("groups.leave.title", { name: getGroupName(t, group) })}
          message={t("groups.leave.message")}
          confirmLabel={t("groups.leave.confirm")}
          isDestructive
          isBusy={leaveMutation.isPending}
          onConfirm={() => leaveMutation.mutate(undefined, { onError: closeDialog })}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
