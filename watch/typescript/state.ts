import type { CalibrationProfile } from "@hapjang/contracts/calibration";
import type { CueRule } from "@hapjang/contracts/cueRules";
import { DAILY_MEDITATION_GOAL_MIN, DEFAULT_BOW_TARGET } from "@hapjang/contracts/limits";

import type { BowSessionState } from "./bowSession";
import type { BowSummary } from "./bowSummary";
import type { MeditationTimer } from "./meditationTimer";
import type { CalibrationState } from "./motion/calibration";
import type { DetectorState } from "./motion/detector";
import type { WatchOrientation } from "./motion/sample";
import type { OutboxEntry } from "./outbox";
import type { DayShare, PhoneToday } from "./today";

const DEFAULT_VOLUME = 80;

/** The part of the state that the snapshot holds. */
export interface StoredState {
  target: number;
  plannedMin: number;
  volume: number;
  cueRules: CueRule[];
  /** At most one for each wrist. */
  profiles: CalibrationProfile[];
  phoneToday: PhoneToday | null;
  dayShares: DayShare[];
  outbox: OutboxEntry[];
  bowSession: BowSessionState | null;
  /** A session that the idle timeout ended with unanswered prompts, until they are answered. */
  unreviewedSession: BowSessionState | null;
  meditation: MeditationTimer | null;
}

/** What the watch shows while `bowSession`, `unreviewedSession` and `meditation` are null. */
export type Page =
  | { name: "home" }
  | { name: "bowSetup" }
  | { name: "bowSummary"; summary: BowSummary }
  | { name: "calibrationHold" }
  | { name: "calibrationBows"; bowCount: number }
  | { name: "calibrationSaved" }
  | { name: "calibrationFailed" }
  | { name: "meditationSetup" }
  | { name: "meditationSummary"; actualSec: number; completed: boolean };

export interface WatchState extends StoredState {
  page: Page;
  orientation: WatchOrientation;
  /** Non-null while a bow session reads motion. */
  detector: DetectorState | null;
  /** Non-null while a calibration reads motion. */
  calibration: { profileId: string; recognizer: CalibrationState } | null;
  isConfirmingEnd: boolean;
  volumeVisibleUntilMonotonicMs: number;
  lastStartMonotonicMs: number;
  /** The `meditationStarted` messages since the phone last reported its playback status. */
  unansweredStartCount: number;
  isPhoneReachable: boolean;
  lastTransferMonotonicMs: number;
}

export const INITIAL_WATCH_STATE: WatchState = {
  target: DEFAULT_BOW_TARGET,
  plannedMin: DAILY_MEDITATION_GOAL_MIN,
  volume: DEFAULT_VOLUME,
  cueRules: [],
  profiles: [],
  phoneToday: null,
  dayShares: [],
  outbox: [],
  bowSession: null,
  unreviewedSession: null,
  meditation: null,
  page: { name: "home" },
  orientation: { wrist: "left", crownSide: "right" },
  detector: null,
  calibration: null,
  isConfirmingEnd: false,
  volumeVisibleUntilMonotonicMs: 0,
  lastStartMonotonicMs: 0,
  unansweredStartCount: 0,
  isPhoneReachable: false,
  lastTransferMonotonicMs: 0,
};
