import { Mutex } from "async-mutex";
import { randomInt } from "es-toolkit/math";
import { delay } from "es-toolkit/promise";

import {
  createSoundEngine,
  MUTE_DURATION_SEC,
  type SoundEngine,
  UPDATE_INTERVAL_SEC,
} from "../../../core/audio/soundEngine";
import type {
  AudioOutput,
  PlaybackContext,
  PlaybackNotice,
} from "../../../core/platform/AudioOutput";
import type { ReportError } from "../../../core/platform/ReportError";

export interface EngineHostOptions {
  audioOutput: AudioOutput;
  reportError: ReportError;
}

interface StartRequest {
  notice: PlaybackNotice;
  volume: number;
  /** Awaited once the session is active. It must not reject. */
  prerequisite?: Promise<void>;
  onStarted(engine: SoundEngine): void;
  /** It must call `stop` or `suspend`. */
  onFailed(): void;
}

/**
 * Runs at most one engine on the audio output. Requests take effect in order, and a start that a
 * later request supersedes calls neither of its callbacks.
 */
export function createEngineHost({ audioOutput, reportError }: EngineHostOptions) {
  const mutex = new Mutex();
  let context: PlaybackContext | null = null;
  let engine: SoundEngine | null = null;
  let pendingRequest: StartRequest | null = null;
  let updateTimer: ReturnType<typeof setInterval> | undefined;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  function enqueueTask(task: () => Promise<void>) {
    mutex
      .runExclusive(task)
      .catch((error) => reportError("Releasing the audio output failed", error));
  }

  async function closeContext() {
    const closingContext = context;
    context = null;
    if (closingContext) {
      await delay(MUTE_DURATION_SEC * 1000);
      await closingContext.close();
    }
  }

  /** Fades out and keeps the session, which is needed to learn that an interruption has ended. */
  function suspend() {
    clearInterval(updateTimer);
    clearTimeout(stopTimer);
    engine?.setVolume(0);
    engine = null;
    pendingRequest = null;
    enqueueTask(closeContext);
  }

  function stop() {
    suspend();
    enqueueTask(() => audioOutput.deactivateSession());
  }

  async function openEngine(request: StartRequest) {
    await audioOutput.activateSession(request.notice);
    context = audioOutput.createContext();
    await Promise.all([context.resume(), request.prerequisite]);
    if (request === pendingRequest) {
      engine = createSoundEngine(context, { seed: randomInt(2 ** 31), volume: request.volume });
      updateTimer = setInterval(engine.update, UPDATE_INTERVAL_SEC * 1000);
      request.onStarted(engine);
    }
  }

  function start(request: StartRequest) {
    suspend();
    pendingRequest = request;
    enqueueTask(() =>
      openEngine(request).catch((error) => {
        reportError("Starting the audio output failed", error);
        if (request === pendingRequest) {
          request.onFailed();
        }
      }),
    );
  }

  function stopAfter(delaySec: number) {
    clearTimeout(stopTimer);
    stopTimer = setTimeout(stop, delaySec * 1000);
  }

  return { start, suspend, stop, stopAfter, getEngine: () => engine };
}
