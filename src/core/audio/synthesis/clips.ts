import { sumBy } from "es-toolkit/math";

import { createGain } from "../nodes";
import type { Voice } from "../Voice";
import type { SoundBuffer, SoundContext } from "../webAudio";

/** One short mono event, such as a drop or a bubble. */
export interface Grain {
  samples: Float32Array;
  gain: number;
  /** From −1 (left) to 1 (right). */
  pan: number;
  offsetSec?: number;
}

export interface StereoSound {
  left: Float32Array;
  right: Float32Array;
}

export interface ClipSegment {
  sound: StereoSound;
  /** The silence after the sound. */
  gapSec: number;
}

export function mixGrains(sampleRate: number, grains: Grain[]): StereoSound {
  const getStartIndex = ({ offsetSec = 0 }: Grain) => Math.round(offsetSec * sampleRate);
  const length = Math.max(...grains.map((grain) => getStartIndex(grain) + grain.samples.length));
  const left = new Float32Array(length);
  const right = new Float32Array(length);

  for (const grain of grains) {
    const { samples, gain, pan } = grain;
    const leftGain = gain * Math.cos(((pan + 1) * Math.PI) / 4);
    const rightGain = gain * Math.sin(((pan + 1) * Math.PI) / 4);
    const sampleCount = samples.length;
    for (let index = 0, mixIndex = getStartIndex(grain); index < sampleCount; index++, mixIndex++) {
      const sample = samples[index] ?? 0;
      left[mixIndex] = (left[mixIndex] ?? 0) + sample * leftGain;
      right[mixIndex] = (right[mixIndex] ?? 0) + sample * rightGain;
    }
  }
  return { left, right };
}

/** Concatenates `segments` with block copies, which cost no JavaScript per sample. */
export function createClip(context: SoundContext, segments: ClipSegment[]): SoundBuffer {
  const { sampleRate } = context;
  const getLength = ({ sound, gapSec }: ClipSegment) =>
    sound.left.length + Math.round(gapSec * sampleRate);
  const clip = context.createBuffer(2, sumBy(segments, getLength), sampleRate);
  const left = clip.getChannelData(0);
  const right = clip.getChannelData(1);
  let startIndex = 0;
  for (const segment of segments) {
    left.set(segment.sound.left, startIndex);
    right.set(segment.sound.right, startIndex);
    startIndex += getLength(segment);
  }
  return clip;
}

export function createClipFromGrains(context: SoundContext, grains: Grain[]): SoundBuffer {
  return createClip(context, [{ sound: mixGrains(context.sampleRate, grains), gapSec: 0 }]);
}

export function playClip(voice: Voice, clip: SoundBuffer, startTime: number, gain?: number): void {
  const source = voice.context.createBufferSource();
  source.buffer = clip;
  voice.play({
    source,
    processors: gain === undefined ? [] : [createGain(voice.context, gain)],
    startTime,
    endTime: startTime + clip.duration,
  });
}
