import { delay } from "es-toolkit";

import type { ClipName } from "../../motion/clips";
import type { WatchHost } from "../WatchHost";

const RESTING_BPM = 74;
const EXERTION_BPM = 38;
const WARM_UP_BOW_COUNT = 8;
const DRIFT_BPM = 16;
const DRIFT_BOW_COUNT = 200;

const FRAME_INTERVAL_MS = 40;
const MAX_FRAME_COUNT = 54;

/** Plays `clip`, then reports a heart rate that rises quickly at first and then drifts upward. */
export function playMotion(host: WatchHost, clip: ClipName): void {
  host.playClip(clip);
  const bowCount = host.getState().bowSession?.count ?? 0;
  const bpm =
    RESTING_BPM +
    EXERTION_BPM * (1 - Math.exp(-bowCount / WARM_UP_BOW_COUNT)) +
    DRIFT_BPM * (1 - Math.exp(-bowCount / DRIFT_BOW_COUNT));
  host.dispatch({ type: "heartRateSampled", bpm, ageMs: 0 });
}

/** Holds long enough for a calibration too. */
export function joinPalms(host: WatchHost): void {
  playMotion(host, "joinPalms");
  playMotion(host, "holdPalms");
}

/** Plays one bow's motion for each bow short of the target. A pause or a crash interrupts it. */
export async function bowToTarget(host: WatchHost): Promise<void> {
  if (host.getState().bowSession?.status === "waitingForPalms") {
    joinPalms(host);
  }
  const clipCount = getRemainingBowCount(host);
  const clipsPerFrame = Math.ceil(clipCount / MAX_FRAME_COUNT);
  for (let index = 1; index <= clipCount && getRemainingBowCount(host) > 0; index += 1) {
    playMotion(host, "fullBow");
    if (index % clipsPerFrame === 0) {
      await delay(FRAME_INTERVAL_MS);
    }
  }
}

/** Returns 0 unless a session is reading motion. */
export function getRemainingBowCount(host: WatchHost): number {
  const { bowSession } = host.getState();
  return bowSession && host.isRunning() && host.getView().isMotionNeeded
    ? Math.max(bowSession.target - bowSession.count, 0)
    : 0;
}
