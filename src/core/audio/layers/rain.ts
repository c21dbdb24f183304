import { range } from "es-toolkit/math";

import type { Grain } from "../synthesis/clips";
import { createSoundPool, drawGrainGain, startGrainStream } from "../synthesis/grainStream";
import { startNoiseBand } from "../synthesis/noise";
import { synthesizeBubble, synthesizeNoiseBurst } from "../synthesis/waveforms";
import type { Voice } from "../Voice";

const SMALL_DROP_GAP_SEC = 0.008;
const NEAR_DROP_GAP_SEC = 0.27;
const PUDDLE_PROBABILITY = 0.25;

function createSmallDrops({ context, random }: Voice): Grain[] {
  return range(2).map((index) => ({
    samples: synthesizeNoiseBurst(context.sampleRate, random, {
      centerHz: random.drawLogUniform(900, 9000),
      q: 3,
      decaySec: random.drawLogUniform(0.0004, 0.0014),
    }),
    gain: drawGrainGain(random, 0.6),
    pan: random.drawUniform(-1, 1),
    offsetSec: index * random.drawUniform(0, 0.005),
  }));
}

/** A drop on a leaf or a roof tile, or one into a puddle with the bubble that it traps. */
function createNearDrop({ context, random }: Voice): Grain[] {
  const impact = {
    samples: synthesizeNoiseBurst(context.sampleRate, random, {
      centerHz: random.drawLogUniform(550, 3200),
      q: random.drawUniform(2, 6),
      decaySec: random.drawLogUniform(0.002, 0.006),
    }),
    gain: random.drawLogUniform(0.25, 0.65),
    pan: random.drawUniform(-0.9, 0.9),
  };
  if (random.drawUniform(0, 1) >= PUDDLE_PROBABILITY) {
    return [impact];
  }
  const bubble = {
    samples: synthesizeBubble(context.sampleRate, random, random.drawLogUniform(900, 2800)),
    gain: random.drawLogUniform(0.1, 0.28),
    pan: impact.pan,
    offsetSec: random.drawUniform(0.012, 0.03),
  };
  return [{ ...impact, gain: impact.gain / 3 }, bubble];
}

export function startRain(voice: Voice, density: number): void {
  const { random } = voice;
  const distantGain = 0.29 * Math.sqrt(density);
  startNoiseBand(voice, {
    centerHz: 600,
    q: 0.5,
    gainRange: [0.8 * distantGain, 1.2 * distantGain],
    modulationIntervalSec: 6,
  });

  const drawSmallDrops = createSoundPool(voice, {
    createGrains: createSmallDrops,
    size: 200,
    maxUseCount: 30,
  });
  startGrainStream(voice, () => ({
    sound: drawSmallDrops(),
    gapSec: random.drawExponential(SMALL_DROP_GAP_SEC / density ** 2),
  }));

  const drawNearDrop = createSoundPool(voice, {
    createGrains: createNearDrop,
    size: 40,
    maxUseCount: 4,
  });
  startGrainStream(voice, () => ({
    sound: drawNearDrop(),
    gapSec: random.drawExponential(NEAR_DROP_GAP_SEC / density),
  }));
}
