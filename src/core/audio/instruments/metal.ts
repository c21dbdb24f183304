import { createFader } from "../fader";
import { convertDbToGain } from "../levels";
import { createLoop } from "../nodes";
import { createClipFromGrains } from "../synthesis/clips";
import { synthesizeSineLoop } from "../synthesis/waveforms";
import type { Voice } from "../Voice";

/** The amplitude of a mode's second component relative to its first, which sets the beat depth. */
const BEAT_GAIN = 0.35;
const STEREO_SPREAD = 0.3;
const TIME_CONSTANTS_PER_T60 = Math.log(1000);
const INAUDIBLE_GAIN = convertDbToGain(-54);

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

export interface Strike {
  time: number;
  gain: number;
}

interface Performance {
  fundamentalHz: number;
  /** In [−0.7, 0.7], which leaves room for `STEREO_SPREAD`. */
  pan: number;
  /** In ascending time. Each adds four events to a parameter. */
  strikes: Strike[];
}

/** Schedules all strikes on the audio clock, so they sound even if JavaScript stops. */
export function strikeMetal(
  voice: Voice,
  { attackSec, modes }: MetalInstrument,
  { fundamentalHz, pan, strikes }: Performance,
): void {
  const { context } = voice;
  const strikeTimes = strikes.map((strike) => strike.time);
  const startTime = Math.min(...strikeTimes);
  const lastStrikeTime = Math.max(...strikeTimes);

  // A looped wavetable is a block copy, a fraction of the cost of an oscillator and a panner.
  function playComponent(frequencyHz: number, gain: number, t60Sec: number, panOffset: number) {
    const samples = synthesizeSineLoop(context.sampleRate, frequencyHz);
    const source = createLoop(
      context,
      createClipFromGrains(context, [{ samples, gain, pan: pan + panOffset }]),
    );
    const envelope = createFader(context, 0);
    const decaySec = t60Sec / TIME_CONSTANTS_PER_T60;
    for (const strike of strikes) {
      envelope.fadeTo(strike.gain, strike.time, attackSec / 3);
      envelope.fadeTo(0, strike.time + attackSec, decaySec);
    }
    const endTime = lastStrikeTime + decaySec * Math.log(gain / INAUDIBLE_GAIN);
    voice.play({ source, processors: [envelope.node], startTime, endTime });
  }

  modes.forEach(({ ratio, levelDb, t60Sec, beatHz }, index) => {
    const panOffset = index % 2 === 0 ? -STEREO_SPREAD : STEREO_SPREAD;
    const gain = convertDbToGain(levelDb);
    playComponent(fundamentalHz * ratio, gain, t60Sec, panOffset);
    if (beatHz !== undefined) {
      playComponent(fundamentalHz * ratio + beatHz, gain * BEAT_GAIN, t60Sec, -panOffset);
    }
  });
}
