import { setTimeout as sleep } from "node:timers/promises";

import { MAX_VOLUME } from "@hapjang/contracts/limits";
import { range } from "es-toolkit";
import { OfflineAudioContext } from "node-web-audio-api";

import {
  createSoundEngine,
  type SoundEngine,
  UPDATE_INTERVAL_SEC,
} from "../../src/core/audio/soundEngine";
import { SAMPLE_RATE } from "../../src/core/audio/webAudio";

/**
 * node-web-audio-api registers each `suspend` on a worker thread without reporting completion, and
 * rejects one that arrives after `startRendering`.
 */
const SUSPEND_REGISTRATION_DELAY_MS = 400;
const CHANNEL_COUNT = 2;

export function createOfflineContext(durationSec: number, sampleRate = SAMPLE_RATE) {
  return new OfflineAudioContext(CHANNEL_COUNT, Math.round(durationSec * sampleRate), sampleRate);
}

/** Renders `context`, and pauses every `stepSec` of audio time to call `onStep`. */
export async function renderInSteps(
  context: OfflineAudioContext,
  stepSec: number,
  onStep: (elapsedSec: number) => void | Promise<void>,
): Promise<AudioBuffer> {
  const stepCount = Math.floor(context.length / context.sampleRate / stepSec);
  const steps = range(1, stepCount).map(async (index) => {
    await context.suspend(index * stepSec);
    try {
      await onStep(index * stepSec);
    } finally {
      await context.resume();
    }
  });
  await sleep(SUSPEND_REGISTRATION_DELAY_MS);
  const [buffer] = await Promise.all([context.startRendering(), Promise.all(steps)]);
  return buffer;
}

interface EngineRenderOptions {
  durationSec: number;
  seed: number;
  sampleRate?: number;
  /** Defaults to the update interval that the phone uses. */
  stepSec?: number;
  setUp(engine: SoundEngine): void;
  onStep?(engine: SoundEngine, elapsedSec: number): void;
}

/** Renders the engine at full volume. */
export function renderEngine({
  durationSec,
  seed,
  sampleRate,
  stepSec = UPDATE_INTERVAL_SEC,
  setUp,
  onStep,
}: EngineRenderOptions): Promise<AudioBuffer> {
  const context = createOfflineContext(durationSec, sampleRate);
  const engine = createSoundEngine(context, { seed, volume: MAX_VOLUME });
  setUp(engine);
  engine.update();
  return renderInSteps(context, stepSec, (elapsedSec) => {
    onStep?.(engine, elapsedSec);
    engine.update();
  });
}
