import fc from "fast-check";

import { buildExcursion } from "../../../dev/motion/bows";
import { generateClip, generateClips } from "../../../dev/motion/clips";
import { buildHold, detectEventTypes, PALM_POSE, simulateMotion } from "../../support/motion";

const ONE_BOW = generateClips(["joinPalms", "fullBow"]);
const TWO_BOWS = generateClips(["joinPalms", "fullBow", "fullBow"]);
const TWO_BOW_EVENTS = ["palmsJoined", "bow", "bow"];
const FIRST_BOW_FLOOR_MS = 4300;

function insertGap(samples, startMs, durationMs) {
  return samples.map((sample) =>
    sample.timestampMs < startMs
      ? sample
      : { ...sample, timestampMs: sample.timestampMs + durationMs },
  );
}

test("ignores samples that repeat a timestamp", () => {
  const samples = TWO_BOWS.flatMap((sample) => [sample, { ...sample, x: -1 }]);

  expect(detectEventTypes(samples)).toEqual(TWO_BOW_EVENTS);
});

test("does not count a redelivered batch again", () => {
  expect(detectEventTypes([...ONE_BOW, ...TWO_BOWS])).toEqual(TWO_BOW_EVENTS);
});

test.each(["timestampMs", "x", "y", "z"])("ignores samples with a non-finite %s", (field) => {
  const samples = TWO_BOWS.flatMap((sample) => [
    ...[NaN, Infinity, -Infinity].map((value) => ({ ...sample, [field]: value })),
    sample,
  ]);

  expect(detectEventTypes(samples)).toEqual(TWO_BOW_EVENTS);
});

test("counts through dropouts of 100 ms", () => {
  const samples = TWO_BOWS.filter((sample) => sample.timestampMs % 700 >= 100);

  expect(detectEventTypes(samples)).toEqual(TWO_BOW_EVENTS);
});

test("prompts for a bow with a gap in it and counts the next one", () => {
  const samples = insertGap(TWO_BOWS, FIRST_BOW_FLOOR_MS, 5000);

  expect(detectEventTypes(samples)).toEqual(["palmsJoined", "ambiguousMotion", "bow"]);
});

test("does not let a gap lengthen a quick drop into a bow", () => {
  const floorPose = { ...PALM_POSE, pitchDeg: -60, rollDeg: 0 };
  const drop = simulateMotion(
    buildHold(3),
    buildExcursion(PALM_POSE, floorPose, 0.3, 0.5),
    buildHold(3),
  );

  expect(detectEventTypes(insertGap(drop, 3500, 900))).toEqual(["palmsJoined"]);
});

test("does not let a gap complete the palm hold", () => {
  expect(detectEventTypes(insertGap(simulateMotion(buildHold(0.6)), 300, 5000))).toEqual([]);
});

test("keeps counting after the sensor's clock restarts", () => {
  const samples = [
    ...generateClips(["joinPalms", "fullBow"], { startTimestampMs: 3_600_000 }),
    ...generateClip("fullBow"),
  ];

  expect(detectEventTypes(samples)).toEqual(TWO_BOW_EVENTS);
});

test("counts the next bow after any burst of corrupt readings", () => {
  const readingArbitrary = fc.record({ x: fc.double(), y: fc.double(), z: fc.double() });
  const nextBow = generateClips(["holdPalms", "holdPalms", "fullBow"], { startTimestampMs: 7400 });

  fc.assert(
    fc.property(fc.array(readingArbitrary, { maxLength: 20 }), (readings) => {
      const burst = readings.map((reading, index) => ({
        ...reading,
        timestampMs: 7020 + 20 * index,
      }));

      expect(detectEventTypes([...ONE_BOW, ...burst, ...nextBow])).toEqual(TWO_BOW_EVENTS);
    }),
    { seed: 1, numRuns: 300 },
  );
});
