import type { i18n as I18n } from "i18next";

import type { DeviceServices } from "../../../core/platform/DeviceServices";
import { getCurrentDate, getCurrentDateTime } from "../../../core/time/offsetDateTimes";
import type { ExportData, TransferStores } from "./exportFormat";
import { formatExport } from "./formatExport";
import { formatSessionsCsv } from "./formatSessionsCsv";
import { importData, type ImportSummary } from "./importData";
import { type FileProblem, parseExport } from "./parseExport";

export const MAX_FILE_SIZE_MB = 50;
const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1_000_000;

export type ImportProblem = FileProblem | { code: "tooLarge" | "readFailed" | "writeFailed" };
export type ImportResult = { summary: ImportSummary } | { problem: ImportProblem };

export interface DataTransfer {
  exportJson(): Promise<void>;
  exportCsv(): Promise<void>;
  /** Asks for a file and merges it. Resolves with `null` if the user cancelled. Never rejects. */
  importFile(): Promise<ImportResult | null>;
}

type DataTransferOptions = TransferStores &
  Pick<DeviceServices, "clock" | "fileSharing" | "notifications" | "reportError"> & { i18n: I18n };

export function createDataTransfer(options: DataTransferOptions): DataTransfer {
  const { clock, fileSharing, i18n, notifications, reportError } = options;

  async function storeData(data: ExportData): Promise<ImportResult> {
    try {
      const summary = await importData(options, data);
      // An imported reminder would stay silent on a phone that was never asked.
      if (options.settingsStore.getState().isReminderEnabled) {
        await notifications.requestPermission();
      }
      return { summary };
    } catch (error) {
      reportError("Storing an import failed", error);
      return { problem: { code: "writeFailed" } };
    }
  }

  async function pickAndImportFile(): Promise<ImportResult | null> {
    const file = await fileSharing.pickFile();
    if (!file) {
      return null;
    }
    if (file.sizeBytes !== null && file.sizeBytes > MAX_FILE_SIZE_BYTES) {
      return { problem: { code: "tooLarge" } };
    }
    const text = await file.readText();
    // Covers a file whose provider reported no size.
    if (text.length > MAX_FILE_SIZE_BYTES) {
      return { problem: { code: "tooLarge" } };
    }
    const parsed = parseExport(text);
    return "problem" in parsed ? parsed : storeData(parsed.data);
  }

  return {
    exportJson: async () =>
      fileSharing.shareFile({
        name: `hapjang-${getCurrentDate(clock)}.json`,
        mimeType: "application/json",
        text: formatExport(options, getCurrentDateTime(clock)),
      }),

    exportCsv: async () =>
      fileSharing.shareFile({
        name: `hapjang-sessions-${getCurrentDate(clock)}.csv`,
        mimeType: "text/csv",
        text: formatSessionsCsv(options.sessionRepository.getState(), i18n.t),
      }),

    importFile: () =>
      pickAndImportFile().catch((error: unknown) => {
        reportError("Reading an import file failed", error);
        return { problem: { code: "readFailed" } };
      }),
  };
}
