import type { OffsetDateTime } from "@hapjang/contracts/primitives";
import { sortBy } from "es-toolkit/array";

import { hasBackedUpEdit } from "../../../core/records/entryChanges";
import type { SessionRepository } from "../../../core/records/SessionRepository";
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  type ExportData,
  exportDataSchema,
  type TransferStores,
} from "./exportFormat";

function listBowSessions(repository: SessionRepository): ExportData["bowSessions"] {
  const backedUpEdits = repository.listEntries().filter(hasBackedUpEdit);
  const backedUpEditIds = new Set(backedUpEdits.map(({ session }) => session.id));
  return repository
    .getState()
    .bowSessions.map((session) =>
      backedUpEditIds.has(session.id) ? { ...session, isEditBackedUp: true } : session,
    );
}

/** Serialises the state of `stores`, which must have loaded. */
export function formatExport(stores: TransferStores, exportedAt: OffsetDateTime): string {
  const verses = [...stores.personalVerseStore.getState()].map(([date, text]) => ({ date, text }));
  const data = exportDataSchema.parse({
    bowSessions: listBowSessions(stores.sessionRepository),
    meditationSessions: stores.sessionRepository.getState().meditationSessions,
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
