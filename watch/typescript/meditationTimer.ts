import { type ClockReading, MINUTE_MS, SECOND_MS } from "./clock";

export interface MeditationTimer {
  id: string;
  startEpochMs: number;
  startMonotonicMs: number;
  utcOffsetMin: number;
  plannedMin: number;
  /** Whether the phone's latest report confirmed playback. */
  isPlaying: boolean;
}

export function createMeditationTimer(
  id: string,
  plannedMin: number,
  clock: ClockReading,
): MeditationTimer {
  return {
    id,
    startEpochMs: clock.epochMs,
    startMonotonicMs: clock.monotonicMs,
    utcOffsetMin: clock.utcOffsetMin,
    plannedMin,
    isPlaying: false,
  };
}

/** Returns the one deadline that the display, the vibration and the phone's chime share. */
export function getDeadlineMonotonicMs(timer: MeditationTimer): number {
  return timer.startMonotonicMs + timer.plannedMin * MINUTE_MS;
}

/** Rounds up, so that the result is 0 only from the deadline on. */
export function getRemainingSec(timer: MeditationTimer, clock: ClockReading): number {
  const remainingMs = Math.max(getDeadlineMonotonicMs(timer) - clock.monotonicMs, 0);
  return Math.ceil(remainingMs / SECOND_MS);
}

export function getActualSec(timer: MeditationTimer, clock: ClockReading): number {
  return timer.plannedMin * 60 - getRemainingSec(timer, clock);
}
