import { DAY_MS, MINUTE_MS } from "../../watch/typescript/clock";
import { incrementBowsPerMinute, recordHeartRate } from "../../watch/typescript/sessionMetrics";
import { createWatch, getScreen, listMessages } from "../support/watchCore";

function createStartedWatch() {
  const watch = createWatch();
  watch.pressButtons("bow", "start");
  return watch;
}

function finishSession(watch) {
  watch.pressButtons("pause", "finish");
  return listMessages(watch, "bowSessionFinished")[0];
}

test("keeps the first heart rate of each 10 seconds", () => {
  expect(recordHeartRate([80], 9999, 95)).toEqual([80]);
});

test("marks intervals without a heart rate as gaps", () => {
  expect(recordHeartRate([80], 30_000, 95.4)).toEqual([80, 0, 0, 95]);
});

test.each([0, 400, NaN, Infinity])("ignores a heart rate of %d", (bpm) => {
  expect(recordHeartRate([], 0, bpm)).toEqual([]);
});

test("ignores a heart rate measured before the start", () => {
  expect(recordHeartRate([], -1, 80)).toEqual([]);
});

test("records no heart rate after 24 hours", () => {
  expect(recordHeartRate([], DAY_MS, 80)).toEqual([]);
});

test("records no bows per minute after 24 hours", () => {
  expect(incrementBowsPerMinute([], DAY_MS)).toEqual([]);
});

test("records a batched heart rate at the time of its measurement", () => {
  const watch = createStartedWatch();
  watch.advanceClock(MINUTE_MS);

  watch.dispatch({ type: "heartRateSampled", bpm: 90, ageMs: 45_000 });
  watch.pressButtons("plus");

  expect(finishSession(watch).heartRateSeries).toEqual([0, 90]);
});

test("shows the mean heart rate up to the last bow", () => {
  const watch = createStartedWatch();
  for (const bpm of [100, 111]) {
    watch.dispatch({ type: "heartRateSampled", bpm, ageMs: 0 });
    watch.pressButtons("plus");
    watch.advanceClock(30_000);
  }

  watch.dispatch({ type: "heartRateSampled", bpm: 60, ageMs: 0 });
  finishSession(watch);

  expect(getScreen(watch).summary.meanHeartRateBpm).toBe(106);
});

test("records the corrected bows of each minute", () => {
  const watch = createStartedWatch();

  watch.pressButtons("plus", "plus");
  watch.advanceClock(2 * MINUTE_MS);
  watch.pressButtons("plus", "plus", "minus");

  expect(finishSession(watch).bowsPerMinute).toEqual([2, 0, 1]);
});
