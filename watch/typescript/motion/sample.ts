import type { Wrist } from "@hapjang/contracts/calibration";

/** Acceleration in g with gravity included. A watch lying face up reads z = +1. */
export interface MotionSample {
  timestampMs: number;
  x: number;
  y: number;
  z: number;
}

export type CrownSide = "left" | "right";

export interface WatchOrientation {
  wrist: Wrist;
  crownSide: CrownSide;
}

/**
 * Converts `sample` to the frame of a left wrist with the crown on the right: +x points to the
 * hand, +y to the little finger and +z out of the watch face. The conversion is its own inverse.
 */
export function normalizeSample(sample: MotionSample, orientation: WatchOrientation): MotionSample {
  const wristSign = orientation.wrist === "left" ? 1 : -1;
  const crownSign = orientation.crownSide === "right" ? 1 : -1;
  return {
    timestampMs: sample.timestampMs,
    x: sample.x * wristSign * crownSign,
    y: sample.y * crownSign,
    z: sample.z,
  };
}
