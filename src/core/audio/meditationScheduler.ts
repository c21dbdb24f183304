import { isEqual } from "es-toolkit/predicate";

import type { SoundMix } from "../../models/soundMix";
import { playChime } from "./chimes";
import { VOLUME_TIME_CONSTANT_SEC } from "./levels";
import type { Voice } from "./Voice";
import type { SoundParam } from "./webAudio";

/** The layers fade out over this time after a meditation's end. */
export const END_FADE_DURATION_SEC = 6;
/** Above the largest audio buffer, by which the audio clock advances in steps. */
const MAX_END_TIME_ERROR_SEC = 0.5;
/** Softer than the end chime, so that the two are not confused. */
const INTERVAL_BELL_GAIN = 0.45;

export interface MeditationPlan extends Pick<
  SoundMix,
  "endChime" | "endRepeats" | "bellIntervalMin"
> {
  plannedMin: number;
}

function scheduleIntervalBells(
  voice: Voice,
  { plannedMin, bellIntervalMin }: MeditationPlan,
  endTime: number,
): void {
  if (bellIntervalMin === null) {
    return;
  }
  for (let minute = bellIntervalMin; minute < plannedMin; minute += bellIntervalMin) {
    const bellTime = endTime - (plannedMin - minute) * 60;
    if (bellTime >= voice.startTime) {
      voice.schedule(bellTime, (time) =>
        playChime(voice, "bell", time, { gain: INTERVAL_BELL_GAIN }),
      );
    }
  }
}

export function createMeditationScheduler(createVoice: () => Voice, layerGain: SoundParam) {
  let schedule: { plan: MeditationPlan; endTime: number; voice: Voice } | undefined;

  function needsScheduling(plan: MeditationPlan, remainingSec: number): boolean {
    if (!schedule) {
      return true;
    }
    const scheduledRemainingSec = schedule.endTime - schedule.voice.getEarliestTime();
    const isOutdated =
      !isEqual(plan, schedule.plan) ||
      Math.abs(scheduledRemainingSec - remainingSec) > MAX_END_TIME_ERROR_SEC;
    // An end chime that has begun is never struck again.
    return isOutdated && scheduledRemainingSec > 0;
  }

  return function scheduleMeditation(plan: MeditationPlan, remainingSec: number): void {
    if (!needsScheduling(plan, remainingSec)) {
      return;
    }
    schedule?.voice.stop(VOLUME_TIME_CONSTANT_SEC);
    const voice = createVoice();
    const endTime = voice.startTime + remainingSec;
    schedule = { plan, endTime, voice };

    scheduleIntervalBells(voice, plan, endTime);
    if (plan.endChime !== "off") {
      playChime(voice, plan.endChime, endTime, { strikeCount: plan.endRepeats });
    }
    layerGain.cancelScheduledValues(voice.startTime);
    layerGain.setValueAtTime(1, endTime);
    layerGain.linearRampToValueAtTime(0, endTime + END_FADE_DURATION_SEC);
  };
}
