/** Mono waveforms with a peak near 1. Their per-sample loops run in an interpreter on Hermes. */
import { minBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";

import type { Random } from "../random";

/** A decay is cut after this many time constants, at −48 dB. */
const DECAY_TIME_CONSTANT_COUNT = 5.5;
/** The relative pitch rise of a bubble in one decay time constant. */
const BUBBLE_RISE_RANGE = [0.02, 0.13] as const;
const SINE_LOOP_LENGTHS = range(500, 1000);

export function synthesizeWhiteNoise(random: Random, length: number, peak = 1): Float32Array {
  const samples = new Float32Array(length);
  const scale = peak / 2 ** 31;
  // Inline xorshift32: a call into `random` for each sample is five times slower without a JIT.
  let state = random.drawInteger(1, 2 ** 31 - 1);
  for (let index = 0; index < length; index++) {
    /* eslint-disable no-bitwise */
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    /* eslint-enable no-bitwise */
    samples[index] = state * scale;
  }
  return samples;
}

export function synthesizeSineCycles(cycleCount: number, length: number): Float32Array {
  const phaseStep = (2 * Math.PI * cycleCount) / length;
  return new Float32Array(length).map((_, index) => Math.sin(phaseStep * index));
}

/** Returns a whole number of cycles, in the length that comes nearest to `frequencyHz` when looped. */
export function synthesizeSineLoop(sampleRate: number, frequencyHz: number): Float32Array {
  const getCycleCount = (length: number) => Math.round((length * frequencyHz) / sampleRate);
  const getErrorHz = (length: number) =>
    Math.abs((sampleRate * getCycleCount(length)) / length - frequencyHz);
  const length = minBy(SINE_LOOP_LENGTHS, getErrorHz) ?? sampleRate;
  return synthesizeSineCycles(getCycleCount(length), length);
}

interface DampedSine {
  frequencyHz: number;
  /** The time constant of the amplitude. */
  decaySec: number;
  /** The relative frequency increase in each `decaySec`. */
  rise?: number;
}

export function synthesizeDampedSine(
  sampleRate: number,
  { frequencyHz, decaySec, rise = 0 }: DampedSine,
): Float32Array {
  const decayLength = decaySec * sampleRate;
  const length = Math.ceil(DECAY_TIME_CONSTANT_COUNT * decayLength);
  const samples = new Float32Array(length);
  const decayFactor = Math.exp(-1 / decayLength);
  const phaseStep = (2 * Math.PI * frequencyHz) / sampleRate;
  const chirpRate = (phaseStep * rise) / decayLength / 2;
  let amplitude = 1;
  for (let index = 0; index < length; index++) {
    samples[index] = amplitude * Math.sin(index * (phaseStep + index * chirpRate));
    amplitude *= decayFactor;
  }
  return samples;
}

/** An air bubble in water: smaller ones ring higher and shorter, and all rise as they surface. */
export function synthesizeBubble(
  sampleRate: number,
  random: Random,
  frequencyHz: number,
): Float32Array {
  const dampingPerSec = 0.043 * frequencyHz + 0.0014 * frequencyHz ** 1.5;
  return synthesizeDampedSine(sampleRate, {
    frequencyHz,
    decaySec: 1 / dampingPerSec,
    rise: random.drawUniform(...BUBBLE_RISE_RANGE),
  });
}

interface NoiseBurst {
  centerHz: number;
  /** `centerHz` over the bandwidth. */
  q: number;
  /** The time constant of the amplitude. */
  decaySec: number;
}

/** An impact: decaying noise through a two-pole resonator. */
export function synthesizeNoiseBurst(
  sampleRate: number,
  random: Random,
  { centerHz, q, decaySec }: NoiseBurst,
): Float32Array {
  const length = Math.ceil(DECAY_TIME_CONSTANT_COUNT * decaySec * sampleRate);
  const samples = synthesizeWhiteNoise(random, length);
  const decayFactor = Math.exp(-1 / (decaySec * sampleRate));
  const poleAngle = (2 * Math.PI * centerHz) / sampleRate;
  const poleRadius = Math.exp(-poleAngle / (2 * q));
  const feedback1 = 2 * poleRadius * Math.cos(poleAngle);
  const feedback2 = -(poleRadius ** 2);
  // This initial amplitude cancels the resonator's power gain for white noise.
  let amplitude = Math.sqrt(
    ((1 + feedback2) * ((1 - feedback2) ** 2 - feedback1 ** 2)) / (1 - feedback2),
  );
  let delayed1 = 0;
  let delayed2 = 0;
  for (let index = 0; index < length; index++) {
    const filtered = (samples[index] ?? 0) + feedback1 * delayed1 + feedback2 * delayed2;
    delayed2 = delayed1;
    delayed1 = filtered;
    samples[index] = amplitude * filtered;
    amplitude *= decayFactor;
  }
  return samples;
}
