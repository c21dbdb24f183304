import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { accountStateAtom } from "../../../atoms/accountAtoms";
import { isOnlineAtom } from "../../../atoms/deviceAtoms";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { backupServiceAtom, backupStateAtom } from "../atoms";
import { useAccountAction } from "../hooks/useAccountAction";

/** Shows the most urgent problem, if there is one. */
export function AccountNotice() {
  const { t } = useTranslation();
  const isOnline = useAtomValue(isOnlineAtom);
  const { account, expiryNotice } = useAtomValue(accountStateAtom);
  const backup = useAtomValue(backupServiceAtom);
  const { restore, uploadStatus } = useAtomValue(backupStateAtom);
  const restoreBackup = useAccountAction(backup.restoreBackup);

  if (!isOnline) {
    const message = t(account ? "account.offline.signedIn" : "account.offline.signedOut");
    return <NoticeBanner icon="wifi-off" tone="neutral" message={message} />;
  }
  if (!account) {
    return (
      expiryNotice && <NoticeBanner icon="account-clock-outline" message={t("account.expired")} />
    );
  }
  if (account.backupOn && (restore.status === "failed" || uploadStatus === "failed")) {
    const hasRestoreFailed = restore.status === "failed";
    return (
      <NoticeBanner
        icon="cloud-alert-outline"
        tone="error"
        message={t(hasRestoreFailed ? "account.restore.failed" : "account.backup.failed")}
        action={{
          label: t("common.retry"),
          onPress: hasRestoreFailed ? () => restoreBackup.mutate() : backup.syncBackup,
        }}
      />
    );
  }
  if (account.backupOn && uploadStatus === "full") {
    return <NoticeBanner icon="cloud-alert-outline" message={t("account.backup.full")} />;
  }
  return (
    account.isSuspended && (
      <NoticeBanner icon="account-cancel-outline" message={t("account.suspended")} />
    )
  );
}
