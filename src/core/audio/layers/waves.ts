import { createBandPass, createGain, createLowPass, createPanner } from "../nodes";
import type { Grain } from "../synthesis/clips";
import { createSoundPool, drawGrainGain, playSegments } from "../synthesis/grainStream";
import { playNoise } from "../synthesis/noise";
import { synthesizeBubble } from "../synthesis/waveforms";
import type { Voice } from "../Voice";

const WAVE_INTERVAL_SEC = 8;
/** A crest collapses in several surges, not at once. */
const SURGE_COUNT = 6;
const FOAM_GAP_SEC = 0.002;

interface Wave {
  startTime: number;
  breakTime: number;
  /** When the crest has collapsed and the water starts to drain. */
  drainTime: number;
  endTime: number;
}

function createEnvelope(
  { context, random }: Voice,
  { startTime, breakTime, drainTime, endTime }: Wave,
) {
  const peakGain = random.drawLogUniform(0.7, 1.4);
  const envelope = createGain(context, 0);
  envelope.gain.setValueAtTime(0, startTime);
  envelope.gain.linearRampToValueAtTime(0.25 * peakGain, (startTime + breakTime) / 2);
  for (let index = 0; index < SURGE_COUNT; index++) {
    const progress = (index + random.drawUniform(0, 0.7)) / SURGE_COUNT;
    envelope.gain.linearRampToValueAtTime(
      peakGain * random.drawUniform(0.6, 1.1),
      breakTime + progress * (drainTime - breakTime),
    );
  }
  envelope.gain.linearRampToValueAtTime(0.25 * peakGain, drainTime + 0.2 * (endTime - drainTime));
  envelope.gain.linearRampToValueAtTime(0.08 * peakGain, drainTime + 0.5 * (endTime - drainTime));
  envelope.gain.linearRampToValueAtTime(0, endTime);
  return envelope;
}

/** A dark swell that brightens as it breaks, runs along the shore, and drains away as a hiss. */
function playBreaker(voice: Voice, wave: Wave): void {
  const { context, random } = voice;
  const { startTime, breakTime, drainTime, endTime } = wave;

  const bandPass = createBandPass(context, 250, 0.5);
  bandPass.frequency.setValueAtTime(250, startTime);
  bandPass.frequency.exponentialRampToValueAtTime(random.drawUniform(550, 850), drainTime);
  bandPass.frequency.exponentialRampToValueAtTime(random.drawUniform(4000, 7000), endTime);

  const lowPass = createLowPass(context, 350);
  lowPass.frequency.setValueAtTime(350, startTime);
  lowPass.frequency.exponentialRampToValueAtTime(2200, breakTime);
  lowPass.frequency.exponentialRampToValueAtTime(random.drawUniform(8000, 12_000), drainTime);

  const pan = random.drawUniform(-0.5, 0.5);
  const panner = createPanner(context, pan);
  panner.pan.setValueAtTime(pan, breakTime);
  panner.pan.linearRampToValueAtTime(-pan, (drainTime + endTime) / 2);

  playNoise(voice, {
    processors: [bandPass, lowPass, createEnvelope(voice, wave), panner],
    startTime,
    endTime,
  });
}

function createFoamBubble({ context, random }: Voice): Grain[] {
  return [
    {
      samples: synthesizeBubble(context.sampleRate, random, random.drawLogUniform(2000, 9000)),
      gain: drawGrainGain(random, 0.18),
      pan: random.drawUniform(-1, 1),
    },
  ];
}

export function startWaves(voice: Voice, density: number): void {
  const { random } = voice;
  // The surf farther along the shore.
  playNoise(voice, { gain: 0.19, processors: [createBandPass(voice.context, 400, 0.5)] });

  const drawFoamBubble = createSoundPool(voice, {
    createGrains: createFoamBubble,
    size: 100,
    maxUseCount: 30,
  });
  const drawFoamSegment = (progress: number) => ({
    sound: drawFoamBubble(),
    gapSec: random.drawExponential(FOAM_GAP_SEC * 100 ** progress),
  });

  voice.repeat((startTime) => {
    const durationSec = (random.drawUniform(0.6, 1.4) * WAVE_INTERVAL_SEC) / density;
    const timeScale = Math.sqrt(durationSec / WAVE_INTERVAL_SEC);
    const breakTime = startTime + timeScale * random.drawUniform(1.8, 3);
    const drainTime = breakTime + timeScale * random.drawUniform(0.9, 1.6);
    const endTime = drainTime + timeScale * random.drawUniform(4, 6);
    playBreaker(voice, { startTime, breakTime, drainTime, endTime });
    voice.schedule(drainTime, (time) =>
      playSegments(voice, time, 0.8 * (endTime - drainTime), drawFoamSegment),
    );
    return durationSec;
  });
}
