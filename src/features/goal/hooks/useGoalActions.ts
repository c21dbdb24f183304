import { useAtomValue } from "jotai";

import { practiceGoalStoreAtom } from "../../../atoms/practiceGoalAtoms";
import { useTrySave } from "../../../hooks/useTrySave";
import type { PracticeGoal } from "../../../models/practiceGoal";

/** Each action resolves with `false`, after telling the user, when the write fails. */
export function useGoalActions() {
  const goalStore = useAtomValue(practiceGoalStoreAtom);
  const trySave = useTrySave();
  return {
    /** Adds `goal`, or replaces the goal that has its id. */
    saveGoal: (goal: PracticeGoal) =>
      trySave(goalStore.update((goals) => [...goals.filter(({ id }) => id !== goal.id), goal])),
    deleteGoal: (goalId: string) =>
      trySave(goalStore.update((goals) => goals.filter(({ id }) => id !== goalId))),
  };
}
