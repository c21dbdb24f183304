import type { PersonalVerseStore } from "../../../core/records/personalVerseStore";
import type { SessionRepository } from "../../../core/records/SessionRepository";
import type { StoredValue } from "../../../core/storage/storedValue";
import type { PersonalVerse } from "../../../models/personalVerse";
import type { ExportData, TransferStores } from "./exportFormat";
import {
  mergeById,
  type MergeCounts,
  mergeCueRules,
  type MergeResult,
  mergeSettings,
  mergeSoundMixes,
} from "./mergeRules";

export const IMPORT_CATEGORIES = [
  "sessions",
  "personalVerses",
  "practiceGoals",
  "cueRules",
  "soundMixes",
  "settings",
] as const;
export type ImportCategory = (typeof IMPORT_CATEGORIES)[number];
export type ImportSummary = Record<ImportCategory, MergeCounts>;

async function importSessions(repository: SessionRepository, data: ExportData) {
  const sessions = [
    ...data.bowSessions.map((session) => ({ ...session, calibrationId: null })),
    ...data.meditationSessions,
  ];
  const backedUpEditIds = data.bowSessions
    .filter((session) => session.isEditBackedUp)
    .map(({ id }) => id);
  const addedCount = await repository.importSessions(sessions, new Set(backedUpEditIds));
  const tombstones = repository.listEntries().filter(({ session }) => session.kind === "tombstone");
  const deletedIds = new Set(tombstones.map(({ session }) => session.id));
  const deletedCount = sessions.filter(({ id }) => deletedIds.has(id)).length;
  return { addedCount, deletedCount, keptCount: sessions.length - addedCount - deletedCount };
}

async function importVerses(store: PersonalVerseStore, verses: PersonalVerse[]) {
  const addedCount = await store.importVerses(verses);
  return { addedCount, keptCount: verses.length - addedCount };
}

async function importValue<Value, Imported>(
  store: StoredValue<Value>,
  imported: Imported,
  merge: (local: Value, imported: Imported) => MergeResult<Value>,
): Promise<MergeCounts> {
  let counts: MergeCounts = { addedCount: 0, keptCount: 0 };
  await store.update((local) => {
    const { value, ...mergeCounts } = merge(local, imported);
    counts = mergeCounts;
    return value;
  });
  return counts;
}

/** Only inserts, so it is safe to run again after a write has failed partway. */
export async function importData(stores: TransferStores, data: ExportData): Promise<ImportSummary> {
  return {
    sessions: await importSessions(stores.sessionRepository, data),
    personalVerses: await importVerses(stores.personalVerseStore, data.personalVerses),
    practiceGoals: await importValue(stores.practiceGoalStore, data.practiceGoals, mergeById),
    cueRules: await importValue(stores.cueRuleStore, data.cueRules, mergeCueRules),
    soundMixes: await importValue(stores.mixStore, data.soundMixes, mergeSoundMixes),
    settings: await importValue(stores.settingsStore, data.settings, mergeSettings),
  };
}
