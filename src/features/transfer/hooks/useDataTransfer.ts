import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { deviceServicesAtom } from "../../../atoms/deviceAtoms";
import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { dataTransferAtom } from "../atoms";
import type { DataTransfer, ImportResult } from "../services/createDataTransfer";

export function useDataTransfer() {
  const { t } = useTranslation();
  const dataTransfer = useAtomValue(dataTransferAtom);
  const { reportError } = useAtomValue(deviceServicesAtom);
  const showSnackbar = useSetAtom(snackbarAtom);
  const [runningTask, setRunningTask] = useState<keyof DataTransfer | null>(null);
  const [importResult, setImportResult] = useState<ImportResult | null>(null);

  async function runTask(task: keyof DataTransfer) {
    setRunningTask(task);
    setImportResult(null);
    if (task === "importFile") {
      setImportResult(await dataTransfer.importFile());
    } else {
      await dataTransfer[task]().catch((error: unknown) => {
        reportError(`${task} failed`, error);
        showSnackbar({ message: t("transfer.exportFailed") });
      });
    }
    setRunningTask(null);
  }

  return { runningTask, runTask, importResult, clearImportResult: () => setImportResult(null) };
}
