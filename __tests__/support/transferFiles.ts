import { readFileSync } from "node:fs";

import { dataTransferAtom } from "../../src/features/transfer/atoms";

/** Users keep such files for years: every release must import this one, so never edit it. */
export const VERSION_1_TEXT = readFileSync(
  require.resolve("../features/transfer/fixtures/export-v1.json"),
  "utf8",
);
export const VERSION_1_EXPORT = JSON.parse(VERSION_1_TEXT);

export function buildExportText(fields): string {
  return JSON.stringify({ ...VERSION_1_EXPORT, ...fields });
}

export async function exportFile({ store, services }, task = "exportJson") {
  await store.get(dataTransferAtom)[task]();
  return services.fileSharing.sharedFiles.at(-1);
}

export function importFile({ store, services }, content: string | Buffer) {
  services.fileSharing.fileToPick = new Blob([content]);
  return store.get(dataTransferAtom).importFile();
}
