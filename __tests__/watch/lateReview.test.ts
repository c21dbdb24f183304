import { playClips, rebootWatch, startCounting } from "../../dev/watch/driverActions";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../watch/typescript/clock";
import {
  clearSteps,
  createWatch,
  getScreen,
  listMessages,
  listSavedBowSessions,
} from "../support/watchCore";

function createIdleWatch(clips = ["unclearMotion", "unclearMotion", "fullBow"]) {
  const watch = createWatch();
  startCounting(watch);
  playClips(watch, ...clips);
  watch.tickAfter(HOUR_MS);
  return watch;
}

describe("a session that the idle hour ends with unanswered prompts", () => {
  test("saves its counted bows with no answer", () => {
    const watch = createIdleWatch();

    expect(listSavedBowSessions(watch)).toMatchObject([{ count: 1 }]);
  });

  test("asks the prompts together", () => {
    const watch = createIdleWatch();

    expect(getScreen(watch)).toMatchObject({ name: "promptReview", promptCount: 2, count: 1 });
  });

  test("holds no background session while it waits for the answer", () => {
    const watch = createIdleWatch();

    expect(watch.getView()).toMatchObject({ activity: "none", isMotionNeeded: false });
  });

  test.each([
    ["a reboot a day later", (watch) => rebootWatch(watch, DAY_MS, MINUTE_MS)],
    ["a tap on the complication", (watch) => watch.dispatch({ type: "complicationTapped" })],
    ["the back gesture", (watch) => watch.pressButtons("back")],
  ])("still asks after %s", (_, action) => {
    const watch = createIdleWatch();

    action(watch);

    expect(getScreen(watch).name).toBe("promptReview");
  });

  test("is sent again as an amendment after Yes", () => {
    const watch = createIdleWatch();
    const [{ id }] = listSavedBowSessions(watch);

    watch.pressButtons("yes");

    expect(listMessages(watch, "bowSessionFinished")).toMatchObject([
      { isAmendment: false, session: { id, count: 1 } },
      { isAmendment: true, session: { id, count: 3 } },
    ]);
  });

  test("is in today's total once after Yes", () => {
    const watch = createIdleWatch();

    watch.pressButtons("yes", "done");

    expect(getScreen(watch).todayCount).toBe(3);
  });

  test("is not sent again after No", () => {
    const watch = createIdleWatch();
    clearSteps(watch);

    watch.pressButtons("no", "yes");

    expect(listSavedBowSessions(watch)).toEqual([]);
  });

  test.each([
    { answer: "yes", count: 3 },
    { answer: "no", count: 1 },
  ])("shows a summary of $count after the answer $answer", ({ answer, count }) => {
    const watch = createIdleWatch();

    watch.pressButtons(answer);

    expect(getScreen(watch).summary).toMatchObject({ count, endReason: "idle" });
  });
});

describe("a session that the idle hour ends with only prompts", () => {
  test("is saved on its own date after Yes on the next day", () => {
    const watch = createIdleWatch(["unclearMotion", "unclearMotion"]);
    rebootWatch(watch, DAY_MS, MINUTE_MS);

    watch.pressButtons("yes");

    expect(listSavedBowSessions(watch)).toMatchObject([
      { count: 2, startedAt: "2027-03-10T05:00:00+09:00" },
    ]);
  });

  test("is discarded after No", () => {
    const watch = createIdleWatch(["unclearMotion"]);

    watch.pressButtons("no");

    expect(getScreen(watch)).toEqual({ name: "home", todayCount: 0 });
  });
});
