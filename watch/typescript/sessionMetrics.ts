import { HEART_RATE_INTERVAL_SEC, MAX_METRICS_DURATION_SEC } from "@hapjang/contracts/limits";

import { MINUTE_MS, SECOND_MS } from "./clock";

const MIN_HEART_RATE_BPM = 25;
const MAX_HEART_RATE_BPM = 250;
const HEART_RATE_INTERVAL_MS = HEART_RATE_INTERVAL_SEC * SECOND_MS;
const MAX_METRICS_DURATION_MS = MAX_METRICS_DURATION_SEC * SECOND_MS;

/** Keeps the first plausible `bpm` of each interval. An interval without one stays 0. */
export function recordHeartRate(series: number[], elapsedMs: number, bpm: number): number[] {
  const index = Math.floor(elapsedMs / HEART_RATE_INTERVAL_MS);
  const isPlausible = bpm >= MIN_HEART_RATE_BPM && bpm <= MAX_HEART_RATE_BPM;
  if (!isPlausible || !isInMetricsRange(elapsedMs) || (series[index] ?? 0) > 0) {
    return series;
  }
  return addAtIndex(series, index, Math.round(bpm));
}

/** Drops the intervals that start after `elapsedMs`. */
export function truncateHeartRate(series: number[], elapsedMs: number): number[] {
  return series.slice(0, Math.floor(elapsedMs / HEART_RATE_INTERVAL_MS) + 1);
}

/** Returns the rounded mean in bpm, or null when `series` holds only gaps. */
export function computeMeanHeartRate(series: number[]): number | null {
  const samples = series.filter((bpm) => bpm > 0);
  if (samples.length === 0) {
    return null;
  }
  return Math.round(samples.reduce((sum, bpm) => sum + bpm, 0) / samples.length);
}

export function incrementBowsPerMinute(bowsPerMinute: number[], elapsedMs: number): number[] {
  return isInMetricsRange(elapsedMs)
    ? addAtIndex(bowsPerMinute, Math.floor(elapsedMs / MINUTE_MS), 1)
    : bowsPerMinute;
}

/** Removes one bow from the last minute that has any. */
export function decrementBowsPerMinute(bowsPerMinute: number[]): number[] {
  const index = bowsPerMinute.map((bowCount) => bowCount > 0).lastIndexOf(true);
  return index < 0 ? bowsPerMinute : addAtIndex(bowsPerMinute, index, -1);
}

function isInMetricsRange(elapsedMs: number): boolean {
  return elapsedMs >= 0 && elapsedMs < MAX_METRICS_DURATION_MS;
}

/** Adds `amount` to `series[index]`, padding `series` with zeros up to `index`. */
function addAtIndex(series: number[], index: number, amount: number): number[] {
  const result = [...series];
  while (result.length <= index) {
    result.push(0);
  }
  result[index] = (series[index] ?? 0) + amount;
  return result;
}
