import type { LayerFrequency, LayerKey } from "../../../models/soundMix";
import type { Voice } from "../Voice";
import { playBirds } from "./birds";
import { startCampfire } from "./campfire";
import { startDrone } from "./drone";
import { startInsects } from "./insects";
import { startRain } from "./rain";
import { playBowl, playKnocker, playWindChime } from "./struckAccents";
import { startWater } from "./water";
import { startWaves } from "./waves";
import { startWind } from "./wind";

/** Factors on a layer's event rate. */
const AMBIENT_DENSITIES: Record<LayerFrequency, number> = { rare: 0.6, sometimes: 1, often: 1.5 };
const ACCENT_DENSITIES: Record<LayerFrequency, number> = { rare: 0.4, sometimes: 1, often: 2 };

interface LayerDefinition {
  start(voice: Voice, frequency: LayerFrequency): void;
  /** Plays an accent once. Ambient layers are continuous and have none. */
  playOnce?(voice: Voice, time: number): void;
}

function defineAmbientLayer(start: (voice: Voice, density: number) => void): LayerDefinition {
  return { start: (voice, frequency) => start(voice, AMBIENT_DENSITIES[frequency]) };
}

function defineAccent(
  playOnce: (voice: Voice, time: number) => void,
  meanIntervalSec: number,
): LayerDefinition {
  return {
    playOnce,
    start(voice, frequency) {
      voice.keepOutputActive();
      const intervalSec = meanIntervalSec / ACCENT_DENSITIES[frequency];
      const firstTime = voice.startTime + intervalSec * voice.random.drawUniform(0.15, 0.4);
      voice.repeat((time) => {
        playOnce(voice, time);
        return intervalSec * voice.random.drawUniform(0.6, 1.4);
      }, firstTime);
    },
  };
}

export const LAYER_DEFINITIONS: Record<LayerKey, LayerDefinition> = {
  rain: defineAmbientLayer(startRain),
  water: defineAmbientLayer(startWater),
  wind: defineAmbientLayer(startWind),
  waves: defineAmbientLayer(startWaves),
  insects: defineAmbientLayer(startInsects),
  campfire: defineAmbientLayer(startCampfire),
  drone: defineAmbientLayer(startDrone),
  bowl: defineAccent(playBowl, 60),
  windChime: defineAccent(playWindChime, 40),
  knocker: defineAccent(playKnocker, 55),
  birds: defineAccent(playBirds, 25),
};
