import type { PracticeSession } from "@hapjang/contracts/sessions";
import { millisecondsInSecond } from "date-fns/constants";
import { compact } from "es-toolkit/array";
import { range } from "es-toolkit/math";

import type { Clock } from "../../src/core/platform/Clock";
import { addDays } from "../../src/core/time/localDates";
import {
  addSeconds,
  getCurrentDate,
  getLocalDate,
  resolveLocalTime,
} from "../../src/core/time/offsetDateTimes";
import { buildBowSession, buildMeditationSession } from "./buildSessions";

export interface SampleDay {
  bowCount: number;
  target: number;
  meditationMin: number;
}

/** Bowing starts between 05:10 and 05:24, depending on `daysAgo`, and meditation at 05:45. */
function buildDaySessions(clock: Clock, daysAgo: number, day: SampleDay): PracticeSession[] {
  const date = addDays(getCurrentDate(clock), -daysAgo);
  const bowStartMinute = 10 + ((daysAgo * 7) % 15);
  return compact([
    day.bowCount > 0 &&
      buildBowSession({
        startedAt: resolveLocalTime(clock, date, `05:${bowStartMinute}`),
        target: day.target,
        count: day.bowCount,
        corrections: daysAgo % 2,
      }),
    day.meditationMin > 0 &&
      buildMeditationSession({
        startedAt: resolveLocalTime(clock, date, "05:45"),
        plannedMin: day.meditationMin,
      }),
  ]);
}

function getEndMs(session: PracticeSession): number {
  return Date.parse(
    session.kind === "bow" ? session.endedAt : addSeconds(session.startedAt, session.actualSec),
  );
}

function shiftSession(session: PracticeSession, offsetSec: number): PracticeSession {
  const startedAt = addSeconds(session.startedAt, offsetSec);
  return session.kind === "bow"
    ? { ...session, startedAt, endedAt: addSeconds(session.endedAt, offsetSec) }
    : { ...session, startedAt };
}

/** Shifts today's `sessions` so that they end by now, and drops any that would then start yesterday. */
function fitBeforeNow(clock: Clock, sessions: PracticeSession[]): PracticeSession[] {
  const nowMs = clock.getNowMs();
  const excessMs = Math.max(nowMs, ...sessions.map(getEndMs)) - nowMs;
  return sessions
    .map((session) => shiftSession(session, -Math.ceil(excessMs / millisecondsInSecond)))
    .filter((session) => getLocalDate(session.startedAt) === getCurrentDate(clock));
}

/** Builds the sessions of the `dayCount` days that end today, newest day first. */
export function buildSampleSessions(
  clock: Clock,
  dayCount: number,
  getDay: (daysAgo: number) => SampleDay,
): PracticeSession[] {
  return range(dayCount).flatMap((daysAgo) => {
    const sessions = buildDaySessions(clock, daysAgo, getDay(daysAgo));
    return daysAgo === 0 ? fitBeforeNow(clock, sessions) : sessions;
  });
}
