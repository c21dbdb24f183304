import type { ProfileParameters } from "@hapjang/contracts/calibration";

import {
  AMBIGUITY_FACTOR,
  computeConfidence,
  COUNT_CONFIDENCE,
  PROMPT_CONFIDENCE,
} from "./evidence";
import type { Excursion } from "./excursion";
import { createPalmHold, type PalmHold, updatePalmHold } from "./palmHold";
import { createPosture, type Posture, updatePosture } from "./posture";
import { DEFAULT_PROFILE, roundHalfUp } from "./profile";
import type { MotionSample } from "./sample";
import { createTracker, isMissingSecondDip, type Tracker, updateTracker } from "./tracker";
import { applyLowPass, computePitchDeg, setUnitVector } from "./vector";

const PALM_HOLD_MS = 1000;
/** Before the first bow, a hold this much higher replaces the reference. */
const MIN_REFERENCE_RISE_DEG = 15;
/** After each bow the reference adapts to the posture for this long, which tracks fatigue. */
const ADAPTATION_WINDOW_MS = 2500;
const ADAPTATION_TIME_CONSTANT_MS = 6000;

/** The first dip of a bow that dips twice takes less than this share of it. */
const FIRST_DIP_SHARE = 0.55;

const MAX_FOREHEAD_JOIN_MS = 3000;
/** A forehead join relative to the previous pause, and the push-up after it relative to the bow. */
const MAX_FOREHEAD_JOIN_RATIO = 0.65;
const MAX_PUSH_UP_RATIO = 0.8;

export type DetectorEvent =
  | { type: "palmsJoined" }
  | { type: "bow"; confidence: number }
  | { type: "ambiguousMotion"; confidence: number };

export interface DetectorState {
  profile: ProfileParameters;
  posture: Posture;
  palmHold: PalmHold;
  /** Null while waiting for palms. */
  tracker: Tracker | null;
  hasCountedBow: boolean;
  /** The last excursion and the pause before it, or 0 if it gave no event. */
  lastBowDurationMs: number;
  lastBowPauseMs: number;
}

export function createDetectorState(profile: ProfileParameters | null): DetectorState {
  return {
    profile: profile ?? DEFAULT_PROFILE,
    posture: createPosture(),
    palmHold: createPalmHold(),
    tracker: null,
    hasCountedBow: false,
    lastBowDurationMs: 0,
    lastBowPauseMs: 0,
  };
}

/** Replaces a reference that was taken from resting hands before the palms were raised. */
function correctReference(state: DetectorState, tracker: Tracker): void {
  const { palmHold, posture } = state;
  if (!updatePalmHold(palmHold, posture, PALM_HOLD_MS)) {
    return;
  }
  const riseDeg = computePitchDeg(posture.up) - computePitchDeg(tracker.reference);
  const isMidBow = tracker.excursion !== null && tracker.excursion.dipCount > 0;
  if (riseDeg >= MIN_REFERENCE_RISE_DEG && !isMidBow) {
    state.tracker = createTracker(posture.up, state.profile, PALM_HOLD_MS);
  }
}

function adaptReference(state: DetectorState, { reference, pauseMs }: Tracker): void {
  if (state.lastBowDurationMs > 0 && pauseMs <= ADAPTATION_WINDOW_MS) {
    applyLowPass(
      reference,
      state.posture.up,
      state.posture.intervalMs,
      ADAPTATION_TIME_CONSTANT_MS,
    );
    setUnitVector(reference, reference);
  }
}

/**
 * In a set's last bow the palms also join at the forehead, where the bow is counted. The push-up
 * that follows is one short dip after an unusually short pause.
 */
function followsForeheadJoin(state: DetectorState, excursion: Excursion): boolean {
  return (
    excursion.dipCount === 1 &&
    excursion.pauseMs < MAX_FOREHEAD_JOIN_MS &&
    excursion.pauseMs < MAX_FOREHEAD_JOIN_RATIO * state.lastBowPauseMs &&
    excursion.firstReturnMs < MAX_PUSH_UP_RATIO * state.lastBowDurationMs
  );
}

function classifyExcursion(excursion: Excursion, profile: ProfileParameters): DetectorEvent | null {
  const factor = isMissingSecondDip(excursion, profile.minSingleDipMs) ? AMBIGUITY_FACTOR : 1;
  // Rounding hides last-digit differences between the platforms' trigonometric functions.
  const confidence = roundHalfUp(computeConfidence(excursion) * factor * 100) / 100;
  if (confidence > COUNT_CONFIDENCE) {
    return { type: "bow", confidence };
  }
  return confidence >= PROMPT_CONFIDENCE ? { type: "ambiguousMotion", confidence } : null;
}

function finishExcursion(
  state: DetectorState,
  tracker: Tracker,
  excursion: Excursion,
): DetectorEvent | null {
  const event = followsForeheadJoin(state, excursion)
    ? null
    : classifyExcursion(excursion, state.profile);
  state.hasCountedBow ||= event?.type === "bow";
  state.lastBowDurationMs = event === null ? 0 : excursion.durationMs;
  state.lastBowPauseMs = event === null ? 0 : excursion.pauseMs;
  const twoDipDurationMs = excursion.dipCount >= 2 ? state.lastBowDurationMs : 0;
  tracker.minSingleDipMs = Math.max(
    state.profile.minSingleDipMs,
    FIRST_DIP_SHARE * twoDipDurationMs,
  );
  return event;
}

/** Updates `state` in place with a normalised `sample` and returns the event that it causes. */
export function processSample(state: DetectorState, sample: MotionSample): DetectorEvent | null {
  const { posture, tracker } = state;
  if (!updatePosture(posture, sample)) {
    return null;
  }
  if (tracker === null) {
    if (!updatePalmHold(state.palmHold, posture, PALM_HOLD_MS)) {
      return null;
    }
    state.tracker = createTracker(posture.up, state.profile, PALM_HOLD_MS);
    return { type: "palmsJoined" };
  }

  const excursion = updateTracker(tracker, sample, posture);
  if (excursion !== null) {
    return finishExcursion(state, tracker, excursion);
  }
  if (tracker.excursion === null) {
    adaptReference(state, tracker);
  }
  if (!state.hasCountedBow) {
    correctReference(state, tracker);
  }
  return null;
}
