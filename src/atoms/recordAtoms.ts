import { daysInWeek } from "date-fns/constants";
import { atom } from "jotai/vanilla";

import { computeDayStats, getDayStat } from "../core/records/dayStats";
import type { SessionRepository } from "../core/records/SessionRepository";
import { computeStreak } from "../core/records/streaks";
import { listDatesEndingAt } from "../core/time/localDates";
import { todayAtom } from "./deviceAtoms";
import { createServiceAtoms } from "./serviceAtoms";

export const { serviceAtom: sessionRepositoryAtom, stateAtom: recordsAtom } =
  createServiceAtoms<SessionRepository>("sessionRepository");

export const dayStatsAtom = atom((get) => computeDayStats(get(recordsAtom)));

export const todayStatAtom = atom((get) => getDayStat(get(dayStatsAtom), get(todayAtom)));

/** The seven days that end today, oldest first. */
export const weekStatsAtom = atom((get) =>
  listDatesEndingAt(get(todayAtom), daysInWeek).map((date) => getDayStat(get(dayStatsAtom), date)),
);

export const streakAtom = atom((get) => computeStreak(get(dayStatsAtom), get(todayAtom)));
