import type { Posture } from "./posture";
import {
  computeCosine,
  computeDotProduct,
  computePitchDeg,
  computeRollDeg,
  copyVector,
  type Vector,
} from "./vector";

const STILL_COSINE = computeCosine(10);
const MIN_PALM_PITCH_DEG = 2;
/** Reading the watch tilts its face toward the eyes, which is a roll of 0 or less. */
const MIN_PALM_ROLL_DEG = 7;
const MAX_PALM_ROLL_DEG = 115;

/** How long the forearm has stayed in one orientation. */
export interface PalmHold {
  anchor: Vector;
  durationMs: number;
}

export function createPalmHold(): PalmHold {
  return { anchor: { x: 0, y: 0, z: 0 }, durationMs: 0 };
}

function isPalmPosture(up: Vector): boolean {
  const rollDeg = computeRollDeg(up);
  return (
    computePitchDeg(up) >= MIN_PALM_PITCH_DEG &&
    rollDeg >= MIN_PALM_ROLL_DEG &&
    rollDeg <= MAX_PALM_ROLL_DEG
  );
}

/** Returns true each time the palms have been joined and still for another `requiredMs`. */
export function updatePalmHold(hold: PalmHold, posture: Posture, requiredMs: number): boolean {
  if (posture.followsGap || computeDotProduct(posture.up, hold.anchor) < STILL_COSINE) {
    hold.anchor = copyVector(posture.up);
    hold.durationMs = 0;
    return false;
  }
  hold.durationMs += posture.intervalMs;
  if (hold.durationMs < requiredMs) {
    return false;
  }
  hold.durationMs = 0;
  return isPalmPosture(posture.up);
}
