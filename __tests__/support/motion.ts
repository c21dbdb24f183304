import type { ProfileParameters } from "@hapjang/contracts/calibration";

import { getPalmPose } from "../../dev/motion/bows";
import { DEFAULT_SENSOR_OPTIONS, STANDARD_FORM } from "../../dev/motion/clips";
import type { Keyframe, Pose } from "../../dev/motion/keyframes";
import { simulateSensor } from "../../dev/motion/sensor";
import { createDetectorState, processSample } from "../../watch/typescript/motion/detector";
import type { MotionSample } from "../../watch/typescript/motion/sample";

export const PROFILE_PARAMETERS: ProfileParameters = {
  pitchRange: 80,
  peakThreshold: 48,
  palmPitch: 35,
  maxFloorRoll: 73,
  minPronation: 3,
  minSingleDipMs: 1500,
  secondDipTimeoutMs: 2000,
};

export const PALM_POSE = getPalmPose(STANDARD_FORM);

export function buildHold(durationSec: number, pose: Pose = PALM_POSE): Keyframe {
  return { pose, durationSec };
}

/** Returns normalised 50 Hz samples that start in the pose of `first`. */
export function simulateMotion(
  first: Keyframe,
  ...rest: (Keyframe | Keyframe[])[]
): MotionSample[] {
  return [...simulateSensor(first.pose, [first, ...rest.flat()], DEFAULT_SENSOR_OPTIONS)];
}

export function detectEventTypes(
  samples: MotionSample[],
  profile: ProfileParameters | null = null,
): string[] {
  const state = createDetectorState(profile);
  return samples.flatMap((sample) => processSample(state, sample)?.type ?? []);
}
