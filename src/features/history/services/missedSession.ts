import { MAX_BOW_COUNT, MIN_BOW_TARGET } from "@hapjang/contracts/limits";
import { type LocalDate, localDateSchema } from "@hapjang/contracts/primitives";
import type { BowSession } from "@hapjang/contracts/sessions";
import { millisecondsInSecond, minutesInDay, secondsInMinute } from "date-fns/constants";
import { z } from "zod";

import type { Clock } from "../../../core/platform/Clock";
import {
  addSeconds,
  formatOffsetDateTime,
  getCurrentDateTime,
  getLocalDate,
  getLocalTime,
  type LocalTime,
  resolveLocalTime,
} from "../../../core/time/offsetDateTimes";
import { createWholeNumberSchema } from "./wholeNumberField";

export const ESTIMATED_SEC_PER_BOW = 9;

export const MISSED_SESSION_RANGES = {
  count: { min: 1, max: MAX_BOW_COUNT },
  target: { min: MIN_BOW_TARGET, max: MAX_BOW_COUNT },
  durationMin: { min: 1, max: minutesInDay },
};

const blankSchema = z
  .string()
  .trim()
  .length(0)
  .transform(() => null);

export const missedSessionFormSchema = z.object({
  date: localDateSchema,
  time: z.iso.time({ precision: -1 }),
  count: createWholeNumberSchema(MISSED_SESSION_RANGES.count),
  target: createWholeNumberSchema(MISSED_SESSION_RANGES.target),
  durationMin: z.union([blankSchema, createWholeNumberSchema(MISSED_SESSION_RANGES.durationMin)]),
});
export type MissedSessionInput = z.input<typeof missedSessionFormSchema>;
export type MissedSessionValues = z.output<typeof missedSessionFormSchema>;

/** Returns `usualTime` on `date`, or an earlier start if `target` bows would not have ended by now. */
export function suggestStart(date: LocalDate, usualTime: LocalTime, target: number, clock: Clock) {
  const usualStart = resolveLocalTime(clock, date, usualTime);
  const latestStart = addSeconds(getCurrentDateTime(clock), -target * ESTIMATED_SEC_PER_BOW);
  const start = Date.parse(usualStart) < Date.parse(latestStart) ? usualStart : latestStart;
  return { date: getLocalDate(start), time: getLocalTime(start) };
}

export function buildMissedSession(
  id: string,
  { date, time, count, target, durationMin }: MissedSessionValues,
  clock: Clock,
): BowSession {
  const startedAt = resolveLocalTime(clock, date, time);
  const durationSec =
    durationMin === null ? count * ESTIMATED_SEC_PER_BOW : durationMin * secondsInMinute;
  const endMs = Date.parse(startedAt) + durationSec * millisecondsInSecond;
  return {
    kind: "bow",
    id,
    startedAt,
    endedAt: formatOffsetDateTime(endMs, clock.getUtcOffsetMin(endMs)),
    durationSec,
    target,
    count,
    corrections: 0,
    source: "edited",
    calibrationId: null,
  };
}
