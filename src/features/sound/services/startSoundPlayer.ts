import type { i18n as I18n } from "i18next";

import { getChimeDurationSec } from "../../../core/audio/chimes";
import { END_FADE_DURATION_SEC } from "../../../core/audio/meditationScheduler";
import type { SoundEngine } from "../../../core/audio/soundEngine";
import { combineSubscriptions } from "../../../core/emitter";
import { createObservable, type Observable } from "../../../core/observable";
import type { AudioOutputEvent } from "../../../core/platform/AudioOutput";
import type { Clock } from "../../../core/platform/Clock";
import type { ChimeKey, LayerKey } from "../../../models/soundMix";
import { createEngineHost, type EngineHostOptions } from "./createEngineHost";
import type { MixStore } from "./createMixStore";
import { getSelectedMix } from "./mixLibrary";
import {
  getRemainingSec,
  isSoundOn,
  type Meditation,
  type PlayerState,
  type PlayerStatus,
  type SilentStatus,
} from "./playerState";

const PREVIEW_VOLUME = 80;

export interface SoundPlayerOptions extends EngineHostOptions {
  mixStore: MixStore;
  clock: Clock;
  i18n: I18n;
  isForeground: Observable<boolean>;
}

/** Plays the selected mix and follows changes to it. It needs no mounted screen. */
export interface SoundPlayer extends Observable<PlayerState> {
  play(): void;
  pause(): void;
  auditionLayer(key: LayerKey): void;
  auditionChime(key: ChimeKey): void;
  /** Plays the start chime and `meditation` in place of the current sound. */
  startMeditation(meditation: Meditation): void;
  /**
   * Adopts a `meditation` in progress, with no start chime. On a silent phone it plays only if
   * `wasPlaying`, and only once the app is in the foreground.
   */
  joinMeditation(meditation: Meditation, options: { wasPlaying: boolean }): void;
  /** Applies a new volume or deadline. */
  updateMeditation(meditation: Meditation): void;
  /** Moves the end chime back to the deadline if the audio clock has stalled. */
  correctDrift(): void;
  /** The end chime of a completed meditation is left to ring out. */
  endMeditation(options: { isCompleted: boolean }): void;
  stop(): void;
}

export function startSoundPlayer(options: SoundPlayerOptions): SoundPlayer {
  const { mixStore, clock, i18n, reportError } = options;
  const host = createEngineHost(options);
  const { getState, setState, subscribe } = createObservable<PlayerState>({
    status: "stopped",
    meditation: null,
  });
  const setStatus = (status: PlayerStatus) => setState({ ...getState(), status });
  const getMix = () => getSelectedMix(mixStore.getState());

  function syncEngine() {
    const { status, meditation } = getState();
    const engine = host.getEngine();
    if (!engine || status !== "playing") {
      return;
    }
    const { layers, endChime, endRepeats, bellIntervalMin } = getMix();
    if (meditation) {
      engine.setVolume(meditation.volume);
      engine.scheduleMeditation(
        { plannedMin: meditation.plannedMin, endChime, endRepeats, bellIntervalMin },
        getRemainingSec(meditation, clock),
      );
    }
    engine.setLayers(layers);
  }

  function startEngine(
    onStarted: (engine: SoundEngine) => void,
    failureStatus: SilentStatus = "failed",
  ) {
    const { meditation } = getState();
    host.start({
      notice: {
        channelName: i18n.t("sound.notification.channel"),
        title: i18n.t(meditation ? "sound.notification.meditating" : "sound.notification.preview"),
      },
      volume: meditation?.volume ?? PREVIEW_VOLUME,
      // The default mix plays if this fails, which is better than a meditation with no end chime.
      prerequisite: mixStore
        .load()
        .catch((error) => reportError("Loading the mixes failed", error)),
      onStarted,
      onFailed: () => silence(failureStatus),
    });
  }

  function playMix(
    meditation: Meditation | null,
    {
      hasStartChime,
      failureStatus,
    }: { hasStartChime?: boolean; failureStatus?: SilentStatus } = {},
  ) {
    setState({ status: "starting", meditation });
    startEngine((engine) => {
      setStatus("playing");
      syncEngine();
      const { startChime } = getMix();
      if (hasStartChime && startChime !== "off") {
        engine.playChime(startChime);
      }
    }, failureStatus);
  }

  function joinMeditation(meditation: Meditation, { wasPlaying }: { wasPlaying: boolean }) {
    if (isSoundOn(getState().status) || (wasPlaying && options.isForeground.getState())) {
      playMix(meditation);
    } else {
      setState({ status: wasPlaying ? "failed" : "stopped", meditation });
    }
  }

  function silence(status: SilentStatus) {
    setStatus(status);
    if (status === "interrupted") {
      host.suspend();
    } else {
      host.stop();
    }
  }

  function auditionChime(key: ChimeKey) {
    const { status } = getState();
    const engine = host.getEngine();
    if (engine) {
      engine.playChime(key);
      if (status !== "playing") {
        host.stopAfter(getChimeDurationSec(key));
      }
    } else if (status !== "starting" && status !== "interrupted") {
      startEngine(() => auditionChime(key));
    }
  }

  function endMeditation({ isCompleted }: { isCompleted: boolean }) {
    const isRinging = isCompleted && getState().status === "playing";
    setState({ status: "stopped", meditation: null });
    if (isRinging) {
      const { endChime, endRepeats } = getMix();
      host.stopAfter(Math.max(END_FADE_DURATION_SEC, getChimeDurationSec(endChime, endRepeats)));
    } else {
      host.stop();
    }
  }

  function handleOutputEvent(event: AudioOutputEvent) {
    const { status, meditation } = getState();
    const isMeditationSound =
      meditation !== null && (isSoundOn(status) || status === "interrupted");
    if (event === "interruptionEnded") {
      if (status === "interrupted") {
        playMix(meditation);
      }
    } else if (!isMeditationSound || event === "focusLost") {
      silence("stopped");
    } else {
      silence(event === "interruptionBegan" ? "interrupted" : "headphonesRemoved");
    }
  }

  function handleForegroundChange(isForeground: boolean) {
    const { status, meditation } = getState();
    // A suspended app can resume after the deadline, before its timers have ended the meditation.
    const isMeditating = meditation !== null && getRemainingSec(meditation, clock) > 0;
    if (isForeground && isMeditating && status === "failed") {
      playMix(meditation);
    } else if (!isForeground && !meditation && isSoundOn(status)) {
      silence("stopped");
    }
  }

  return {
    getState,
    subscribe,
    play() {
      const { status, meditation } = getState();
      // A start that fails during a call must not cancel the return of the sound after the call.
      playMix(meditation, { failureStatus: status === "interrupted" ? status : "failed" });
    },
    pause: () => silence("stopped"),
    auditionLayer: (key) => host.getEngine()?.auditionLayer(key),
    auditionChime,
    startMeditation: (meditation) => playMix(meditation, { hasStartChime: true }),
    joinMeditation,
    updateMeditation(meditation) {
      setState({ ...getState(), meditation });
      syncEngine();
    },
    correctDrift: syncEngine,
    endMeditation,
    stop: combineSubscriptions(
      mixStore.subscribe(syncEngine),
      options.audioOutput.onEvent(handleOutputEvent),
      options.isForeground.subscribe(handleForegroundChange),
      host.stop,
    ),
  };
}
