import { orderBy } from "es-toolkit/array";
import { atom } from "jotai/vanilla";

import { todayAtom } from "../../atoms/deviceAtoms";
import { practiceGoalsAtom } from "../../atoms/practiceGoalAtoms";
import { dayStatsAtom } from "../../atoms/recordAtoms";
import { computeGoalProgress } from "./services/goalProgress";

/** Every goal with its progress, latest start first. */
export const goalProgressListAtom = atom((get) =>
  orderBy(get(practiceGoalsAtom), ["startDate", "id"], ["desc"]).map((goal) =>
    computeGoalProgress(goal, get(dayStatsAtom), get(todayAtom)),
  ),
);

/** The goals whose celebration was closed, but could not be stored as celebrated. */
export const dismissedGoalIdsAtom = atom<string[]>([]);
