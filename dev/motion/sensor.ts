import {
  type MotionSample,
  normalizeSample,
  type WatchOrientation,
} from "../../watch/typescript/motion/sample";
import type { Keyframe, Pose } from "./keyframes";
import { createUniformSource } from "./random";

const RADIANS_PER_DEGREE = Math.PI / 180;
const GRAVITY_M_PER_SEC2 = 9.81;
const IMPACT_DECAY_SEC = 0.04;
const IMPACT_FREQUENCY_HZ = 13;

export interface SensorOptions extends WatchOrientation {
  startTimestampMs: number;
  sampleRateHz: number;
  /** Largest noise on each axis while the arm moves. At rest it is a third of this. */
  noiseG: number;
  seed: number;
}

/** Returns the noiseless [x, y, z] reading `elapsedSec` into a move with cosine easing. */
function computeAcceleration(
  startPose: Pose,
  { pose, durationSec, impactG = 0 }: Keyframe,
  elapsedSec: number,
): [number, number, number] {
  const cosine = Math.cos((Math.PI * elapsedSec) / durationSec);
  const progress = (1 - cosine) / 2;
  const pitchRad =
    (startPose.pitchDeg + (pose.pitchDeg - startPose.pitchDeg) * progress) * RADIANS_PER_DEGREE;
  const rollRad =
    (startPose.rollDeg + (pose.rollDeg - startPose.rollDeg) * progress) * RADIANS_PER_DEGREE;

  const gPerMeter = ((Math.PI / durationSec) ** 2 * cosine) / 2 / GRAVITY_M_PER_SEC2;
  const ringingG =
    impactG *
    Math.exp(-elapsedSec / IMPACT_DECAY_SEC) *
    Math.cos(2 * Math.PI * IMPACT_FREQUENCY_HZ * elapsedSec);
  const upwardG = 1 + (pose.heightM - startPose.heightM) * gPerMeter + ringingG;
  const forwardG = (pose.reachM - startPose.reachM) * gPerMeter;

  const axialG = upwardG * Math.sin(pitchRad) + forwardG * Math.cos(pitchRad);
  const radialG = upwardG * Math.cos(pitchRad) - forwardG * Math.sin(pitchRad);
  return [axialG, -radialG * Math.sin(rollRad), radialG * Math.cos(rollRad)];
}

/** Yields the raw samples of a watch that moves from `initialPose` through `keyframes`. */
export function* simulateSensor(
  initialPose: Pose,
  keyframes: readonly Keyframe[],
  options: SensorOptions,
): Generator<MotionSample> {
  const drawUniform = createUniformSource(options.seed);
  let startPose = initialPose;
  let startSec = 0;
  let sampleIndex = 1;
  for (const keyframe of keyframes) {
    const isAtRest = keyframe.pose === startPose;
    const noiseG = isAtRest ? options.noiseG / 3 : options.noiseG;
    const endSec = startSec + keyframe.durationSec;
    for (; sampleIndex / options.sampleRateHz <= endSec; sampleIndex += 1) {
      const timeSec = sampleIndex / options.sampleRateHz;
      const [x, y, z] = computeAcceleration(startPose, keyframe, timeSec - startSec);
      const sample = {
        timestampMs: options.startTimestampMs + Math.round(timeSec * 1000),
        x: x + drawUniform(-noiseG, noiseG),
        y: y + drawUniform(-noiseG, noiseG),
        z: z + drawUniform(-noiseG, noiseG),
      };
      // The conversion is its own inverse, so this gives the frame of the worn watch.
      yield normalizeSample(sample, options);
    }
    startPose = keyframe.pose;
    startSec = endSec;
  }
}
