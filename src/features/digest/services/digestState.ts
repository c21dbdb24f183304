import { type OffsetDateTime, offsetDateTimeSchema } from "@hapjang/contracts/primitives";
import type { PracticeSession } from "@hapjang/contracts/sessions";
import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";

import type { Clock } from "../../../core/platform/Clock";
import { addDays } from "../../../core/time/localDates";
import { getCurrentDate, getLocalDate, resolveLocalTime } from "../../../core/time/offsetDateTimes";
import { DIGEST_TIME } from "../../../models/digest";

const MIN_UNOPENED_DURATION_MS = 2 * millisecondsInDay;

/** The totals are of the watch sessions that have arrived since `lastOpenedMs`. */
const digestStateSchema = z.object({
  lastOpenedMs: z.number(),
  bowCount: z.int(),
  meditationSec: z.int(),
  /** When the latest digest is or was due. `null` until a session arrives. */
  deliveryAt: offsetDateTimeSchema.nullable(),
});
export type DigestState = z.infer<typeof digestStateSchema>;

export function createDigestState(lastOpenedMs: number): DigestState {
  return { lastOpenedMs, bowCount: 0, meditationSec: 0, deliveryAt: null };
}

export const digestStateDefinition = {
  key: "digest",
  schema: digestStateSchema,
  defaultValue: createDigestState(0),
};

/** Returns the first 20:00 at least two days after `lastOpenedMs`, on a date without a digest. */
function findDeliveryTime({ lastOpenedMs, deliveryAt }: DigestState, clock: Clock): OffsetDateTime {
  const nowMs = clock.getNowMs();
  // `lastOpenedMs` is in the future after the clock has been set back.
  const earliestMs = Math.max(nowMs + 1, Math.min(lastOpenedMs, nowMs) + MIN_UNOPENED_DURATION_MS);
  // After westward travel, 20:00 of this date can occur a second time.
  const deliveredDate =
    deliveryAt && Date.parse(deliveryAt) <= nowMs ? getLocalDate(deliveryAt) : null;

  let date = getCurrentDate(clock);
  while (
    date === deliveredDate ||
    Date.parse(resolveLocalTime(clock, date, DIGEST_TIME)) < earliestMs
  ) {
    date = addDays(date, 1);
  }
  return resolveLocalTime(clock, date, DIGEST_TIME);
}

export function addSessionToDigest(
  state: DigestState,
  session: PracticeSession,
  clock: Clock,
): DigestState {
  return {
    ...state,
    bowCount: state.bowCount + (session.kind === "bow" ? session.count : 0),
    meditationSec: state.meditationSec + (session.kind === "meditation" ? session.actualSec : 0),
    deliveryAt: findDeliveryTime(state, clock),
  };
}

/** Returns when the digest is due in the current time zone, or `null` if none is pending. */
export function getPendingDeliveryMs({ deliveryAt }: DigestState, clock: Clock): number | null {
  if (deliveryAt === null || Date.parse(deliveryAt) <= clock.getNowMs()) {
    return null;
  }
  const deliveryMs = Date.parse(resolveLocalTime(clock, getLocalDate(deliveryAt), DIGEST_TIME));
  return deliveryMs > clock.getNowMs() ? deliveryMs : null;
}
