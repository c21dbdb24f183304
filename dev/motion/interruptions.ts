import { range } from "es-toolkit";

import { buildExcursion } from "./bows";
import { HANGING_POSE, type Keyframe, type Pose } from "./keyframes";

const STEP_DURATION_SEC = 0.55;

export function buildWalk(palmPose: Pose, stepCount: number): Keyframe[] {
  const forwardSwing = { ...HANGING_POSE, pitchDeg: -58, heightM: 0.85, reachM: 0.2 };
  const backwardSwing = { ...HANGING_POSE, pitchDeg: -95, reachM: -0.1 };
  const steps = range(stepCount).map((stepIndex) => ({
    pose: stepIndex % 2 === 0 ? forwardSwing : backwardSwing,
    durationSec: STEP_DURATION_SEC,
    impactG: 0.4,
  }));
  return [{ pose: HANGING_POSE, durationSec: 0.8 }, ...steps, { pose: palmPose, durationSec: 0.8 }];
}

/** Lowers the arm, wipes the forehead with the back of the hand, lowers it and rejoins the palms. */
export function buildForeheadWipe(palmPose: Pose, restSec: number): Keyframe[] {
  const wipeStart = { pitchDeg: 50, rollDeg: 25, heightM: 1.55, reachM: 0.15 };
  const wipeEnd = { ...wipeStart, pitchDeg: 35, rollDeg: 45 };
  return [
    { pose: HANGING_POSE, durationSec: 0.9 },
    { pose: HANGING_POSE, durationSec: restSec },
    { pose: wipeStart, durationSec: 0.9 },
    { pose: wipeEnd, durationSec: 0.5 },
    { pose: wipeStart, durationSec: 0.5 },
    ...buildExcursion(palmPose, HANGING_POSE, 0.9, restSec),
  ];
}

/** Reaches down with the palm half turned, as when straightening the cushion. */
export function buildUnclearMotion(palmPose: Pose): Keyframe[] {
  const reaching = { pitchDeg: -45, rollDeg: 35, heightM: 0.3, reachM: 0.5 };
  return buildExcursion(palmPose, reaching, 0.9, 1.2);
}
