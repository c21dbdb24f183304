import { TONIC_HZ } from "../instruments/tuning";
import { createLoop } from "../nodes";
import type { Range } from "../random";
import { createClipFromGrains } from "../synthesis/clips";
import { modulateRandomly } from "../synthesis/modulation";
import { synthesizeSineCycles } from "../synthesis/waveforms";
import type { Voice } from "../Voice";
import type { SoundBuffer, SoundContext } from "../webAudio";

/** An octave below the tonic, so that harmonics 2 and 3 are the tonic and its fifth. */
const FUNDAMENTAL_HZ = TONIC_HZ / 2;
const SWELL_INTERVAL_SEC = 9;
const STEREO_SPREAD = 0.7;

/** The tonic and its fifth. Their upper octaves carry the pitch on a phone speaker. */
const TONES: { harmonics: number[]; gainRange: Range }[] = [
  { harmonics: [2, 4, 8], gainRange: [0.06, 0.13] },
  { harmonics: [3, 6, 12], gainRange: [0.015, 0.11] },
];

/** Creates one period of a tone whose harmonics fall by 6 dB per octave. */
function createWavetable(
  context: SoundContext,
  harmonics: number[],
  length: number,
  pan: number,
): SoundBuffer {
  const grains = harmonics.map((harmonic) => ({
    samples: synthesizeSineCycles(harmonic, length),
    gain: 1 / harmonic,
    pan,
  }));
  return createClipFromGrains(context, grains);
}

export function startDrone(voice: Voice, density: number): void {
  const { context } = voice;
  const length = Math.floor(context.sampleRate / FUNDAMENTAL_HZ);
  for (const { harmonics, gainRange } of TONES) {
    const level = context.createGain();
    modulateRandomly(voice, level.gain, gainRange, SWELL_INTERVAL_SEC / density ** 2);
    const left = createWavetable(context, harmonics, length, -STEREO_SPREAD);
    // A period that is one sample longer makes the two sides beat slowly.
    const right = createWavetable(context, harmonics, length + 1, STEREO_SPREAD);
    voice.play({ source: createLoop(context, left), processors: [level] });
    voice.play({ source: createLoop(context, right), processors: [], destination: level });
  }
}
