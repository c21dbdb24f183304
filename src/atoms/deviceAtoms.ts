import type { Observable } from "../core/observable";
import type { DeviceServices } from "../core/platform/DeviceServices";
import type { WatchBridge } from "../core/platform/WatchBridge";
import type { LocalDatabase } from "../core/storage/localDatabase";
import type { DateTracker } from "../core/time/startDateTracker";
import { createInjectedAtom, createServiceAtoms } from "./serviceAtoms";

export const deviceServicesAtom = createInjectedAtom<DeviceServices>("deviceServices");

export const { serviceAtom: databaseAtom, stateAtom: databaseStateAtom } =
  createServiceAtoms<LocalDatabase>("database");

export const { serviceAtom: dateTrackerAtom, stateAtom: todayAtom } =
  createServiceAtoms<DateTracker>("dateTracker");

export const { serviceAtom: networkMonitorAtom, stateAtom: isOnlineAtom } =
  createServiceAtoms<Observable<boolean>>("networkMonitor");

export const { serviceAtom: watchMonitorAtom, stateAtom: watchStatusAtom } =
  createServiceAtoms<WatchBridge["status"]>("watchMonitor");
