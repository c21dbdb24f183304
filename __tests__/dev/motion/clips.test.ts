import { generateClip, generateClips } from "../../../dev/motion/clips";
import { detectEventTypes } from "../../support/motion";

test("generates the same samples from the same seed", () => {
  expect(generateClip("fullBow", { seed: 7 })).toEqual(generateClip("fullBow", { seed: 7 }));
});

test("generates other noise from another seed", () => {
  expect(generateClip("fullBow", { seed: 7 })).not.toEqual(generateClip("fullBow", { seed: 8 }));
});

test("starts one sample period after startTimestampMs", () => {
  const [sample] = generateClip("holdPalms", { startTimestampMs: 1000, sampleRateHz: 20 });

  expect(sample.timestampMs).toBe(1050);
});

test.each([
  ["holdPalms", []],
  ["fullBow", ["bow"]],
  ["halfBow", []],
  ["unclearMotion", ["ambiguousMotion"]],
  ["limitedRotationBow", ["ambiguousMotion"]],
  ["walking", []],
])("%s chained after a bow gives %j before it ends", (name, expectedTypes) => {
  const opening = generateClips(["joinPalms", "fullBow"]);

  const clip = generateClip(name, { startTimestampMs: opening.at(-1).timestampMs });

  expect(detectEventTypes([...opening, ...clip])).toEqual(["palmsJoined", "bow", ...expectedTypes]);
});
