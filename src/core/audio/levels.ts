import { MAX_VOLUME } from "@hapjang/contracts/limits";

/** Short enough to follow a slider, and long enough to prevent a click. */
export const VOLUME_TIME_CONSTANT_SEC = 0.04;

/** Loudness grows with amplitude to the power 0.6, so half the volume sounds half as loud. */
const VOLUME_EXPONENT = 1 / 0.6;

export function convertVolumeToGain(volume: number): number {
  return (volume / MAX_VOLUME) ** VOLUME_EXPONENT;
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}
