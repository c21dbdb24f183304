import { createServiceAtoms } from "../../atoms/serviceAtoms";
import type { WatchSync } from "./services/startWatchSync";

export const { serviceAtom: watchSyncAtom, stateAtom: watchSyncFailureAtom } =
  createServiceAtoms<WatchSync>("watchSync");
