import { createSequentialId } from "../../dev/watch/CoreDriver";
import { receivePlaybackStatus, startMeditating } from "../../dev/watch/driverActions";
import { MINUTE_MS } from "../../watch/typescript/clock";
import { createWatch, getScreen, listFeedback, listMessages } from "../support/watchCore";

function createMeditatingWatch(plannedMin, { isPhoneReachable = true } = {}) {
  const watch = createWatch();
  watch.setPhoneReachable(isPhoneReachable);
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

describe("sound", () => {
  test("sends the session id and the remaining time at the start", () => {
    const watch = createMeditatingWatch(20);

    expect(listMessages(watch, "meditationStarted")).toMatchObject([
      { sessionId: watch.state.meditation.id, plannedMin: 20, remainingSec: 1200 },
    ]);
  });

  test("shows No sound at once when the phone is unreachable", () => {
    const watch = createMeditatingWatch(20, { isPhoneReachable: false });

    expect(getScreen(watch).isSoundMissing).toBe(true);
  });

  test("does not send the start when the link returns", () => {
    const watch = createMeditatingWatch(20, { isPhoneReachable: false });

    watch.setPhoneReachable(true);

    expect(listMessages(watch, "meditationStarted")).toEqual([]);
  });

  test.each([
    { elapsedMs: 2999, isSoundMissing: false },
    { elapsedMs: 3000, isSoundMissing: true },
  ])("has isSoundMissing $isSoundMissing after $elapsedMs ms without confirmation", (row) => {
    const watch = createMeditatingWatch(20);

    watch.tickAfter(row.elapsedMs);

    expect(getScreen(watch).isSoundMissing).toBe(row.isSoundMissing);
  });

  test("keeps confirmed playback after the link is lost", () => {
    const watch = createMeditatingWatch(20);

    receivePlaybackStatus(watch, true);
    watch.setPhoneReachable(false);

    expect(getScreen(watch).isSoundMissing).toBe(false);
  });

  test("ignores the confirmation of another session", () => {
    const watch = createMeditatingWatch(20);

    receivePlaybackStatus(watch, true, createSequentialId(999));
    watch.tickAfter(MINUTE_MS);

    expect(getScreen(watch).isSoundMissing).toBe(true);
  });

  test("vibrates on time after a call stops the sound at minute 5", () => {
    const watch = createMeditatingWatch(20);
    receivePlaybackStatus(watch, true);
    watch.tickAfter(5 * MINUTE_MS);

    receivePlaybackStatus(watch, false);
    watch.tickAfter(15 * MINUTE_MS);

    expect(listFeedback(watch)).toEqual(["meditationEnded"]);
  });

  test("sends the crown's volume within 0 to 100", () => {
    const watch = createMeditatingWatch(20);

    [-1, 50, -50].forEach((stepCount) => watch.turnCrown(stepCount));

    const volumes = listMessages(watch, "meditationVolumeChanged").map(({ volume }) => volume);
    expect(volumes).toEqual([75, 100, 0]);
  });

  test("shows the volume for two seconds after a change", () => {
    const watch = createMeditatingWatch(20);

    watch.turnCrown(1);
    watch.tickAfter(2000);

    expect(watch.steps.slice(-2).map((step) => step.view.screen.volume)).toEqual([85, null]);
  });
});
