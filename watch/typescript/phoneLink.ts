import { isPaused } from "./bowSession";
import type { ClockReading } from "./clock";
import { chainTransition, createTransition, type Transition } from "./effects";
import { decodePhoneMessage } from "./messageCodec";
import { acknowledgeMessage, resendOutbox, sendLiveMessage } from "./outbox";
import { mergePhoneProfiles } from "./profiles";
import type { WatchState } from "./state";

export function handleLinkChange(
  state: WatchState,
  isPhoneReachable: boolean,
  clock: ClockReading,
): Transition {
  const changed = { ...state, isPhoneReachable };
  if (!isPhoneReachable || state.isPhoneReachable) {
    return createTransition(changed);
  }
  const requested = chainTransition(resendOutbox(changed, clock), (next) =>
    sendLiveMessage(next, { type: "contextRequested" }),
  );
  return chainTransition(requested, sendBowingStatus);
}

/** Ignores an undecodable message, which a newer phone app may send. */
export function handlePhoneMessage(state: WatchState, text: string): WatchState {
  const message = decodePhoneMessage(text);
  if (message === null) {
    return state;
  }
  switch (message.type) {
    case "acknowledged":
      return acknowledgeMessage(state, message.messageId);
    case "contextUpdated":
      return {
        ...state,
        cueRules: message.cueRules,
        profiles: mergePhoneProfiles(state, message.profiles),
        phoneToday: message.today,
      };
    case "playbackStatusChanged":
      return state.meditation?.id === message.sessionId
        ? { ...state, meditation: { ...state.meditation, isPlaying: message.isPlaying } }
        : state;
  }
}

export function isBowing(state: WatchState): boolean {
  return state.bowSession !== null && !isPaused(state.bowSession);
}

export function sendBowingStatus(state: WatchState): Transition {
  return sendLiveMessage(state, { type: "bowingStatusChanged", isBowing: isBowing(state) });
}
