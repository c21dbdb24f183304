import { en, type WatchStrings } from "../../../dev/watch/strings/en";
import { ko } from "../../../dev/watch/strings/ko";
import type { Scene } from "../Scene";
import { getWatchScreen, pressWatchButtons, turnWatchCrown } from "../steps/watch";

/** A button's name, a number of crown steps, or a text to wait for. */
type Step = string | number | { expectedText: string };

const STRINGS = { en, ko };
/** Enough for 3,000 simulated bows on a loaded machine. */
const SIMULATION_TIMEOUT_MS = 120_000;

const startCounting = (text: WatchStrings) => [text.bow, text.start, "Join palms"];
const countBows = (text: WatchStrings, bowCount: number) => [
  ...startCounting(text),
  ...Array<string>(bowCount).fill("Full bow"),
];
const bowToTarget = (text: WatchStrings, target: number) => [
  text.bow,
  target - 108,
  text.start,
  "Bow to the target",
  { expectedText: text.targetReached },
];
const holdForCalibration = (text: WatchStrings) => [text.bow, text.calibrate, "Join palms"];
const startMeditating = (text: WatchStrings) => [text.meditate, text.start];

const STEPS_BY_STATE: Record<string, (text: WatchStrings) => Step[]> = {
  home: () => [],
  "bow-setup": (text) => [text.bow],
  "bow-setup-3000": (text) => [text.bow, 3000],
  "waiting-for-palms": (text) => [text.bow, text.start],
  counting: (text) => countBows(text, 21),
  "counting-at-target": (text) => bowToTarget(text, 1080),
  prompt: (text) => [...countBows(text, 21), "Unclear motion"],
  "prompt-review": (text) => [
    ...startCounting(text),
    "Unclear motion",
    "Unclear motion",
    "Full bow",
    text.pause,
  ],
  "prompt-review-idle": (text) => [...countBows(text, 21), "Unclear motion", "Skip an hour"],
  paused: (text) => [...countBows(text, 21), text.pause],
  resumed: (text) => [...countBows(text, 21), text.pause, text.resume],
  recovered: (text) => [...bowToTarget(text, 2412), "Kill the app", "Open the app"],
  summary: (text) => [...bowToTarget(text, 108), text.pause, text.finish],
  "summary-idle": (text) => [...countBows(text, 21), "Skip an hour"],
  "summary-3000": (text) => bowToTarget(text, 3000),
  "calibration-hold": (text) => [text.bow, text.calibrate],
  "calibration-bows": (text) => [...holdForCalibration(text), "Full bow", "Full bow"],
  "calibration-saved": (text) => [...holdForCalibration(text), "Full bow", "Full bow", "Full bow"],
  "calibration-failed": (text) => [
    ...holdForCalibration(text),
    "Full bow",
    "Stiff-wrist bow",
    "Full bow",
  ],
  "meditation-setup": (text) => [text.meditate],
  meditation: startMeditating,
  "meditation-volume": (text) => [...startMeditating(text), -20],
  "meditation-no-sound": (text) => ["Disconnect", ...startMeditating(text)],
  "meditation-end": (text) => [...startMeditating(text), text.end],
  "meditation-ended-early": (text) => [
    ...startMeditating(text),
    "Skip 5 minutes",
    text.end,
    text.yes,
  ],
  "meditation-summary": (text) => [
    ...startMeditating(text),
    "Skip to the end",
    { expectedText: text.meditationComplete },
  ],
  complication: () => ["Watch face"],
};

export const scenes: Scene[] = Object.entries(STEPS_BY_STATE).map(([state, listSteps]) => ({
  name: `watch-${state}`,
  getTarget: getWatchScreen,
  async prepare(context) {
    for (const step of listSteps(STRINGS[context.language])) {
      if (typeof step === "string") {
        await pressWatchButtons(context, step);
      } else if (typeof step === "number") {
        await turnWatchCrown(context, step);
      } else {
        await getWatchScreen(context)
          .getByText(step.expectedText)
          .waitFor({ timeout: SIMULATION_TIMEOUT_MS });
      }
    }
  },
}));
