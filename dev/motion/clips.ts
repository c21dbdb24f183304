import type { MotionSample } from "../../watch/typescript/motion/sample";
import { type BowForm, buildFullBow, buildHalfBow, getPalmPose } from "./bows";
import { buildUnclearMotion, buildWalk } from "./interruptions";
import { type Keyframe, READING_POSE } from "./keyframes";
import { type SensorOptions, simulateSensor } from "./sensor";

export const STANDARD_FORM: BowForm = {
  palmPitchDeg: 35,
  palmRollDeg: 70,
  supportPitchDeg: -65,
  floorPitchDeg: 0,
  floorRollDeg: 5,
  lift: { pitchDeg: 20, rollDeg: 145 },
  impactG: 1,
  durationSec: 4.5,
  floorHoldWeight: 0.4,
};

const LIMITED_ROTATION_FORM: BowForm = {
  ...STANDARD_FORM,
  supportPitchDeg: -28,
  floorPitchDeg: -5,
  floorRollDeg: 38,
  lift: { pitchDeg: 8, rollDeg: 60 },
};

const PALM_POSE = getPalmPose(STANDARD_FORM);
const FINAL_HOLD: Keyframe = { pose: PALM_POSE, durationSec: 1 };

const CLIP_KEYFRAMES = {
  joinPalms: [
    { pose: READING_POSE, durationSec: 0.4 },
    { pose: PALM_POSE, durationSec: 0.6 },
    { pose: PALM_POSE, durationSec: 1.5 },
  ],
  holdPalms: [{ pose: PALM_POSE, durationSec: 3 }],
  fullBow: buildFullBow(STANDARD_FORM),
  halfBow: [...buildHalfBow(PALM_POSE, 45, 0.4), FINAL_HOLD],
  unclearMotion: [...buildUnclearMotion(PALM_POSE), FINAL_HOLD],
  limitedRotationBow: buildFullBow(LIMITED_ROTATION_FORM),
  walking: [...buildWalk(PALM_POSE, 8), FINAL_HOLD],
} satisfies Record<string, Keyframe[]>;

export type ClipName = keyof typeof CLIP_KEYFRAMES;

export const DEFAULT_SENSOR_OPTIONS: SensorOptions = {
  startTimestampMs: 0,
  wrist: "left",
  crownSide: "right",
  sampleRateHz: 50,
  noiseG: 0.03,
  seed: 1,
};

/** Returns raw samples. Every clip ends with the palms joined, so clips chain in any order. */
export function generateClips(
  names: readonly ClipName[],
  options: Partial<SensorOptions> = {},
): MotionSample[] {
  const initialPose = names[0] === "joinPalms" ? READING_POSE : PALM_POSE;
  const keyframes = names.flatMap((name) => CLIP_KEYFRAMES[name]);
  return [...simulateSensor(initialPose, keyframes, { ...DEFAULT_SENSOR_OPTIONS, ...options })];
}

export function generateClip(name: ClipName, options: Partial<SensorOptions> = {}): MotionSample[] {
  return generateClips([name], options);
}
