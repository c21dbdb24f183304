import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isOnlineAtom } from "../../../atoms/deviceAtoms";
import { ListRow } from "../../../components/ListRow";
import { ProgressBar } from "../../../components/ProgressBar";
import { spacing } from "../../../theme/spacing";
import { backupServiceAtom, backupStateAtom } from "../atoms";
import { useAccountAction } from "../hooks/useAccountAction";

export function RestoreRow() {
  const { t } = useTranslation();
  const isOnline = useAtomValue(isOnlineAtom);
  const { restore } = useAtomValue(backupStateAtom);
  const restoreBackup = useAccountAction(useAtomValue(backupServiceAtom).restoreBackup);

  function describeRestore(): string {
    switch (restore.status) {
      case "running": {
        const { downloadedCount, totalCount } = restore;
        return totalCount === 0
          ? t("account.restore.checking")
          : t("account.restore.running", { downloadedCount, totalCount });
      }
      case "done":
        return restore.restoredCount === 0
          ? t("account.restore.nothingNew")
          : t("account.restore.done", { count: restore.restoredCount });
      default:
        return t("account.restore.idle");
    }
  }

  return (
    <View aria-live="polite">
      <ListRow
        icon="cloud-download-outline"
        title={t("account.restore.title")}
        description={describeRestore()}
        onPress={
          isOnline && restore.status !== "running" ? () => restoreBackup.mutate() : undefined
        }
      />
      {restore.status === "running" && (
        <View style={styles.progress}>
          <ProgressBar
            progress={restore.downloadedCount / Math.max(restore.totalCount, 1)}
            accessibilityLabel={t("account.restore.title")}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
