import { playBows, playClips, startCounting } from "../../dev/watch/driverActions";
import { receiveCueRules } from "../../dev/watch/phoneMessages";
import { clearSteps, createWatch, listFeedback } from "../support/watchCore";

const VIBRATE_EVERY_2 = { bowInterval: 2, kind: "vibrate", enabled: true };
const BELL_EVERY_4 = { bowInterval: 4, kind: "bell", enabled: true };

function createWatchWithRules(rules, target = 108) {
  const watch = createWatch();
  receiveCueRules(watch, rules);
  startCounting(watch, target);
  clearSteps(watch);
  return watch;
}

test("plays a cue instead of the tap at each multiple of its interval", () => {
  const watch = createWatchWithRules([VIBRATE_EVERY_2]);

  playBows(watch, 4);

  expect(listFeedback(watch)).toEqual(["tap", "vibrationCue", "tap", "vibrationCue"]);
});

test("plays only the bell when it coincides with a vibration cue", () => {
  const watch = createWatchWithRules([VIBRATE_EVERY_2, BELL_EVERY_4]);

  playBows(watch, 4);

  expect(listFeedback(watch)).toEqual(["tap", "vibrationCue", "tap", "bellCue"]);
});

test("plays only the target alert when it coincides with the bell", () => {
  const watch = createWatchWithRules([BELL_EVERY_4], 4);

  playBows(watch, 4);

  expect(listFeedback(watch)).toEqual(["tap", "tap", "tap", "targetReached"]);
});

test("skips a disabled rule", () => {
  const watch = createWatchWithRules([{ ...VIBRATE_EVERY_2, enabled: false }]);

  playBows(watch, 2);

  expect(listFeedback(watch)).toEqual(["tap", "tap"]);
});

test("plays a cue that a prompt review steps over", () => {
  const watch = createWatchWithRules([VIBRATE_EVERY_2]);
  playClips(watch, "unclearMotion", "unclearMotion", "fullBow");
  clearSteps(watch);

  watch.pressButtons("pause", "yes");

  expect(listFeedback(watch)).toEqual(["vibrationCue"]);
});
