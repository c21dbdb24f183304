import { type ClockReading, formatOffsetDateTime } from "./clock";
import { chainTransition, createTransition, playFeedback, type Transition } from "./effects";
import type { WatchButton } from "./events";
import { sendStart } from "./meditationSound";
import {
  createMeditationTimer,
  getActualSec,
  getRemainingSec,
  type MeditationTimer,
} from "./meditationTimer";
import { enqueueMessage, sendLiveMessage } from "./outbox";
import type { WatchState } from "./state";

export function startMeditation(state: WatchState, id: string, clock: ClockReading): Transition {
  const meditation = createMeditationTimer(id, state.plannedMin, clock);
  const started: WatchState = {
    ...state,
    meditation,
    isConfirmingEnd: false,
    page: { name: "home" },
  };
  return sendStart(started, meditation, { isRepeat: false }, clock);
}

export function handleMeditationButton(
  state: WatchState,
  timer: MeditationTimer,
  button: WatchButton,
  clock: ClockReading,
): Transition {
  switch (button) {
    case "finish":
      return createTransition({ ...state, isConfirmingEnd: true });
    case "back":
      return createTransition({ ...state, isConfirmingEnd: !state.isConfirmingEnd });
    case "no":
      return createTransition({ ...state, isConfirmingEnd: false });
    case "yes":
      return state.isConfirmingEnd ? endEarly(state, timer, clock) : createTransition(state);
    default:
      return createTransition(state);
  }
}

export function completeMeditationIfDue(state: WatchState, clock: ClockReading): Transition {
  const timer = state.meditation;
  if (timer === null || getRemainingSec(timer, clock) > 0) {
    return createTransition(state);
  }
  return chainTransition(playFeedback(state, "meditationEnded"), (next) =>
    saveMeditation(next, timer, clock),
  );
}

function endEarly(state: WatchState, timer: MeditationTimer, clock: ClockReading): Transition {
  const notified = sendLiveMessage(state, { type: "meditationEndedEarly", sessionId: timer.id });
  return chainTransition(notified, (next) => saveMeditation(next, timer, clock));
}

/** Queues the session and shows its summary. A session under one second is discarded. */
function saveMeditation(
  state: WatchState,
  timer: MeditationTimer,
  clock: ClockReading,
): Transition {
  const actualSec = getActualSec(timer, clock);
  if (actualSec === 0) {
    return createTransition({ ...state, meditation: null });
  }
  const completed = getRemainingSec(timer, clock) === 0;
  const session = {
    id: timer.id,
    startedAt: formatOffsetDateTime(timer.startEpochMs, timer.utcOffsetMin),
    plannedMin: timer.plannedMin,
    actualSec,
    completed,
  };
  return enqueueMessage(
    { ...state, meditation: null, page: { name: "meditationSummary", actualSec, completed } },
    { type: "meditationFinished", messageId: timer.id, session },
    clock,
  );
}
