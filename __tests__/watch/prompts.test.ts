import { launchWithSession, playClips, startCounting } from "../../dev/watch/driverActions";
import {
  clearSteps,
  createWatch,
  getScreen,
  listFeedback,
  listSavedBowSessions,
} from "../support/watchCore";

function createWatchAfter(...clips) {
  const watch = createWatch();
  startCounting(watch);
  clearSteps(watch);
  playClips(watch, ...clips);
  return watch;
}

test("prompts for an unclear motion with a haptic of its own", () => {
  const watch = createWatchAfter("unclearMotion");

  expect(listFeedback(watch)).toEqual(["prompt"]);
  expect(getScreen(watch)).toMatchObject({ status: "prompting", count: 0 });
});

test.each([
  { answer: "yes", count: 1 },
  { answer: "no", count: 0 },
])("counts $count after the answer $answer", ({ answer, count }) => {
  const watch = createWatchAfter("unclearMotion");

  watch.pressButtons(answer);

  expect(getScreen(watch)).toMatchObject({ status: "counting", count });
});

test("counts one bow for a double tap on Yes", () => {
  const watch = createWatchAfter("unclearMotion", "unclearMotion");

  watch.pressButtons("yes", "yes");

  expect(getScreen(watch).count).toBe(1);
});

test("keeps counting while a prompt is unanswered", () => {
  const watch = createWatchAfter("unclearMotion", "fullBow");

  expect(getScreen(watch)).toMatchObject({ status: "counting", count: 1 });
});

test("asks the unanswered prompts together at a pause", () => {
  const watch = createWatchAfter("unclearMotion", "unclearMotion", "fullBow");

  watch.pressButtons("pause");

  expect(getScreen(watch)).toMatchObject({ name: "promptReview", promptCount: 2, count: 1 });
});

test("adds every reviewed prompt without recording a correction", () => {
  const watch = createWatchAfter("unclearMotion", "unclearMotion", "fullBow");

  watch.pressButtons("pause", "yes", "finish");

  expect(listSavedBowSessions(watch)).toMatchObject([{ count: 3, corrections: 0 }]);
});

test("does not ask a reviewed prompt at the next pause", () => {
  const watch = createWatchAfter("unclearMotion", "fullBow");

  watch.pressButtons("pause", "no", "resume", "pause");

  expect(getScreen(watch)).toMatchObject({ status: "paused", count: 1 });
});

test("does not finish before the review is answered", () => {
  const watch = createWatchAfter("unclearMotion", "fullBow");

  watch.pressButtons("pause", "finish");

  expect(getScreen(watch).name).toBe("promptReview");
});

test("keeps unanswered prompts across a crash", () => {
  const watch = createWatchAfter("unclearMotion");

  watch.dispatch({ type: "relaunched" });

  expect(getScreen(watch)).toMatchObject({ name: "promptReview", promptCount: 1 });
});

test("stops at 3,000 when the review would exceed it", () => {
  const watch = createWatch();
  launchWithSession(watch, { count: 2999, promptsElapsedMs: [0, 0, 0] });

  watch.pressButtons("yes");

  expect(listSavedBowSessions(watch)).toMatchObject([{ count: 3000 }]);
});

test("asks the unanswered prompts of a full session in the session that continues it", () => {
  const watch = createWatch();
  launchWithSession(watch, { count: 2999 });
  watch.pressButtons("resume");
  playClips(watch, "joinPalms", "unclearMotion", "unclearMotion", "fullBow");

  watch.pressButtons("start");
  playClips(watch, "joinPalms", "fullBow");
  watch.pressButtons("pause");

  expect(getScreen(watch)).toMatchObject({ name: "promptReview", promptCount: 2, count: 1 });
});
