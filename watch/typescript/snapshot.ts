import { calibrationProfileSchema } from "@hapjang/contracts/calibration";
import { cueRuleSchema } from "@hapjang/contracts/cueRules";
import { z } from "zod";

import { BOW_SESSION_STATUSES } from "./bowSession";
import type { ClockReading } from "./clock";
import type { StoredState } from "./state";

const SNAPSHOT_VERSION = 1;

const startSchema = z.object({
  id: z.string(),
  startEpochMs: z.int(),
  startMonotonicMs: z.int(),
  utcOffsetMin: z.int(),
});

const bowSessionSchema = startSchema.extend({
  status: z.enum(BOW_SESSION_STATUSES),
  target: z.int(),
  count: z.int(),
  corrections: z.int(),
  hasReachedTarget: z.boolean(),
  lastBowElapsedMs: z.int(),
  promptsElapsedMs: z.array(z.int()),
  calibrationId: z.string().nullable(),
  heartRateSeries: z.array(z.int()),
  bowsPerMinute: z.array(z.int()),
});

const dayTotalSchema = z.object({ date: z.string(), bowCount: z.int(), target: z.int() });

const storedStateSchema: z.ZodType<StoredState> = z.object({
  target: z.int(),
  plannedMin: z.int(),
  volume: z.int(),
  cueRules: z.array(cueRuleSchema),
  profiles: z.array(calibrationProfileSchema),
  phoneToday: dayTotalSchema.extend({ sessionIds: z.array(z.string()) }).nullable(),
  dayShares: z.array(dayTotalSchema.extend({ sessionId: z.string() })),
  outbox: z.array(z.object({ messageId: z.string(), text: z.string() })),
  bowSession: bowSessionSchema.nullable(),
  unreviewedSession: bowSessionSchema.nullable(),
  meditation: startSchema.extend({ plannedMin: z.int(), isPlaying: z.boolean() }).nullable(),
});

const snapshotSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  savedAt: z.object({ epochMs: z.int(), monotonicMs: z.int(), utcOffsetMin: z.int() }),
  state: storedStateSchema,
});

export function encodeSnapshot(state: StoredState, savedAt: ClockReading): string {
  return JSON.stringify({ version: SNAPSHOT_VERSION, savedAt, state: getStoredState(state) });
}

/** Returns null when `text` is malformed or has another `version`. */
export function decodeSnapshot(text: string): z.infer<typeof snapshotSchema> | null {
  try {
    return snapshotSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Compares the stored fields by value. */
export function hasStoredStateChanged(previous: StoredState, next: StoredState): boolean {
  const previousValues = Object.values(getStoredState(previous));
  return Object.values(getStoredState(next)).some(
    (value, index) =>
      value !== previousValues[index] &&
      JSON.stringify(value) !== JSON.stringify(previousValues[index]),
  );
}

function getStoredState(state: StoredState): StoredState {
  return {
    target: state.target,
    plannedMin: state.plannedMin,
    volume: state.volume,
    cueRules: state.cueRules,
    profiles: state.profiles,
    phoneToday: state.phoneToday,
    dayShares: state.dayShares,
    outbox: state.outbox,
    bowSession: state.bowSession,
    unreviewedSession: state.unreviewedSession,
    meditation: state.meditation,
  };
}
