import { range } from "es-toolkit";

import { buildFullBow } from "../../../dev/motion/bows";
import { STANDARD_FORM } from "../../../dev/motion/clips";
import { HANGING_POSE, READING_POSE } from "../../../dev/motion/keyframes";
import { buildHold, detectEventTypes, PALM_POSE, simulateMotion } from "../../support/motion";

test("confirms joined palms once, however long they are held", () => {
  expect(detectEventTypes(simulateMotion(buildHold(10)))).toEqual(["palmsJoined"]);
});

test.each([
  ["reading the watch", READING_POSE],
  ["reading the watch with the hand raised", { ...READING_POSE, pitchDeg: 30, rollDeg: 0 }],
  ["a watch lying face up", { ...READING_POSE, pitchDeg: 0, rollDeg: 0 }],
  ["a hanging arm", HANGING_POSE],
  ["an upturned palm", { ...PALM_POSE, rollDeg: 170 }],
])("does not take %s for joined palms", (_name, pose) => {
  expect(detectEventTypes(simulateMotion(buildHold(10, pose)))).toEqual([]);
});

test("does not take a hand that passes the palm posture for joined palms", () => {
  const samples = simulateMotion(
    buildHold(2, READING_POSE),
    buildHold(0.8),
    buildHold(1, HANGING_POSE),
  );

  expect(detectEventTypes(samples)).toEqual([]);
});

test("replaces a reference taken from resting hands when the palms are raised", () => {
  const restingPose = { ...PALM_POSE, pitchDeg: 5, rollDeg: 25 };

  const samples = simulateMotion(
    buildHold(2, restingPose),
    buildHold(1),
    buildHold(2),
    buildFullBow(STANDARD_FORM),
  );

  expect(detectEventTypes(samples)).toEqual(["palmsJoined", "bow"]);
});

test("follows palms that sink by 45 degrees over 30 bows", () => {
  const bows = range(30).map((index) =>
    buildFullBow({ ...STANDARD_FORM, palmPitchDeg: 55 - 1.5 * index }),
  );

  const samples = simulateMotion(buildHold(2, { ...PALM_POSE, pitchDeg: 55 }), ...bows);

  expect(detectEventTypes(samples)).toEqual(["palmsJoined", ...bows.map(() => "bow")]);
});
