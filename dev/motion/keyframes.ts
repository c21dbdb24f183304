/** The forearm's orientation and the wrist's position. */
export interface Pose {
  /** Positive with the hand above the elbow. */
  pitchDeg: number;
  /** 0 is palm down, 90 is thumb up and 180 is palm up. */
  rollDeg: number;
  heightM: number;
  /** Horizontal distance ahead of the feet. */
  reachM: number;
}

/** A move from the previous keyframe's pose to `pose`. */
export interface Keyframe {
  pose: Pose;
  durationSec: number;
  /** Peak of an impact at the start of the move. */
  impactG?: number;
  /** Set on the move that rejoins the palms after a full bow. */
  completesBow?: boolean;
}

export const HANGING_POSE: Pose = { pitchDeg: -80, rollDeg: 75, heightM: 0.8, reachM: 0.05 };
export const READING_POSE: Pose = { pitchDeg: 10, rollDeg: -18, heightM: 1.2, reachM: 0.3 };

/** Returns the time from the start of `keyframes` to the end of each full bow. */
export function getBowTimestampsMs(keyframes: readonly Keyframe[]): number[] {
  const timestampsMs: number[] = [];
  let elapsedMs = 0;
  for (const keyframe of keyframes) {
    elapsedMs += keyframe.durationSec * 1000;
    if (keyframe.completesBow) {
      timestampsMs.push(elapsedMs);
    }
  }
  return timestampsMs;
}
