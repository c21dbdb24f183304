import { range } from "es-toolkit/math";

import type { Grain } from "../synthesis/clips";
import { createSoundPool, drawGrainGain, startGrainStream } from "../synthesis/grainStream";
import { startNoiseBand } from "../synthesis/noise";
import { synthesizeBubble } from "../synthesis/waveforms";
import type { Voice } from "../Voice";

const BUBBLES_PER_SPLASH = 4;
/** The sounds of one stream never overlap, so a continuous flow needs more than one. */
const SPLASH_STREAM_COUNT = 2;
const SPLASH_GAP_SEC = 0.016;
const GURGLE_GAP_SEC = 0.16;

function createSplash({ context, random }: Voice): Grain[] {
  return range(BUBBLES_PER_SPLASH).map((index) => ({
    samples: synthesizeBubble(context.sampleRate, random, random.drawLogUniform(850, 11_000)),
    gain: drawGrainGain(random, 0.35),
    pan: random.drawUniform(-0.9, 0.9),
    offsetSec: index * random.drawUniform(0.002, 0.014),
  }));
}

/** A large bubble, as where water folds over a stone. */
function createGurgle({ context, random }: Voice): Grain[] {
  return [
    {
      samples: synthesizeBubble(context.sampleRate, random, random.drawLogUniform(400, 1200)),
      gain: random.drawLogUniform(0.05, 0.15),
      pan: random.drawUniform(-0.7, 0.7),
    },
  ];
}

export function startWater(voice: Voice, density: number): void {
  const { random } = voice;
  startNoiseBand(voice, {
    centerHz: 1200,
    q: 0.65,
    gainRange: [0.16, 0.24],
    modulationIntervalSec: 0.4,
  });

  const drawSplash = createSoundPool(voice, {
    createGrains: createSplash,
    size: 90,
    maxUseCount: 40,
  });
  for (let index = 0; index < SPLASH_STREAM_COUNT; index++) {
    startGrainStream(voice, () => ({
      sound: drawSplash(),
      gapSec: random.drawExponential(SPLASH_GAP_SEC / density ** 3),
    }));
  }

  const drawGurgle = createSoundPool(voice, {
    createGrains: createGurgle,
    size: 40,
    maxUseCount: 10,
  });
  startGrainStream(voice, () => ({
    sound: drawGurgle(),
    gapSec: random.drawExponential(GURGLE_GAP_SEC / density ** 2),
  }));
}
