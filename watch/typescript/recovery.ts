import type { ClockReading } from "./clock";
import { createTransition, type Transition } from "./effects";
import { resendOutbox } from "./outbox";
import { decodeSnapshot } from "./snapshot";
import type { WatchState } from "./state";

/** Restores the stored state. A bow session waits for the user's choice; a meditation runs on. */
export function restoreSnapshot(
  state: WatchState,
  snapshotText: string | null,
  clock: ClockReading,
): Transition {
  if (snapshotText === null) {
    return createTransition(state);
  }
  const snapshot = decodeSnapshot(snapshotText);
  if (snapshot === null) {
    return createTransition(state, [{ type: "quarantineSnapshot", text: snapshotText }]);
  }
  const { bowSession, meditation } = snapshot.state;
  const shiftMs = computeMonotonicShiftMs(snapshot.savedAt, clock);
  const restored: WatchState = {
    ...state,
    ...snapshot.state,
    bowSession: bowSession && {
      ...bowSession,
      status: "recovered",
      startMonotonicMs: bowSession.startMonotonicMs + shiftMs,
    },
    meditation: meditation && {
      ...meditation,
      startMonotonicMs: meditation.startMonotonicMs + shiftMs,
    },
  };
  return resendOutbox(restored, clock);
}

/**
 * Returns the offset that converts a stored monotonic time to the current monotonic clock.
 * A reboot makes the monotonic clock underestimate the downtime, and setting the time back makes
 * the wall clock underestimate it, so the downtime is the larger of the two.
 */
function computeMonotonicShiftMs(savedAt: ClockReading, clock: ClockReading): number {
  const monotonicDeltaMs = clock.monotonicMs - savedAt.monotonicMs;
  const downtimeMs = Math.max(monotonicDeltaMs, clock.epochMs - savedAt.epochMs, 0);
  return monotonicDeltaMs - downtimeMs;
}
