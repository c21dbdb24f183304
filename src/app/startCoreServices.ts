import { focusManager, onlineManager } from "@tanstack/react-query";

import { accountSessionAtom } from "../atoms/accountAtoms";
import { revealedBadgeStoreAtom, sharedBadgeStoreAtom } from "../atoms/badgeAtoms";
import {
  databaseAtom,
  dateTrackerAtom,
  deviceServicesAtom,
  networkMonitorAtom,
  watchMonitorAtom,
} from "../atoms/deviceAtoms";
import { personalVerseStoreAtom } from "../atoms/personalVerseAtoms";
import { practiceGoalStoreAtom } from "../atoms/practiceGoalAtoms";
import { settingsStoreAtom } from "../atoms/preferenceAtoms";
import { queryClientAtom } from "../atoms/queryClientAtom";
import { sessionRepositoryAtom } from "../atoms/recordAtoms";
import type { AppStore } from "../atoms/serviceAtoms";
import { calibrationStoreAtom, cueRuleStoreAtom } from "../atoms/watchSettingsAtoms";
import { createAccountSession } from "../core/api/accountSession";
import { combineSubscriptions } from "../core/emitter";
import type { DeviceServices } from "../core/platform/DeviceServices";
import { createSessionRepository } from "../core/records/createSessionRepository";
import { createPersonalVerseStore } from "../core/records/personalVerseStore";
import { createLocalDatabase } from "../core/storage/localDatabase";
import { startDateTracker } from "../core/time/startDateTracker";
import { revealedBadgeKeysDefinition, sharedBadgesDefinition } from "../models/badges";
import { practiceGoalsDefinition } from "../models/practiceGoal";
import { settingsDefinition } from "../models/settings";
import { calibrationsDefinition, cueRulesDefinition } from "../models/watchSettings";
import { createQueryClient } from "./createQueryClient";
import { startLocalization } from "./startLocalization";

/** Creates the services that several features share, and injects them into `store`. */
export function startCoreServices(store: AppStore, deviceServices: DeviceServices) {
  const { clock } = deviceServices;
  const database = createLocalDatabase(deviceServices.storage, deviceServices.reportError);
  const sessionRepository = database.createStore((storage) =>
    createSessionRepository(storage, clock),
  );
  const settingsStore = database.createValue(settingsDefinition);
  const cueRuleStore = database.createValue(cueRulesDefinition);
  const calibrationStore = database.createValue(calibrationsDefinition);
  const sharedBadgeStore = database.createValue(sharedBadgesDefinition);
  const revealedBadgeStore = database.createValue(revealedBadgeKeysDefinition);
  const practiceGoalStore = database.createValue(practiceGoalsDefinition);
  const personalVerseStore = database.createStore(createPersonalVerseStore);
  const accountSession = createAccountSession(database, deviceServices);
  const queryClient = createQueryClient();
  const dateTracker = startDateTracker(clock, deviceServices.isForeground);

  store.set(deviceServicesAtom, deviceServices);
  store.set(networkMonitorAtom, deviceServices.isOnline);
  store.set(watchMonitorAtom, deviceServices.watchBridge.status);
  store.set(databaseAtom, database);
  store.set(sessionRepositoryAtom, sessionRepository);
  store.set(settingsStoreAtom, settingsStore);
  store.set(cueRuleStoreAtom, cueRuleStore);
  store.set(calibrationStoreAtom, calibrationStore);
  store.set(sharedBadgeStoreAtom, sharedBadgeStore);
  store.set(revealedBadgeStoreAtom, revealedBadgeStore);
  store.set(practiceGoalStoreAtom, practiceGoalStore);
  store.set(personalVerseStoreAtom, personalVerseStore);
  store.set(accountSessionAtom, accountSession);
  store.set(queryClientAtom, queryClient);
  store.set(dateTrackerAtom, dateTracker);

  const localization = startLocalization(store, deviceServices);

  return {
    database,
    sessionRepository,
    settingsStore,
    cueRuleStore,
    calibrationStore,
    sharedBadgeStore,
    practiceGoalStore,
    personalVerseStore,
    accountSession,
    queryClient,
    dateTracker,
    i18n: localization.i18n,
    stop: combineSubscriptions(
      dateTracker.stop,
      () => queryClient.clear(),
      deviceServices.isForeground.subscribe((isForeground) =>
        focusManager.setFocused(isForeground),
      ),
      deviceServices.isOnline.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
      localization.stop,
    ),
  };
}
