import type { WatchState } from "./state";
import type { TodayTotal } from "./today";

/** Each value has a haptic of its own; `bellCue` also plays the bell. */
export type Feedback =
  | "palmsConfirmed"
  | "tap"
  | "vibrationCue"
  | "bellCue"
  | "targetReached"
  | "limitReached"
  | "prompt"
  | "calibrationSaved"
  | "calibrationFailed"
  | "meditationEnded";

export type WatchEffect =
  /** Replaces the stored snapshot atomically, before any later effect runs. */
  | { type: "saveSnapshot"; text: string }
  /** Stores an unreadable snapshot under another name, so that the next save cannot destroy it. */
  | { type: "quarantineSnapshot"; text: string }
  | { type: "playFeedback"; feedback: Feedback }
  /** Sends at once or not at all. */
  | { type: "sendMessage"; text: string }
  /** Sends through the platform's durable queue, at most one pending transfer per `messageId`. */
  | { type: "transferMessage"; messageId: string; text: string }
  | { type: "updateComplication"; today: TodayTotal };

export interface Transition {
  state: WatchState;
  effects: WatchEffect[];
}

export function createTransition(state: WatchState, effects: WatchEffect[] = []): Transition {
  return { state, effects };
}

export function playFeedback(state: WatchState, feedback: Feedback): Transition {
  return createTransition(state, [{ type: "playFeedback", feedback }]);
}

/** Applies `reduceNext` to the state of `first` and concatenates the effects of both. */
export function chainTransition(
  first: Transition,
  reduceNext: (state: WatchState) => Transition,
): Transition {
  const second = reduceNext(first.state);
  return createTransition(second.state, [...first.effects, ...second.effects]);
}
