import { range } from "es-toolkit/math";

import { createGain, createLoop } from "../nodes";
import type { Range } from "../random";
import { createClip, mixGrains } from "../synthesis/clips";
import { startNoiseBand } from "../synthesis/noise";
import type { Voice } from "../Voice";
import type { SoundBuffer } from "../webAudio";

const SONG_DURATION_RANGE_SEC = [7, 18] as const;
const REST_DURATION_RANGE_SEC = [1, 6] as const;
const LEVEL_DRIFT_INTERVAL_SEC = 0.9;
const CHIRPS_PER_PHRASE = 5;
const SECOND_HARMONIC_GAIN = 0.06;
/** The part of a pulse period in which the wings close and sound. */
const PULSE_DUTY_CYCLE = 0.7;

interface Cricket {
  carrierHz: Range;
  pulsesPerSec: Range;
  pulsesPerChirp: Range;
  /** The silence between two chirps. */
  gapSec: Range;
  pan: Range;
  gain: number;
}

/** From the nearest to the farthest. The last is a tree cricket, which trills. */
const CRICKETS: Cricket[] = [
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

/** One stroke of the wings, whose pitch falls as they slow down. */
function synthesizePulse(sampleRate: number, carrierHz: number, durationSec: number): Float32Array {
  const length = Math.round(durationSec * sampleRate);
  const phaseStep = (2 * Math.PI * carrierHz) / sampleRate;
  return new Float32Array(length).map((_, index) => {
    const progress = index / length;
    const phase = phaseStep * index * (1.02 - 0.02 * progress);
    return (
      Math.sin(Math.PI * progress) ** 2 *
      (Math.sin(phase) + SECOND_HARMONIC_GAIN * Math.sin(2 * phase))
    );
  });
}

/** Creates a few chirps of one individual, uneven in length and spacing. */
function createPhrase({ context, random }: Voice, cricket: Cricket): SoundBuffer {
  const { sampleRate } = context;
  const pulsePeriodSec = 1 / random.drawUniform(...cricket.pulsesPerSec);
  const samples = synthesizePulse(
    sampleRate,
    random.drawUniform(...cricket.carrierHz),
    PULSE_DUTY_CYCLE * pulsePeriodSec,
  );
  const pan = random.drawUniform(...cricket.pan);
  const firstPulse = mixGrains(sampleRate, [{ samples, gain: 0.5, pan }]);
  const laterPulse = mixGrains(sampleRate, [{ samples, gain: 1, pan }]);
  const pulseGapSec = (1 - PULSE_DUTY_CYCLE) * pulsePeriodSec;
  const chirpGapSec = random.drawUniform(...cricket.gapSec);

  const segments = range(CHIRPS_PER_PHRASE).flatMap(() => {
    const pulseCount = random.drawInteger(...cricket.pulsesPerChirp);
    return range(pulseCount).map((index) => ({
      sound: index === 0 ? firstPulse : laterPulse,
      gapSec: (index === pulseCount - 1 ? chirpGapSec : pulseGapSec) * random.drawUniform(0.9, 1.1),
    }));
  });
  return createClip(context, segments);
}

function playSong(voice: Voice, cricket: Cricket, startTime: number, endTime: number): void {
  const { context, random } = voice;
  const envelope = createGain(context, 0);
  envelope.gain.setValueAtTime(0, startTime);
  const lastDriftTime = endTime - LEVEL_DRIFT_INTERVAL_SEC;
  for (
    let time = startTime + LEVEL_DRIFT_INTERVAL_SEC;
    time < lastDriftTime;
    time += LEVEL_DRIFT_INTERVAL_SEC
  ) {
    envelope.gain.linearRampToValueAtTime(cricket.gain * random.drawUniform(0.65, 1), time);
  }
  envelope.gain.linearRampToValueAtTime(0, endTime);
  voice.play({
    source: createLoop(context, createPhrase(voice, cricket)),
    processors: [envelope],
    startTime,
    endTime,
  });
}

export function startInsects(voice: Voice, density: number): void {
  const { random } = voice;
  // Night air.
  startNoiseBand(voice, {
    centerHz: 100,
    q: 0.5,
    gainRange: [0.065, 0.095],
    modulationIntervalSec: 5,
  });

  for (const cricket of CRICKETS) {
    voice.repeat(
      (time) => {
        const durationSec = random.drawUniform(...SONG_DURATION_RANGE_SEC);
        playSong(voice, cricket, time, time + durationSec);
        return durationSec + random.drawUniform(...REST_DURATION_RANGE_SEC) / density ** 3;
      },
      voice.startTime + random.drawUniform(0, 0.6),
    );
  }
}
