import { type BowSessionState, isReviewingPrompts } from "./bowSession";
import type { ClockReading } from "./clock";
import { isSoundMissing } from "./meditationSound";
import { getDeadlineMonotonicMs, getRemainingSec, type MeditationTimer } from "./meditationTimer";
import { getActiveProfile } from "./profiles";
import type { Page, WatchState } from "./state";
import { computeTodayTotal } from "./today";

export type WatchScreen =
  | { name: "home"; todayCount: number }
  | { name: "bowSetup"; target: number; isCalibrated: boolean }
  | { name: "bowSession"; status: BowSessionState["status"]; count: number; target: number }
  | { name: "promptReview"; promptCount: number; count: number; target: number }
  | { name: "meditationSetup"; plannedMin: number }
  /** `volume` is null unless it has just changed or is 0. */
  | { name: "meditation"; remainingSec: number; isSoundMissing: boolean; volume: number | null }
  | { name: "meditationEndConfirmation"; remainingSec: number }
  | Exclude<Page, { name: "home" | "bowSetup" | "meditationSetup" }>;

/** Everything that a host reads from the state. */
export interface WatchView {
  screen: WatchScreen;
  /** Selects the background session to hold. Heart rate is read while it is "bowing". */
  activity: "none" | "bowing" | "calibrating" | "meditating";
  isMotionNeeded: boolean;
  /** The end of the running meditation, at which the host sends an additional tick. */
  deadlineMonotonicMs: number | null;
}

export function getWatchView(state: WatchState, clock: ClockReading): WatchView {
  return {
    screen: getScreen(state, clock),
    activity: getActivity(state),
    isMotionNeeded: state.detector !== null || state.calibration !== null,
    deadlineMonotonicMs: state.meditation && getDeadlineMonotonicMs(state.meditation),
  };
}

function getActivity(state: WatchState): WatchView["activity"] {
  if (state.bowSession !== null) {
    return "bowing";
  }
  if (state.meditation !== null) {
    return "meditating";
  }
  return state.calibration !== null ? "calibrating" : "none";
}

function getScreen(state: WatchState, clock: ClockReading): WatchScreen {
  if (state.bowSession !== null) {
    return getBowScreen(state.bowSession);
  }
  if (state.unreviewedSession !== null) {
    return getReviewScreen(state.unreviewedSession);
  }
  if (state.meditation !== null) {
    return getMeditationScreen(state, state.meditation, clock);
  }
  switch (state.page.name) {
    case "home":
      return { name: "home", todayCount: computeTodayTotal(state, clock).bowCount };
    case "bowSetup":
      return {
        name: "bowSetup",
        target: state.target,
        isCalibrated: getActiveProfile(state) !== null,
      };
    case "meditationSetup":
      return { name: "meditationSetup", plannedMin: state.plannedMin };
    default:
      return state.page;
  }
}

function getBowScreen(session: BowSessionState): WatchScreen {
  const { status, count, target } = session;
  return isReviewingPrompts(session)
    ? getReviewScreen(session)
    : { name: "bowSession", status, count, target };
}

function getReviewScreen({ promptsElapsedMs, count, target }: BowSessionState): WatchScreen {
  return { name: "promptReview", promptCount: promptsElapsedMs.length, count, target };
}

function getMeditationScreen(
  state: WatchState,
  timer: MeditationTimer,
  clock: ClockReading,
): WatchScreen {
  const remainingSec = getRemainingSec(timer, clock);
  if (state.isConfirmingEnd) {
    return { name: "meditationEndConfirmation", remainingSec };
  }
  const isVolumeVisible =
    state.volume === 0 || clock.monotonicMs < state.volumeVisibleUntilMonotonicMs;
  return {
    name: "meditation",
    remainingSec,
    isSoundMissing: isSoundMissing(state, timer, clock),
    volume: isVolumeVisible ? state.volume : null,
  };
}
