import { remove } from "es-toolkit/array";

import type { ChimeKey, LayerKey, LayerSetting } from "../../models/soundMix";
import { playChime } from "./chimes";
import { FADE_TIME_CONSTANT_COUNT } from "./fader";
import { createLayerMixer } from "./layerMixer";
import { convertVolumeToGain, VOLUME_TIME_CONSTANT_SEC } from "./levels";
import { connectLimiter } from "./limiter";
import { createMeditationScheduler, type MeditationPlan } from "./meditationScheduler";
import { createRandom } from "./random";
import { Voice } from "./Voice";
import type { SoundContext, SoundNode } from "./webAudio";

export const UPDATE_INTERVAL_SEC = 0.1;
/** The time after `setVolume(0)` from which the context can be closed without a click. */
export const MUTE_DURATION_SEC = FADE_TIME_CONSTANT_COUNT * VOLUME_TIME_CONSTANT_SEC + 0.1;

const FADE_IN_TIME_CONSTANT_SEC = 0.4;

export interface SoundEngine {
  setLayers(layers: readonly LayerSetting[]): void;
  /** Sets the master volume, 0 to 100. */
  setVolume(volume: number): void;
  /** Plays an accent now, so that a change to it is heard before its next turn. */
  auditionLayer(key: LayerKey): void;
  /** Plays a chime now, and damps the previous one. */
  playChime(key: ChimeKey): void;
  /**
   * Schedules the interval bells, the end chime and the final fade, unless they are already
   * scheduled alike. The last two need no further call of `update`.
   */
  scheduleMeditation(plan: MeditationPlan, remainingSec: number): void;
  /** Schedules upcoming events and releases ended nodes. Call it every `UPDATE_INTERVAL_SEC`. */
  update(): void;
}

export function createSoundEngine(
  context: SoundContext,
  { seed, volume }: { seed: number; volume: number },
): SoundEngine {
  const random = createRandom(seed);
  const voices: Voice[] = [];

  function createVoice(destination: SoundNode, gain: number): Voice {
    const voice = new Voice(context, random, destination, gain);
    voices.push(voice);
    return voice;
  }

  const masterBus = createVoice(connectLimiter(context), convertVolumeToGain(volume));
  const endFadeBus = createVoice(masterBus.output, 1);
  const layerBus = createVoice(endFadeBus.output, 0);
  layerBus.keepOutputActive();
  layerBus.fadeTo(1, FADE_IN_TIME_CONSTANT_SEC);
  const mixer = createLayerMixer(() => createVoice(layerBus.output, 0));
  let chimeVoice: Voice | undefined;
  let masterVolume = volume;

  return {
    setLayers: mixer.setLayers,
    auditionLayer: mixer.auditionLayer,
    scheduleMeditation: createMeditationScheduler(
      () => createVoice(masterBus.output, 1),
      endFadeBus.output.gain,
    ),

    setVolume(newVolume) {
      if (newVolume !== masterVolume) {
        masterVolume = newVolume;
        masterBus.fadeTo(convertVolumeToGain(newVolume), VOLUME_TIME_CONSTANT_SEC);
      }
    },

    playChime(key) {
      chimeVoice?.stop(VOLUME_TIME_CONSTANT_SEC);
      chimeVoice = createVoice(masterBus.output, 1);
      playChime(chimeVoice, key, chimeVoice.startTime);
    },

    update() {
      mixer.startNextLayer();
      const { currentTime } = context;
      voices.forEach((voice) => voice.update(currentTime));
      remove(voices, (voice) => voice.isReleased);
    },
  };
}
