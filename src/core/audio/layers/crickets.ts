import type { Range } from "../random";

export interface Cricket {
  carrierHz: Range;
  pulsesPerSec: Range;
  pulsesPerChirp: Range;
  /** The silence between two chirps. */
  gapSec: Range;
  pan: Range;
  gain: number;
}

/** From the nearest to the farthest. The last is a tree cricket, which trills. */
export const CRICKETS: Cricket[] = [
  {
    carrierHz: [3500, 3900],
    pulsesPerSec: [30, 37],
    pulsesPerChirp: [3, 5],
    gapSec: [0.3, 0.5],
    pan: [-0.6, -0.1],
    gain: 0.17,
  },
  {
    carrierHz: [4100, 4600],
    pulsesPerSec: [26, 33],
    pulsesPerChirp: [3, 4],
    gapSec: [0.35, 0.7],
    pan: [0.2, 0.7],
    gain: 0.1,
  },
  {
    carrierHz: [4600, 5200],
    pulsesPerSec: [40, 50],
    pulsesPerChirp: [4, 7],
    gapSec: [0.2, 0.35],
    pan: [-0.9, 0.9],
    gain: 0.032,
  },
  {
    carrierHz: [2400, 2700],
    pulsesPerSec: [42, 52],
    pulsesPerChirp: [25, 50],
    gapSec: [0.2, 0.6],
    pan: [-0.8, 0.8],
    gain: 0.014,
  },
];
