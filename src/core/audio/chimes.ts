import { range } from "es-toolkit/math";

import type { ChimeKey, ChimeOption } from "../../models/soundMix";
import { type MetalInstrument, strikeMetal } from "./instruments/metal";
import { BELL, SINGING_BOWL, TINGSHA } from "./instruments/metalInstruments";
import type { Strike } from "./instruments/strikeEnvelope";
import { TONIC_HZ } from "./instruments/tuning";
import { CLAPPER, createWoodClip } from "./instruments/wood";
import { playClip } from "./synthesis/clips";
import type { Voice } from "./Voice";

interface Chime {
  play(voice: Voice, strikes: Strike[]): void;
  gain: number;
  repeatIntervalSec: number;
  /** How long one strike stays audible. */
  durationSec: number;
}

function createMetalPlayer(instrument: MetalInstrument, fundamentalHz: number): Chime["play"] {
  return (voice, strikes) => strikeMetal(voice, instrument, { fundamentalHz, pan: 0, strikes });
}

function playClapper(voice: Voice, strikes: Strike[]): void {
  const clip = createWoodClip(voice, CLAPPER, 0);
  for (const { time, gain } of strikes) {
    playClip(voice, clip, time, gain);
  }
}

const CHIMES: Record<ChimeKey, Chime> = {
  bell: {
    play: createMetalPlayer(BELL, 6 * TONIC_HZ),
    gain: 0.24,
    repeatIntervalSec: 5,
    durationSec: 16,
  },
  clapper: { play: playClapper, gain: 0.75, repeatIntervalSec: 1.4, durationSec: 1 },
  tingsha: {
    play: createMetalPlayer(TINGSHA, 27 * TONIC_HZ),
    gain: 0.19,
    repeatIntervalSec: 4,
    durationSec: 8,
  },
  bowl: {
    play: createMetalPlayer(SINGING_BOWL, 3 * TONIC_HZ),
    gain: 0.26,
    repeatIntervalSec: 7,
    durationSec: 24,
  },
};

export function playChime(
  voice: Voice,
  key: ChimeKey,
  startTime: number,
  { strikeCount = 1, gain = 1 } = {},
): void {
  const chime = CHIMES[key];
  chime.play(
    voice,
    range(strikeCount).map((index) => ({
      time: startTime + index * chime.repeatIntervalSec,
      gain: gain * chime.gain,
    })),
  );
}

/** Returns the time from the first strike until the last is inaudible. */
export function getChimeDurationSec(key: ChimeOption, strikeCount = 1): number {
  if (key === "off") {
    return 0;
  }
  return (strikeCount - 1) * CHIMES[key].repeatIntervalSec + CHIMES[key].durationSec;
}
