import { clamp } from "es-toolkit/math";

import type { Random } from "../random";
import type { Voice } from "../Voice";
import {
  type ClipSegment,
  createClip,
  type Grain,
  mixGrains,
  playClip,
  type StereoSound,
} from "./clips";

/** A new voice starts with short clips, because its pools are still empty. */
const MIN_CLIP_DURATION_SEC = 0.2;
const MAX_CLIP_DURATION_SEC = 6;

interface SoundPool {
  createGrains(voice: Voice): Grain[];
  size: number;
  /** How often a sound is used before a new one replaces it. Higher values cost less JavaScript. */
  maxUseCount: number;
}

/**
 * Returns a function that draws a sound from a pool. Sounds are synthesized on demand and replaced
 * continually, so none lasts through a meditation.
 */
export function createSoundPool(
  voice: Voice,
  { createGrains, size, maxUseCount }: SoundPool,
): () => StereoSound {
  const entries = new Map<number, { sound: StereoSound; useCount: number }>();
  return () => {
    const index = voice.random.drawInteger(0, size - 1);
    let entry = entries.get(index);
    if (!entry || entry.useCount >= maxUseCount) {
      entry = { sound: mixGrains(voice.context.sampleRate, createGrains(voice)), useCount: 0 };
      entries.set(index, entry);
    }
    entry.useCount += 1;
    return entry.sound;
  };
}

/** Plays drawn segments through one node for at least `minDurationSec`, and returns their duration. */
export function playSegments(
  voice: Voice,
  startTime: number,
  minDurationSec: number,
  drawSegment: (progress: number) => ClipSegment,
): number {
  const segments: ClipSegment[] = [];
  let durationSec = 0;
  while (durationSec < minDurationSec) {
    const segment = drawSegment(durationSec / minDurationSec);
    segments.push(segment);
    durationSec += segment.sound.left.length / voice.context.sampleRate + segment.gapSec;
  }
  playClip(voice, createClip(voice.context, segments), startTime);
  return durationSec;
}

/** Plays drawn segments one after another until the voice stops. */
export function startGrainStream(voice: Voice, drawSegment: () => ClipSegment): void {
  voice.repeat((time) => {
    const minDurationSec = clamp(
      (time - voice.startTime) / 4,
      MIN_CLIP_DURATION_SEC,
      MAX_CLIP_DURATION_SEC,
    );
    return playSegments(voice, time, minDurationSec, drawSegment);
  });
}

/** Returns a gain up to `maxGain`. Most are small, as most events are far from the listener. */
export function drawGrainGain(random: Random, maxGain: number): number {
  return maxGain / Math.sqrt(random.drawUniform(1, 30));
}
