import { MAX_VOLUME } from "@hapjang/contracts/limits";
import type { MessageOfType } from "@hapjang/contracts/watchMessages";

import { clamp } from "./clamp";
import { type ClockReading, SECOND_MS } from "./clock";
import { createTransition, type Transition } from "./effects";
import { getRemainingSec, type MeditationTimer } from "./meditationTimer";
import { sendLiveMessage } from "./outbox";
import type { WatchState } from "./state";

/** The time that a reachable phone has to confirm playback before "No sound" shows. */
const PLAYBACK_TIMEOUT_MS = 3 * SECOND_MS;
const START_REPEAT_INTERVAL_MS = 10 * SECOND_MS;
const VOLUME_PER_CROWN_STEP = 5;
const VOLUME_DISPLAY_MS = 2 * SECOND_MS;

export function sendStart(
  state: WatchState,
  timer: MeditationTimer,
  { isRepeat }: { isRepeat: boolean },
  clock: ClockReading,
): Transition {
  const unansweredStartCount = isRepeat ? state.unansweredStartCount + 1 : 1;
  return sendLiveMessage(
    { ...state, lastStartMonotonicMs: clock.monotonicMs, unansweredStartCount },
    {
      type: "meditationStarted",
      sessionId: timer.id,
      plannedMin: timer.plannedMin,
      remainingSec: getRemainingSec(timer, clock),
      volume: state.volume,
      isRepeat,
      wasPlaying: timer.isPlaying,
    },
  );
}

/**
 * Repeats the start while the phone plays or has not answered. This detects a killed phone app,
 * and lets a relaunched one join the meditation.
 */
export function repeatStartIfDue(state: WatchState, clock: ClockReading): Transition {
  const timer = state.meditation;
  if (timer === null || !state.isPhoneReachable) {
    return createTransition(state);
  }
  const isDue = clock.monotonicMs - state.lastStartMonotonicMs >= START_REPEAT_INTERVAL_MS;
  return isDue && (timer.isPlaying || state.unansweredStartCount > 0)
    ? sendStart(state, timer, { isRepeat: true }, clock)
    : createTransition(state);
}

export function updatePlaybackStatus(
  state: WatchState,
  { sessionId, isPlaying }: MessageOfType<"playbackStatusChanged">,
): WatchState {
  return state.meditation?.id === sessionId
    ? { ...state, meditation: { ...state.meditation, isPlaying }, unansweredStartCount: 0 }
    : state;
}

export function isSoundMissing(
  state: WatchState,
  timer: MeditationTimer,
  clock: ClockReading,
): boolean {
  // The answer to the latest start may still be in transit.
  const isConfirmed = timer.isPlaying && state.unansweredStartCount <= 1;
  const isStarting =
    state.isPhoneReachable && clock.monotonicMs - timer.startMonotonicMs < PLAYBACK_TIMEOUT_MS;
  return !isConfirmed && !isStarting;
}

export function adjustVolume(
  state: WatchState,
  timer: MeditationTimer,
  stepCount: number,
  clock: ClockReading,
): Transition {
  const volume = clamp(state.volume + stepCount * VOLUME_PER_CROWN_STEP, 0, MAX_VOLUME);
  return sendLiveMessage(
    { ...state, volume, volumeVisibleUntilMonotonicMs: clock.monotonicMs + VOLUME_DISPLAY_MS },
    { type: "meditationVolumeChanged", sessionId: timer.id, volume },
  );
}
