import { type BowSessionState, getDurationSec } from "./bowSession";
import { type ClockReading, formatOffsetDateTime, SECOND_MS } from "./clock";
import { createTransition, type Transition } from "./effects";
import type { QueuedMessage } from "./messageCodec";
import { enqueueMessage } from "./outbox";
import { computeMeanHeartRate, truncateHeartRate } from "./sessionMetrics";
import type { WatchState } from "./state";
import { setDayShares } from "./today";

type EndReason = "user" | "idle" | "limit";

export interface BowSummary {
  count: number;
  target: number;
  durationSec: number;
  meanHeartRateBpm: number | null;
  endReason: EndReason;
  unansweredPromptCount: number;
}

/**
 * Queues `session` for the phone and shows its summary. A session at 0 is discarded.
 * `amendmentId` is the `messageId` for a session that had already ended once.
 */
export function endBowSession(
  state: WatchState,
  session: BowSessionState,
  endReason: EndReason,
  clock: ClockReading,
  amendmentId: string | null = null,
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
    unansweredPromptCount: session.promptsElapsedMs.length,
  };
  return enqueueMessage(
    {
      ...ended,
      page: { name: "bowSummary", summary },
      dayShares: setDayShares(state.dayShares, session),
    },
    createFinishedMessage({ ...session, heartRateSeries }, amendmentId),
    clock,
  );
}

function createFinishedMessage(
  session: BowSessionState,
  amendmentId: string | null,
): QueuedMessage {
  const durationSec = getDurationSec(session);
  const endEpochMs = session.startEpochMs + durationSec * SECOND_MS;
  return {
    type: "bowSessionFinished",
    messageId: amendmentId ?? session.id,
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
    isAmendment: amendmentId !== null,
  };
}
