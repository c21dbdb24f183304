import type { Range } from "../random";
import type { Voice } from "../Voice";
import type { SoundParam } from "../webAudio";

/** Ramps `param` to a new random value in `range` about every `intervalSec`, until the voice stops. */
export function modulateRandomly(
  voice: Voice,
  param: SoundParam,
  range: Range,
  intervalSec: number,
): void {
  let value = voice.random.drawLogUniform(...range);
  param.value = value;
  voice.repeat((time) => {
    const durationSec = intervalSec * voice.random.drawUniform(0.5, 1.5);
    param.setValueAtTime(value, time);
    value = voice.random.drawLogUniform(...range);
    param.linearRampToValueAtTime(value, time + durationSec);
    return durationSec;
  });
}
