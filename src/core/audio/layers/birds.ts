import { sumBy } from "es-toolkit/math";

import { createFader } from "../fader";
import { createPanner, createStereoSilence } from "../nodes";
import type { Voice } from "../Voice";
import { composeBirdSong, type Syllable } from "./birdSongs";

/** The direct sound, then its echoes from alternating sides of the valley. */
const REFLECTIONS = [
  { delaySec: 0, gain: 1, side: 1 },
  { delaySec: 0.09, gain: 0.18, side: -1 },
  { delaySec: 0.23, gain: 0.07, side: 1 },
];

interface Bird {
  pitchFactor: number;
  gain: number;
  pan: number;
}

function getSongDurationSec(song: Syllable[]): number {
  return sumBy(song, (syllable) => syllable.durationSec + syllable.gapSec);
}

function playSong(voice: Voice, song: Syllable[], bird: Bird, startTime: number): void {
  const { context } = voice;
  const source = context.createOscillator();
  const envelope = createFader(context, 0);
  let time = startTime;
  for (const { contourHz, durationSec, gapSec, gain } of song) {
    const [startHz, middleHz, endHz] = contourHz;
    source.frequency.setValueAtTime(startHz * bird.pitchFactor, time);
    source.frequency.exponentialRampToValueAtTime(
      middleHz * bird.pitchFactor,
      time + 0.4 * durationSec,
    );
    source.frequency.exponentialRampToValueAtTime(endHz * bird.pitchFactor, time + durationSec);
    envelope.fadeTo(gain * bird.gain, time, durationSec / 4);
    envelope.fadeTo(0, time + 0.8 * durationSec, Math.min(durationSec / 6, 0.04));
    time += durationSec + gapSec;
  }
  const endTime = time + 0.5;
  const panner = createPanner(context, bird.pan);
  // An oscillator is stereo natively and mono elsewhere. With a stereo input, all pan by one law.
  voice.play({ source: createStereoSilence(context), processors: [panner], startTime, endTime });
  voice.play({ source, processors: [envelope.node], destination: panner, startTime, endTime });
}

function playSongWithEchoes(voice: Voice, song: Syllable[], bird: Bird, time: number): void {
  for (const { delaySec, gain, side } of REFLECTIONS) {
    playSong(
      voice,
      song,
      { ...bird, gain: bird.gain * gain, pan: bird.pan * side },
      time + delaySec,
    );
  }
}

/** One bird sings, and up to two more answer from farther away. */
export function playBirds(voice: Voice, startTime: number): void {
  const { random } = voice;
  const birdCount = random.drawInteger(1, 3);
  let songTime = startTime;
  for (let index = 0; index < birdCount; index++) {
    const song = composeBirdSong(random);
    const bird = {
      pitchFactor: random.drawLogUniform(0.9, 1.12),
      gain: random.drawUniform(0.07, 0.12) / (1 + index),
      pan: random.drawUniform(-0.8, 0.8),
    };
    voice.schedule(songTime, (time) => playSongWithEchoes(voice, song, bird, time));
    songTime += getSongDurationSec(song) + random.drawUniform(0.3, 1.8);
  }
}
