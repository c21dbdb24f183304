import { range } from "es-toolkit";

import { buildExcursion, buildFullBow, buildHalfBow } from "../../../dev/motion/bows";
import { generateClips, STANDARD_FORM } from "../../../dev/motion/clips";
import {
  buildForeheadWipe,
  buildUnclearMotion,
  buildWalk,
} from "../../../dev/motion/interruptions";
import { HANGING_POSE, READING_POSE } from "../../../dev/motion/keyframes";
import { createDetectorState, processSample } from "../../../watch/typescript/motion/detector";
import { buildHold, detectEventTypes, PALM_POSE, simulateMotion } from "../../support/motion";

const SUPPORT_POSE = { ...PALM_POSE, pitchDeg: -60, rollDeg: 5 };
const FLAT_POSE = { ...SUPPORT_POSE, pitchDeg: 0 };
const SLOW_FORM = { ...STANDARD_FORM, durationSec: 9 };

/** Returns the event types of `moves`, performed between two palm holds. */
function detectMoves(...moves) {
  return detectEventTypes(simulateMotion(buildHold(3), ...moves, buildHold(5))).slice(1);
}

function buildDrop(pose, durationSec) {
  return buildExcursion(PALM_POSE, pose, 0.4, durationSec - 0.8);
}

function getConfidence(clipName) {
  const state = createDetectorState(null);
  const events = generateClips(["joinPalms", clipName]).map((sample) =>
    processSample(state, sample),
  );
  return events.findLast((event) => event !== null).confidence;
}

describe.each([-75, -60, -30, 0])("one clean drop to a palm-down pitch of %d", (pitchDeg) => {
  const floorPose = { ...SUPPORT_POSE, pitchDeg };

  test.each([1.8, 4, 14.5])("counts in %d s", (durationSec) => {
    expect(detectMoves(buildDrop(floorPose, durationSec))).toEqual(["bow"]);
  });

  test("is ignored in 1.4 s", () => {
    expect(detectMoves(buildDrop(floorPose, 1.4))).toEqual([]);
  });
});

describe("a full bow", () => {
  test("has a confidence above 0.7", () => {
    expect(getConfidence("fullBow")).toBeGreaterThan(0.7);
  });

  test.each([20, 25, 50, 100])("counts once at %d Hz", (sampleRateHz) => {
    const samples = generateClips(["joinPalms", "fullBow"], { sampleRateHz });

    expect(detectEventTypes(samples)).toEqual(["palmsJoined", "bow"]);
  });

  test.each([3, 9, 15])("counts once when it takes %d s", (durationSec) => {
    expect(detectMoves(buildFullBow({ ...STANDARD_FORM, durationSec }))).toEqual(["bow"]);
  });

  test("counts once when the palms also join at the forehead", () => {
    expect(detectMoves(buildFullBow(SLOW_FORM, true))).toEqual(["bow"]);
  });

  test("counts once when the lifted palms rest near the reference", () => {
    const lift = { pitchDeg: 35, rollDeg: 98 };

    expect(
      detectMoves(buildFullBow({ ...STANDARD_FORM, lift, durationSec: 14, floorHoldWeight: 2 })),
    ).toEqual(["bow"]);
  });

  test("prompts when it is held past 15 s", () => {
    const heldBow = buildFullBow({ ...STANDARD_FORM, durationSec: 36, floorHoldWeight: 20 });

    expect(detectMoves(heldBow)).toEqual(["ambiguousMotion"]);
  });

  test("counts straight after a prompt", () => {
    expect(detectMoves(buildUnclearMotion(PALM_POSE), buildFullBow(SLOW_FORM))).toEqual([
      "ambiguousMotion",
      "bow",
    ]);
  });

  test("counts each time for a person who rises without pushing up", () => {
    const bow = [
      buildHold(0.8, SUPPORT_POSE),
      ...buildExcursion(PALM_POSE, FLAT_POSE, 0.8, 2),
      buildHold(1),
    ];

    expect(detectMoves(bow, bow, bow)).toEqual(["bow", "bow", "bow"]);
  });
});

describe.each([
  ["a half bow", buildHalfBow(PALM_POSE, 70, 1.5)],
  ["a hanging arm", buildExcursion(PALM_POSE, HANGING_POSE, 1, 3)],
  [
    "a hanging arm with the palm turned back",
    buildExcursion(PALM_POSE, { ...HANGING_POSE, pitchDeg: -87, rollDeg: 10 }, 1, 3),
  ],
  ["reading the watch", buildExcursion(PALM_POSE, { ...READING_POSE, pitchDeg: 0 }, 0.7, 2)],
  ["wiping the forehead", buildForeheadWipe(PALM_POSE, 1)],
  ["walking", buildWalk(PALM_POSE, 12)],
])("%s", (_name, moves) => {
  test("is ignored", () => {
    expect(detectMoves(moves)).toEqual([]);
  });

  test("does not hide the next bow", () => {
    expect(detectMoves(moves, buildFullBow(SLOW_FORM))).toEqual(["bow"]);
  });
});

describe("partial evidence", () => {
  test("gives a confidence from 0.4 to 0.7", () => {
    const confidence = getConfidence("unclearMotion");

    expect(confidence).toBeGreaterThanOrEqual(0.4);
    expect(confidence).toBeLessThanOrEqual(0.7);
  });

  test("prompts for a shallow drop that returns beside the reference", () => {
    const besidePose = { ...PALM_POSE, pitchDeg: 23 };
    const drop = buildExcursion(besidePose, { ...SUPPORT_POSE, pitchDeg: -30 }, 0.6, 2);

    expect(detectMoves(drop, buildHold(2, besidePose))).toEqual(["ambiguousMotion"]);
  });

  const dip = [buildHold(0.6, SUPPORT_POSE), buildHold(0.6, FLAT_POSE)];
  const rest = [buildHold(0.5, FLAT_POSE), buildHold(2.2, FLAT_POSE)];

  test("prompts when the hands rest before two dips", () => {
    expect(detectMoves(rest, dip, dip, buildHold(0.6))).toEqual(["ambiguousMotion"]);
  });

  test("prompts when the hands rest after two dips", () => {
    expect(detectMoves(dip, dip, rest, buildHold(0.6))).toEqual(["ambiguousMotion"]);
  });

  test("ignores six dips in a row", () => {
    expect(detectMoves(...range(6).map(() => dip), buildHold(0.6))).toEqual([]);
  });

  test("ignores a drop during which the wrist shakes", () => {
    const shakes = range(30).map((index) =>
      buildHold(0.15, { ...SUPPORT_POSE, reachM: index % 2 === 0 ? 0.26 : 0.2 }),
    );

    expect(detectMoves(buildHold(0.6, SUPPORT_POSE), shakes, buildHold(0.6))).toEqual([]);
  });
});
