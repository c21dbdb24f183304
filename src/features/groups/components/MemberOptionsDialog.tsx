import type { Note } from "@hapjang/contracts/api/notes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { AppDialog } from "../../../components/AppDialog";
import { ListRow } from "../../../components/ListRow";
import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";
import { useToneColors } from "../../../theme/tones";
import { useBlockMutations } from "../hooks/useBlockMutations";
import { getMemberName } from "../services/groupNames";
import type { GroupMember } from "./MemberRow";
import { ReportDialog } from "./ReportDialog";

interface MemberOptionsDialogProps {
  member: GroupMember;
  /** The member's note that can be reported, if there is one. */
  note?: Note;
  onClose(): void;
}

export function MemberOptionsDialog({ member, note, onClose }: MemberOptionsDialogProps) {
  const { t } = useTranslation();
  const { blockMutation, unblockMutation } = useBlockMutations();
  const [reportSubject, setReportSubject] = useState<"note" | "nickname" | null>(null);
  const blockAction = member.isBlocked ? "unblock" : "block";
  const blockColors = useToneColors(member.isBlocked ? "primary" : "error");

  function toggleBlock() {
    const mutation = member.isBlocked ? unblockMutation : blockMutation;
    mutation.mutate(member);
    onClose();
  }

  if (reportSubject) {
    const reportedNote = reportSubject === "note" ? note : undefined;
    return <ReportDialog member={member} note={reportedNote} onClose={onClose} />;
  }
  return (
    <AppDialog
      title={getMemberName(t, member)}
      onDismiss={onClose}
      actions={<AppButton onPress={onClose}>{t("common.close")}</AppButton>}
    >
      <View style={styles.options}>
        {note && (
          <ListRow
            icon="message-alert-outline"
            title={t("groups.report.note")}
            onPress={() => setReportSubject("note")}
          />
        )}
        {member.nickname !== null && (
          <ListRow
            icon="flag-outline"
            title={t("groups.report.nickname")}
            onPress={() => setReportSubject("nickname")}
          />
        )}
      </View>
      <AppButton
        mode="contained-tonal"
        icon={member.isBlocked ? "account-check-outline" : "account-cancel-outline"}
        buttonColor={blockColors.backgroundColor}
        textColor={blockColors.color}
        onPress={toggleBlock}
      >
        {t(`groups.${blockAction}.action`)}
      </AppButton>
      <SecondaryText style={styles.description}>
        {t(`groups.${blockAction}.description`)}
      </SecondaryText>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  // Cancels the rows' own padding, so that they align with the dialog's title.
  options: { marginHorizontal: -spacing.md },
  description: { textAlign: "center" },
});
