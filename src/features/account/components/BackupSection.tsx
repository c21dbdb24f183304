import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { accountSessionAtom } from "../../../atoms/accountAtoms";
import { isOnlineAtom, todayAtom } from "../../../atoms/deviceAtoms";
import { ListCard } from "../../../components/ListCard";
import { SecondaryText } from "../../../components/SecondaryText";
import { SectionHeading } from "../../../components/SectionHeading";
import { SwitchRow } from "../../../components/SwitchRow";
import { getLocalDate, getLocalTime } from "../../../core/time/offsetDateTimes";
import { useFormatters } from "../../../hooks/useFormatters";
import { spacing } from "../../../theme/spacing";
import { backupServiceAtom, backupStateAtom } from "../atoms";
import { useAccountAction } from "../hooks/useAccountAction";
import { ActionDialog } from "./ActionDialog";
import { RestoreRow } from "./RestoreRow";

export function BackupSection({ isBackupOn }: { isBackupOn: boolean }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const today = useAtomValue(todayAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const accountSession = useAtomValue(accountSessionAtom);
  const backup = useAtomValue(backupServiceAtom);
  const { link, uploadStatus } = useAtomValue(backupStateAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const turnBackupOn = useAccountAction(() => accountSession.updateAccount({ backupOn: true }));

  function describeBackup(): string {
    if (!isBackupOn) {
      return t("account.backup.off");
    }
    if (uploadStatus === "running") {
      return t("account.backup.running");
    }
    if (uploadStatus === "full") {
      return t("account.backup.noRoom");
    }
    if (!link?.lastBackupAt) {
      return t("account.backup.automatic");
    }
    const date = getLocalDate(link.lastBackupAt);
    const time = formatTime(getLocalTime(link.lastBackupAt));
    return date === today
      ? t("account.backup.lastToday", { time })
      : t("account.backup.last", { date: formatDate(date, "yearMonthDay"), time });
  }

  return (
    <>
      <SectionHeading>{t("account.backup.heading")}</SectionHeading>
      <ListCard>
        <SwitchRow
          icon={isBackupOn ? "cloud-upload-outline" : "cloud-off-outline"}
          tone={isBackupOn ? "primary" : "neutral"}
          title={t("account.backup.switch")}
          description={describeBackup()}
          value={isBackupOn || turnBackupOn.isPending}
          disabled={!isOnline || turnBackupOn.isPending}
          onValueChange={(isOn) => (isOn ? turnBackupOn.mutate() : setIsConfirming(true))}
        />
        {isBackupOn && <RestoreRow />}
      </ListCard>
      <SecondaryText style={styles.footnote}>{t("account.backup.contents")}</SecondaryText>
      {isConfirming && (
        <ActionDialog
          name="turnOff"
          isDestructive
          action={backup.turnBackupOff}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: spacing.xxs },
});
