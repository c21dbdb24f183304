import { MAX_BOW_COUNT } from "@hapjang/contracts/limits";

import {
  addBow,
  answerPrompts,
  type BowSessionState,
  createBowSession,
  decrementCount,
  getElapsedMs,
  incrementCount,
  isPaused,
  isReviewingPrompts,
} from "./bowSession";
import { endBowSession } from "./bowSummary";
import type { ClockReading } from "./clock";
import { selectBowFeedback } from "./cues";
import { chainTransition, createTransition, playFeedback, type Transition } from "./effects";
import type { WatchButton } from "./events";
import { createDetectorState, type DetectorEvent, processSample } from "./motion/detector";
import type { MotionSample } from "./motion/sample";
import { processMotionBatch } from "./motionBatch";
import { getActiveProfile } from "./profiles";
import { recordHeartRate } from "./sessionMetrics";
import type { WatchState } from "./state";

/** `promptCount` is the number of unanswered prompts carried over from a session at the limit. */
export function startBowSession(
  state: WatchState,
  id: string,
  clock: ClockReading,
  promptCount = 0,
): WatchState {
  const promptsElapsedMs = Array<number>(promptCount).fill(0);
  const session = { ...createBowSession(id, state.target, clock), promptsElapsedMs };
  return waitForPalms({ ...state, page: { name: "home" } }, session);
}

/** Starts a new detector, because the watch may have moved since the last palm reference. */
export function waitForPalms(state: WatchState, session: BowSessionState): WatchState {
  const profile = getActiveProfile(state);
  return {
    ...state,
    bowSession: { ...session, status: "waitingForPalms", calibrationId: profile?.id ?? null },
    detector: createDetectorState(profile),
  };
}

export function handleBowButton(
  state: WatchState,
  session: BowSessionState,
  button: WatchButton,
  clock: ClockReading,
): Transition {
  switch (button) {
    case "plus":
      return updateSession(state, session, incrementCount(session, clock), clock);
    case "minus":
      return updateSession(state, session, decrementCount(session), clock);
    case "yes":
    case "no":
      return updateSession(state, session, answerPrompts(session, button === "yes"), clock);
    case "pause":
      return createTransition(pauseSession(state, session));
    case "back":
      return createTransition(
        session.count === 0 && session.status === "waitingForPalms"
          ? { ...state, bowSession: null, detector: null, page: { name: "bowSetup" } }
          : pauseSession(state, session),
      );
    case "resume":
      return createTransition(isPaused(session) ? waitForPalms(state, session) : state);
    case "finish":
      return isPaused(session) && !isReviewingPrompts(session)
        ? endBowSession(state, session, "user", clock)
        : createTransition(state);
    default:
      return createTransition(state);
  }
}

export function handleBowMotion(
  state: WatchState,
  samples: MotionSample[],
  clock: ClockReading,
): Transition {
  if (state.detector === null) {
    return createTransition(state);
  }
  const batch = processMotionBatch(state.detector, processSample, samples, state.orientation);
  let transition = createTransition({ ...state, detector: batch.recognizer });
  for (const event of batch.events) {
    transition = chainTransition(transition, (next) => handleDetectorEvent(next, event, clock));
  }
  return transition;
}

export function handleHeartRate(
  state: WatchState,
  bpm: number,
  ageMs: number,
  clock: ClockReading,
): WatchState {
  const session = state.bowSession;
  if (session === null) {
    return state;
  }
  const elapsedMs = getElapsedMs(session, clock) - ageMs;
  const heartRateSeries = recordHeartRate(session.heartRateSeries, elapsedMs, bpm);
  return { ...state, bowSession: { ...session, heartRateSeries } };
}

function handleDetectorEvent(
  state: WatchState,
  event: DetectorEvent,
  clock: ClockReading,
): Transition {
  const session = state.bowSession;
  if (session === null) {
    return createTransition(state);
  }
  const elapsedMs = getElapsedMs(session, clock);
  const counting: BowSessionState = { ...session, status: "counting" };
  switch (event.type) {
    case "palmsJoined":
      return playFeedback({ ...state, bowSession: counting }, "palmsConfirmed");
    case "bow":
      return updateSession(state, session, addBow(counting, elapsedMs), clock);
    case "ambiguousMotion": {
      const promptsElapsedMs = [...session.promptsElapsedMs, elapsedMs];
      const bowSession: BowSessionState = { ...session, status: "prompting", promptsElapsedMs };
      return playFeedback({ ...state, bowSession }, "prompt");
    }
  }
}

/** Stores `next`, plays the feedback for any added bows, and ends the session at the limit. */
function updateSession(
  state: WatchState,
  previous: BowSessionState,
  next: BowSessionState,
  clock: ClockReading,
): Transition {
  const updated = { ...state, bowSession: next };
  if (next.count <= previous.count) {
    return createTransition(updated);
  }
  const counted = playFeedback(updated, selectBowFeedback(previous, next, state.cueRules));
  return next.count === MAX_BOW_COUNT
    ? chainTransition(counted, (full) => endBowSession(full, next, "limit", clock))
    : counted;
}

function pauseSession(state: WatchState, session: BowSessionState): WatchState {
  return isPaused(session)
    ? state
    : { ...state, bowSession: { ...session, status: "paused" }, detector: null };
}
