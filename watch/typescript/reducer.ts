import { handleBowButton, handleBowMotion, handleHeartRate, waitForPalms } from "./bowFlow";
import { isPaused } from "./bowSession";
import { handleCalibrationMotion, startCalibration } from "./calibrationFlow";
import type { ClockReading } from "./clock";
import { chainTransition, createTransition, type Transition, type WatchEffect } from "./effects";
import type { WatchButton, WatchEvent } from "./events";
import { endBowSessionIfIdle, handleReviewButton } from "./idleFlow";
import { completeMeditationIfDue, handleMeditationButton } from "./meditationFlow";
import { adjustVolume, repeatStartIfDue } from "./meditationSound";
import type { WatchOrientation } from "./motion/sample";
import { resendOutboxIfDue } from "./outbox";
import { handlePageButton, handlePageCrown, showPage } from "./pageFlow";
import { handleLinkChange, handlePhoneMessage, isBowing, sendBowingStatus } from "./phoneLink";
import { restoreSnapshot } from "./recovery";
import { encodeSnapshot, hasStoredStateChanged } from "./snapshot";
import type { WatchState } from "./state";
import { computeTodayTotal } from "./today";

/** Holds all of the watch's behaviour. The host keeps the state and runs the effects in order. */
export function reduceWatch(state: WatchState, event: WatchEvent, clock: ClockReading): Transition {
  // Deadlines apply before the event as well, so that a late tick cannot revive an expired session.
  let transition = applyDeadlines(state, clock);
  transition = chainTransition(transition, (next) => handleEvent(next, event, clock));
  transition = chainTransition(transition, (next) => applyDeadlines(next, clock));
  if (isBowing(transition.state) !== isBowing(state)) {
    transition = chainTransition(transition, sendBowingStatus);
  }

  const effects: WatchEffect[] = [];
  if (hasStoredStateChanged(state, transition.state)) {
    effects.push({ type: "saveSnapshot", text: encodeSnapshot(transition.state, clock) });
  }
  effects.push(...transition.effects);
  const previousToday = computeTodayTotal(state, clock);
  const today = computeTodayTotal(transition.state, clock);
  if (today.bowCount !== previousToday.bowCount || today.target !== previousToday.target) {
    effects.push({ type: "updateComplication", today });
  }
  return createTransition(transition.state, effects);
}

function applyDeadlines(state: WatchState, clock: ClockReading): Transition {
  return chainTransition(endBowSessionIfIdle(state, clock), (next) =>
    completeMeditationIfDue(next, clock),
  );
}

function handleEvent(state: WatchState, event: WatchEvent, clock: ClockReading): Transition {
  switch (event.type) {
    case "launched":
      return restoreSnapshot(state, event.snapshotText, clock);
    case "buttonPressed":
      return handleButton(state, event.button, event.newId, clock);
    case "crownTurned":
      return state.meditation !== null
        ? adjustVolume(state, state.meditation, event.stepCount, clock)
        : createTransition(handlePageCrown(state, event.stepCount));
    case "complicationTapped":
      return createTransition(showPage(state, { name: "home" }));
    case "motionSampled":
      return state.calibration !== null
        ? handleCalibrationMotion(state, event.samples, clock)
        : handleBowMotion(state, event.samples, clock);
    case "heartRateSampled":
      return createTransition(handleHeartRate(state, event.bpm, event.ageMs, clock));
    case "orientationChanged":
      return createTransition(changeOrientation(state, event.orientation));
    case "linkChanged":
      return handleLinkChange(state, event.isPhoneReachable, clock);
    case "messageReceived":
      return handlePhoneMessage(state, event.text, clock);
    case "ticked":
      return chainTransition(resendOutboxIfDue(state, clock), (next) =>
        repeatStartIfDue(next, clock),
      );
  }
}

function handleButton(
  state: WatchState,
  button: WatchButton,
  newId: string,
  clock: ClockReading,
): Transition {
  if (state.bowSession !== null) {
    return handleBowButton(state, state.bowSession, button, clock);
  }
  if (state.unreviewedSession !== null) {
    return handleReviewButton(state, state.unreviewedSession, button, newId, clock);
  }
  return state.meditation !== null
    ? handleMeditationButton(state, state.meditation, button, clock)
    : handlePageButton(state, button, newId, clock);
}

/** Restarts the detector or the calibration, whose palm reference depends on the orientation. */
function changeOrientation(state: WatchState, orientation: WatchOrientation): WatchState {
  const { wrist, crownSide } = state.orientation;
  if (orientation.wrist === wrist && orientation.crownSide === crownSide) {
    return state;
  }
  const changed = { ...state, orientation };
  if (state.bowSession !== null && !isPaused(state.bowSession)) {
    return waitForPalms(changed, state.bowSession);
  }
  return state.calibration !== null
    ? startCalibration(changed, state.calibration.profileId)
    : changed;
}
