import { millisecondsInSecond } from "date-fns/constants";

import type { HealthEntryType, HealthStore } from "../../../core/platform/HealthStore";
import type { SessionEntry } from "../../../models/records";

export function getHealthEntryType({ session }: SessionEntry): HealthEntryType {
  const kind = session.kind === "tombstone" ? session.deletedKind : session.kind;
  return kind === "bow" ? "workout" : "mindfulness";
}

/** Writes the session of `entry` to `healthStore`, or deletes it there if it is a tombstone. */
export function applyToHealthStore(healthStore: HealthStore, entry: SessionEntry): Promise<void> {
  const { session } = entry;
  const type = getHealthEntryType(entry);
  if (session.kind === "tombstone") {
    return healthStore.deleteEntry(type, session.id);
  }
  const startMs = Date.parse(session.startedAt);
  // Health Connect refuses an entry whose end is not after its start.
  const durationSec = Math.max(session.kind === "bow" ? session.durationSec : session.actualSec, 1);
  return healthStore.writeEntry({
    type,
    sessionId: session.id,
    startMs,
    endMs: startMs + durationSec * millisecondsInSecond,
  });
}
