import { startMeditating } from "../../dev/watch/driverActions";
import { MINUTE_MS } from "../../watch/typescript/clock";
import { createWatch, getScreen, listFeedback, listMessages } from "../support/watchCore";

function createMeditatingWatch(plannedMin) {
  const watch = createWatch();
  startMeditating(watch, plannedMin);
  return watch;
}

function listSavedSessions(watch) {
  return listMessages(watch, "meditationFinished").map((message) => message.session);
}

describe("timer", () => {
  test.each([
    { stepCount: 100, plannedMin: 60 },
    { stepCount: -100, plannedMin: 1 },
  ])("stops the crown at $plannedMin minutes", ({ stepCount, plannedMin }) => {
    const watch = createWatch();
    watch.pressButtons("meditate");

    watch.turnCrown(stepCount);

    expect(getScreen(watch)).toEqual({ name: "meditationSetup", plannedMin });
  });

  test("runs until the last millisecond", () => {
    const watch = createMeditatingWatch(1);

    watch.tickAfter(MINUTE_MS - 1);

    expect(getScreen(watch).remainingSec).toBe(1);
    expect(listFeedback(watch)).toEqual([]);
  });

  test("vibrates once at 20:00 after the link is lost at minute 5", () => {
    const watch = createMeditatingWatch(20);
    watch.tickAfter(5 * MINUTE_MS);
    watch.setPhoneReachable(false);

    watch.tickAfter(15 * MINUTE_MS);

    expect(listFeedback(watch)).toEqual(["meditationEnded"]);
    expect(getScreen(watch)).toEqual({
      name: "meditationSummary",
      actualSec: 1200,
      completed: true,
    });
  });

  test("never shows a negative remaining time", () => {
    const watch = createMeditatingWatch(20);

    watch.advanceClock(21 * MINUTE_MS);

    expect(getScreen(watch).remainingSec).toBe(0);
  });

  test("keeps one deadline while ticks are suspended for 10 minutes", () => {
    const watch = createMeditatingWatch(60);
    const { deadlineMonotonicMs } = watch.getView();

    watch.tickAfter(10 * MINUTE_MS);

    expect(watch.getView()).toMatchObject({ deadlineMonotonicMs, screen: { remainingSec: 3000 } });
  });

  test("saves 3,600 seconds for 60 minutes when the last tick is late", () => {
    const watch = createMeditatingWatch(60);

    watch.tickAfter(55 * MINUTE_MS);
    watch.tickAfter(10 * MINUTE_MS);

    expect(listSavedSessions(watch)).toMatchObject([{ actualSec: 3600, completed: true }]);
  });
});

describe("early end", () => {
  test("saves 1,380 seconds as incomplete when 30 minutes end at 23:00", () => {
    const watch = createMeditatingWatch(30);
    watch.tickAfter(23 * MINUTE_MS);

    watch.pressButtons("finish", "yes");

    expect(listSavedSessions(watch)).toMatchObject([
      { startedAt: "2027-03-10T05:00:00+09:00", plannedMin: 30, actualSec: 1380, completed: false },
    ]);
  });

  test("tells the phone to stop the sound", () => {
    const watch = createMeditatingWatch(30);
    const sessionId = watch.state.meditation.id;

    watch.pressButtons("finish", "yes");

    expect(listMessages(watch, "meditationEndedEarly")).toMatchObject([{ sessionId }]);
  });

  test("runs on when the confirmation is declined", () => {
    const watch = createMeditatingWatch(30);

    watch.pressButtons("finish", "no");

    expect(getScreen(watch).name).toBe("meditation");
  });

  test("discards a session shorter than one second", () => {
    const watch = createMeditatingWatch(30);

    watch.pressButtons("finish", "yes");

    expect(listSavedSessions(watch)).toEqual([]);
  });
});
