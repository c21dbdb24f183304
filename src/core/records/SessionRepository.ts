import type { PracticeSession } from "@hapjang/contracts/sessions";

import type {
  PracticeRecords,
  SessionEntry,
  SessionMetrics,
  SyncTarget,
} from "../../models/records";
import type { Unsubscribe } from "../emitter";
import type { Observable } from "../observable";

/**
 * The phone's sessions. Writes run one at a time, after `load`. A failed write rejects and changes
 * no session. Listeners are notified when a session changes, not when its sync state does.
 */
export interface SessionRepository extends Observable<PracticeRecords> {
  load(): Promise<void>;
  /** Stores a new session. Resolves with `false`, changing nothing, when its id is known. */
  addSession(session: PracticeSession, metrics?: SessionMetrics): Promise<boolean>;
  /**
   * Stores the sessions whose ids are unknown, and resolves with their number. A restore can
   * change the count of an edited one only if it is in `backedUpEditIds`.
   */
  importSessions(
    sessions: PracticeSession[],
    backedUpEditIds?: ReadonlySet<string>,
  ): Promise<number>;
  /** Merges sessions from the backup, and resolves with the number added or changed. */
  restoreSessions(sessions: PracticeSession[]): Promise<number>;
  /** Fires after an import or a restore has changed the records. */
  onSessionsMerged(listener: (previousRecords: PracticeRecords) => void): Unsubscribe;
  updateBowCount(sessionId: string, count: number): Promise<void>;
  deleteSession(sessionId: string): Promise<void>;
  readMetrics(sessionId: string): Promise<SessionMetrics | null>;
  /** Lists sessions and tombstones with their sync state, in no defined order. */
  listEntries(): SessionEntry[];
  /** Clears `target` from each of `sentEntries` that has not changed since it was listed. */
  markSynced(target: SyncTarget, sentEntries: SessionEntry[]): Promise<void>;
  markAllPending(target: SyncTarget, shouldMark?: (entry: SessionEntry) => boolean): Promise<void>;
}
