import type { ProfileParameters } from "@hapjang/contracts/calibration";

import { computeConfidence, COUNT_CONFIDENCE, MAX_BOW_DURATION_MS } from "./evidence";
import type { Excursion } from "./excursion";
import { createPalmHold, type PalmHold, updatePalmHold } from "./palmHold";
import { createPosture, type Posture, updatePosture } from "./posture";
import { DEFAULT_PROFILE, deriveProfile } from "./profile";
import type { MotionSample } from "./sample";
import { createTracker, type Tracker, updateTracker } from "./tracker";

export const CALIBRATION_HOLD_MS = 3000;
export const CALIBRATION_BOW_COUNT = 3;
/** The time allowed for the hold and for each bow. */
const STEP_TIMEOUT_MS = 30_000;

/** Accepts a shallow bow with no wrist rotation, and always waits for a possible second dip. */
const LENIENT_PROFILE: ProfileParameters = {
  ...DEFAULT_PROFILE,
  peakThreshold: 50,
  maxFloorRoll: 100,
  minPronation: -8,
  minSingleDipMs: MAX_BOW_DURATION_MS,
};

export type CalibrationEvent =
  | { type: "holdCompleted" }
  | { type: "bowRecorded"; bowCount: number }
  | { type: "calibrated"; parameters: ProfileParameters }
  | { type: "notRecognized" };

export interface CalibrationState {
  posture: Posture;
  palmHold: PalmHold;
  /** Null until the hold completes. */
  tracker: Tracker | null;
  bows: Excursion[];
  stepElapsedMs: number;
  isFinished: boolean;
}

export function createCalibrationState(): CalibrationState {
  return {
    posture: createPosture(),
    palmHold: createPalmHold(),
    tracker: null,
    bows: [],
    stepElapsedMs: 0,
    isFinished: false,
  };
}

function recordBow(state: CalibrationState, bow: Excursion): CalibrationEvent {
  state.bows.push(bow);
  state.stepElapsedMs = 0;
  if (state.bows.length < CALIBRATION_BOW_COUNT) {
    return { type: "bowRecorded", bowCount: state.bows.length };
  }
  state.isFinished = true;
  const parameters = deriveProfile(state.bows);
  return parameters === null ? { type: "notRecognized" } : { type: "calibrated", parameters };
}

/** Updates `state` in place with a normalised `sample` and returns the event that it causes. */
export function processCalibrationSample(
  state: CalibrationState,
  sample: MotionSample,
): CalibrationEvent | null {
  const { posture, tracker } = state;
  if (state.isFinished || !updatePosture(posture, sample)) {
    return null;
  }
  state.stepElapsedMs += posture.intervalMs;
  if (state.stepElapsedMs > STEP_TIMEOUT_MS) {
    state.isFinished = true;
    return { type: "notRecognized" };
  }
  if (tracker === null) {
    if (!updatePalmHold(state.palmHold, posture, CALIBRATION_HOLD_MS)) {
      return null;
    }
    state.tracker = createTracker(posture.up, LENIENT_PROFILE, CALIBRATION_HOLD_MS);
    state.stepElapsedMs = 0;
    return { type: "holdCompleted" };
  }

  const excursion = updateTracker(tracker, sample, posture);
  if (excursion === null || excursion.dipCount === 0) {
    return null;
  }
  return computeConfidence(excursion) > COUNT_CONFIDENCE ? recordBow(state, excursion) : null;
}
