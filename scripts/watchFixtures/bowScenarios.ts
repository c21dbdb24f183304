import {
  launchWithSession,
  playBows,
  playClips,
  rebootWatch,
  startCounting,
} from "../../dev/watch/driverActions";
import { receiveCueRules } from "../../dev/watch/phoneMessages";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../watch/typescript/clock";
import type { Scenarios } from "./buildFixtureFiles";

export const BOW_SCENARIOS: Scenarios = {
  "target-preset-steps"(watch) {
    watch.pressButtons("bow", "minus", "minus", "minus", "minus", "minus");
    watch.turnCrown(27);
    watch.pressButtons("plus", "plus", "plus", "back");
  },
  "target-crown-limit"(watch) {
    watch.pressButtons("bow");
    [2891, 1, 1, -5000].forEach((stepCount) => watch.turnCrown(stepCount));
  },
  "bowing-one-bow"(watch) {
    watch.setPhoneReachable(true);
    startCounting(watch);
    playClips(watch, "halfBow", "fullBow", "walking");
    watch.pressButtons("pause", "finish", "start", "done");
  },
  "bowing-correction"(watch) {
    startCounting(watch);
    watch.pressButtons("minus");
    playBows(watch, 10);
    watch.pressButtons("minus", "finish", "pause", "finish");
  },
  "bowing-target"(watch) {
    startCounting(watch, 7);
    playBows(watch, 8);
    watch.pressButtons("minus", "minus", "plus");
  },
  "bowing-pause"(watch) {
    startCounting(watch);
    playBows(watch, 1);
    watch.turnCrown(3);
    watch.pressButtons("back");
    playBows(watch, 1);
    watch.tickAfter(5 * MINUTE_MS);
    watch.pressButtons("resume", "back", "resume");
    playClips(watch, "joinPalms", "fullBow");
    watch.pressButtons("resume", "pause");
    watch.tickAfter(5 * MINUTE_MS);
    watch.pressButtons("plus", "finish");
  },
  "bowing-discard"(watch) {
    watch.pressButtons("bow", "start", "back", "start", "pause", "finish");
  },
  "bowing-idle-hour"(watch) {
    watch.setPhoneReachable(true);
    startCounting(watch);
    playBows(watch, 2);
    watch.tickAfter(HOUR_MS - 1);
    watch.advanceClock(1);
    watch.pressButtons("plus");
  },
  "bowing-limit"(watch) {
    launchWithSession(watch, { count: 2999, target: 108, hasReachedTarget: true });
    watch.pressButtons("resume");
    playClips(watch, "joinPalms", "fullBow", "fullBow");
    watch.pressButtons("start");
  },
  "bowing-orientation"(watch) {
    startCounting(watch);
    for (const [wrist, crownSide] of [
      ["left", "right"],
      ["right", "right"],
      ["right", "left"],
      ["left", "left"],
    ] as const) {
      watch.dispatch({ type: "orientationChanged", orientation: { wrist, crownSide } });
      playClips(watch, "joinPalms", "fullBow");
    }
  },
  "bowing-metrics"(watch) {
    startCounting(watch);
    for (const [bpm, ageMs] of [
      [70, 60_000],
      [80.5, 0],
      [400, 0],
      [99, 60_000],
      [110, 30_000],
    ] as const) {
      watch.dispatch({ type: "heartRateSampled", bpm, ageMs });
      watch.advanceClock(30_000);
    }
    playBows(watch, 3);
    watch.advanceClock(MINUTE_MS);
    watch.dispatch({ type: "heartRateSampled", bpm: 60, ageMs: 0 });
    watch.pressButtons("minus", "pause", "finish");
  },
  "prompts-answer"(watch) {
    startCounting(watch);
    playClips(watch, "unclearMotion");
    watch.pressButtons("no");
    playClips(watch, "unclearMotion", "unclearMotion");
    watch.advanceClock(MINUTE_MS);
    watch.pressButtons("yes", "yes", "pause", "no", "finish");
  },
  "prompts-review"(watch) {
    receiveCueRules(watch, [{ bowInterval: 2, kind: "vibrate", enabled: true }]);
    startCounting(watch);
    playClips(watch, "unclearMotion", "unclearMotion", "fullBow");
    watch.pressButtons("pause", "finish", "yes", "finish");
  },
  "prompts-review-at-limit"(watch) {
    launchWithSession(watch, { count: 2999, promptsElapsedMs: [0, 0] });
    watch.pressButtons("yes");
  },
  "prompts-carried-over-at-limit"(watch) {
    launchWithSession(watch, { count: 2999 });
    watch.pressButtons("resume");
    playClips(watch, "joinPalms", "unclearMotion", "unclearMotion", "fullBow");
    watch.pressButtons("start", "pause", "yes", "finish");
  },
  "prompts-late-review"(watch) {
    for (const answer of ["yes", "no"] as const) {
      startCounting(watch);
      playClips(watch, "unclearMotion", "fullBow", "unclearMotion");
      watch.tickAfter(HOUR_MS);
      watch.pressButtons("back", answer, "done");
    }
  },
  "prompts-late-review-without-bows"(watch) {
    startCounting(watch);
    playClips(watch, "unclearMotion", "unclearMotion");
    watch.tickAfter(HOUR_MS);
    rebootWatch(watch, DAY_MS, MINUTE_MS);
    watch.dispatch({ type: "complicationTapped" });
    watch.pressButtons("yes", "done");
  },
  "cues-priority"(watch) {
    receiveCueRules(watch, [
      { bowInterval: 1, kind: "bell", enabled: false },
      { bowInterval: 2, kind: "vibrate", enabled: true },
      { bowInterval: 4, kind: "bell", enabled: true },
    ]);
    startCounting(watch, 8);
    playBows(watch, 8);
  },
};
