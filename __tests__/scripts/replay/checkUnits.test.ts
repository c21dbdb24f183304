import { generateClip } from "../../../dev/motion/clips";
import { checkUnits } from "../../../scripts/replay/checkUnits";

const SAMPLES = generateClip("fullBow");

test("accepts a trace in g and seconds", () => {
  expect(() => checkUnits(SAMPLES, "a.csv")).not.toThrow();
});

test("refuses acceleration in metres per second squared", () => {
  const samples = SAMPLES.map(({ timestampMs, x, y, z }) => ({
    timestampMs,
    x: 9.81 * x,
    y: 9.81 * y,
    z: 9.81 * z,
  }));

  expect(() => checkUnits(samples, "a.csv")).toThrow("a.csv: acceleration must be in g");
});

test("refuses time in milliseconds", () => {
  const samples = SAMPLES.map((sample) => ({ ...sample, timestampMs: 1000 * sample.timestampMs }));

  expect(() => checkUnits(samples, "a.csv")).toThrow("a.csv: time_s must ascend in seconds");
});

test("refuses rows in reverse order", () => {
  expect(() => checkUnits(SAMPLES.toReversed(), "a.csv")).toThrow(
    "a.csv: time_s must ascend in seconds",
  );
});
