import { buildExcursion, buildFullBow, buildHalfBow, getPalmPose } from "../../dev/motion/bows";
import { DEFAULT_SENSOR_OPTIONS, STANDARD_FORM } from "../../dev/motion/clips";
import { HANGING_POSE, READING_POSE } from "../../dev/motion/keyframes";
import { simulateSensor } from "../../dev/motion/sensor";
import { createDetectorState, processSample } from "../../watch/typescript/motion/detector";
import { computePitchDeg, computeRollDeg } from "../../watch/typescript/motion/vector";

const PALM_POSE = getPalmPose(STANDARD_FORM);
const KEYFRAMES = [
  { pose: READING_POSE, durationSec: 1.2 },
  { pose: PALM_POSE, durationSec: 0.8 },
  { pose: PALM_POSE, durationSec: 2 },
  ...buildHalfBow(PALM_POSE, 55, 0.5),
  ...buildFullBow({ ...STANDARD_FORM, durationSec: 9 }),
  ...buildExcursion(PALM_POSE, HANGING_POSE, 1, 2),
  { pose: PALM_POSE, durationSec: 1.5 },
];

/** Labels for the phases of `KEYFRAMES`, and their positions in the plot. */
export const ANNOTATIONS = [
  { label: "Reading", timeSec: 0.7, angleDeg: -36 },
  { label: "Half bow", timeSec: 5.45, angleDeg: -42 },
  { label: "Hands land", timeSec: 9.2, angleDeg: -103 },
  { label: "Palms lifted", timeSec: 10.55, angleDeg: 162 },
  { label: "Push up", timeSec: 12.2, angleDeg: -103 },
  { label: "Arm hanging", timeSec: 17.5, angleDeg: -103 },
];

/** Runs the detector over `KEYFRAMES`, and returns its state and event at each frame. */
export function recordExampleTrace() {
  const state = createDetectorState(null);
  return [...simulateSensor(READING_POSE, KEYFRAMES, DEFAULT_SENSOR_OPTIONS)]
    .map((sample) => ({
      event: processSample(state, sample),
      isFrame: state.posture.pendingMs === 0,
      isInExcursion: Boolean(state.tracker?.excursion),
      timeSec: sample.timestampMs / 1000,
      pitchDeg: computePitchDeg(state.posture.up),
      rollDeg: computeRollDeg(state.posture.up),
    }))
    .filter((point) => point.isFrame);
}
