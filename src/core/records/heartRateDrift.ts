import { secondsInMinute } from "date-fns/constants";
import { groupBy } from "es-toolkit/array";
import { meanBy, range } from "es-toolkit/math";

import type { SessionMetrics } from "../../models/records";

/** Minutes are numbered from 1, so minute 2 runs from 60 s up to 120 s. */
export const BASELINE_MINUTE = 2;
const MIN_LATER_MINUTE = 5;
const CADENCE_TOLERANCE = 0.15;

export type HeartRateDrift =
  | {
      status: "computed";
      baselineBpm: number;
      laterBpm: number;
      laterMinute: number;
      isLastMinute: boolean;
    }
  | { status: "tooShort" | "noBaselineBows" | "paceChanged" | "heartRateGap" };

function getMinute({ elapsedSec }: { elapsedSec: number }): number {
  return Math.floor(elapsedSec / secondsInMinute) + 1;
}

/**
 * Compares the mean heart rate of `BASELINE_MINUTE` with that of the last full minute that has a
 * reading and a cadence within `CADENCE_TOLERANCE` of the baseline's. That need not be the final
 * minute: cadence is a whole number, so even a steady pace alternates between 6 and 7 (17%).
 */
export function computeHeartRateDrift(
  durationSec: number,
  { hrSamples, bowsPerMinute }: SessionMetrics,
): HeartRateDrift {
  const lastFullMinute = Math.floor(durationSec / secondsInMinute);
  if (lastFullMinute < MIN_LATER_MINUTE) {
    return { status: "tooShort" };
  }

  const getCadence = (minute: number) => bowsPerMinute[minute - 1] ?? 0;
  const baselineCadence = getCadence(BASELINE_MINUTE);
  if (baselineCadence === 0) {
    return { status: "noBaselineBows" };
  }
  const comparableMinutes = range(MIN_LATER_MINUTE, lastFullMinute + 1).filter(
    (minute) =>
      Math.abs(getCadence(minute) - baselineCadence) / baselineCadence <= CADENCE_TOLERANCE,
  );
  if (comparableMinutes.length === 0) {
    return { status: "paceChanged" };
  }

  const samplesByMinute = groupBy(hrSamples, getMinute);
  const hasSamples = (minute: number) => minute in samplesByMinute;
  const getMeanBpm = (minute: number) =>
    Math.round(meanBy(samplesByMinute[minute] ?? [], (sample) => sample.bpm));
  const laterMinute = comparableMinutes.findLast(hasSamples);
  if (laterMinute === undefined || !hasSamples(BASELINE_MINUTE)) {
    return { status: "heartRateGap" };
  }
  return {
    status: "computed",
    baselineBpm: getMeanBpm(BASELINE_MINUTE),
    laterBpm: getMeanBpm(laterMinute),
    laterMinute,
    isLastMinute: laterMinute === lastFullMinute,
  };
}
