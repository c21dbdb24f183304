import { generateBowSet, generateCalibration } from "../../../dev/motion/sets";
import { BOW_STYLES, createSubject } from "../../../dev/motion/subjects";
import { replayCalibration, replaySession } from "../../../scripts/replay/replaySamples";

function replaySet(subject, bowCount) {
  const profile = subject.needsCalibration
    ? replayCalibration(generateCalibration(subject), subject.sensor)
    : null;
  const bowSet = generateBowSet(subject, bowCount);
  return {
    ...replaySession(bowSet.samples, subject.sensor, profile),
    expectedTimestampsMs: bowSet.bowTimestampsMs,
  };
}

describe.each(BOW_STYLES.map((style, index) => [style, 10 * index]))(
  "a %s set of 108",
  (style, seed) => {
    const { bowTimestampsMs, promptCount, expectedTimestampsMs } = replaySet(
      createSubject(style, seed),
      108,
    );

    test("is counted exactly", () => {
      expect(bowTimestampsMs).toHaveLength(108);
    });

    test("prompts at most once", () => {
      expect(promptCount).toBeLessThanOrEqual(1);
    });

    test("taps within one second of the palms rejoining", () => {
      const latenciesMs = expectedTimestampsMs.map(
        (expectedMs, index) => bowTimestampsMs[index] - expectedMs,
      );

      expect(Math.max(...latenciesMs)).toBeLessThanOrEqual(1000);
    });
  },
);

test("counts a set of 3,000 with fatigue exactly at 20 Hz", () => {
  const subject = createSubject("fatigue", 100);
  subject.sensor.sampleRateHz = 20;

  expect(replaySet(subject, 3000).bowTimestampsMs).toHaveLength(3000);
});
