import type { Clock } from "../../../core/platform/Clock";

/** The meditation that the watch is timing. */
export interface Meditation {
  sessionId: string;
  plannedMin: number;
  /** The end, as an epoch time on the phone's clock. */
  deadlineMs: number;
  volume: number;
}

export type SilentStatus = "stopped" | "interrupted" | "headphonesRemoved" | "failed";
export type PlayerStatus = "starting" | "playing" | SilentStatus;

export interface PlayerState {
  status: PlayerStatus;
  /** Without one, the sound is a preview. */
  meditation: Meditation | null;
}

export function isSoundOn(status: PlayerStatus): boolean {
  return status === "starting" || status === "playing";
}

export function getRemainingSec({ deadlineMs }: Meditation, clock: Clock): number {
  return Math.max(deadlineMs - clock.getNowMs(), 0) / 1000;
}
