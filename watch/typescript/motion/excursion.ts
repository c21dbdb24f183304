import type { ProfileParameters } from "@hapjang/contracts/calibration";

import type { Posture } from "./posture";
import { computePitchDeg, computeRollDeg, type Vector } from "./vector";

/** A forearm on the floor is level or points down. */
const MAX_FLOOR_PITCH_DEG = 5;
/** A lowered forearm is below this pitch and within `LOWERED_MARGIN_DEG` of the threshold. */
const MAX_LOWERED_PITCH_DEG = -10;
const LOWERED_MARGIN_DEG = 20;
const MAX_STEEP_PITCH_DEG = -65;
/** A level forearm that is rolled further than this shows the watch face to the eyes. */
const MIN_LEVEL_ROLL_DEG = -4;
const MIN_LOWERED_ROLL_DEG = -60;
/** This much pronation is palm down at any roll, because a strap can sit rotated. */
const FULL_PRONATION_DEG = 35;
/** A near-vertical forearm is hanging unless the watch face tilts clearly upward. */
const MIN_STEEP_UP_Z = 0.12;
const MAX_STEEP_ROLL_DEG = 48;
/** The pitch must reverse by this much to start or end a dip. */
const DIP_HYSTERESIS_DEG = 25;
const SHAKE_NOISE_FLOOR_G = 0.1;

/** Measurements of one movement away from the palm reference. */
export interface Excursion {
  palmPitchDeg: number;
  palmRollDeg: number;
  /** The profile's limits, resolved against the reference. */
  thresholdPitchDeg: number;
  loweredPitchDeg: number;
  maxPalmDownRollDeg: number;

  /** Time since the previous excursion with the palms down. */
  pauseMs: number;
  /** Time from leaving the palm reference to the latest frame away from it. */
  durationMs: number;
  /** Time for which the unfiltered samples were off the reference, so free of filter lag. */
  apartMs: number;
  hasGap: boolean;

  /** The lowest pitch with the palm down. */
  lowestPitchDeg: number;
  palmDownMs: number;
  /** The part of `palmDownMs` with the forearm lowered, as when the hands carry weight. */
  supportMs: number;
  /** `durationMs` at the first and last frame of `supportMs`. */
  supportStartMs: number;
  supportEndMs: number;
  /** Integral of roll over `palmDownMs`. */
  palmDownRollDegMs: number;
  /** Time with the forearm lowered and the palm not down, as in a standing half bow. */
  offFloorMs: number;
  /** Time with the arm hanging at the side. */
  hangingMs: number;
  /** Integral of `Posture.shakeG` above the noise floor. */
  shakeGMs: number;

  dipCount: number;
  isDipping: boolean;
  /** The lowest pitch of the current dip, or the highest pitch since the last one. */
  extremePitchDeg: number;

  /** `durationMs` when the palms first stayed at the reference, or 0 until then. */
  firstReturnMs: number;
  /** Time back at the reference, within the three tolerances that `tracker.ts` defines. */
  returnNearMs: number;
  returnCloseMs: number;
  returnExactMs: number;
  /** Integral of `Posture.shakeG` over `returnNearMs`. */
  returnShakeGMs: number;
}

export function createExcursion(
  reference: Vector,
  profile: ProfileParameters,
  pauseMs: number,
  apartMs: number,
): Excursion {
  const palmPitchDeg = computePitchDeg(reference);
  const palmRollDeg = computeRollDeg(reference);
  const thresholdPitchDeg = profile.palmPitch - profile.peakThreshold;
  const maxRollDeg = Math.min(profile.maxFloorRoll, palmRollDeg - profile.minPronation);
  return {
    palmPitchDeg,
    palmRollDeg,
    thresholdPitchDeg,
    loweredPitchDeg: Math.min(MAX_LOWERED_PITCH_DEG, thresholdPitchDeg + LOWERED_MARGIN_DEG),
    maxPalmDownRollDeg: Math.max(maxRollDeg, palmRollDeg - FULL_PRONATION_DEG),
    pauseMs,
    durationMs: 0,
    apartMs,
    hasGap: false,
    lowestPitchDeg: palmPitchDeg,
    palmDownMs: 0,
    supportMs: 0,
    supportStartMs: 0,
    supportEndMs: 0,
    palmDownRollDegMs: 0,
    offFloorMs: 0,
    hangingMs: 0,
    shakeGMs: 0,
    dipCount: 0,
    isDipping: false,
    extremePitchDeg: palmPitchDeg,
    firstReturnMs: 0,
    returnNearMs: 0,
    returnCloseMs: 0,
    returnExactMs: 0,
    returnShakeGMs: 0,
  };
}

