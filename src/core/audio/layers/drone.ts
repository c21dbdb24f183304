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

/** The right side's period is one sample longer, which makes the two sides beat slowly. */
const SIDES = [
  { pan: -0.7, extraLength: 0 },
  { pan: 0.7, extraLength: 1 },
];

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
  for (const { pan, extraLength } of SIDES) {
    const length = Math.floor(context.sampleRate / FUNDAMENTAL_HZ) + extraLength;
    for (const { harmonics, gainRange } of TONES) {
      const level = context.createGain();
      modulateRandomly(voice, level.gain, gainRange, SWELL_INTERVAL_SEC / density ** 2);
      voice.play({
        source: createLoop(context, createWavetable(context, harmonics, length, pan)),
        processors: [level],
      });
    }
  }
}
