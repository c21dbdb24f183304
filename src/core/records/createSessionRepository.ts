import { Mutex } from "async-mutex";
import { compact, uniqBy, without } from "es-toolkit/array";

import {
  type PracticeRecords,
  type SessionEntry,
  SYNC_TARGETS,
  type SyncTarget,
} from "../../models/records";
import { createEmitter } from "../emitter";
import { createObservable } from "../observable";
import type { Clock } from "../platform/Clock";
import type { KeyValueStorage } from "../platform/KeyValueStorage";
import { memoizeSuccess } from "../storage/memoizeSuccess";
import { getCurrentDateTime } from "../time/offsetDateTimes";
import {
  createEntry,
  createImportedEntry,
  createTombstoneEntry,
  editBowCount,
  markPending,
  mergeRestoredSession,
} from "./entryChanges";
import { createEntryTable } from "./entryTable";
import { readMetrics, removeMetrics, writeMetrics } from "./metricsStorage";
import type { SessionRepository } from "./SessionRepository";

export function createSessionRepository(storage: KeyValueStorage, clock: Clock): SessionRepository {
  const table = createEntryTable(storage);
  const records = createObservable(table.buildRecords());
  const merges = createEmitter<PracticeRecords>();
  const writeMutex = new Mutex();

  const load = memoizeSuccess(async () => {
    await table.load();
    records.setState(table.buildRecords());
  });

  function runExclusive<Result>(write: () => Promise<Result>): Promise<Result> {
    return writeMutex.runExclusive(() => load().then(write));
  }

  async function saveEntries(entries: SessionEntry[]) {
    await table.upsert(entries);
    records.setState(table.buildRecords());
  }

  async function saveMergedEntries(entries: SessionEntry[]): Promise<number> {
    const uniqueEntries = uniqBy(entries, (entry) => entry.session.id);
    if (uniqueEntries.length > 0) {
      const previousRecords = records.getState();
      await saveEntries(uniqueEntries);
      merges.emit(previousRecords);
    }
    return uniqueEntries.length;
  }

  function isNewEntry({ session }: SessionEntry): boolean {
    return !table.getEntry(session.id);
  }

  function requireEntry(sessionId: string): SessionEntry {
    const entry = table.getEntry(sessionId);
    if (!entry) {
      throw new RangeError(`no session has the id ${sessionId}`);
    }
    return entry;
  }

  function clearPendingTarget(target: SyncTarget, sentEntries: SessionEntry[]) {
    const now = getCurrentDateTime(clock);
    const syncedEntries = sentEntries
      .filter(({ session }) => requireEntry(session.id).session === session)
      .map(({ session }) => requireEntry(session.id))
      .map((entry) => ({
        ...entry,
        pendingTargets: without(entry.pendingTargets, target),
        syncedAt: target === "backup" ? now : entry.syncedAt,
      }));
    return table.upsert(syncedEntries);
  }

  return {
    getState: records.getState,
    subscribe: records.subscribe,
    onSessionsMerged: merges.subscribe,
    load,
    listEntries: table.listEntries,
    readMetrics: (sessionId) => readMetrics(storage, sessionId),

    addSession: (session, metrics) =>
      runExclusive(async () => {
        const entry = createEntry(session, SYNC_TARGETS);
        if (!isNewEntry(entry)) {
          return false;
        }
        // Metrics go first: once the session is stored, a redelivery is ignored.
        if (metrics) {
          await writeMetrics(storage, entry.session.id, metrics);
        }
        await saveEntries([entry]);
        return true;
      }),

    importSessions: (sessions, backedUpEditIds = new Set()) =>
      runExclusive(() => {
        const entries = sessions.map((session) =>
          createImportedEntry(session, backedUpEditIds.has(session.id)),
        );
        return saveMergedEntries(entries.filter(isNewEntry));
      }),

    restoreSessions: (sessions) =>
      runExclusive(() => {
        const entries = sessions.map((session) =>
          mergeRestoredSession(table.getEntry(session.id), session),
        );
        return saveMergedEntries(compact(entries));
      }),

    updateBowCount: (sessionId, count) =>
      runExclusive(() => saveEntries([editBowCount(requireEntry(sessionId), count)])),

    deleteSession: (sessionId) =>
      runExclusive(async () => {
        // Metrics go first: once the tombstone is stored, the user cannot retry their removal.
        await removeMetrics(storage, sessionId);
        await saveEntries([createTombstoneEntry(requireEntry(sessionId))]);
      }),

    markSynced: (target, sentEntries) =>
      runExclusive(() => clearPendingTarget(target, sentEntries)),

    markAllPending: (target, shouldMark = () => true) =>
      runExclusive(() =>
        table.upsert(
          table
            .listEntries()
            .filter(shouldMark)
            .map((entry) => markPending(entry, [target])),
        ),
      ),
  };
}