function updateDips(excursion: Excursion, pitchDeg: number, isSupporting: boolean): void {
  if (excursion.isDipping) {
    excursion.extremePitchDeg = Math.min(excursion.extremePitchDeg, pitchDeg);
    excursion.isDipping = pitchDeg < excursion.extremePitchDeg + DIP_HYSTERESIS_DEG;
    return;
  }
  excursion.extremePitchDeg = Math.max(excursion.extremePitchDeg, pitchDeg);
  if (isSupporting && pitchDeg < excursion.extremePitchDeg - DIP_HYSTERESIS_DEG) {
    excursion.isDipping = true;
    excursion.dipCount += 1;
  }
}

/** Adds a frame that is away from the reference, which cancels a return that had not settled. */
export function recordAwayFrame(excursion: Excursion, posture: Posture): void {
  const { intervalMs, up } = posture;
  excursion.durationMs += excursion.returnNearMs + intervalMs;
  excursion.returnNearMs = 0;
  excursion.returnCloseMs = 0;
  excursion.returnExactMs = 0;
  excursion.returnShakeGMs = 0;
  excursion.shakeGMs += Math.max(0, posture.shakeG - SHAKE_NOISE_FLOOR_G) * intervalMs;

  const pitchDeg = computePitchDeg(up);
  const rollDeg = computeRollDeg(up);
  const isLowered = pitchDeg < excursion.loweredPitchDeg;
  const isHanging =
    pitchDeg < MAX_STEEP_PITCH_DEG &&
    (up.z < MIN_STEEP_UP_Z || Math.abs(rollDeg) > MAX_STEEP_ROLL_DEG);
  const minRollDeg = isLowered ? MIN_LOWERED_ROLL_DEG : MIN_LEVEL_ROLL_DEG;
  const isPronated = rollDeg > minRollDeg && rollDeg < excursion.maxPalmDownRollDeg;
  const isPalmDown = isPronated && pitchDeg < MAX_FLOOR_PITCH_DEG && !isHanging;
  const isSupporting = isPalmDown && isLowered;

  if (isPalmDown) {
    excursion.lowestPitchDeg = Math.min(excursion.lowestPitchDeg, pitchDeg);
    excursion.palmDownMs += intervalMs;
    excursion.palmDownRollDegMs += rollDeg * intervalMs;
  }
  if (isSupporting) {
    if (excursion.supportMs === 0) {
      excursion.supportStartMs = excursion.durationMs;
    }
    excursion.supportMs += intervalMs;
    excursion.supportEndMs = excursion.durationMs;
  }
  excursion.offFloorMs += isLowered && !isPronated ? intervalMs : 0;
  excursion.hangingMs += isHanging ? intervalMs : 0;
  updateDips(excursion, pitchDeg, isSupporting);
}

/** Adds a frame that is near the reference. */
export function recordReturnFrame(
  excursion: Excursion,
  posture: Posture,
  isClose: boolean,
  isExact: boolean,
): void {
  const { intervalMs } = posture;
  excursion.returnNearMs += intervalMs;
  excursion.returnCloseMs += isClose ? intervalMs : 0;
  excursion.returnExactMs += isExact ? intervalMs : 0;
  excursion.returnShakeGMs += posture.shakeG * intervalMs;
  updateDips(excursion, computePitchDeg(posture.up), false);
}
