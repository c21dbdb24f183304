import type { MemberIdentity } from "@hapjang/contracts/api/members";
import type { Note } from "@hapjang/contracts/api/notes";
import type { Report } from "@hapjang/contracts/api/reports";
import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { SecondaryText } from "../../../components/SecondaryText";
import { groupActionsAtom } from "../atoms";
import { useGroupMutation } from "../hooks/useGroupMutation";
import { ReportReasonPicker } from "./ReportReasonPicker";
import { SubmitDialog } from "./SubmitDialog";

interface ReportDialogProps {
  member: MemberIdentity;
  /** Without it, the report is about the member's nickname. */
  note?: Note;
  onClose(): void;
}

export function ReportDialog({ member, note, onClose }: ReportDialogProps) {
  const { t } = useTranslation();
  const { sendReport } = useAtomValue(groupActionsAtom);
  const showSnackbar = useSetAtom(snackbarAtom);
  const [selectedReason, setSelectedReason] = useState<Report["reason"] | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const reportMutation = useGroupMutation(async (reason: Report["reason"]) => {
    await sendReport({ targetUid: member.uid, noteId: note?.id, reason });
    showSnackbar({ message: t("groups.report.done") });
    onClose();
  }, setErrorMessage);

  return (
    <SubmitDialog
      title={t(note ? "groups.report.note" : "groups.report.nickname")}
      submitLabel={t("groups.report.send")}
      canSubmit={selectedReason !== null}
      isSubmitting={reportMutation.isPending}
      onSubmit={() => selectedReason && reportMutation.mutate(selectedReason)}
      onCancel={onClose}
    >
      {errorMessage !== null && (
        <NoticeBanner icon="alert-circle-outline" tone="error" message={errorMessage} />
      )}
      <Text variant="bodyLarge">“{note?.text ?? member.nickname}”</Text>
      <ReportReasonPicker value={selectedReason} onChange={setSelectedReason} />
      <SecondaryText>{t("groups.report.description")}</SecondaryText>
    </SubmitDialog>
  );
}
