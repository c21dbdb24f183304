import { sumBy } from "es-toolkit/math";

import { createFader, FADE_TIME_CONSTANT_COUNT } from "../fader";
import { createGain, createLoop } from "../nodes";
import { createClipFromGrains } from "../synthesis/clips";
import type { Voice } from "../Voice";
import { RENDER_QUANTUM_LENGTH } from "../webAudio";
import { composeBirdSong, type Syllable } from "./birdSongs";

const MAX_RELEASE_TIME_CONSTANT_SEC = 0.04;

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
  const oscillator = context.createOscillator();
  const envelope = createFader(context, 0);
  let time = startTime;
  for (const { contourHz, durationSec, gapSec, gain } of song) {
    const [startHz, middleHz, endHz] = contourHz;
    oscillator.frequency.setValueAtTime(startHz * bird.pitchFactor, time);
    oscillator.frequency.linearRampToValueAtTime(
      middleHz * bird.pitchFactor,
      time + 0.4 * durationSec,
    );
    oscillator.frequency.linearRampToValueAtTime(endHz * bird.pitchFactor, time + durationSec);
    envelope.fadeTo(gain, time, durationSec / 4);
    envelope.fadeTo(
      0,
      time + 0.8 * durationSec,
      Math.min(durationSec / 6, MAX_RELEASE_TIME_CONSTANT_SEC),
    );
    time += durationSec + gapSec;
  }
  const endTime = time + FADE_TIME_CONSTANT_COUNT * MAX_RELEASE_TIME_CONSTANT_SEC;
  envelope.endFade(endTime);

  // The oscillator multiplies a panned constant, which costs a third as much as a panner.
  const samples = new Float32Array(RENDER_QUANTUM_LENGTH).fill(1);
  const constant = createClipFromGrains(context, [{ samples, gain: bird.gain, pan: bird.pan }]);
  const product = createGain(context, 0);
  voice.play({ source: oscillator, processors: [], destination: product.gain, startTime, endTime });
  voice.play({
    source: createLoop(context, constant),
    processors: [product, envelope.node],
    startTime,
    endTime,
  });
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
      gain: random.drawUniform(0.12, 0.2) / (1 + index),
      pan: random.drawUniform(-0.8, 0.8),
    };
    voice.schedule(songTime, (time) => playSongWithEchoes(voice, song, bird, time));
    songTime += getSongDurationSec(song) + random.drawUniform(0.3, 1.8);
  }
}
