import type { PracticeSession } from "@hapjang/contracts/sessions";
import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { recordsAtom, sessionRepositoryAtom } from "../../../atoms/recordAtoms";
import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { AppIconButton } from "../../../components/AppIconButton";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { findSessionById } from "../../../core/records/findSessions";
import { useTrySave } from "../../../hooks/useTrySave";
import type { ScreenProps } from "../../../models/routes";
import { BowDetail } from "../components/BowDetail";
import { EarnedBadges } from "../components/EarnedBadges";
import { MeditationDetail } from "../components/MeditationDetail";

export function SessionDetailScreen({ route, navigation }: ScreenProps<"SessionDetail">) {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const sessionRepository = useAtomValue(sessionRepositoryAtom);
  const showSnackbar = useSetAtom(snackbarAtom);
  const trySave = useTrySave();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  // Keeps the content on screen during the closing transition that follows a deletion.
  const [deletedSession, setDeletedSession] = useState<PracticeSession>();
  const session = findSessionById(useAtomValue(recordsAtom), sessionId) ?? deletedSession;

  async function deleteSession() {
    setIsConfirmingDelete(false);
    setDeletedSession(session);
    if (await trySave(sessionRepository.deleteSession(sessionId))) {
      // The user may have gone back during the write.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      showSnackbar({ message: t("history.detail.deleted") });
    } else {
      setDeletedSession(undefined);
    }
  }

  if (!session) {
    return (
      <Screen title={t("common.tabs.History")}>
        <EmptyState
          icon="calendar-remove-outline"
          title={t("history.detail.missingTitle")}
          message={t("history.detail.missingMessage")}
          action={{ label: t("history.detail.missingAction"), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(`history.detail.titles.${session.kind}`)}
      actions={
        <AppIconButton
          icon="trash-can-outline"
          accessibilityLabel={t("history.detail.delete")}
          onPress={() => setIsConfirmingDelete(true)}
        />
      }
    >
      {session.kind === "bow" ? (
        <BowDetail session={session} />
      ) : (
        <MeditationDetail session={session} />
      )}
      <EarnedBadges sessionId={sessionId} />
      {isConfirmingDelete && (
        <ConfirmDialog
          isDestructive
          title={t("history.detail.deleteTitle")}
          message={t("history.detail.deleteMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={deleteSession}
          onDismiss={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
