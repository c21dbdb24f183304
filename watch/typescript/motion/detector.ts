import type { ProfileParameters } from "@hapjang/contracts/calibration";

import type { MotionSample } from "./sample";

const SETTLE_MS = 500;

export type DetectorEvent =
  | { type: "palmsJoined" }
  | { type: "bow"; confidence: number }
  | { type: "ambiguousMotion"; confidence: number };

export interface DetectorState {
  profile: ProfileParameters | null;
  hasReference: boolean;
  lastAwayTimestampMs: number;
  hasDropped: boolean;
  maxZ: number;
}

export function createDetectorState(profile: ProfileParameters | null): DetectorState {
  return { profile, hasReference: false, lastAwayTimestampMs: 0, hasDropped: false, maxZ: 0 };
}

export function processSample(state: DetectorState, sample: MotionSample): DetectorEvent | null {
  if (sample.x < 0.1 || sample.y > -0.3 || sample.z < 0) {
    state.lastAwayTimestampMs = sample.timestampMs;
    state.hasDropped ||= sample.x < -0.6;
    state.maxZ = Math.max(state.maxZ, sample.z / Math.hypot(sample.x, sample.y, sample.z));
    return null;
  }
  if (sample.timestampMs - state.lastAwayTimestampMs < SETTLE_MS) {
    return null;
  }
  const confidence = state.hasDropped ? Math.min(1, state.maxZ * (state.profile ? 1.5 : 1)) : 0;
  state.hasDropped = false;
  state.maxZ = 0;
  if (!state.hasReference) {
    state.hasReference = true;
    return { type: "palmsJoined" };
  }
  if (confidence > 0.8) {
    return { type: "bow", confidence };
  }
  return confidence > 0.5 ? { type: "ambiguousMotion", confidence } : null;
}
