import { createGain } from "../nodes";
import type { GainNode, SoundContext } from "../webAudio";

/** −66 dB of full scale. */
const INAUDIBLE_GAIN = 0.0005;
/** Ramps of this many time constants follow a decay within 0.6 dB, at no exponential per sample. */
const RAMP_TIME_CONSTANT_COUNT = 0.7;

export interface Strike {
  time: number;
  gain: number;
}

interface EnvelopeShape {
  attackSec: number;
  /** The time constant of the amplitude. */
  decaySec: number;
  /** A factor on the gain of each strike. */
  gain: number;
}

/** `strikes` must ascend in time. Each queues at most 12 events. */
export function createStrikeEnvelope(
  context: SoundContext,
  { attackSec, decaySec, gain }: EnvelopeShape,
  strikes: Strike[],
): { node: GainNode; endTime: number } {
  const node = createGain(context, 0);
  const rampDurationSec = RAMP_TIME_CONSTANT_COUNT * decaySec;
  let value = 0;
  let time = 0;

  strikes.forEach((strike, index) => {
    const peakTime = strike.time + attackSec;
    const nextStrikeTime = strikes[index + 1]?.time ?? Infinity;
    node.gain.setValueAtTime(value, strike.time);
    time = peakTime;
    value = gain * strike.gain;
    node.gain.linearRampToValueAtTime(value, time);

    while (value > 0 && time < nextStrikeTime) {
      time = Math.min(time + rampDurationSec, nextStrikeTime);
      const decayedGain = gain * strike.gain * Math.exp((peakTime - time) / decaySec);
      value = decayedGain > INAUDIBLE_GAIN ? decayedGain : 0;
      node.gain.linearRampToValueAtTime(value, time);
    }
  });
  return { node, endTime: time };
}
