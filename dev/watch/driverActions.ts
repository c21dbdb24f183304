import { round } from "es-toolkit";

import { type BowSessionState, createBowSession } from "../../watch/typescript/bowSession";
import type { MotionSample } from "../../watch/typescript/motion/sample";
import { encodeSnapshot } from "../../watch/typescript/snapshot";
import { type ClipName, generateClip } from "../motion/clips";
import { type CoreDriver, createSequentialId } from "./CoreDriver";

const CLIP_SAMPLE_RATE_HZ = 25;
const CLIP_DECIMAL_COUNT = 3;

/** Rounds `samples` to the precision of a clip file, so that a replay reads the same values. */
export function roundSamples(samples: MotionSample[]): MotionSample[] {
  // Adding 0 converts -0, which a CSV file would not preserve.
  const roundAxis = (value: number) => round(value, CLIP_DECIMAL_COUNT) + 0;
  return samples.map(({ timestampMs, x, y, z }) => ({
    timestampMs,
    x: roundAxis(x),
    y: roundAxis(y),
    z: roundAxis(z),
  }));
}

/** Plays each clip as one batch, in the watch's current orientation. */
export function playClips(driver: CoreDriver, ...names: ClipName[]): void {
  for (const name of names) {
    const { wrist, crownSide } = driver.state.orientation;
    const clip = `${name}-${wrist}-${crownSide}`;
    const samples =
      driver.clips.get(clip) ??
      roundSamples(generateClip(name, { wrist, crownSide, sampleRateHz: CLIP_SAMPLE_RATE_HZ }));
    const startTimestampMs = driver.clock.monotonicMs;
    driver.clips.set(clip, samples);
    driver.advanceClock(samples.at(-1)?.timestampMs ?? 0);
    driver.dispatch({
      type: "clipPlayed",
      clip,
      startIndex: 0,
      endIndex: samples.length,
      startTimestampMs,
    });
  }
}

export function playBows(driver: CoreDriver, bowCount: number): void {
  playClips(driver, ...Array<ClipName>(bowCount).fill("fullBow"));
}

/** Goes from the home screen to a session that has its palm reference. */
export function startCounting(driver: CoreDriver, target = 108): void {
  driver.pressButtons("bow");
  driver.turnCrown(target - driver.state.target);
  driver.pressButtons("start");
  playClips(driver, "joinPalms");
}

/** Goes from the home screen through a whole session and back. */
export function completeBowSession(driver: CoreDriver, bowCount: number): void {
  startCounting(driver);
  playBows(driver, bowCount);
  driver.pressButtons("pause", "finish", "done");
}

/** Goes from the home screen through the hold, then plays `clips` as the three bows. */
export function calibrateWith(driver: CoreDriver, ...clips: ClipName[]): void {
  driver.pressButtons("bow", "calibrate");
  playClips(driver, "joinPalms", "holdPalms", ...clips);
}

export function calibrateLimitedRotation(driver: CoreDriver): void {
  calibrateWith(driver, "limitedRotationBow", "limitedRotationBow", "limitedRotationBow");
}

export function startMeditating(driver: CoreDriver, plannedMin: number): void {
  driver.pressButtons("meditate");
  driver.turnCrown(plannedMin - driver.state.plannedMin);
  driver.pressButtons("start");
}

/** Launches from the snapshot of a session that starts now, just after its last bow. */
export function launchWithSession(driver: CoreDriver, fields: Partial<BowSessionState>): void {
  const bowSession = { ...createBowSession(createSequentialId(0), 3000, driver.clock), ...fields };
  driver.advanceClock(bowSession.lastBowElapsedMs);
  const snapshotText = encodeSnapshot({ ...driver.state, bowSession }, driver.clock);
  driver.dispatch({ type: "launched", snapshotText });
}

/** Relaunches `downtimeMs` later, with the monotonic clock restarted `uptimeMs` ago. */
export function rebootWatch(driver: CoreDriver, downtimeMs: number, uptimeMs: number): void {
  driver.setClock({ epochMs: driver.clock.epochMs + downtimeMs, monotonicMs: uptimeMs });
  driver.dispatch({ type: "relaunched" });
}
