import { useTranslation } from "react-i18next";

import { ListCard } from "../../../components/ListCard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { Screen } from "../../../components/Screen";
import { SectionHeading } from "../../../components/SectionHeading";
import { ImportResultDialog } from "../components/ImportResultDialog";
import { StoredDataCard } from "../components/StoredDataCard";
import { TaskRow } from "../components/TaskRow";
import { useDataTransfer } from "../hooks/useDataTransfer";

export function DataTransferScreen() {
  const { t } = useTranslation();
  const { runningTask, runTask, importResult, clearImportResult } = useDataTransfer();

  return (
    <Screen title={t("settings.rows.dataTransfer")}>
      <StoredDataCard />
      <SectionHeading>{t("transfer.export")}</SectionHeading>
      <ListCard>
        <TaskRow task="exportJson" runningTask={runningTask} onRun={runTask} />
        <TaskRow task="exportCsv" runningTask={runningTask} onRun={runTask} />
      </ListCard>
      <SectionHeading>{t("transfer.import")}</SectionHeading>
      <ListCard>
        <TaskRow task="importFile" runningTask={runningTask} onRun={runTask} />
      </ListCard>
      <NoticeBanner icon="shield-lock-outline" tone="neutral" message={t("transfer.privacy")} />
      {importResult && (
        <ImportResultDialog
          result={importResult}
          onRetry={() => runTask("importFile")}
          onDismiss={clearImportResult}
        />
      )}
    </Screen>
  );
}
