import { range } from "es-toolkit";

import { computeHeartRateDrift } from "../../../src/core/records/heartRateDrift";

/** Builds six samples for each minute of `bpmByMinute`, or none where it holds `null`. */
function buildMetrics(
  bowsPerMinute: number[],
  bpmByMinute: (number | null)[] = [80, 100, 104, 108, 112, 116, 120],
) {
  const hrSamples = bpmByMinute.flatMap((bpm, index) =>
    bpm === null
      ? []
      : range(0, 60, 10).map((second) => ({ elapsedSec: index * 60 + second, bpm })),
  );
  return { hrSamples, bowsPerMinute };
}

test("compares minute 2 with the last full minute", () => {
  const drift = computeHeartRateDrift(419, buildMetrics([7, 7, 7, 7, 7, 7, 7]));

  expect(drift).toEqual({
    status: "computed",
    baselineBpm: 100,
    laterBpm: 116,
    laterMinute: 6,
    isLastMinute: true,
  });
});

test("averages the samples from 60 s up to, not including, 120 s", () => {
  const hrSamples = [
    { elapsedSec: 50, bpm: 60 },
    { elapsedSec: 60, bpm: 100 },
    { elapsedSec: 110, bpm: 104 },
    { elapsedSec: 120, bpm: 180 },
    { elapsedSec: 290, bpm: 110 },
  ];

  const drift = computeHeartRateDrift(300, { hrSamples, bowsPerMinute: [7, 7, 7, 7, 7] });

  expect(drift).toMatchObject({ baselineBpm: 102 });
});

test.each([
  [299, "tooShort"],
  [300, "computed"],
])("gives a session of %i s the status %s", (durationSec, expectedStatus) => {
  expect(computeHeartRateDrift(durationSec, buildMetrics([7, 7, 7, 7, 7])).status).toBe(
    expectedStatus,
  );
});

test.each([
  [16, "paceChanged"],
  [17, "computed"],
  [23, "computed"],
  [24, "paceChanged"],
])("gives a cadence of %i against a baseline of 20 the status %s", (cadence, expectedStatus) => {
  expect(computeHeartRateDrift(300, buildMetrics([20, 20, 20, 20, cadence])).status).toBe(
    expectedStatus,
  );
});

test("uses an earlier minute when the last one has another cadence", () => {
  const drift = computeHeartRateDrift(420, buildMetrics([7, 6, 7, 7, 6, 7, 7]));

  expect(drift).toMatchObject({ laterMinute: 5, laterBpm: 112, isLastMinute: false });
});

test("uses an earlier minute when the last one has no reading", () => {
  const drift = computeHeartRateDrift(
    360,
    buildMetrics([7, 7, 7, 7, 7, 7], [80, 100, 104, 108, 112, null]),
  );

  expect(drift).toMatchObject({ laterMinute: 5 });
});

test("reports a pause during minute 2", () => {
  expect(computeHeartRateDrift(300, buildMetrics([7, 0, 7, 7, 0])).status).toBe("noBaselineBows");
});

test.each([
  ["minute 2", [80, null, 104, 108, 112]],
  ["every comparable minute", [80, 100, 104, 108, null]],
])("reports a gap in the readings of %s", (_description, bpmByMinute) => {
  const drift = computeHeartRateDrift(300, buildMetrics([7, 7, 7, 7, 7], bpmByMinute));

  expect(drift.status).toBe("heartRateGap");
});
