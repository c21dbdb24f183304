import { median, round, windowed } from "es-toolkit";

import type { MotionSample } from "../../watch/typescript/motion/sample";
import { InputError } from "./inputFile";

const MIN_MEDIAN_G = 0.5;
const MAX_MEDIAN_G = 3;
const MAX_MEDIAN_INTERVAL_MS = 100;

/** Refuses a trace in m/s² or milliseconds, or without gravity, which would replay as no bows. */
export function checkUnits(samples: MotionSample[], filePath: string): void {
  const medianG = median(samples.map(({ x, y, z }) => Math.hypot(x, y, z)).filter(Number.isFinite));
  if (Number.isNaN(medianG) || medianG < MIN_MEDIAN_G || medianG > MAX_MEDIAN_G) {
    throw new InputError(
      filePath,
      `acceleration must be in g with gravity included, got a median magnitude of ${round(medianG, 2)}`,
    );
  }

  const timestampsMs = samples.map((sample) => sample.timestampMs).filter(Number.isFinite);
  const intervalsMs = windowed(timestampsMs, 2).map(([startMs = 0, endMs = 0]) => endMs - startMs);
  const medianIntervalMs = median(intervalsMs.filter((intervalMs) => intervalMs !== 0));
  if (
    Number.isNaN(medianIntervalMs) ||
    medianIntervalMs <= 0 ||
    medianIntervalMs > MAX_MEDIAN_INTERVAL_MS
  ) {
    throw new InputError(
      filePath,
      `time_s must ascend in seconds, by at most ${MAX_MEDIAN_INTERVAL_MS / 1000}, got a median step of ${medianIntervalMs / 1000}`,
    );
  }
}
