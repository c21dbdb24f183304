import { buildExcursion, buildFullBow, buildHalfBow } from "../../../dev/motion/bows";
import { generateClips, STANDARD_FORM } from "../../../dev/motion/clips";
import { buildWalk } from "../../../dev/motion/interruptions";
import { HANGING_POSE, READING_POSE } from "../../../dev/motion/keyframes";
import {
  CALIBRATION_HOLD_MS,
  createCalibrationState,
  processCalibrationSample,
} from "../../../watch/typescript/motion/calibration";
import { buildHold, detectEventTypes, PALM_POSE, simulateMotion } from "../../support/motion";

const FORM = { ...STANDARD_FORM, durationSec: 8 };
const LIMITED_ROTATION_FORM = {
  ...FORM,
  supportPitchDeg: -28,
  floorRollDeg: 55,
  lift: { pitchDeg: 25, rollDeg: 70 },
};
const THUMBS_UP_FORM = {
  ...FORM,
  supportPitchDeg: -50,
  floorPitchDeg: -40,
  floorRollDeg: 65,
  lift: null,
};
const BOW = buildFullBow(FORM);

function collectEvents(samples) {
  const state = createCalibrationState();
  return samples.flatMap((sample) => processCalibrationSample(state, sample) ?? []);
}

function calibrateWith(...moves) {
  return collectEvents(simulateMotion(buildHold(3.5), ...moves, buildHold(35)));
}

function learnProfile(bow) {
  return calibrateWith(bow, bow, bow).at(-1).parameters;
}

test("reports the hold, each bow and then the profile", () => {
  const samples = generateClips(["joinPalms", "holdPalms", "fullBow", "fullBow", "fullBow"]);

  expect(collectEvents(samples)).toMatchObject([
    { type: "holdCompleted" },
    { type: "bowRecorded", bowCount: 1 },
    { type: "bowRecorded", bowCount: 2 },
    { type: "calibrated" },
  ]);
});

test("does not accept a hold that is 0.1 s too short", () => {
  expect(collectEvents(simulateMotion(buildHold(CALIBRATION_HOLD_MS / 1000 - 0.1)))).toEqual([]);
});

test("restarts the hold when the palms part", () => {
  const glance = buildExcursion(PALM_POSE, READING_POSE, 0.4, 0.2);

  expect(collectEvents(simulateMotion(buildHold(2), glance, buildHold(2)))).toEqual([]);
});

test("times out when the palms are never joined", () => {
  expect(collectEvents(simulateMotion(buildHold(35, HANGING_POSE)))).toEqual([
    { type: "notRecognized" },
  ]);
});

test("skips an opening half bow", () => {
  const events = calibrateWith(buildHalfBow(PALM_POSE, 60, 1), BOW, BOW, BOW);

  expect(events.map((event) => event.type)).toEqual([
    "holdCompleted",
    "bowRecorded",
    "bowRecorded",
    "calibrated",
  ]);
});

test("rounds every profile parameter to a whole number", () => {
  expect(Object.values(learnProfile(BOW)).filter((value) => !Number.isInteger(value))).toEqual([]);
});

test("prompts for one short dip from a person who dips twice", () => {
  const dip = buildExcursion(PALM_POSE, { ...PALM_POSE, pitchDeg: -60, rollDeg: 5 }, 0.5, 1);
  const samples = simulateMotion(buildHold(2), dip, buildHold(5));

  expect(detectEventTypes(samples, learnProfile(BOW))).toEqual(["palmsJoined", "ambiguousMotion"]);
});

describe.each([
  ["limited wrist rotation", buildFullBow(LIMITED_ROTATION_FORM)],
  ["elbows off the floor and thumbs up", buildFullBow(THUMBS_UP_FORM)],
])("a bow with %s", (_name, bow) => {
  const samples = simulateMotion(
    buildHold(2),
    bow,
    bow,
    buildHalfBow(PALM_POSE, 60, 1),
    buildHold(5),
  );

  test("does not count by default", () => {
    expect(detectEventTypes(samples)).not.toContain("bow");
  });

  test("counts after calibration, and a half bow still does not", () => {
    expect(detectEventTypes(samples, learnProfile(bow))).toEqual(["palmsJoined", "bow", "bow"]);
  });
});

test.each([
  ["standing still", [buildHold(5)]],
  ["walking", buildWalk(PALM_POSE, 8)],
  ["lowering the arm", buildExcursion(PALM_POSE, HANGING_POSE, 1, 2)],
  ["half bows", buildHalfBow(PALM_POSE, 60, 1)],
])("rejects %s", (_name, moves) => {
  const repetition = [...moves, buildHold(3)];

  expect(calibrateWith(repetition, repetition, repetition)).toEqual([
    { type: "holdCompleted" },
    { type: "notRecognized" },
  ]);
});

test.each([
  ["depth", { supportPitchDeg: -28 }],
  ["rotation", { floorRollDeg: 48 }],
  ["duration", { durationSec: 15, floorHoldWeight: 4 }],
])("rejects three motions that differ in %s", (_name, difference) => {
  const events = calibrateWith(BOW, BOW, buildFullBow({ ...FORM, ...difference }), BOW);

  expect(events.slice(2)).toEqual([
    { type: "bowRecorded", bowCount: 2 },
    { type: "notRecognized" },
  ]);
});
