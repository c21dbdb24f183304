import { createServiceAtoms } from "../../atoms/serviceAtoms";
import type { SyncRunner } from "../../core/records/startSyncRunner";
import type { HealthPermission } from "./services/startHealthPermission";

export const { serviceAtom: healthPermissionAtom, stateAtom: healthPermissionStateAtom } =
  createServiceAtoms<HealthPermission>("healthPermission");

export const { serviceAtom: healthSyncAtom, stateAtom: healthSyncStatusAtom } =
  createServiceAtoms<SyncRunner>("healthSync");
