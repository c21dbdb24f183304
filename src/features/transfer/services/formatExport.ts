import type { OffsetDateTime } from "@hapjang/contracts/primitives";
import { sortBy } from "es-toolkit/array";

import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  type ExportData,
  exportDataSchema,
  type TransferStores,
} from "./exportFormat";

/** Serialises the state of `stores`, which must have loaded. */
export function formatExport(stores: TransferStores, exportedAt: OffsetDateTime): string {
  const verses = [...stores.personalVerseStore.getState()].map(([date, text]) => ({ date, text }));
  const data = exportDataSchema.parse({
    ...stores.sessionRepository.getState(),
    personalVerses: sortBy(verses, ["date"]),
    practiceGoals: stores.practiceGoalStore.getState(),
    settings: stores.settingsStore.getState(),
    cueRules: stores.cueRuleStore.getState(),
    soundMixes: stores.mixStore.getState(),
  } satisfies ExportData);
  const header = { format: EXPORT_FORMAT, version: EXPORT_VERSION, exportedAt };
  // `parseExport` treats an unescaped U+FFFD as a decoding error.
  return JSON.stringify({ ...header, ...data }, null, 2).replaceAll("\uFFFD", "\\ufffd");
}
