import {
  launchWithSession,
  playBows,
  playClips,
  startCounting,
} from "../../dev/watch/driverActions";
import { HOUR_MS, MINUTE_MS } from "../../watch/typescript/clock";
import {
  clearSteps,
  createWatch,
  getScreen,
  listFeedback,
  listSavedBowSessions,
} from "../support/watchCore";

function createCountingWatch({ count = 0, target = 108 } = {}) {
  const watch = createWatch();
  startCounting(watch, target);
  playBows(watch, count);
  clearSteps(watch);
  return watch;
}

describe("counting", () => {
  test("confirms joined palms with a haptic", () => {
    const watch = createWatch();
    watch.pressButtons("bow", "start");

    playClips(watch, "joinPalms");

    expect(listFeedback(watch)).toEqual(["palmsConfirmed"]);
    expect(getScreen(watch).status).toBe("counting");
  });

  test("counts one bow with one tap", () => {
    const watch = createCountingWatch();

    playBows(watch, 1);

    expect(listFeedback(watch)).toEqual(["tap"]);
    expect(getScreen(watch).count).toBe(1);
  });

  test("alerts at the seventh of 7 bows", () => {
    const watch = createCountingWatch({ count: 6, target: 7 });

    playBows(watch, 2);

    expect(listFeedback(watch)).toEqual(["targetReached", "tap"]);
  });

  test("keeps counting past the target", () => {
    const watch = createCountingWatch({ count: 7, target: 7 });

    playBows(watch, 1);

    expect(getScreen(watch)).toMatchObject({ status: "counting", count: 8 });
  });

  test("keeps the count when the watch moves to the other wrist", () => {
    const watch = createCountingWatch({ count: 2 });

    watch.dispatch({
      type: "orientationChanged",
      orientation: { wrist: "right", crownSide: "left" },
    });
    playClips(watch, "joinPalms", "fullBow");

    expect(listFeedback(watch)).toEqual(["palmsConfirmed", "tap"]);
    expect(getScreen(watch).count).toBe(3);
  });

  test("ignores the crown, which a bent wrist can turn", () => {
    const watch = createCountingWatch({ count: 1 });
    const stateBefore = watch.state;

    watch.turnCrown(5);

    expect(watch.state).toEqual(stateBefore);
  });

  test("leaves the previous state unmodified", () => {
    const watch = createCountingWatch();
    const previousState = watch.state;
    const expectedJson = JSON.stringify(previousState);

    playBows(watch, 1);

    expect(JSON.stringify(previousState)).toBe(expectedJson);
  });
});

describe("corrections", () => {
  test("shows 9 after −1 at 10", () => {
    const watch = createCountingWatch({ count: 10 });

    watch.pressButtons("minus");

    expect(getScreen(watch).count).toBe(9);
  });

  test("saves 9 after −1 at 10", () => {
    const watch = createCountingWatch({ count: 10 });

    watch.pressButtons("minus", "pause", "finish");

    expect(listSavedBowSessions(watch)).toMatchObject([{ count: 9, corrections: 1 }]);
  });

  test("ignores −1 at 0", () => {
    const watch = createCountingWatch();

    watch.pressButtons("minus");

    expect(watch.state.bowSession).toMatchObject({ count: 0, corrections: 0 });
  });

  test("alerts once when corrections cross the target twice", () => {
    const watch = createCountingWatch({ count: 2, target: 3 });

    watch.pressButtons("plus", "minus", "plus");

    expect(listFeedback(watch)).toEqual(["targetReached", "tap"]);
  });

  test("does not extend the duration for a +1 during a pause", () => {
    const watch = createWatch();
    launchWithSession(watch, { count: 20, lastBowElapsedMs: 2 * MINUTE_MS });

    watch.tickAfter(10 * MINUTE_MS);
    watch.pressButtons("plus", "finish");

    expect(listSavedBowSessions(watch)).toMatchObject([{ count: 21, durationSec: 120 }]);
  });
});

describe("pause", () => {
  test("ignores motion", () => {
    const watch = createCountingWatch({ count: 1 });

    watch.pressButtons("pause");
    playBows(watch, 2);

    expect(watch.getView()).toMatchObject({
      isMotionNeeded: false,
      screen: { status: "paused", count: 1 },
    });
  });

  test("counts on after resuming and joining palms", () => {
    const watch = createCountingWatch({ count: 1 });

    watch.pressButtons("pause", "resume");
    playClips(watch, "joinPalms", "fullBow");

    expect(getScreen(watch)).toMatchObject({ status: "counting", count: 2 });
  });

  test("pauses, and keeps the count, on the back gesture", () => {
    const watch = createCountingWatch({ count: 1 });

    watch.pressButtons("back", "resume", "back", "back");

    expect(getScreen(watch)).toMatchObject({ status: "paused", count: 1 });
  });
});

describe("end", () => {
  test("returns to the setup when cancelled before the palms join", () => {
    const watch = createWatch();

    watch.pressButtons("bow", "start", "back");

    expect(watch.getView()).toMatchObject({ activity: "none", screen: { name: "bowSetup" } });
  });

  test("discards a session that ends at 0", () => {
    const watch = createCountingWatch();

    watch.pressButtons("pause", "finish");

    expect(listSavedBowSessions(watch)).toEqual([]);
    expect(getScreen(watch).name).toBe("home");
  });

  test("dates the end at the last bow, on the monotonic clock", () => {
    const watch = createWatch();
    watch.pressButtons("bow", "start");
    watch.tickAfter(90_000);
    watch.setClock({ epochMs: watch.clock.epochMs - 3 * HOUR_MS });
    watch.pressButtons("plus");

    watch.tickAfter(20 * MINUTE_MS);
    watch.pressButtons("pause", "finish");

    expect(listSavedBowSessions(watch)).toMatchObject([
      {
        startedAt: "2027-03-10T05:00:00+09:00",
        endedAt: "2027-03-10T05:01:30+09:00",
        durationSec: 90,
      },
    ]);
  });

  test("keeps a session open for 59 minutes without a bow", () => {
    const watch = createCountingWatch({ count: 2 });

    watch.tickAfter(59 * MINUTE_MS);

    expect(getScreen(watch).status).toBe("counting");
  });

  test.each([
    { status: "counting", buttons: [] },
    { status: "paused", buttons: ["pause"] },
  ])("saves a $status session after an hour without a bow", ({ buttons }) => {
    const watch = createCountingWatch({ count: 2 });
    watch.pressButtons(...buttons);

    watch.tickAfter(HOUR_MS);

    expect(listSavedBowSessions(watch)).toMatchObject([{ count: 2 }]);
    expect(getScreen(watch).summary.endReason).toBe("idle");
  });

  test("saves at 3,000 and counts no further", () => {
    const watch = createWatch();
    launchWithSession(watch, { count: 2999, target: 108, hasReachedTarget: true });
    watch.pressButtons("resume");

    playClips(watch, "joinPalms", "fullBow", "fullBow");

    expect(listSavedBowSessions(watch)).toMatchObject([{ count: 3000 }]);
    expect(listFeedback(watch)).toEqual(["palmsConfirmed", "limitReached"]);
  });

  test("continues after 3,000 in a session with a new id", () => {
    const watch = createWatch();
    launchWithSession(watch, { count: 2999 });

    watch.pressButtons("plus", "start");

    expect(getScreen(watch)).toMatchObject({ status: "waitingForPalms", count: 0 });
    expect(watch.state.bowSession.id).not.toBe(listSavedBowSessions(watch)[0].id);
  });
});
