import { convertDbToGain } from "../levels";
import { createLoop } from "../nodes";
import { createClipFromGrains } from "../synthesis/clips";
import { synthesizeSineLoop } from "../synthesis/waveforms";
import type { Voice } from "../Voice";
import type { SoundContext } from "../webAudio";
import { createStrikeEnvelope, type Strike } from "./strikeEnvelope";

/** The amplitude of a mode's second component relative to its first, which sets the beat depth. */
const BEAT_GAIN = 0.35;
const STEREO_SPREAD = 0.3;
const TIME_CONSTANTS_PER_T60 = Math.log(1000);

interface Mode {
  /** The frequency over the fundamental. */
  ratio: number;
  levelDb: number;
  /** The time to decay by 60 dB. */
  t60Sec: number;
  /** An asymmetric body splits a mode into two components this far apart, which beat. */
  beatHz?: number;
}

export interface MetalInstrument {
  attackSec: number;
  modes: Mode[];
}

interface StrikeOptions {
  fundamentalHz: number;
  /** In [−0.7, 0.7], which leaves room for `STEREO_SPREAD`. */
  pan: number;
  /** In ascending time. */
  strikes: Strike[];
}

/** A looped wavetable is a block copy, a fraction of the cost of an oscillator and a panner. */
function createSine(context: SoundContext, frequencyHz: number, gain: number, pan: number) {
  const samples = synthesizeSineLoop(context.sampleRate, frequencyHz);
  return createLoop(context, createClipFromGrains(context, [{ samples, gain, pan }]));
}

/** Schedules all strikes on the audio clock, so they sound even if JavaScript stops. */
export function strikeMetal(
  voice: Voice,
  { attackSec, modes }: MetalInstrument,
  { fundamentalHz, pan, strikes }: StrikeOptions,
): void {
  const { context } = voice;
  const startTime = Math.min(...strikes.map((strike) => strike.time));

  modes.forEach(({ ratio, levelDb, t60Sec, beatHz }, index) => {
    const frequencyHz = fundamentalHz * ratio;
    const gain = convertDbToGain(levelDb);
    const panOffset = index % 2 === 0 ? -STEREO_SPREAD : STEREO_SPREAD;
    const decaySec = t60Sec / TIME_CONSTANTS_PER_T60;
    const envelope = createStrikeEnvelope(context, { attackSec, decaySec, gain }, strikes);
    const { endTime } = envelope;

    voice.play({
      source: createSine(context, frequencyHz, gain, pan + panOffset),
      processors: [envelope.node],
      startTime,
      endTime,
    });
    if (beatHz !== undefined) {
      voice.play({
        source: createSine(context, frequencyHz + beatHz, gain * BEAT_GAIN, pan - panOffset),
        processors: [],
        destination: envelope.node,
        startTime,
        endTime,
      });
    }
  });
}
