import { HEART_RATE_INTERVAL_SEC } from "@hapjang/contracts/limits";
import type { BowSession } from "@hapjang/contracts/sessions";
import { secondsInMinute } from "date-fns/constants";
import { range } from "es-toolkit/math";

import type { SessionMetrics } from "../../src/models/records";

const INITIAL_BPM = 80;
const WARM_UP_RISE_BPM = 26;
const WARM_UP_TIME_CONSTANT_SEC = 70;
const DRIFT_RISE_BPM = 12;
const RIPPLE_SEC_PER_RAD = 22;

/** A steady pace, and a heart rate that rises quickly at first and then drifts upward. */
export function buildSampleMetrics({ count, durationSec }: BowSession): SessionMetrics {
  const hrSamples = range(0, durationSec, HEART_RATE_INTERVAL_SEC).map((elapsedSec) => {
    const warmUpBpm = WARM_UP_RISE_BPM * (1 - Math.exp(-elapsedSec / WARM_UP_TIME_CONSTANT_SEC));
    const driftBpm = (DRIFT_RISE_BPM * elapsedSec) / durationSec;
    const rippleBpm = Math.sin(elapsedSec / RIPPLE_SEC_PER_RAD);
    return { elapsedSec, bpm: Math.round(INITIAL_BPM + warmUpBpm + driftBpm + rippleBpm) };
  });
  const countBowsUntil = (elapsedSec: number) =>
    Math.floor(count * Math.min(1, elapsedSec / durationSec));
  const bowsPerMinute = range(0, durationSec, secondsInMinute).map(
    (elapsedSec) => countBowsUntil(elapsedSec + secondsInMinute) - countBowsUntil(elapsedSec),
  );
  return { hrSamples, bowsPerMinute };
}
