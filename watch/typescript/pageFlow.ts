import { MAX_MEDITATION_MIN, MIN_MEDITATION_MIN } from "@hapjang/contracts/limits";

import { startBowSession } from "./bowFlow";
import { startCalibration } from "./calibrationFlow";
import { clamp } from "./clamp";
import type { ClockReading } from "./clock";
import { createTransition, type Transition } from "./effects";
import type { WatchButton } from "./events";
import { startMeditation } from "./meditationFlow";
import type { Page, WatchState } from "./state";
import { adjustTarget, getNextPreset, getPreviousPreset } from "./targetSteps";

/** Shows `page`, and cancels any calibration in progress. */
export function showPage(state: WatchState, page: Page): WatchState {
  return { ...state, page, calibration: null };
}

export function handlePageButton(
  state: WatchState,
  button: WatchButton,
  newId: string,
  clock: ClockReading,
): Transition {
  const { page } = state;
  if (button === "back" || button === "done") {
    return createTransition(showPage(state, getParentPage(page)));
  }
  switch (page.name) {
    case "home":
      return createTransition(handleHomeButton(state, button));
    case "bowSetup":
      return createTransition(handleBowSetupButton(state, button, newId, clock));
    case "bowSummary": {
      const { endReason, unansweredPromptCount } = page.summary;
      const isContinuing = button === "start" && endReason === "limit";
      return createTransition(
        isContinuing ? startBowSession(state, newId, clock, unansweredPromptCount) : state,
      );
    }
    case "calibrationFailed":
      return createTransition(button === "calibrate" ? startCalibration(state, newId) : state);
    case "meditationSetup":
      return button === "start" ? startMeditation(state, newId, clock) : createTransition(state);
    default:
      return createTransition(state);
  }
}

export function handlePageCrown(state: WatchState, stepCount: number): WatchState {
  switch (state.page.name) {
    case "bowSetup":
      return { ...state, target: adjustTarget(state.target, stepCount) };
    case "meditationSetup":
      return {
        ...state,
        plannedMin: clamp(state.plannedMin + stepCount, MIN_MEDITATION_MIN, MAX_MEDITATION_MIN),
      };
    default:
      return state;
  }
}

function handleHomeButton(state: WatchState, button: WatchButton): WatchState {
  switch (button) {
    case "bow":
      return showPage(state, { name: "bowSetup" });
    case "meditate":
      return showPage(state, { name: "meditationSetup" });
    default:
      return state;
  }
}

function handleBowSetupButton(
  state: WatchState,
  button: WatchButton,
  newId: string,
  clock: ClockReading,
): WatchState {
  switch (button) {
    case "minus":
      return { ...state, target: getPreviousPreset(state.target) };
    case "plus":
      return { ...state, target: getNextPreset(state.target) };
    case "start":
      return startBowSession(state, newId, clock);
    case "calibrate":
      return startCalibration(state, newId);
    default:
      return state;
  }
}

function getParentPage(page: Page): Page {
  switch (page.name) {
    case "calibrationHold":
    case "calibrationBows":
    case "calibrationSaved":
    case "calibrationFailed":
      return { name: "bowSetup" };
    default:
      return { name: "home" };
  }
}
