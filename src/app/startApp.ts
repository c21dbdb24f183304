import { createStore } from "jotai/vanilla";

import { accountAtom } from "../atoms/accountAtoms";
import type { AppStore } from "../atoms/serviceAtoms";
import { combineSubscriptions } from "../core/emitter";
import type { DeviceServices } from "../core/platform/DeviceServices";
import {
  accountActionsAtom,
  backupCoverageAtom,
  backupServiceAtom,
} from "../features/account/atoms";
import { startAccountServices } from "../features/account/services/startAccountServices";
import { startRevealFilter } from "../features/badges/services/startRevealFilter";
import { startDigestServices } from "../features/digest/services/startDigestServices";
import { groupServicesAtom } from "../features/groups/atoms";
import { startGroupServices } from "../features/groups/services/startGroupServices";
import { healthPermissionAtom, healthSyncAtom } from "../features/health/atoms";
import { startHealthPermission } from "../features/health/services/startHealthPermission";
import { startHealthSync } from "../features/health/services/startHealthSync";
import { mixStoreAtom, soundPlayerAtom } from "../features/sound/atoms";
import { startSound } from "../features/sound/services/startSound";
import { dataTransferAtom } from "../features/transfer/atoms";
import { createDataTransfer } from "../features/transfer/services/createDataTransfer";
import { watchSyncAtom } from "../features/watch/atoms";
import { startWatchSync } from "../features/watch/services/startWatchSync";
import { startCoreServices } from "./startCoreServices";

export interface RunningApp {
  store: AppStore;
  /** Resolves when the first attempt to load the local database has ended. */
  loaded: Promise<void>;
  stop(): void;
}

/** Builds the Jotai store and starts every service. No screen needs to be mounted. */
export function startApp(deviceServices: DeviceServices): RunningApp {
  const store = createStore();
  const { stop: stopCoreServices, ...coreServices } = startCoreServices(store, deviceServices);
  // Each feature declares in its options type which of these it uses.
  const services = { ...deviceServices, ...coreServices, store };

  const revealFilter = startRevealFilter(services);

  const sound = startSound(services);
  store.set(mixStoreAtom, sound.mixStore);
  store.set(soundPlayerAtom, sound.soundPlayer);

  const watchSync = startWatchSync({ ...services, meditationPlayer: sound.meditationPlayer });
  store.set(watchSyncAtom, watchSync);

  const account = startAccountServices(services);
  store.set(backupServiceAtom, account.backup);
  store.set(accountActionsAtom, account.actions);

  const groups = startGroupServices({
    ...services,
    backup: account.backup,
    isPracticing: watchSync.isPracticing,
  });
  store.set(groupServicesAtom, groups);

  const healthPermission = startHealthPermission(services);
  const healthSync = startHealthSync({ ...services, healthPermission });
  store.set(healthPermissionAtom, healthPermission);
  store.set(healthSyncAtom, healthSync);

  const digest = startDigestServices({
    ...services,
    isPracticing: watchSync.isPracticing,
    onPracticeChanged: watchSync.onPracticeChanged,
    onSessionStored: watchSync.onSessionStored,
    getLocalOnlyCounts: () => (store.get(accountAtom) ? null : store.get(backupCoverageAtom)),
  });

  store.set(dataTransferAtom, createDataTransfer({ ...services, mixStore: sound.mixStore }));

  return {
    store,
    // Last, because the features above add their stored values to the database.
    loaded: services.database.load(),
    stop: combineSubscriptions(
      stopCoreServices,
      revealFilter.stop,
      sound.stop,
      watchSync.stop,
      account.stop,
      groups.stop,
      healthPermission.stop,
      healthSync.stop,
      digest.stop,
    ),
  };
}
