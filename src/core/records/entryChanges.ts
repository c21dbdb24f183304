import { MAX_BOW_COUNT } from "@hapjang/contracts/limits";
import {
  bowCountSchema,
  type PracticeSession,
  practiceSessionSchema,
} from "@hapjang/contracts/sessions";
import { union } from "es-toolkit/array";

import { type SessionEntry, SYNC_TARGETS, type SyncTarget } from "../../models/records";
import { listSessionDates } from "./sessionDates";

/** Throws when `session` is invalid, so that nothing is stored that the next load would reject. */
export function createEntry(
  session: PracticeSession,
  pendingTargets: readonly SyncTarget[],
): SessionEntry {
  return { session: practiceSessionSchema.parse(session), pendingTargets: [...pendingTargets] };
}

export function createImportedEntry(
  session: PracticeSession,
  isEditBackedUp: boolean,
): SessionEntry {
  const entry = createEntry(session, ["backup", "progress"]);
  return isEditBackedUp ? { ...entry, isEditBackedUp } : entry;
}

export function isEdited({ session }: SessionEntry): boolean {
  return session.kind === "bow" && session.source === "edited";
}

function hasUnsyncedEdit(entry: SessionEntry): boolean {
  return isEdited(entry) && entry.pendingTargets.includes("backup") && !entry.isEditBackedUp;
}

export function hasBackedUpEdit(entry: SessionEntry): boolean {
  return isEdited(entry) && !hasUnsyncedEdit(entry);
}

export function markPending(entry: SessionEntry, targets: SyncTarget[]): SessionEntry {
  return { ...entry, pendingTargets: union(entry.pendingTargets, targets) };
}

/** A workout holds no count, so an edit is not sent to the health store. */
export function editBowCount(entry: SessionEntry, count: number): SessionEntry {
  const { session } = entry;
  if (session.kind !== "bow") {
    throw new TypeError(`session ${session.id} must have kind "bow", got "${session.kind}"`);
  }
  if (!bowCountSchema.safeParse(count).success) {
    throw new RangeError(`count must be an integer in [0, ${MAX_BOW_COUNT}], got ${count}`);
  }
  return {
    ...markPending(entry, ["backup", "progress"]),
    session: { ...session, count, source: "edited" },
    isEditBackedUp: undefined,
  };
}

export function createTombstoneEntry(entry: SessionEntry): SessionEntry {
  const { session } = entry;
  if (session.kind === "tombstone") {
    return entry;
  }
  return {
    session: {
      kind: "tombstone",
      id: session.id,
      startedAt: session.startedAt,
      deletedKind: session.kind,
      dates: listSessionDates(session),
    },
    pendingTargets: [...SYNC_TARGETS],
  };
}

/**
 * Returns the entry to store for `restoredSession`, or `null` to keep `localEntry`. Only the count
 * of a known session changes, and neither a tombstone nor an unsynced edit is overwritten.
 */
export function mergeRestoredSession(
  localEntry: SessionEntry | undefined,
  restoredSession: PracticeSession,
): SessionEntry | null {
  if (!localEntry) {
    return createEntry(restoredSession, []);
  }
  const { session } = localEntry;
  if (session.kind !== "bow" || restoredSession.kind !== "bow") {
    return null;
  }
  if (session.count === restoredSession.count || hasUnsyncedEdit(localEntry)) {
    return null;
  }
  return { ...localEntry, session: { ...session, count: restoredSession.count } };
}
