import { HEART_RATE_INTERVAL_SEC } from "@hapjang/contracts/limits";
import type { BowSession, PracticeSession } from "@hapjang/contracts/sessions";
import { range } from "es-toolkit/math";

import type { Clock } from "../../src/core/platform/Clock";
import { addDays } from "../../src/core/time/localDates";
import { getCurrentDate, resolveLocalTime } from "../../src/core/time/offsetDateTimes";
import type { SessionMetrics } from "../../src/models/records";
import { buildBowSession, buildMeditationSession } from "./buildSessions";

export interface SampleDay {
  bowCount: number;
  target: number;
  meditationMin: number;
}

/** Builds the sessions of the `dayCount` days that end today, newest first. */
export function buildSampleSessions(
  clock: Clock,
  dayCount: number,
  getDay: (daysAgo: number) => SampleDay,
): PracticeSession[] {
  const sessions: PracticeSession[] = [];
  for (const daysAgo of range(dayCount)) {
    const date = addDays(getCurrentDate(clock), -daysAgo);
    const { bowCount, target, meditationMin } = getDay(daysAgo);
    if (bowCount > 0) {
      const startedAt = resolveLocalTime(clock, date, `05:${10 + ((daysAgo * 7) % 15)}`);
      sessions.push(
        buildBowSession({ startedAt, target, count: bowCount, corrections: daysAgo % 2 }),
      );
    }
    if (meditationMin > 0) {
      const startedAt = resolveLocalTime(clock, date, "05:45");
      sessions.push(buildMeditationSession({ startedAt, plannedMin: meditationMin }));
    }
  }
  return sessions;
}

/** A steady pace, and a heart rate that rises quickly at first and then drifts upward. */
export function buildSampleMetrics({ count, durationSec }: BowSession): SessionMetrics {
  const hrSamples = range(0, durationSec, HEART_RATE_INTERVAL_SEC).map((elapsedSec) => {
    const warmUpBpm = 26 * (1 - Math.exp(-elapsedSec / 70));
    const driftBpm = (12 * elapsedSec) / durationSec;
    return { elapsedSec, bpm: Math.round(80 + warmUpBpm + driftBpm + Math.sin(elapsedSec / 22)) };
  });
  const countBowsUntil = (elapsedSec: number) =>
    Math.floor(count * Math.min(1, elapsedSec / durationSec));
  const bowsPerMinute = range(0, durationSec, 60).map(
    (elapsedSec) => countBowsUntil(elapsedSec + 60) - countBowsUntil(elapsedSec),
  );
  return { hrSamples, bowsPerMinute };
}
