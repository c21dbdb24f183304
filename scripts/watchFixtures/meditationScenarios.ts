import { createSequentialId } from "../../dev/watch/CoreDriver";
import { startMeditating } from "../../dev/watch/driverActions";
import { receivePlaybackStatus } from "../../dev/watch/phoneMessages";
import { MINUTE_MS } from "../../watch/typescript/clock";
import type { Scenarios } from "./buildFixtureFiles";

export const MEDITATION_SCENARIOS: Scenarios = {
  "meditation-link-lost"(watch) {
    watch.setPhoneReachable(true);
    startMeditating(watch, 20);
    receivePlaybackStatus(watch, true);
    watch.tickAfter(5 * MINUTE_MS);
    watch.setPhoneReachable(false);
    [15 * MINUTE_MS - 1, 1, 1000].forEach((durationMs) => watch.tickAfter(durationMs));
    watch.pressButtons("done");
  },
  "meditation-unreachable"(watch) {
    startMeditating(watch, 90);
    watch.tickAfter(55 * MINUTE_MS);
    watch.setPhoneReachable(true);
    watch.tickAfter(1000);
    receivePlaybackStatus(watch, false);
    [MINUTE_MS, 10 * MINUTE_MS].forEach((durationMs) => watch.tickAfter(durationMs));
  },
  "meditation-phone-killed"(watch) {
    watch.setPhoneReachable(true);
    startMeditating(watch, 20);
    receivePlaybackStatus(watch, true);
    [9999, 1, 10_000].forEach((durationMs) => watch.tickAfter(durationMs));
    receivePlaybackStatus(watch, true, createSequentialId(999));
    watch.tickAfter(10_000);
    receivePlaybackStatus(watch, true);
    watch.tickAfter(10_000);
  },
  "meditation-sound"(watch) {
    watch.setPhoneReachable(true);
    startMeditating(watch, 0);
    receivePlaybackStatus(watch, true, createSequentialId(999));
    [2999, 1].forEach((durationMs) => watch.tickAfter(durationMs));
    receivePlaybackStatus(watch, true);
    for (const stepCount of [-1, 50, -50]) {
      watch.turnCrown(stepCount);
      watch.tickAfter(2000);
    }
    receivePlaybackStatus(watch, false);
  },
  "meditation-early-end"(watch) {
    watch.setClock({ utcOffsetMin: -210 });
    watch.setPhoneReachable(true);
    startMeditating(watch, 30);
    watch.pressButtons("yes", "finish", "yes");
    startMeditating(watch, 30);
    watch.tickAfter(23 * MINUTE_MS + 400);
    watch.pressButtons("back", "back", "finish", "no", "finish", "yes");
  },
};
