import type { StoredValue } from "../core/storage/storedValue";
import type { PracticeGoal } from "../models/practiceGoal";
import { createServiceAtoms } from "./serviceAtoms";

export const { serviceAtom: practiceGoalStoreAtom, stateAtom: practiceGoalsAtom } =
  createServiceAtoms<StoredValue<PracticeGoal[]>>("practiceGoalStore");
