import type { ProfileParameters } from "@hapjang/contracts/calibration";

import { createDetectorState, type DetectorState, processSample } from "./detector";
import type { MotionSample } from "./sample";

export const CALIBRATION_HOLD_MS = 3000;
export const CALIBRATION_BOW_COUNT = 3;
const TIMEOUT_MS = 60_000;
const PARAMETERS = { pitchRange: 80, peakThreshold: 48 };

export type CalibrationEvent =
  | { type: "holdCompleted" }
  | { type: "bowRecorded"; bowCount: number }
  | { type: "calibrated"; parameters: ProfileParameters }
  | { type: "notRecognized" };

export interface CalibrationState {
  phase: "holding" | "bowing" | "finished";
  detector: DetectorState;
  startTimestampMs: number | null;
  bowCount: number;
}

export function createCalibrationState(): CalibrationState {
  return {
    phase: "holding",
    detector: createDetectorState(PARAMETERS),
    startTimestampMs: null,
    bowCount: 0,
  };
}

export function processCalibrationSample(
  state: CalibrationState,
  sample: MotionSample,
): CalibrationEvent | null {
  if (state.phase === "finished") {
    return null;
  }
  state.startTimestampMs ??= sample.timestampMs;
  const elapsedMs = sample.timestampMs - state.startTimestampMs;
  const event = processSample(state.detector, sample);
  if (elapsedMs > TIMEOUT_MS) {
    state.phase = "finished";
    return { type: "notRecognized" };
  }
  if (state.phase === "holding" && state.detector.hasReference && elapsedMs > CALIBRATION_HOLD_MS) {
    state.phase = "bowing";
    return { type: "holdCompleted" };
  }
  if (event?.type !== "bow") {
    return null;
  }
  state.bowCount += 1;
  if (state.bowCount < CALIBRATION_BOW_COUNT) {
    return { type: "bowRecorded", bowCount: state.bowCount };
  }
  state.phase = "finished";
  return { type: "calibrated", parameters: PARAMETERS };
}
