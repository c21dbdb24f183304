import { HEART_RATE_INTERVAL_SEC } from "@hapjang/contracts/limits";
import { chunk } from "es-toolkit/array";
import { meanBy } from "es-toolkit/math";

import type { SessionMetrics } from "../../../models/records";

const TARGET_POINT_COUNT = 120;
/** The line is interrupted where the watch had no reading for longer than this. */
const MAX_GAP_SEC = 6 * HEART_RATE_INTERVAL_SEC;

export type HeartRateSample = SessionMetrics["hrSamples"][number];

function splitAtGaps(samples: HeartRateSample[]): HeartRateSample[][] {
  const segments: HeartRateSample[][] = [];
  let previousElapsedSec = -Infinity;
  for (const sample of samples) {
    if (sample.elapsedSec - previousElapsedSec > MAX_GAP_SEC) {
      segments.push([]);
    }
    segments.at(-1)?.push(sample);
    previousElapsedSec = sample.elapsedSec;
  }
  return segments;
}

function averageSamples(samples: HeartRateSample[]): HeartRateSample {
  return {
    elapsedSec: meanBy(samples, (sample) => sample.elapsedSec),
    bpm: meanBy(samples, (sample) => sample.bpm),
  };
}

/** Returns the continuous runs of `samples`, downsampled to about `TARGET_POINT_COUNT` in all. */
export function buildHeartRateSegments(samples: HeartRateSample[]): HeartRateSample[][] {
  const samplesPerPoint = Math.ceil(samples.length / TARGET_POINT_COUNT);
  return splitAtGaps(samples).map((segment) => chunk(segment, samplesPerPoint).map(averageSamples));
}
