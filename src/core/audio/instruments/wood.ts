import { createClipFromGrains, type Grain } from "../synthesis/clips";
import { synthesizeDampedSine, synthesizeNoiseBurst } from "../synthesis/waveforms";
import type { Voice } from "../Voice";
import type { SoundBuffer } from "../webAudio";

const REVERBERATION_DELAY_SEC = 0.014;
const REVERBERATION_DECAY_SEC = 0.06;

interface WoodInstrument {
  /** The first mode is the strongest, and the one that reverberates. */
  modes: [Mode, ...Mode[]];
  /** The noise of the contact itself. */
  impact: { centerHz: number; q: number; decaySec: number; gain: number };
  reverberation: { q: number; gain: number };
}

interface Mode {
  frequencyHz: number;
  decaySec: number;
  gain: number;
}

/** Moktak: a hollow block with one dominant cavity resonance. */
export const KNOCKER: WoodInstrument = {
  modes: [
    { frequencyHz: 463, decaySec: 0.024, gain: 1 },
    { frequencyHz: 1330, decaySec: 0.013, gain: 0.26 },
    { frequencyHz: 2400, decaySec: 0.005, gain: 0.16 },
  ],
  impact: { centerHz: 2600, q: 1, decaySec: 0.0015, gain: 0.4 },
  reverberation: { q: 9, gain: 0.14 },
};

/** Jukbi: a split bamboo stick whose halves slap together. */
export const CLAPPER: WoodInstrument = {
  modes: [
    { frequencyHz: 1480, decaySec: 0.008, gain: 0.42 },
    { frequencyHz: 820, decaySec: 0.011, gain: 0.3 },
    { frequencyHz: 2750, decaySec: 0.005, gain: 0.26 },
  ],
  impact: { centerHz: 3000, q: 1.2, decaySec: 0.006, gain: 0.5 },
  reverberation: { q: 1.2, gain: 0.08 },
};

/** Synthesizes one strike, with a different room response in each channel. */
export function createWoodClip(
  { context, random }: Voice,
  instrument: WoodInstrument,
  pan: number,
): SoundBuffer {
  const { sampleRate } = context;
  const { modes, impact, reverberation } = instrument;
  const createReverberation = (side: number): Grain => ({
    samples: synthesizeNoiseBurst(sampleRate, random, {
      centerHz: modes[0].frequencyHz,
      q: reverberation.q,
      decaySec: REVERBERATION_DECAY_SEC,
    }),
    gain: reverberation.gain,
    pan: side,
    offsetSec: REVERBERATION_DELAY_SEC,
  });

  return createClipFromGrains(context, [
    ...modes.map((mode) => ({
      samples: synthesizeDampedSine(sampleRate, mode),
      gain: mode.gain,
      pan,
    })),
    { samples: synthesizeNoiseBurst(sampleRate, random, impact), gain: impact.gain, pan },
    createReverberation(-1),
    createReverberation(1),
  ]);
}
