import type { Excursion } from "./excursion";

/** A confidence above this counts a bow. */
export const COUNT_CONFIDENCE = 0.7;
/** A confidence from this up to `COUNT_CONFIDENCE` asks "Are you bowing?". */
export const PROMPT_CONFIDENCE = 0.4;
/** Turns a confidence that would count into one that prompts, and drops the weaker ones. */
export const AMBIGUITY_FACTOR = 0.57;

const MIN_BOW_DURATION_MS = 1500;
export const MAX_BOW_DURATION_MS = 15_000;
/** The first and last degrees of a movement are below the tolerance that `apartMs` uses. */
const UNMEASURED_DURATION_MS = 40;
/** The most that leaving and reaching the reference add to `Excursion.durationMs`. */
export const MAX_TRANSIT_MS = 400;

/** The measurements that score `PROMPT_CONFIDENCE` and `COUNT_CONFIDENCE`. */
interface Scale {
  prompt: number;
  count: number;
}

const DEPTH_PAST_THRESHOLD_DEG: Scale = { prompt: -20, count: 0 };
/** Two dips are rarer in everyday motion than one, so they may be shallower. */
const TWO_DIP_DEPTH_PAST_THRESHOLD_DEG: Scale = { prompt: -20, count: -5 };
const SUPPORT_MS: Scale = { prompt: 150, count: 250 };
const CLEAN_DROP_DEG: Scale = { prompt: 20, count: 26 };
const CLEAN_PALM_DOWN_SHARE: Scale = { prompt: 0.4, count: 0.5 };
const CLEAN_RETURN_MS: Scale = { prompt: 50, count: 300 };
const PAUSE_MS: Scale = { prompt: 400, count: 700 };
const DESCENT_MS: Scale = { prompt: 3700, count: 2200 };
const PALM_DOWN_MS: Scale = { prompt: 300, count: 450 };
const PALM_DOWN_SHARE: Scale = { prompt: 0.4, count: 0.55 };
const HANGING_MS: Scale = { prompt: 2200, count: 1600 };
const DIP_COUNT: Scale = { prompt: 4.5, count: 3.5 };
const PUSH_UP_DELAY_MS: Scale = { prompt: 4000, count: 2000 };
const SHAKE_G_MS: Scale = { prompt: 2200, count: 1500 };

/** Scores from 0 to 1, each for one property of a full bow. */
interface Evidence {
  /** The palms were joined before the movement, and not merely passing the reference. */
  joinedStart: number;
  /** Of several dips, the first came soon after the palms parted. */
  directDescent: number;
  /** The pitch passed the profile's threshold, or the movement was one clean drop and return. */
  drop: number;
  /** The palms stayed down long enough to carry weight. */
  floorContact: number;
  /** The palms faced down while the forearm was lowered. In a half bow they stay joined. */
  palmsDown: number;
  /** The arm did not hang at the side. */
  noHanging: number;
  /** The forearm dipped on the way down and up, and not with every step. */
  fewDips: number;
  /** Of several dips, the last led straight to joined palms. */
  pushUp: number;
  /** The wrist did not shake as it does in jumping or clapping. */
  smoothness: number;
}

function computeScore(measurement: number, scale: Scale): number {
  const position = (measurement - scale.prompt) / (scale.count - scale.prompt);
  const score = PROMPT_CONFIDENCE + position * (COUNT_CONFIDENCE - PROMPT_CONFIDENCE);
  return Math.min(1, Math.max(0, score));
}

function scoreDeepDrop(excursion: Excursion): number {
  const depthScale =
    excursion.dipCount < 2 ? DEPTH_PAST_THRESHOLD_DEG : TWO_DIP_DEPTH_PAST_THRESHOLD_DEG;
  return Math.min(
    computeScore(excursion.thresholdPitchDeg - excursion.lowestPitchDeg, depthScale),
    computeScore(excursion.supportMs, SUPPORT_MS),
  );
}

/** Hands often rest palm down, so a shallow drop also needs an exact, still return. */
function scoreCleanDrop(excursion: Excursion): number {
  return Math.min(
    computeScore(excursion.palmPitchDeg - excursion.lowestPitchDeg, CLEAN_DROP_DEG),
    computeScore(excursion.palmDownMs / excursion.durationMs, CLEAN_PALM_DOWN_SHARE),
    computeScore(excursion.returnExactMs, CLEAN_RETURN_MS),
  );
}

function computeEvidence(excursion: Excursion): Evidence {
  const { palmDownMs, dipCount } = excursion;
  const descentMs = dipCount < 2 ? 0 : excursion.supportStartMs;
  const pushUpDelayMs = dipCount < 2 ? 0 : excursion.durationMs - excursion.supportEndMs;
  return {
    joinedStart: computeScore(excursion.pauseMs, PAUSE_MS),
    directDescent: computeScore(descentMs, DESCENT_MS),
    drop: Math.max(scoreDeepDrop(excursion), scoreCleanDrop(excursion)),
    floorContact: computeScore(palmDownMs, PALM_DOWN_MS),
    palmsDown: computeScore(palmDownMs / (palmDownMs + excursion.offFloorMs), PALM_DOWN_SHARE),
    noHanging: computeScore(excursion.hangingMs, HANGING_MS),
    fewDips: computeScore(dipCount, DIP_COUNT),
    pushUp: computeScore(pushUpDelayMs, PUSH_UP_DELAY_MS),
    smoothness: computeScore(excursion.shakeGMs, SHAKE_G_MS),
  };
}

/** Returns the confidence, from 0 to 1, that `excursion` was a bow: its weakest evidence. */
export function computeConfidence(excursion: Excursion): number {
  const measuredMs = Math.min(excursion.apartMs, excursion.durationMs + MAX_TRANSIT_MS);
  if (measuredMs + UNMEASURED_DURATION_MS < MIN_BOW_DURATION_MS) {
    return 0;
  }
  const confidence = Math.min(...Object.values(computeEvidence(excursion)));
  const isAmbiguous = measuredMs > MAX_BOW_DURATION_MS || excursion.hasGap;
  return isAmbiguous ? confidence * AMBIGUITY_FACTOR : confidence;
}
