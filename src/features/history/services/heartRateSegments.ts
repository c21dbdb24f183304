import { HEART_RATE_INTERVAL_SEC } from "@hapjang/contracts/limits";
import { chunk } from "es-toolkit/array";
import { meanBy } from "es-toolkit/math";

import type { SessionMetrics } from "../../../models/records";

const TARGET_POINT_COUNT = 120;
const SMOOTHING_RADIUS_POINTS = 2;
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

/** A centred moving average. Its window narrows at both ends, so the end points keep their values. */
function smoothSamples(samples: HeartRateSample[]): HeartRateSample[] {
  return samples.map((_sample, index) => {
    const radius = Math.min(SMOOTHING_RADIUS_POINTS, index, samples.length - 1 - index);
    return averageSamples(samples.slice(index - radius, index + radius + 1));
  });
}

/** Returns the continuous runs of `samples`, smoothed, with about `TARGET_POINT_COUNT` in all. */
export function buildHeartRateSegments(samples: HeartRateSample[]): HeartRateSample[][] {
  const samplesPerPoint = Math.ceil(samples.length / TARGET_POINT_COUNT);
  return splitAtGaps(samples).map((segment) => {
    const points = chunk(segment, samplesPerPoint).map(averageSamples);
    // One pass turns the steps between whole-number readings into corners; the second rounds them.
    return smoothSamples(smoothSamples(points));
  });
}
