import { range } from "es-toolkit";

import { buildExcursion } from "./bows";
import { HANGING_POSE, type Keyframe, type Pose, READING_POSE } from "./keyframes";
import type { DrawUniform } from "./random";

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

/** Lowers the arm, wipes the forehead, lowers the arm again and rejoins the palms. */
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

/** Reaches down palm first and grips the cushion to straighten it. */
export function buildUnclearMotion(palmPose: Pose): Keyframe[] {
  const reaching = { pitchDeg: -55, rollDeg: 15, heightM: 0.5, reachM: 0.45 };
  const gripping = { ...reaching, pitchDeg: -45, rollDeg: 100 };
  return [
    { pose: reaching, durationSec: 0.9 },
    { pose: reaching, durationSec: 0.5 },
    ...buildExcursion(palmPose, gripping, 0.7, 0.8),
  ];
}

/** Draws one thing that people do between bows. It ends with the palms joined. */
export function drawInterruption(palmPose: Pose, draw: DrawUniform): Keyframe[] {
  const hanging = { ...HANGING_POSE, pitchDeg: draw(-88, -70), rollDeg: draw(55, 105) };
  const reading = { ...READING_POSE, pitchDeg: draw(0, 30), rollDeg: draw(-45, -5) };
  const interruptions = [
    buildExcursion(palmPose, hanging, draw(0.7, 1.3), draw(1, 40)),
    buildExcursion(palmPose, reading, draw(0.5, 1), draw(0.5, 4)),
    [
      { pose: hanging, durationSec: 1 },
      { pose: hanging, durationSec: draw(2, 10) },
      ...buildExcursion(palmPose, reading, 0.9, draw(1, 4)),
    ],
    buildForeheadWipe(palmPose, draw(0.5, 5)),
    buildWalk(palmPose, Math.round(draw(4, 40))),
  ];
  const interruption = interruptions[Math.floor(draw(0, interruptions.length))] ?? [];
  return [...interruption, { pose: palmPose, durationSec: draw(0.5, 2) }];
}
