import { range } from "es-toolkit";

import { buildHeartRateAxis } from "../../../src/features/history/services/heartRateAxis";
import { buildHeartRateSegments } from "../../../src/features/history/services/heartRateSegments";

function buildSamples(elapsedSeconds: number[]) {
  return elapsedSeconds.map((elapsedSec) => ({ elapsedSec, bpm: 100 }));
}

test("splits the line only at a gap of more than a minute", () => {
  const segments = buildHeartRateSegments(buildSamples([0, 60, 130, 140]));

  expect(segments).toEqual([buildSamples([0, 60]), buildSamples([130, 140])]);
});

test("flattens readings that alternate by 2 bpm", () => {
  const samples = range(30).map((index) => ({ elapsedSec: index * 10, bpm: index % 2 ? 99 : 101 }));

  const [segment] = buildHeartRateSegments(samples);

  expect(segment[15].bpm).toBeCloseTo(100, 1);
});

test("downsamples eight hours of readings to 120 points", () => {
  const segments = buildHeartRateSegments(buildSamples(range(0, 8 * 3600, 10)));

  expect(segments.flat()).toHaveLength(120);
});

test.each([
  [80, 118, [80, 100, 120]],
  [95, 95, [90, 100]],
  [55, 190, [80, 120, 160]],
])("gives readings from %i to %i round grid lines", (minBpm, maxBpm, expectedTicks) => {
  expect(buildHeartRateAxis(minBpm, maxBpm).ticks).toEqual(expectedTicks);
});
