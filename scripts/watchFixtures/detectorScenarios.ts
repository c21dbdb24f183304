import { kebabCase } from "es-toolkit";

import { buildExcursion, getPalmPose } from "../../dev/motion/bows";
import { DEFAULT_SENSOR_OPTIONS, generateClips, STANDARD_FORM } from "../../dev/motion/clips";
import { simulateSensor } from "../../dev/motion/sensor";
import { generateBowSet, generateCalibration } from "../../dev/motion/sets";
import { BOW_STYLES, type BowStyle, createSubject } from "../../dev/motion/subjects";
import { CoreDriver } from "../../dev/watch/CoreDriver";
import { roundSamples } from "../../dev/watch/driverActions";
import type { MotionSample } from "../../watch/typescript/motion/sample";
import type { Scenarios } from "./buildFixtureFiles";

const BOWS_PER_SET = 3;

/** Gives each sample that causes an effect a step of its own, so that a port must match its time. */
function playTrace(watch: CoreDriver, clip: string, rawSamples: MotionSample[]): void {
  const samples = roundSamples(rawSamples);
  const probe = new CoreDriver();
  probe.state = watch.state;
  probe.clock = watch.clock;
  const splitIndexes = samples.flatMap((sample, index) =>
    probe.dispatch({ type: "motionSampled", samples: [sample] }).effects.length > 0
      ? [index, index + 1]
      : [],
  );
  const getEndTimestampMs = (endIndex: number) => samples[endIndex - 1]?.timestampMs ?? 0;

  watch.clips.set(clip, samples);
  let startIndex = 0;
  for (const endIndex of [...splitIndexes, samples.length]) {
    watch.advanceClock(getEndTimestampMs(endIndex) - getEndTimestampMs(startIndex));
    watch.dispatch({ type: "clipPlayed", clip, startIndex, endIndex, startTimestampMs: 0 });
    startIndex = endIndex;
  }
}

function playSet(watch: CoreDriver, style: BowStyle): void {
  const subject = createSubject(style, 100 * BOW_STYLES.indexOf(style));
  subject.sensor.sampleRateHz = style === "fast" ? 50 : 20;
  subject.interruptionRate = style === "withRests" ? 1 : 0;
  const { wrist, crownSide } = subject.sensor;
  watch.dispatch({ type: "orientationChanged", orientation: { wrist, crownSide } });
  watch.pressButtons("bow");
  if (subject.needsCalibration) {
    watch.pressButtons("calibrate");
    playTrace(watch, `${style}Calibration`, generateCalibration(subject));
    watch.pressButtons("done");
  }
  watch.pressButtons("start");
  playTrace(watch, `${style}Set`, [...generateBowSet(subject, BOWS_PER_SET).samples]);
}

/** Adds non-finite values, repeated timestamps, and a 3 s gap in the second bow. */
function addSensorFaults(samples: MotionSample[]): MotionSample[] {
  return samples
    .filter(({ timestampMs }) => timestampMs < 7500 || timestampMs > 10_500)
    .map((sample, index) => (index % 17 === 0 ? { ...sample, x: NaN } : sample))
    .map((sample, index) => (index % 29 === 0 ? { ...sample, z: Infinity } : sample))
    .flatMap((sample, index) => (index % 11 === 0 ? [sample, sample] : [sample]));
}

export const DETECTOR_SCENARIOS: Scenarios = {
  ...Object.fromEntries(
    BOW_STYLES.map((style) => [
      `detector-${kebabCase(style)}`,
      (watch: CoreDriver) => playSet(watch, style),
    ]),
  ),
  "detector-reference-and-duration"(watch) {
    const palmPose = getPalmPose(STANDARD_FORM);
    const restingPose = { ...palmPose, pitchDeg: 5, rollDeg: 25 };
    const floorPose = { ...palmPose, pitchDeg: -50, rollDeg: 0 };
    const palmHold = { pose: palmPose, durationSec: 2 };
    const drops = [1.2, 2, 17].flatMap((durationSec) => [
      ...buildExcursion(palmPose, floorPose, 0.4, durationSec - 0.8),
      palmHold,
    ]);
    const keyframes = [{ pose: restingPose, durationSec: 2 }, palmHold, palmHold, ...drops];
    const options = { ...DEFAULT_SENSOR_OPTIONS, sampleRateHz: 25 };
    watch.pressButtons("bow", "start");
    playTrace(watch, "referenceAndDuration", [...simulateSensor(restingPose, keyframes, options)]);
  },
  "detector-sensor-faults"(watch) {
    const samples = generateClips(["joinPalms", "fullBow", "fullBow", "fullBow"], {
      sampleRateHz: 25,
    });
    watch.pressButtons("bow", "start");
    playTrace(watch, "sensorFaults", addSensorFaults(samples));
  },
};
