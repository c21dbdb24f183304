import { createGain } from "./nodes";
import type { SoundContext, SoundNode } from "./webAudio";

const KNEE_AMPLITUDE = 0.7;
const CEILING_AMPLITUDE = 0.95;
/** A wave shaper reads inputs in [−1, 1], so the signal is scaled down by this factor first. */
const MAX_INPUT_AMPLITUDE = 2;
/** Odd, so that the curve has a point at exactly 0. */
const CURVE_LENGTH = 513;

function limitSample(sample: number): number {
  const excess = Math.abs(sample) - KNEE_AMPLITUDE;
  if (excess <= 0) {
    return sample;
  }
  const kneeRange = CEILING_AMPLITUDE - KNEE_AMPLITUDE;
  return Math.sign(sample) * (KNEE_AMPLITUDE + kneeRange * Math.tanh(excess / kneeRange));
}

/** Connects a soft limiter to the context's destination and returns its input. */
export function connectLimiter(context: SoundContext): SoundNode {
  const input = createGain(context, 1 / MAX_INPUT_AMPLITUDE);
  const shaper = context.createWaveShaper();
  shaper.curve = Float32Array.from({ length: CURVE_LENGTH }, (_, index) =>
    limitSample(MAX_INPUT_AMPLITUDE * ((2 * index) / (CURVE_LENGTH - 1) - 1)),
  );
  input.connect(shaper);
  shaper.connect(context.destination);
  return input;
}
