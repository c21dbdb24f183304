import { difference, pickBy } from "es-toolkit";

import { dayStatsAtom, streakAtom } from "../../../../src/atoms/recordAtoms";
import type { AppStore } from "../../../../src/atoms/serviceAtoms";
import { countStreak, formatDate, sumByDate } from "../model";
import type { World } from "../world/createWorld";
import { USER_SUBJECT } from "../world/SimulatedPhone";

function getToday({ clock }: World, timeZone = clock.timeZone): string {
  return formatDate(clock.getNowMs(), timeZone);
}

/** Converts `days` to the format of `sumByDate`. */
function indexPracticeDays(days: { date: string; bowCount: number; meditationMin: number }[]) {
  return Object.fromEntries(
    days
      .filter(({ bowCount, meditationMin }) => bowCount > 0 || meditationMin > 0)
      .map(({ date, bowCount, meditationMin }) => [date, { bowCount, meditationMin }]),
  );
}

export function comparePhoneDayTotals({ model }: World, store: AppStore) {
  return {
    actual: indexPracticeDays(store.get(dayStatsAtom)),
    expected: sumByDate(model.sessions),
  };
}

export function comparePhoneStreak(world: World, store: AppStore) {
  const bowDays = pickBy(sumByDate(world.model.sessions), ({ bowCount }) => bowCount > 0);
  return {
    actual: store.get(streakAtom),
    expected: countStreak(Object.keys(bowDays), getToday(world)),
  };
}

export function compareWatchCount(world: World) {
  return {
    actual: world.watch.getTodayTotal().bowCount,
    expected: sumByDate(world.model.sessions)[getToday(world)]?.bowCount ?? 0,
  };
}

export async function compareGroupProgress({ model, server }: World) {
  const { rows } = await server.pool.query(
    `SELECT date, bow_count AS "bowCount", meditation_min AS "meditationMin"
     FROM daily_progress JOIN accounts USING (uid) WHERE subject = $1`,
    [USER_SUBJECT],
  );
  return {
    actual: indexPracticeDays(rows),
    expected: pickBy(sumByDate(model.sessions), (_total, date) => date >= model.joinedOn),
  };
}

/** Compares the group as the second member sees it. */
export async function compareGroupDetail(world: World) {
  const { sessions, joinedOn, secondMember } = world.model;
  const { total, metCount, members } = await world.secondMember.getGroup();
  const userDays = pickBy(sumByDate(sessions), (_total, date) => date >= joinedOn);
  const userToday = userDays[getToday(world)];
  const secondBowCount = secondMember.bowCountByDate[getToday(world, secondMember.timeZone)];
  return {
    actual: { total, metCount, userStreak: members[1].streak },
    expected: {
      total: (userToday?.bowCount ?? 0) + (secondBowCount ?? 0),
      metCount: [userToday, secondBowCount].filter(Boolean).length,
      userStreak: countStreak(Object.keys(userDays), getToday(world)),
    },
  };
}

/**
 * A together-day is never taken back, so a date whose practice the user later removed has one only
 * if the server saw that practice. Such dates are left out.
 */
export async function compareTogetherDays({ model, server }: World) {
  const { rows } = await server.pool.query("SELECT date FROM together_days ORDER BY date");
  const listSharedDates = (sessions) =>
    Object.keys(sumByDate(sessions))
      .filter((date) => date >= model.joinedOn && date in model.secondMember.bowCountByDate)
      .sort();
  const expected = listSharedDates(model.sessions);
  const removedDates = difference(listSharedDates(model.formerSessions), expected);
  const dates = rows.map(({ date }) => date);
  return { actual: difference(dates, removedDates), expected };
}
