import type { BowSession, MeditationSession } from "@hapjang/contracts/sessions";
import { groupBy, unionBy } from "es-toolkit/array";

import type { PracticeRecords, SessionEntry } from "../../models/records";
import type { KeyValueStorage } from "../platform/KeyValueStorage";
import { compareSessions } from "./compareSessions";
import { type EntriesByMonthKey, getMonthKey, readMonths, writeMonths } from "./monthStorage";

interface CachedMonth extends PracticeRecords {
  entries: SessionEntry[];
}

/** The stored session entries, cached in memory. The caller serialises `load` and `upsert`. */
export function createEntryTable(storage: KeyValueStorage) {
  const entryById = new Map<string, SessionEntry>();
  const monthByKey = new Map<string, CachedMonth>();

  function cacheMonths(months: EntriesByMonthKey) {
    for (const [monthKey, entries] of months) {
      const sessions = entries.map((entry) => entry.session);
      monthByKey.set(monthKey, {
        entries,
        bowSessions: sessions.filter((session) => session.kind === "bow"),
        meditationSessions: sessions.filter((session) => session.kind === "meditation"),
      });
      entries.forEach((entry) => entryById.set(entry.session.id, entry));
    }
  }

  /** Rewrites only the months of `entries`. The cache changes after the write has succeeded. */
  async function upsert(entries: SessionEntry[]) {
    const changedMonths: EntriesByMonthKey = new Map();
    for (const [monthKey, newEntries] of Object.entries(groupBy(entries, getMonthKey))) {
      const oldEntries = monthByKey.get(monthKey)?.entries ?? [];
      const mergedEntries = unionBy(newEntries, oldEntries, (entry) => entry.session.id);
      mergedEntries.sort((first, second) => compareSessions(first.session, second.session));
      changedMonths.set(monthKey, mergedEntries);
    }
    await writeMonths(storage, changedMonths);
    cacheMonths(changedMonths);
  }

  function buildRecords(): PracticeRecords {
    const months = [...monthByKey.keys()].sort().flatMap((key) => monthByKey.get(key) ?? []);
    // `concat` copies whole arrays, which is several times faster than `push` or `flatMap`.
    return {
      bowSessions: new Array<BowSession>().concat(...months.map((month) => month.bowSessions)),
      meditationSessions: new Array<MeditationSession>().concat(
        ...months.map((month) => month.meditationSessions),
      ),
    };
  }

  return {
    load: async () => cacheMonths(await readMonths(storage)),
    getEntry: (sessionId: string) => entryById.get(sessionId),
    listEntries: () => [...entryById.values()],
    upsert,
    buildRecords,
  };
}
