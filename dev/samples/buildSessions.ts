import type { BowSession, MeditationSession } from "@hapjang/contracts/sessions";

import { addSeconds } from "../../src/core/time/offsetDateTimes";
import { DEFAULT_MIX_ID } from "../../src/models/soundMix";

const SEC_PER_BOW = 9;

export function buildBowSession(fields: Partial<BowSession> = {}): BowSession {
  const {
    startedAt = "2027-03-10T07:00:00+09:00",
    count = 108,
    durationSec = count * SEC_PER_BOW,
  } = fields;
  return {
    kind: "bow",
    id: crypto.randomUUID(),
    startedAt,
    endedAt: addSeconds(startedAt, durationSec),
    durationSec,
    target: 108,
    count,
    corrections: 0,
    source: "watch",
    calibrationId: null,
    ...fields,
  };
}

export function buildMeditationSession(fields: Partial<MeditationSession> = {}): MeditationSession {
  const { plannedMin = 15, actualSec = plannedMin * 60 } = fields;
  return {
    kind: "meditation",
    id: crypto.randomUUID(),
    startedAt: "2027-03-10T07:30:00+09:00",
    plannedMin,
    actualSec,
    completed: actualSec === plannedMin * 60,
    mixId: DEFAULT_MIX_ID,
    ...fields,
  };
}
