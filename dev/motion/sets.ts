import { range } from "es-toolkit";

import { CALIBRATION_BOW_COUNT } from "../../watch/typescript/motion/calibration";
import type { MotionSample } from "../../watch/typescript/motion/sample";
import { type BowForm, buildFullBow, buildHalfBow, getPalmPose } from "./bows";
import { drawInterruption } from "./interruptions";
import { getBowTimestampsMs, type Keyframe, type Pose, READING_POSE } from "./keyframes";
import { createUniformSource, type DrawUniform } from "./random";
import { simulateSensor } from "./sensor";
import type { Subject } from "./subjects";

/** Bow-to-bow variation of one person. */
const ANGLE_JITTER_DEG = 7;
const DURATION_JITTER_RATIO = 0.08;
/** Added to the seed of the sensor noise, so that each has its own random sequence. */
const BOW_SET_SEED_OFFSET = 1;
const CALIBRATION_SEED_OFFSET = 2;

interface BowSet {
  /** Raw samples, generated as they are read. They can be read once. */
  samples: Iterable<MotionSample>;
  /** When the palms rejoin after each bow. */
  bowTimestampsMs: number[];
}

function varyForm(form: BowForm, palmDropDeg: number, draw: DrawUniform): BowForm {
  const varyAngle = (angleDeg: number) => angleDeg + draw(-ANGLE_JITTER_DEG, ANGLE_JITTER_DEG);
  return {
    ...form,
    palmPitchDeg: varyAngle(form.palmPitchDeg - palmDropDeg),
    palmRollDeg: varyAngle(form.palmRollDeg),
    supportPitchDeg: varyAngle(form.supportPitchDeg),
    floorPitchDeg: varyAngle(form.floorPitchDeg),
    floorRollDeg: varyAngle(form.floorRollDeg),
    lift: form.lift && {
      pitchDeg: varyAngle(form.lift.pitchDeg),
      rollDeg: varyAngle(form.lift.rollDeg),
    },
    durationSec: form.durationSec * draw(1 - DURATION_JITTER_RATIO, 1 + DURATION_JITTER_RATIO),
  };
}

/** Reads the watch after pressing Start, then joins the palms for `holdSec`. */
function buildOpening(palmPose: Pose, holdSec: number, draw: DrawUniform): Keyframe[] {
  return [
    { pose: READING_POSE, durationSec: draw(0.3, 4) },
    { pose: palmPose, durationSec: draw(0.6, 1.2) },
    { pose: palmPose, durationSec: holdSec },
  ];
}

/** A set that opens and closes with a half bow. Its last bow joins the palms at the forehead. */
export function generateBowSet(subject: Subject, bowCount: number): BowSet {
  const draw = createUniformSource(subject.sensor.seed + BOW_SET_SEED_OFFSET);
  let palmPose = getPalmPose(subject.form);
  const keyframes = buildOpening(palmPose, draw(1.5, 4), draw);
  keyframes.push(...buildHalfBow(palmPose, draw(30, 65), draw(0.2, 1.5)));
  for (const bowIndex of range(bowCount)) {
    const form = varyForm(subject.form, (subject.fatigueDeg * bowIndex) / bowCount, draw);
    palmPose = getPalmPose(form);
    keyframes.push(...buildFullBow(form, bowIndex === bowCount - 1));
    if (draw(0, 1) < subject.interruptionRate) {
      keyframes.push(...drawInterruption(palmPose, draw));
    }
  }
  keyframes.push(...buildHalfBow(palmPose, draw(30, 65), draw(0.2, 1.5)));
  keyframes.push({ pose: palmPose, durationSec: 3 });
  return {
    samples: simulateSensor(READING_POSE, keyframes, subject.sensor),
    bowTimestampsMs: getBowTimestampsMs(keyframes),
  };
}

/** Returns the raw samples of a palm hold and three bows. */
export function generateCalibration(subject: Subject): MotionSample[] {
  const draw = createUniformSource(subject.sensor.seed + CALIBRATION_SEED_OFFSET);
  const palmPose = getPalmPose(subject.form);
  const keyframes = [
    ...buildOpening(palmPose, draw(3.3, 5), draw),
    ...range(CALIBRATION_BOW_COUNT).flatMap(() => buildFullBow(varyForm(subject.form, 0, draw))),
    { pose: palmPose, durationSec: 2.5 },
  ];
  return [...simulateSensor(READING_POSE, keyframes, subject.sensor)];
}
