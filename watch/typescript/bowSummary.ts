import { type BowSessionState, getDurationSec, isIdle } from "./bowSession";
import { type ClockReading, formatOffsetDateTime, SECOND_MS } from "./clock";
import { createTransition, type Transition } from "./effects";
import type { QueuedMessage } from "./messageCodec";
import { enqueueMessage } from "./outbox";
import { computeMeanHeartRate, truncateHeartRate } from "./sessionMetrics";
import type { WatchState } from "./state";
import { addDayShares } from "./today";

type EndReason = "user" | "idle" | "limit";

export interface BowSummary {
  count: number;
  target: number;
  durationSec: number;
  meanHeartRateBpm: number | null;
  endReason: EndReason;
}

/** Queues `session` for the phone and shows its summary. A session at 0 is discarded. */
export function endBowSession(
  state: WatchState,
  session: BowSessionState,
  endReason: EndReason,
  clock: ClockReading,
): Transition {
  const ended: WatchState = { ...state, bowSession: null, detector: null };
  if (session.count === 0) {
    return createTransition(ended);
  }
  const heartRateSeries = truncateHeartRate(session.heartRateSeries, session.lastBowElapsedMs);
  const summary: BowSummary = {
    count: session.count,
    target: session.target,
    durationSec: getDurationSec(session),
    meanHeartRateBpm: computeMeanHeartRate(heartRateSeries),
    endReason,
  };
  return enqueueMessage(
    {
      ...ended,
      page: { name: "bowSummary", summary },
      dayShares: addDayShares(state.dayShares, session),
    },
    createFinishedMessage({ ...session, heartRateSeries }),
    clock,
  );
}

export function endBowSessionIfIdle(state: WatchState, clock: ClockReading): Transition {
  const session = state.bowSession;
  return session !== null && isIdle(session, clock)
    ? endBowSession(state, session, "idle", clock)
    : createTransition(state);
}

function createFinishedMessage(session: BowSessionState): QueuedMessage {
  const durationSec = getDurationSec(session);
  const endEpochMs = session.startEpochMs + durationSec * SECOND_MS;
  return {
    type: "bowSessionFinished",
    messageId: session.id,
    session: {
      id: session.id,
      startedAt: formatOffsetDateTime(session.startEpochMs, session.utcOffsetMin),
      endedAt: formatOffsetDateTime(endEpochMs, session.utcOffsetMin),
      durationSec,
      target: session.target,
      count: session.count,
      corrections: session.corrections,
      calibrationId: session.calibrationId,
    },
    heartRateSeries: session.heartRateSeries,
    bowsPerMinute: session.bowsPerMinute,
  };
}
