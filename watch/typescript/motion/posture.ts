import type { MotionSample } from "./sample";
import { applyLowPass, computeDotProduct, copyVector, setUnitVector, type Vector } from "./vector";

const GRAVITY_TIME_CONSTANT_MS = 120;
/** Below this the wrist is close to free fall, and the direction of gravity is unknown. */
const MIN_GRAVITY_G = 0.5;
/** Beyond the range of any watch accelerometer. */
const MAX_ACCELERATION_G = 256;
/** One sample represents at most this long, so missing samples are never taken as evidence. */
const MAX_INTERVAL_MS = 100;
const MIN_GAP_MS = 1000;
/** A timestamp further in the past than this comes from a restarted clock. */
const MAX_REDELIVERY_AGE_MS = 30_000;
/** Samples are filtered at the sensor's rate and analysed at about 25 Hz, which saves battery. */
const MIN_FRAME_MS = 35;

/** The forearm's orientation in the latest frame. */
export interface Posture {
  /** The latest accepted sample's timestamp. */
  timestampMs: number;
  /** Low-passed acceleration. */
  gravity: Vector;
  /** Time filtered since the latest frame. */
  pendingMs: number;

  /** The time that the frame represents. */
  intervalMs: number;
  followsGap: boolean;
  /** Unit vector that points away from the ground. */
  up: Vector;
  /** Acceleration perpendicular to `up`. Kneeling and standing add little to it. */
  shakeG: number;
}

export function createPosture(): Posture {
  return {
    timestampMs: -Infinity,
    gravity: { x: 0, y: 0, z: 1 },
    pendingMs: 0,
    intervalMs: 0,
    followsGap: false,
    up: { x: 0, y: 0, z: 1 },
    shakeG: 0,
  };
}

/** Returns whether `sample` completes a frame. Skips a non-finite, zero, repeated or late one. */
export function updatePosture(posture: Posture, sample: MotionSample): boolean {
  const squaredLength = computeDotProduct(sample, sample);
  const isInRange = squaredLength > 0 && squaredLength < MAX_ACCELERATION_G * MAX_ACCELERATION_G;
  const elapsedMs = sample.timestampMs - posture.timestampMs;
  const isRedelivered = elapsedMs <= 0 && elapsedMs >= -MAX_REDELIVERY_AGE_MS;
  if (!isInRange || !Number.isFinite(sample.timestampMs) || isRedelivered) {
    return false;
  }

  posture.timestampMs = sample.timestampMs;
  posture.followsGap = Math.abs(elapsedMs) >= MIN_GAP_MS;
  if (posture.followsGap) {
    posture.gravity = copyVector(sample);
  } else {
    const sampleIntervalMs = Math.min(elapsedMs, MAX_INTERVAL_MS);
    applyLowPass(posture.gravity, sample, sampleIntervalMs, GRAVITY_TIME_CONSTANT_MS);
    posture.pendingMs += sampleIntervalMs;
    if (posture.pendingMs < MIN_FRAME_MS) {
      return false;
    }
  }

  posture.intervalMs = posture.pendingMs;
  posture.pendingMs = 0;
  if (computeDotProduct(posture.gravity, posture.gravity) >= MIN_GRAVITY_G * MIN_GRAVITY_G) {
    setUnitVector(posture.up, posture.gravity);
  }
  const verticalG = computeDotProduct(sample, posture.up);
  posture.shakeG = Math.sqrt(Math.max(0, squaredLength - verticalG * verticalG));
  return true;
}
