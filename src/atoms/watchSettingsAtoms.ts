import type { CueRule } from "@hapjang/contracts/cueRules";

import type { StoredValue } from "../core/storage/storedValue";
import type { Calibrations } from "../models/watchSettings";
import { createServiceAtoms } from "./serviceAtoms";

export const { serviceAtom: cueRuleStoreAtom, stateAtom: cueRulesAtom } =
  createServiceAtoms<StoredValue<CueRule[]>>("cueRuleStore");

export const { serviceAtom: calibrationStoreAtom, stateAtom: calibrationsAtom } =
  createServiceAtoms<StoredValue<Calibrations>>("calibrationStore");
