import { range } from "es-toolkit/math";

import { createBandPass } from "../nodes";
import { type ClipSegment, createClip, mixGrains, playClip } from "../synthesis/clips";
import { playNoise } from "../synthesis/noise";
import type { Voice } from "../Voice";
import { type Cricket, CRICKETS } from "./crickets";

const SONG_DURATION_RANGE_SEC = [5, 15] as const;
const REST_DURATION_RANGE_SEC = [1, 6] as const;
const CHIRPS_PER_CLIP = 8;
/** A factor on each gap, which keeps the rhythm uneven. */
const GAP_FACTOR_RANGE = [0.85, 1.15] as const;
const SECOND_HARMONIC_GAIN = 0.06;
/** The part of a pulse period in which the wings close and sound. */
const PULSE_DUTY_CYCLE = 0.7;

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

/** Returns a function that composes a new chirp in the pitch, pace and position of one song. */
function createChirpGenerator({ context, random }: Voice, cricket: Cricket): () => ClipSegment[] {
  const { sampleRate } = context;
  const pulsePeriodSec = 1 / random.drawUniform(...cricket.pulsesPerSec);
  const pulseGapSec = (1 - PULSE_DUTY_CYCLE) * pulsePeriodSec;
  const chirpGapSec = random.drawUniform(...cricket.gapSec);
  const samples = synthesizePulse(
    sampleRate,
    random.drawUniform(...cricket.carrierHz),
    PULSE_DUTY_CYCLE * pulsePeriodSec,
  );
  const pan = random.drawUniform(...cricket.pan);
  const createPulse = (gain: number) =>
    mixGrains(sampleRate, [{ samples, gain: gain * cricket.gain, pan }]);
  const firstPulse = createPulse(0.4);
  const laterPulses = [createPulse(0.7), createPulse(0.8), createPulse(0.95)] as const;

  return () => {
    const pulseCount = random.drawInteger(...cricket.pulsesPerChirp);
    return range(pulseCount).map((index) => ({
      sound: index === 0 ? firstPulse : random.drawItem(laterPulses),
      gapSec:
        (index === pulseCount - 1 ? chirpGapSec : pulseGapSec) *
        random.drawUniform(...GAP_FACTOR_RANGE),
    }));
  };
}

/** Alternates songs and rests until the voice stops. */
function startCricket(voice: Voice, cricket: Cricket, density: number): void {
  const { context, random } = voice;

  function playChirps(generateChirp: () => ClipSegment[], time: number, songEndTime: number) {
    const clip = createClip(context, range(CHIRPS_PER_CLIP).flatMap(generateChirp));
    playClip(voice, clip, time);
    const clipEndTime = time + clip.duration;
    if (clipEndTime < songEndTime) {
      voice.schedule(clipEndTime, (nextTime) => playChirps(generateChirp, nextTime, songEndTime));
    } else {
      const restSec = random.drawUniform(...REST_DURATION_RANGE_SEC) / density ** 3;
      voice.schedule(clipEndTime + restSec, playSong);
    }
  }

  function playSong(time: number) {
    const endTime = time + random.drawUniform(...SONG_DURATION_RANGE_SEC);
    playChirps(createChirpGenerator(voice, cricket), time, endTime);
  }

  voice.schedule(voice.startTime + random.drawUniform(0, 0.6), playSong);
}

export function startInsects(voice: Voice, density: number): void {
  // Night air.
  playNoise(voice, { gain: 0.08, processors: [createBandPass(voice.context, 100, 0.5)] });
  CRICKETS.forEach((cricket) => startCricket(voice, cricket, density));
}
