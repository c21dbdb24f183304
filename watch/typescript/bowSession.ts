import { MAX_BOW_COUNT } from "@hapjang/contracts/limits";

import { type ClockReading, HOUR_MS, SECOND_MS } from "./clock";
import { decrementBowsPerMinute, incrementBowsPerMinute } from "./sessionMetrics";

const IDLE_TIMEOUT_MS = HOUR_MS;

export const BOW_SESSION_STATUSES = [
  "waitingForPalms",
  "counting",
  /** Counting, with the newest unanswered prompt on screen. */
  "prompting",
  "paused",
  /** Paused by a crash or a reboot. */
  "recovered",
] as const;

/** A session in progress. Every `ElapsedMs` value is relative to `startMonotonicMs`. */
export interface BowSessionState {
  id: string;
  status: (typeof BOW_SESSION_STATUSES)[number];
  startEpochMs: number;
  startMonotonicMs: number;
  utcOffsetMin: number;
  target: number;
  count: number;
  corrections: number;
  /** Stays true after a correction, so that the target alert plays once. */
  hasReachedTarget: boolean;
  lastBowElapsedMs: number;
  /** The time of each unanswered prompt, oldest first. */
  promptsElapsedMs: number[];
  calibrationId: string | null;
  heartRateSeries: number[];
  bowsPerMinute: number[];
}

export function createBowSession(id: string, target: number, clock: ClockReading): BowSessionState {
  return {
    id,
    status: "waitingForPalms",
    startEpochMs: clock.epochMs,
    startMonotonicMs: clock.monotonicMs,
    utcOffsetMin: clock.utcOffsetMin,
    target,
    count: 0,
    corrections: 0,
    hasReachedTarget: false,
    lastBowElapsedMs: 0,
    promptsElapsedMs: [],
    calibrationId: null,
    heartRateSeries: [],
    bowsPerMinute: [],
  };
}

/** Adds a bow that happened at `elapsedMs`, which precedes the last bow for a late answer. */
export function addBow(session: BowSessionState, elapsedMs: number): BowSessionState {
  if (session.count === MAX_BOW_COUNT) {
    return session;
  }
  const count = session.count + 1;
  return {
    ...session,
    count,
    hasReachedTarget: session.hasReachedTarget || count >= session.target,
    lastBowElapsedMs: Math.max(session.lastBowElapsedMs, elapsedMs),
    bowsPerMinute: incrementBowsPerMinute(session.bowsPerMinute, elapsedMs),
  };
}

/** Applies +1. During a pause the missed bow predates the pause, so the duration is unchanged. */
export function incrementCount(session: BowSessionState, clock: ClockReading): BowSessionState {
  const elapsedMs = isPaused(session) ? session.lastBowElapsedMs : getElapsedMs(session, clock);
  return { ...addBow(session, elapsedMs), corrections: session.corrections + 1 };
}

/** Applies −1. */
export function decrementCount(session: BowSessionState): BowSessionState {
  if (session.count === 0) {
    return session;
  }
  return {
    ...session,
    count: session.count - 1,
    corrections: session.corrections + 1,
    bowsPerMinute: decrementBowsPerMinute(session.bowsPerMinute),
  };
}

/** Counts every unanswered prompt as a bow. */
export function confirmPrompts(session: BowSessionState): BowSessionState {
  return session.promptsElapsedMs.reduce(addBow, { ...session, promptsElapsedMs: [] });
}

/** Answers the prompt on screen, or during a pause every unanswered prompt. */
export function answerPrompts(session: BowSessionState, isBow: boolean): BowSessionState {
  if (isPaused(session)) {
    return isBow ? confirmPrompts(session) : { ...session, promptsElapsedMs: [] };
  }
  const promptElapsedMs = session.promptsElapsedMs.at(-1);
  if (session.status !== "prompting" || promptElapsedMs === undefined) {
    return session;
  }
  const answered: BowSessionState = {
    ...session,
    status: "counting",
    promptsElapsedMs: session.promptsElapsedMs.slice(0, -1),
  };
  return isBow ? addBow(answered, promptElapsedMs) : answered;
}

export function isPaused(session: BowSessionState): boolean {
  return session.status === "paused" || session.status === "recovered";
}

export function isReviewingPrompts(session: BowSessionState): boolean {
  return isPaused(session) && session.promptsElapsedMs.length > 0;
}

export function isIdle(session: BowSessionState, clock: ClockReading): boolean {
  return getElapsedMs(session, clock) - session.lastBowElapsedMs >= IDLE_TIMEOUT_MS;
}

export function getElapsedMs(session: BowSessionState, clock: ClockReading): number {
  return clock.monotonicMs - session.startMonotonicMs;
}

/** Returns the whole seconds from the start to the last bow. */
export function getDurationSec(session: BowSessionState): number {
  return Math.floor(session.lastBowElapsedMs / SECOND_MS);
}
