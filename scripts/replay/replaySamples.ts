import type { ProfileParameters } from "@hapjang/contracts/calibration";

import {
  createCalibrationState,
  processCalibrationSample,
} from "../../watch/typescript/motion/calibration";
import { createDetectorState, processSample } from "../../watch/typescript/motion/detector";
import {
  type MotionSample,
  normalizeSample,
  type WatchOrientation,
} from "../../watch/typescript/motion/sample";

interface ReplayResult {
  bowTimestampsMs: number[];
  promptCount: number;
}

/** Returns the profile learned from raw `samples`, or null when calibration fails. */
export function replayCalibration(
  samples: Iterable<MotionSample>,
  orientation: WatchOrientation,
): ProfileParameters | null {
  const state = createCalibrationState();
  for (const sample of samples) {
    const event = processCalibrationSample(state, normalizeSample(sample, orientation));
    if (event?.type === "calibrated") {
      return event.parameters;
    }
  }
  return null;
}

/** Runs the detector over raw `samples`, from waiting for palms and with no prompt answered. */
export function replaySession(
  samples: Iterable<MotionSample>,
  orientation: WatchOrientation,
  profile: ProfileParameters | null,
): ReplayResult {
  const state = createDetectorState(profile);
  const result: ReplayResult = { bowTimestampsMs: [], promptCount: 0 };
  for (const sample of samples) {
    const event = processSample(state, normalizeSample(sample, orientation));
    if (event?.type === "bow") {
      result.bowTimestampsMs.push(sample.timestampMs);
    } else if (event?.type === "ambiguousMotion") {
      result.promptCount += 1;
    }
  }
  return result;
}
