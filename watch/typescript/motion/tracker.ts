import type { ProfileParameters } from "@hapjang/contracts/calibration";

import { MAX_TRANSIT_MS } from "./evidence";
import { createExcursion, type Excursion, recordAwayFrame, recordReturnFrame } from "./excursion";
import type { Posture } from "./posture";
import { computeCosine, computeDotProduct, copyVector, type Vector } from "./vector";

/** Tolerances around the palm reference. The exact one applies to unfiltered samples. */
const NEAR_COSINE = computeCosine(28);
const CLOSE_COSINE = computeCosine(18);
const EXACT_COSINE = computeCosine(7);

/** Lifted palms can be near the reference, with the watch face this much further down. */
const LIFTED_PALM_UP_Z_MARGIN = 0.3;

const SETTLE_MS = 400;
/** After one dip the palms may only be passing the reference as they turn up. */
const SINGLE_DIP_SETTLE_MS = 600;
/** An expected second dip is awaited until at least this long after the palms parted. */
const SECOND_DIP_DEADLINE_MS = 4600;
/** Clapping or jogging hands can stay near the reference, but they shake more than this. */
const MAX_RETURN_SHAKE_G = 0.35;

/** Splits the sample stream into excursions that leave the palm reference and settle back on it. */
export interface Tracker {
  profile: ProfileParameters;
  /** A single dip shorter than this waits for a second one. At least the profile's value. */
  minSingleDipMs: number;
  /** `Posture.up` with the palms joined. */
  reference: Vector;
  excursion: Excursion | null;
  /** Time since the last excursion with the palms down. */
  pauseMs: number;
  /** Time since an unfiltered sample was last within the exact tolerance. */
  apartMs: number;
}

/** `heldMs` is how long the palms have already been joined at `reference`. */
export function createTracker(
  reference: Vector,
  profile: ProfileParameters,
  heldMs: number,
): Tracker {
  return {
    profile,
    minSingleDipMs: profile.minSingleDipMs,
    reference: copyVector(reference),
    excursion: null,
    pauseMs: heldMs,
    apartMs: 0,
  };
}

/** Returns whether `excursion` looks like only one half of a bow that dips twice. */
export function isMissingSecondDip(excursion: Excursion, minSingleDipMs: number): boolean {
  return excursion.dipCount === 1 && excursion.durationMs < minSingleDipMs;
}

function getSingleDipSettleMs(tracker: Tracker, excursion: Excursion): number {
  return isMissingSecondDip(excursion, tracker.minSingleDipMs)
    ? Math.max(tracker.profile.secondDipTimeoutMs, SECOND_DIP_DEADLINE_MS - excursion.durationMs)
    : SINGLE_DIP_SETTLE_MS;
}

function hasSettled(tracker: Tracker, excursion: Excursion): boolean {
  if (excursion.returnShakeGMs > MAX_RETURN_SHAKE_G * excursion.returnNearMs) {
    return false;
  }
  const mayBeMidBow = excursion.dipCount < 2 && excursion.palmDownMs > excursion.offFloorMs;
  if (!mayBeMidBow) {
    return excursion.returnNearMs >= SETTLE_MS;
  }
  // Time that is near the reference but not close to it has a third of the weight.
  const weightedMs = (excursion.returnNearMs + 2 * excursion.returnCloseMs) / 3;
  return weightedMs >= getSingleDipSettleMs(tracker, excursion);
}

function isPalmLifted(tracker: Tracker, excursion: Excursion, posture: Posture): boolean {
  const maxUpZ = Math.min(0, tracker.reference.z - LIFTED_PALM_UP_Z_MARGIN);
  return excursion.dipCount === 1 && posture.up.z < maxUpZ;
}

/** An excursion in which the palms were never down is dropped and becomes part of the pause. */
function endExcursion(tracker: Tracker, excursion: Excursion): Excursion | null {
  tracker.excursion = null;
  tracker.apartMs = 0;
  if (excursion.palmDownMs === 0) {
    tracker.pauseMs += excursion.durationMs + excursion.returnNearMs;
    return null;
  }
  tracker.pauseMs = excursion.returnNearMs;
  return excursion;
}

/** Returns the excursion that settled in this frame, if the palms were down during it. */
export function updateTracker(
  tracker: Tracker,
  sample: Vector,
  posture: Posture,
): Excursion | null {
  const cosine = computeDotProduct(posture.up, tracker.reference);
  const sampleLength = Math.sqrt(computeDotProduct(sample, sample));
  const isExact = computeDotProduct(sample, tracker.reference) >= EXACT_COSINE * sampleLength;
  if (tracker.excursion === null && cosine >= NEAR_COSINE) {
    tracker.pauseMs += posture.intervalMs;
    tracker.apartMs = isExact ? 0 : tracker.apartMs + posture.intervalMs;
    return null;
  }

  tracker.excursion ??= createExcursion(
    tracker.reference,
    tracker.profile,
    tracker.pauseMs,
    Math.min(tracker.apartMs, MAX_TRANSIT_MS),
  );
  const { excursion } = tracker;
  excursion.apartMs += isExact ? 0 : posture.intervalMs;
  excursion.hasGap ||= posture.followsGap;
  if (cosine < NEAR_COSINE || isPalmLifted(tracker, excursion, posture)) {
    recordAwayFrame(excursion, posture);
    return null;
  }
  recordReturnFrame(excursion, posture, cosine >= CLOSE_COSINE, isExact);
  if (excursion.firstReturnMs === 0 && excursion.returnNearMs >= SETTLE_MS) {
    excursion.firstReturnMs = excursion.durationMs;
  }
  return hasSettled(tracker, excursion) ? endExcursion(tracker, excursion) : null;
}
