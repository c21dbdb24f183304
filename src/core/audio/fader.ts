import { createGain } from "./nodes";
import type { GainNode, SoundContext } from "./webAudio";

/** After this many time constants a fade to 0 is below −60 dB. */
export const FADE_TIME_CONSTANT_COUNT = 7;

export interface Fader {
  node: GainNode;
  /** Approaches `gain` exponentially. Calls must ascend in `startTime`; each queues two events. */
  fadeTo(gain: number, startTime: number, timeConstantSec: number): void;
  /** Steps to the last target. Until then a fade costs one exponential per sample. */
  endFade(time: number): void;
}

export function createFader(context: SoundContext, initialGain: number): Fader {
  const node = createGain(context, initialGain);
  let targetGain = initialGain;
  let getGainAt: (time: number) => number = () => initialGain;

  return {
    node,
    fadeTo(gain, startTime, timeConstantSec) {
      const startGain = getGainAt(startTime);
      // Without this event, node-web-audio-api extrapolates the fade to before `startTime`.
      node.gain.setValueAtTime(startGain, startTime);
      node.gain.setTargetAtTime(gain, startTime, timeConstantSec);
      targetGain = gain;
      getGainAt = (time) =>
        gain + (startGain - gain) * Math.exp((startTime - time) / timeConstantSec);
    },
    endFade(time) {
      node.gain.setValueAtTime(targetGain, time);
      getGainAt = () => targetGain;
    },
  };
}
