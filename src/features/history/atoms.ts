import { atom } from "jotai/vanilla";

import { todayAtom } from "../../atoms/deviceAtoms";
import { dayStatsAtom } from "../../atoms/recordAtoms";
import { computeLongestStreak, computeTotals } from "../../core/records/trends";

/** Every date that has a session, newest first. */
export const sessionDatesAtom = atom((get) =>
  get(dayStatsAtom)
    .map((dayStat) => dayStat.date)
    .reverse(),
);

export const lifetimeTotalsAtom = atom((get) => computeTotals(get(dayStatsAtom)));

export const longestStreakAtom = atom((get) => computeLongestStreak(get(dayStatsAtom)));

/** The date of the first session, or today without one. */
export const firstSessionDateAtom = atom((get) => get(dayStatsAtom)[0]?.date ?? get(todayAtom));
