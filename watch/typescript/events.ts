import type { MotionSample, WatchOrientation } from "./motion/sample";

/** A button that the current screen does not offer is ignored. */
export type WatchButton =
  | "bow"
  | "meditate"
  | "minus"
  | "plus"
  | "start"
  | "calibrate"
  | "pause"
  | "resume"
  | "finish"
  | "yes"
  | "no"
  | "done"
  | "back";

export type WatchEvent =
  /** The first event of a process. `snapshotText` is null on first use. */
  | { type: "launched"; snapshotText: string | null }
  /** `newId` is a fresh lower-case UUID, for the session, profile or amendment that may result. */
  | { type: "buttonPressed"; button: WatchButton; newId: string }
  /** `stepCount` is in detents, positive upward. */
  | { type: "crownTurned"; stepCount: number }
  | { type: "complicationTapped" }
  /** Raw accelerometer samples, oldest first. */
  | { type: "motionSampled"; samples: MotionSample[] }
  /** `ageMs` is the time since the measurement, which is not 0 for a batched one. */
  | { type: "heartRateSampled"; bpm: number; ageMs: number }
  | { type: "orientationChanged"; orientation: WatchOrientation }
  | { type: "linkChanged"; isPhoneReachable: boolean }
  | { type: "messageReceived"; text: string }
  /** Sent at least once a second while the app runs. */
  | { type: "ticked" };
