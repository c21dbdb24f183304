import { range } from "es-toolkit/math";

const PADDING_BPM = 6;
const STEP_MULTIPLE_BPM = 10;
const MAX_INTERVAL_COUNT = 4;

/** Returns the range of the vertical axis, and the round values inside it that get a grid line. */
export function buildHeartRateAxis(minBpm: number, maxBpm: number) {
  const min = minBpm - PADDING_BPM;
  const max = maxBpm + PADDING_BPM;
  const step = Math.ceil((max - min) / MAX_INTERVAL_COUNT / STEP_MULTIPLE_BPM) * STEP_MULTIPLE_BPM;
  return { min, max, ticks: range(Math.ceil(min / step) * step, max + 1, step) };
}
