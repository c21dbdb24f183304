import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { AppIconButton } from "../../../components/AppIconButton";
import { groupActionsAtom } from "../atoms";
import { useGroupMutation } from "../hooks/useGroupMutation";

interface MuteButtonProps {
  groupId: string;
  isMuted: boolean;
  isOffline: boolean;
}

export function MuteButton({ groupId, isMuted, isOffline }: MuteButtonProps) {
  const { t } = useTranslation();
  const { setMuted } = useAtomValue(groupActionsAtom);
  const showSnackbar = useSetAtom(snackbarAtom);
  const muteMutation = useGroupMutation(async (shouldMute: boolean) => {
    await setMuted(groupId, shouldMute);
    showSnackbar({ message: t(shouldMute ? "groups.alerts.muted" : "groups.alerts.unmuted") });
  });

  return (
    <AppIconButton
      icon={isMuted ? "bell-off-outline" : "bell-outline"}
      accessibilityLabel={t(isMuted ? "groups.alerts.unmute" : "groups.alerts.mute")}
      disabled={isOffline || muteMutation.isPending}
      onPress={() => muteMutation.mutate(!isMuted)}
    />
  );
}
