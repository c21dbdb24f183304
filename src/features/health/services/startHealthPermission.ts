import { Mutex } from "async-mutex";
import { z } from "zod";

import { combineSubscriptions } from "../../../core/emitter";
import { createObservable, type Observable } from "../../../core/observable";
import type { DeviceServices } from "../../../core/platform/DeviceServices";
import type { HealthAccess } from "../../../core/platform/HealthStore";
import type { SessionRepository } from "../../../core/records/SessionRepository";
import type { LocalDatabase } from "../../../core/storage/localDatabase";
import type { SessionEntry } from "../../../models/records";

interface HealthPermissionOptions extends Pick<
  DeviceServices,
  "healthStore" | "isForeground" | "reportError"
> {
  database: LocalDatabase;
  sessionRepository: SessionRepository;
}

interface PermissionState extends HealthAccess {
  status: "checking" | "checked" | "failed";
  hasRequested: boolean;
}

export interface HealthPermission extends Observable<PermissionState> {
  refreshAccess(): Promise<void>;
  requestAccess(): Promise<void>;
  stop(): void;
}

function isPendingWrite({ session, pendingTargets }: SessionEntry): boolean {
  return session.kind !== "tombstone" && pendingTargets.includes("health");
}

/** Follows the permission, and asks for it once: when the app is open with a session to write. */
export function startHealthPermission(options: HealthPermissionOptions): HealthPermission {
  const { healthStore, isForeground, sessionRepository, reportError } = options;
  // Health Connect does not tell a refusal from a question that was never asked.
  const hasRequested = options.database.createValue({
    key: "hasRequestedHealthAccess",
    schema: z.boolean(),
    defaultValue: false,
  });
  const { getState, setState, subscribe } = createObservable<PermissionState>({
    status: "checking",
    isAvailable: false,
    writableTypes: [],
    hasRequested: false,
  });
  const updateMutex = new Mutex();
  /** Android's dialog returns to the foreground, which would ask again while storage is full. */
  let hasRequestedSinceLaunch = false;

  function isFirstNeeded(): boolean {
    return (
      !hasRequested.getState() &&
      isForeground.getState() &&
      sessionRepository.listEntries().some(isPendingWrite)
    );
  }

  async function readAccess(shouldRequest: () => boolean): Promise<HealthAccess> {
    await hasRequested.load();
    const access = await healthStore.getAccess();
    if (!access.isAvailable || hasRequestedSinceLaunch || !shouldRequest()) {
      return access;
    }
    hasRequestedSinceLaunch = true;
    // A request can fail for one type after the other has been granted.
    await healthStore
      .requestAccess()
      .catch((error: unknown) => reportError("Requesting health access failed", error));
    await hasRequested.update(() => true);
    return healthStore.getAccess();
  }

  async function updateState(shouldRequest: () => boolean) {
    try {
      const access = await updateMutex.runExclusive(() => readAccess(shouldRequest));
      setState({
        ...access,
        status: "checked",
        hasRequested: hasRequestedSinceLaunch || hasRequested.getState(),
      });
    } catch (error) {
      reportError("Reading health access failed", error);
      setState({ ...getState(), status: "failed" });
    }
  }

  const refreshAccess = () => updateState(isFirstNeeded);

  return {
    getState,
    subscribe,
    refreshAccess,
    requestAccess: () => updateState(() => true),
    // The repository also notifies when it has loaded, which runs the first check.
    stop: combineSubscriptions(
      isForeground.subscribe(refreshAccess),
      sessionRepository.subscribe(refreshAccess),
    ),
  };
}
