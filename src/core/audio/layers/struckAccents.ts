import { range } from "es-toolkit/math";

import { strikeMetal } from "../instruments/metal";
import { SINGING_BOWL, WIND_CHIME_TUBE } from "../instruments/metalInstruments";
import { TONIC_HZ } from "../instruments/tuning";
import { createWoodClip, KNOCKER } from "../instruments/wood";
import { playClip } from "../synthesis/clips";
import type { Voice } from "../Voice";

/** Excludes 3, the pitch of the bowl chime, so that an accent is not mistaken for the end. */
const BOWL_RATIOS = [1.5, 2, 2.25, 4] as const;
/** A major pentatonic scale. */
const WIND_CHIME_RATIOS = [20, 16, 24, 18, 80 / 3];
const KNOCKER_GAIN = 0.45;

/** Even strokes, or the roll of a Korean temple, which speeds up as it dies away. */
const KNOCKER_PATTERNS = [
  { strikeCount: 3, firstIntervalSec: 1.1, intervalFactor: 1, gainFactor: 0.95 },
  { strikeCount: 6, firstIntervalSec: 0.75, intervalFactor: 1, gainFactor: 0.95 },
  { strikeCount: 15, firstIntervalSec: 0.8, intervalFactor: 0.81, gainFactor: 0.87 },
] as const;

export function playBowl(voice: Voice, time: number): void {
  const { random } = voice;
  strikeMetal(voice, SINGING_BOWL, {
    fundamentalHz: TONIC_HZ * random.drawItem(BOWL_RATIOS),
    pan: random.drawUniform(-0.3, 0.3),
    strikes: [{ time, gain: random.drawUniform(0.11, 0.16) }],
  });
}

/** One gust, in which the clapper hits each tube a few times, ever more softly. */
export function playWindChime(voice: Voice, startTime: number): void {
  const { random } = voice;
  const firstTubeIndex = random.drawInteger(0, WIND_CHIME_RATIOS.length - 1);
  const centerPan = random.drawUniform(-0.4, 0.4);

  WIND_CHIME_RATIOS.forEach((ratio, tubeIndex) => {
    const delaySec = tubeIndex === firstTubeIndex ? 0 : random.drawUniform(0.1, 2);
    const swingPeriodSec = random.drawUniform(0.7, 1.7);
    voice.schedule(startTime + delaySec, (time) =>
      strikeMetal(voice, WIND_CHIME_TUBE, {
        fundamentalHz: TONIC_HZ * ratio,
        pan: centerPan + random.drawUniform(-0.25, 0.25),
        strikes: range(random.drawInteger(1, 3)).map((index) => ({
          time: time + index * swingPeriodSec,
          gain: random.drawLogUniform(0.05, 0.12) * 0.65 ** index,
        })),
      }),
    );
  });
}

export function playKnocker(voice: Voice, startTime: number): void {
  const { random } = voice;
  const pattern = random.drawItem(KNOCKER_PATTERNS);
  const clip = createWoodClip(voice, KNOCKER, random.drawUniform(-0.5, 0.5));
  let strikeTime = startTime;
  for (let index = 0; index < pattern.strikeCount; index++) {
    const gain = KNOCKER_GAIN * pattern.gainFactor ** index * random.drawUniform(0.85, 1);
    voice.schedule(strikeTime, (time) => playClip(voice, clip, time, gain));
    strikeTime +=
      pattern.firstIntervalSec * pattern.intervalFactor ** index * random.drawUniform(0.97, 1.03);
  }
}
