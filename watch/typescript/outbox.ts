import { type ClockReading, SECOND_MS } from "./clock";
import { createTransition, type Transition, type WatchEffect } from "./effects";
import { encodeWatchMessage, type LiveMessage, type QueuedMessage } from "./messageCodec";
import type { WatchState } from "./state";

const RESEND_INTERVAL_MS = 30 * SECOND_MS;

export interface OutboxEntry {
  messageId: string;
  text: string;
}

/** Stores `message` until it is acknowledged, and transfers it whether or not the link is up. */
export function enqueueMessage(
  state: WatchState,
  message: QueuedMessage,
  clock: ClockReading,
): Transition {
  const entry = { messageId: message.messageId, text: encodeWatchMessage(message) };
  return createTransition(
    { ...state, outbox: [...state.outbox, entry], lastTransferMonotonicMs: clock.monotonicMs },
    [createTransferEffect(entry)],
  );
}

export function acknowledgeMessage(state: WatchState, messageId: string): WatchState {
  return { ...state, outbox: state.outbox.filter((entry) => entry.messageId !== messageId) };
}

export function resendOutbox(state: WatchState, clock: ClockReading): Transition {
  return createTransition(
    { ...state, lastTransferMonotonicMs: clock.monotonicMs },
    state.outbox.map(createTransferEffect),
  );
}

export function resendOutboxIfDue(state: WatchState, clock: ClockReading): Transition {
  const isDue = clock.monotonicMs - state.lastTransferMonotonicMs >= RESEND_INTERVAL_MS;
  return state.isPhoneReachable && isDue ? resendOutbox(state, clock) : createTransition(state);
}

/** Sends `message` if the phone is reachable, and otherwise drops it. */
export function sendLiveMessage(state: WatchState, message: LiveMessage): Transition {
  return state.isPhoneReachable
    ? createTransition(state, [{ type: "sendMessage", text: encodeWatchMessage(message) }])
    : createTransition(state);
}

function createTransferEffect(entry: OutboxEntry): WatchEffect {
  return { type: "transferMessage", messageId: entry.messageId, text: entry.text };
}
