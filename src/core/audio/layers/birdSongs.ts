import { range } from "es-toolkit/math";

import type { Random } from "../random";

export interface Syllable {
  /** The pitch at the start, in the middle and at the end. */
  contourHz: readonly [number, number, number];
  durationSec: number;
  /** The silence after the syllable. */
  gapSec: number;
  gain: number;
}

/** A long, level whistle and a quick flourish. */
function composeBushWarblerSong(random: Random): Syllable[] {
  return [
    {
      contourHz: [1450, 1520, 1560],
      durationSec: random.drawUniform(0.7, 1.2),
      gapSec: 0.07,
      gain: 0.55,
    },
    { contourHz: [2300, 2900, 2600], durationSec: 0.09, gapSec: 0.03, gain: 0.8 },
    { contourHz: [4300, 3700, 2500], durationSec: 0.08, gapSec: 0.04, gain: 0.9 },
    {
      contourHz: [3100, 2450, 2300],
      durationSec: random.drawUniform(0.2, 0.3),
      gapSec: 0,
      gain: 1,
    },
  ];
}

/** A high and a low note in alternation. */
function composeTitSong(random: Random): Syllable[] {
  return range(random.drawInteger(3, 5)).flatMap((): Syllable[] => [
    { contourHz: [4700, 5300, 4900], durationSec: 0.08, gapSec: 0.04, gain: 0.5 },
    { contourHz: [3700, 3400, 3350], durationSec: 0.14, gapSec: 0.12, gain: 0.8 },
  ]);
}

/** Slurred notes in a free order. */
function composeThrushSong(random: Random): Syllable[] {
  return range(random.drawInteger(4, 7)).map(() => {
    const centerHz = random.drawLogUniform(1900, 3300);
    return {
      contourHz: [
        centerHz * random.drawLogUniform(0.75, 1.3),
        centerHz,
        centerHz * random.drawLogUniform(0.75, 1.3),
      ],
      durationSec: random.drawLogUniform(0.08, 0.28),
      gapSec: random.drawUniform(0.04, 0.14),
      gain: random.drawUniform(0.5, 1),
    };
  });
}

/** A fast trill that swells and falls in pitch. */
function composeWrenSong(random: Random): Syllable[] {
  const syllableCount = random.drawInteger(9, 13);
  return range(syllableCount).map((index) => {
    const centerHz = 4300 - 60 * index;
    return {
      contourHz: [1.25 * centerHz, centerHz, 0.8 * centerHz],
      durationSec: 0.045,
      gapSec: 0.03,
      gain: 0.25 + 0.5 * Math.sin((Math.PI * index) / syllableCount),
    };
  });
}

/** Returns at most 13 syllables, which keeps a song's envelope within a native parameter queue. */
export function composeBirdSong(random: Random): Syllable[] {
  return random.drawItem([
    composeBushWarblerSong,
    composeTitSong,
    composeThrushSong,
    composeWrenSong,
  ])(random);
}
