import { isPaused } from "./bowSession";
import type { ClockReading } from "./clock";
import { chainTransition, createTransition, type Transition } from "./effects";
import { updatePlaybackStatus } from "./meditationSound";
import { decodePhoneMessage } from "./messageCodec";
import { acknowledgeMessage, resendOutbox, sendLiveMessage } from "./outbox";
import { mergePhoneProfiles } from "./profiles";
import type { WatchState } from "./state";
import { dropListedShares } from "./today";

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
export function handlePhoneMessage(
  state: WatchState,
  text: string,
  clock: ClockReading,
): Transition {
  const message = decodePhoneMessage(text);
  if (message === null) {
    return createTransition(state);
  }
  switch (message.type) {
    case "acknowledged":
      return createTransition(acknowledgeMessage(state, message.messageId));
    case "contextUpdated": {
      const { cueRules, today: phoneToday } = message;
      const dayShares = dropListedShares(state.dayShares, phoneToday);
      return mergePhoneProfiles({ ...state, cueRules, phoneToday, dayShares }, message, clock);
    }
    case "playbackStatusChanged":
      return createTransition(updatePlaybackStatus(state, message));
  }
}

export function isBowing(state: WatchState): boolean {
  return state.bowSession !== null && !isPaused(state.bowSession);
}

export function sendBowingStatus(state: WatchState): Transition {
  return sendLiveMessage(state, { type: "bowingStatusChanged", isBowing: isBowing(state) });
}
