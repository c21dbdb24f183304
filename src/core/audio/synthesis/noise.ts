import { createBandPass, createGain, createLoop } from "../nodes";
import type { Range } from "../random";
import type { Chain, Voice } from "../Voice";
import { createClip } from "./clips";
import { modulateRandomly } from "./modulation";
import { synthesizeWhiteNoise } from "./waveforms";

/** Coprime, so the product of two loops of these lengths has a period of 65 minutes at 48 kHz. */
const CARRIER_LENGTH = 13_681;
const MODULATOR_LENGTH = 13_799;

interface NoiseChain extends Omit<Chain, "source"> {
  /** A constant gain, which needs no node. Defaults to 1. */
  gain?: number;
}

/** Plays non-repeating stereo white noise, the product of two short loops, through `chain`. */
export function playNoise(voice: Voice, { gain = 1, ...chain }: NoiseChain): void {
  const { context, random } = voice;
  const left = synthesizeWhiteNoise(random, CARRIER_LENGTH, gain);
  // Reversed noise is uncorrelated with the original, and needs no second synthesis.
  const carrier = createClip(context, [
    { sound: { left, right: left.slice().reverse() }, gapSec: 0 },
  ]);
  const modulator = context.createBuffer(1, MODULATOR_LENGTH, context.sampleRate);
  modulator.getChannelData(0).set(synthesizeWhiteNoise(random, MODULATOR_LENGTH));

  const product = createGain(context, 0);
  voice.play({
    ...chain,
    source: createLoop(context, modulator),
    processors: [],
    destination: product.gain,
  });
  voice.play({
    ...chain,
    source: createLoop(context, carrier),
    processors: [product, ...chain.processors],
  });
}

interface NoiseBand {
  centerHz: number;
  q: number;
  gainRange: Range;
  /** The mean time between changes of gain. */
  modulationIntervalSec: number;
}

/** Plays band-passed noise with a fluctuating level until the voice stops. */
export function startNoiseBand(voice: Voice, band: NoiseBand): void {
  const level = voice.context.createGain();
  modulateRandomly(voice, level.gain, band.gainRange, band.modulationIntervalSec);
  playNoise(voice, { processors: [createBandPass(voice.context, band.centerHz, band.q), level] });
}
