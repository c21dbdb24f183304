import { type BowSessionState, confirmPrompts, isIdle } from "./bowSession";
import { endBowSession } from "./bowSummary";
import type { ClockReading } from "./clock";
import { createTransition, type Transition } from "./effects";
import type { WatchButton } from "./events";
import type { WatchState } from "./state";

/** Saves the counted bows of an idle session, and keeps its unanswered prompts for a review. */
export function endBowSessionIfIdle(state: WatchState, clock: ClockReading): Transition {
  const session = state.bowSession;
  if (session === null || !isIdle(session, clock)) {
    return createTransition(state);
  }
  const unreviewedSession = session.promptsElapsedMs.length > 0 ? session : null;
  return endBowSession({ ...state, unreviewedSession }, session, "idle", clock);
}

export function handleReviewButton(
  state: WatchState,
  session: BowSessionState,
  button: WatchButton,
  newId: string,
  clock: ClockReading,
): Transition {
  const reviewed = { ...state, unreviewedSession: null };
  switch (button) {
    case "yes":
      return endBowSession(reviewed, confirmPrompts(session), "idle", clock, newId);
    case "no":
      return createTransition(reviewed);
    default:
      return createTransition(state);
  }
}
