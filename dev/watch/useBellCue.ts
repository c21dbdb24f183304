import { MAX_VOLUME } from "@hapjang/contracts/limits";
import { once, throttle } from "es-toolkit";
import { useEffect } from "react";

import { createSoundEngine } from "../../src/core/audio/soundEngine";
import type { WatchHost } from "./WatchHost";

/** "Bow to the target" can reach hundreds of cues in a second. */
const MIN_BELL_INTERVAL_MS = 250;

/** The watch has its own speaker, so a call on the phone does not silence it. */
const getEngine = once(() =>
  createSoundEngine(new AudioContext(), { seed: 1, volume: MAX_VOLUME }),
);

function playBell() {
  // Releases the nodes of earlier bells.
  getEngine().update();
  getEngine().playChime("bell");
}

/** Sounds each bell cue of `host` through the browser. */
export function useBellCue(host: WatchHost): void {
  useEffect(() => {
    const playThrottledBell = throttle(playBell, MIN_BELL_INTERVAL_MS);
    return host.onFeedback((feedback) => {
      if (feedback === "bellCue") {
        playThrottledBell();
      }
    });
  }, [host]);
}
