import type { ProfileParameters } from "@hapjang/contracts/calibration";

import type { Excursion } from "./excursion";

export const DEFAULT_PROFILE: ProfileParameters = {
  pitchRange: 100,
  peakThreshold: 77,
  palmPitch: 35,
  maxFloorRoll: 55,
  minPronation: 3,
  minSingleDipMs: 0,
  secondDipTimeoutMs: 1500,
};

/** How far calibration bows may differ and still be the same motion. */
const MAX_PITCH_SPREAD_DEG = 25;
const MAX_ROLL_SPREAD_DEG = 30;
const MAX_DURATION_RATIO = 1.8;

/** The margins by which a profile is more lenient than the bows that it was learned from. */
const PEAK_THRESHOLD_SHARE = 0.7;
const SINGLE_DIP_DURATION_SHARE = 0.7;
const FLOOR_ROLL_MARGIN_DEG = 35;
/** Bending from the waist rolls joined palms upward, which is a negative pronation. */
const HALF_BOW_PRONATION_DEG = -24;

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function computeSpread(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Rounds a tie upward. The standard functions of Swift, Kotlin and JavaScript disagree on ties. */
export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5);
}

/** Returns null for dissimilar `bows`. The angles are never stricter than the default's. */
export function deriveProfile(bows: readonly Excursion[]): ProfileParameters | null {
  const pitchRanges = bows.map((bow) => bow.palmPitchDeg - bow.lowestPitchDeg);
  const floorRolls = bows.map((bow) => bow.palmDownRollDegMs / bow.palmDownMs);
  const durationsMs = bows.map((bow) => bow.durationMs);
  if (
    computeSpread(pitchRanges) > MAX_PITCH_SPREAD_DEG ||
    computeSpread(floorRolls) > MAX_ROLL_SPREAD_DEG ||
    Math.max(...durationsMs) > MAX_DURATION_RATIO * Math.min(...durationsMs)
  ) {
    return null;
  }

  const pitchRange = computeMean(pitchRanges);
  const floorRoll = computeMean(floorRolls);
  const palmPitch = roundHalfUp(computeMean(bows.map((bow) => bow.palmPitchDeg)));
  const pronation = computeMean(bows.map((bow) => bow.palmRollDeg)) - floorRoll;
  const defaultThreshold = DEFAULT_PROFILE.peakThreshold + palmPitch - DEFAULT_PROFILE.palmPitch;
  const dipsTwice = bows.every((bow) => bow.dipCount >= 2);
  const minSingleDipMs = dipsTwice
    ? roundHalfUp(SINGLE_DIP_DURATION_SHARE * computeMean(durationsMs))
    : 0;
  return {
    pitchRange: roundHalfUp(pitchRange),
    peakThreshold: Math.min(defaultThreshold, roundHalfUp(PEAK_THRESHOLD_SHARE * pitchRange)),
    palmPitch,
    maxFloorRoll: Math.max(
      DEFAULT_PROFILE.maxFloorRoll,
      roundHalfUp(floorRoll + FLOOR_ROLL_MARGIN_DEG),
    ),
    minPronation: Math.min(
      DEFAULT_PROFILE.minPronation,
      roundHalfUp((pronation + HALF_BOW_PRONATION_DEG) / 2),
    ),
    minSingleDipMs,
    secondDipTimeoutMs: Math.max(DEFAULT_PROFILE.secondDipTimeoutMs, minSingleDipMs),
  };
}
