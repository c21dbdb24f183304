import type { Grain } from "../synthesis/clips";
import { createSoundPool, drawGrainGain, startGrainStream } from "../synthesis/grainStream";
import { startNoiseBand } from "../synthesis/noise";
import { synthesizeNoiseBurst } from "../synthesis/waveforms";
import type { Voice } from "../Voice";

/** Wood cracks in runs: most gaps are short, and a few are long pauses. */
const CRACK_GAP_SEC = 0.014;
const PAUSE_SEC = 0.2;
const PAUSE_PROBABILITY = 0.18;
/** The probability that a run starts with a pop. */
const POP_PROBABILITY = 0.15;

function createCrack({ context, random }: Voice): Grain[] {
  const burst = {
    centerHz: random.drawLogUniform(2800, 12_000),
    q: 3,
    decaySec: random.drawLogUniform(0.0003, 0.0018),
  };
  return [
    {
      samples: synthesizeNoiseBurst(context.sampleRate, random, burst),
      gain: drawGrainGain(random, 0.85),
      pan: random.drawUniform(-0.9, 0.9),
    },
  ];
}

/** A pocket of sap bursts: a loud crack and the resonance of the log. */
function createPop({ context, random }: Voice): Grain[] {
  const gain = random.drawLogUniform(0.3, 0.65);
  const pan = random.drawUniform(-0.7, 0.7);
  const crack = { centerHz: random.drawLogUniform(3000, 9000), q: 2, decaySec: 0.003 };
  const resonance = { centerHz: random.drawLogUniform(600, 2600), q: 7, decaySec: 0.008 };
  return [
    { samples: synthesizeNoiseBurst(context.sampleRate, random, crack), gain, pan },
    { samples: synthesizeNoiseBurst(context.sampleRate, random, resonance), gain: 0.4 * gain, pan },
  ];
}

export function startCampfire(voice: Voice, density: number): void {
  const { random } = voice;
  // The flutter of the flames, and the hiss of steam.
  startNoiseBand(voice, {
    centerHz: 310,
    q: 1.2,
    gainRange: [0.08, 0.24],
    modulationIntervalSec: 0.25,
  });
  startNoiseBand(voice, {
    centerHz: 7000,
    q: 1.6,
    gainRange: [0.008, 0.045],
    modulationIntervalSec: 1.2,
  });

  const drawCrack = createSoundPool(voice, {
    createGrains: createCrack,
    size: 200,
    maxUseCount: 8,
  });
  const drawPop = createSoundPool(voice, { createGrains: createPop, size: 20, maxUseCount: 2 });
  let isAfterPause = false;
  startGrainStream(voice, () => {
    const sound =
      isAfterPause && random.drawUniform(0, 1) < POP_PROBABILITY ? drawPop() : drawCrack();
    isAfterPause = random.drawUniform(0, 1) < PAUSE_PROBABILITY;
    return {
      sound,
      gapSec: random.drawExponential(isAfterPause ? PAUSE_SEC / density ** 1.5 : CRACK_GAP_SEC),
    };
  });
}
