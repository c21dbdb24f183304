import { sumBy } from "es-toolkit";

import type { Keyframe, Pose } from "./keyframes";

/** How one person performs a full bow. */
export interface BowForm {
  palmPitchDeg: number;
  palmRollDeg: number;
  /** The forearm while the hands carry the body's weight, on the way down and up. */
  supportPitchDeg: number;
  /** The forearm while the forehead is on the floor. */
  floorPitchDeg: number;
  floorRollDeg: number;
  /** The forearm with the palms lifted, or null for a person who leaves them on the floor. */
  lift: { pitchDeg: number; rollDeg: number } | null;
  impactG: number;
  /** Standing to standing. */
  durationSec: number;
  /** Time spent motionless on the floor, relative to the time taken to kneel. */
  floorHoldWeight: number;
}

export function getPalmPose(form: BowForm): Pose {
  return { pitchDeg: form.palmPitchDeg, rollDeg: form.palmRollDeg, heightM: 1.2, reachM: 0.2 };
}

/** `joinsAtForehead` adds the extra palm join of a set's last bow, which lengthens the bow. */
export function buildFullBow(form: BowForm, joinsAtForehead = false): Keyframe[] {
  const standing = getPalmPose(form);
  const kneeling = { ...standing, pitchDeg: standing.pitchDeg - 6, heightM: 0.65, reachM: 0.3 };
  const floor = {
    pitchDeg: form.floorPitchDeg,
    rollDeg: form.floorRollDeg,
    heightM: 0.05,
    reachM: 0.55,
  };
  const support = { ...floor, pitchDeg: form.supportPitchDeg };
  const lifted = form.lift ? { ...floor, ...form.lift, heightM: 0.13 } : floor;
  const forehead = { ...standing, pitchDeg: 50, heightM: 0.2, reachM: 0.5 };

  // Durations are relative until scaled to `form.durationSec`.
  const descent: Keyframe[] = [
    { pose: kneeling, durationSec: 1.4 },
    { pose: support, durationSec: 0.9 },
    { pose: floor, durationSec: 0.7, impactG: form.impactG },
    { pose: lifted, durationSec: 0.5 },
    { pose: lifted, durationSec: 1.4 * form.floorHoldWeight },
    { pose: floor, durationSec: 0.5 },
  ];
  const foreheadJoin: Keyframe[] = [
    { pose: forehead, durationSec: 0.5 },
    { pose: forehead, durationSec: 0.6 },
    { pose: floor, durationSec: 0.5 },
  ];
  const ascent: Keyframe[] = [
    { pose: support, durationSec: 0.7 },
    { pose: kneeling, durationSec: 0.9, completesBow: true },
    { pose: standing, durationSec: 1.5 },
    { pose: standing, durationSec: 0.5 },
  ];
  const scale = form.durationSec / sumBy([...descent, ...ascent], (move) => move.durationSec);
  return [...descent, ...(joinsAtForehead ? foreheadJoin : []), ...ascent].map((move) => ({
    ...move,
    durationSec: move.durationSec * scale,
  }));
}

/** A standing bow from the waist with the palms kept together. */
export function buildHalfBow(palmPose: Pose, dropDeg: number, holdSec: number): Keyframe[] {
  const bent = {
    pitchDeg: palmPose.pitchDeg - dropDeg,
    rollDeg: palmPose.rollDeg + 15,
    heightM: 0.95,
    reachM: 0.4,
  };
  return buildExcursion(palmPose, bent, 0.9, holdSec);
}

/** Moves to `pose` in `moveSec`, stays for `holdSec` and returns to `palmPose` in `moveSec`. */
export function buildExcursion(
  palmPose: Pose,
  pose: Pose,
  moveSec: number,
  holdSec: number,
): Keyframe[] {
  return [
    { pose, durationSec: moveSec },
    { pose, durationSec: holdSec },
    { pose: palmPose, durationSec: moveSec },
  ];
}
