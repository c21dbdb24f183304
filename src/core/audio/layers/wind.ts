import { createBandPass, createGain, createLowPass, createResonance } from "../nodes";
import type { Range } from "../random";
import { playNoise } from "../synthesis/noise";
import type { Voice } from "../Voice";
import type { SoundParam } from "../webAudio";

const GUST_INTERVAL_SEC = 11;
const GUST_SPEED_RANGE = [0.65, 1] as const;
const TURBULENCE_INTERVAL_RANGE_SEC = [0.3, 0.9] as const;
const MAX_TURBULENCE = 0.13;

/** A parameter that follows the wind speed, from still air (0) to the strongest gust (1). */
interface SpeedResponse {
  param: SoundParam;
  range: Range;
}

function interpolateExponentially([from, to]: Range, fraction: number): number {
  return from * (to / from) ** fraction;
}

/** The rush of air, which brightens in a gust, and the rising tone of air passing a branch. */
function startAirflow(voice: Voice): SpeedResponse[] {
  const { context } = voice;
  const bandPass = createBandPass(context, 140, 0.9);
  const lowPass = createLowPass(context, 600);
  const whistle = createResonance(context, 340, 8, 11);
  const level = createGain(context, 0);
  playNoise(voice, { processors: [bandPass, lowPass, whistle, level] });
  return [
    { param: bandPass.frequency, range: [140, 250] },
    { param: lowPass.frequency, range: [600, 1700] },
    { param: whistle.frequency, range: [340, 660] },
    { param: level.gain, range: [0.6, 1.8] },
  ];
}

/** Returns a function from ascending times to wind speeds: gusts of uneven length and strength. */
function createSpeedGenerator(
  { random, startTime }: Voice,
  density: number,
): (time: number) => number {
  let gust = { startTime, durationSec: 0, speed: 0 };
  return (time) => {
    if (time >= gust.startTime + gust.durationSec) {
      gust = {
        startTime: time,
        durationSec: (random.drawUniform(0.6, 1.4) * GUST_INTERVAL_SEC) / density,
        speed: random.drawUniform(...GUST_SPEED_RANGE),
      };
    }
    // The exponent below 1 makes a gust rise faster than it falls.
    const progress = ((time - gust.startTime) / gust.durationSec) ** 0.8;
    return (
      gust.speed * Math.sin(Math.PI * progress) ** 2 +
      random.drawUniform(-MAX_TURBULENCE, MAX_TURBULENCE)
    );
  };
}

export function startWind(voice: Voice, density: number): void {
  const responses = startAirflow(voice);
  const generateSpeed = createSpeedGenerator(voice, density);
  let speed = 0;

  voice.repeat((time) => {
    const durationSec = voice.random.drawUniform(...TURBULENCE_INTERVAL_RANGE_SEC);
    const nextSpeed = generateSpeed(time + durationSec);
    for (const { param, range } of responses) {
      param.setValueAtTime(interpolateExponentially(range, speed), time);
      param.linearRampToValueAtTime(interpolateExponentially(range, nextSpeed), time + durationSec);
    }
    speed = nextSpeed;
    return durationSec;
  });
}
