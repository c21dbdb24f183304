import type { DeviceServices } from "../../../core/platform/DeviceServices";
import type { SessionRepository } from "../../../core/records/SessionRepository";
import { startSyncRunner, type SyncRunner } from "../../../core/records/startSyncRunner";
import type { SessionEntry } from "../../../models/records";
import { applyToHealthStore, getHealthEntryType } from "./healthEntries";
import type { HealthPermission } from "./startHealthPermission";

const BATCH_SIZE = 20;

interface HealthSyncOptions extends Pick<DeviceServices, "healthStore" | "reportError"> {
  healthPermission: HealthPermission;
  sessionRepository: SessionRepository;
}

/** Sessions of a type that is not permitted stay pending, and are written once it is. */
export function startHealthSync({
  healthStore,
  healthPermission,
  sessionRepository,
  reportError,
}: HealthSyncOptions): SyncRunner {
  async function sendEntries(entries: SessionEntry[]): Promise<SessionEntry[]> {
    const sentEntries: SessionEntry[] = [];
    for (const entry of entries) {
      try {
        await applyToHealthStore(healthStore, entry);
        sentEntries.push(entry);
      } catch (error) {
        reportError(`The health store refused session ${entry.session.id}`, error);
      }
    }
    return sentEntries;
  }

  return startSyncRunner({
    sessionRepository,
    target: "health",
    batchSize: BATCH_SIZE,
    isEnabled: () => healthPermission.getState().isAvailable,
    canSend: (entry) =>
      healthPermission.getState().writableTypes.includes(getHealthEntryType(entry)),
    sendEntries,
    triggers: [healthPermission],
    reportError,
  });
}
