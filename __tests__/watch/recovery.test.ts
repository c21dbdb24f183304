import {
  launchWithSession,
  playBows,
  playClips,
  rebootWatch,
  startCounting,
  startMeditating,
} from "../../dev/watch/driverActions";
import { HOUR_MS, MINUTE_MS } from "../../watch/typescript/clock";
import { createWatch, getScreen, listMessages, listSavedBowSessions } from "../support/watchCore";

function createRecoveredWatch() {
  const watch = createWatch();
  launchWithSession(watch, { count: 2412, lastBowElapsedMs: 5 * HOUR_MS });
  return watch;
}

test("recovers the same id and count both times when killed twice at bow 2,412", () => {
  const watch = createWatch();
  startCounting(watch, 3000);
  playBows(watch, 2412);
  const expected = { id: watch.state.bowSession.id, status: "recovered", count: 2412 };

  const recoveredSessions = [1, 2].map(() => {
    watch.dispatch({ type: "relaunched" });
    return watch.state.bowSession;
  });

  expect(recoveredSessions).toMatchObject([expected, expected]);
});

test("continues a recovered session", () => {
  const watch = createRecoveredWatch();

  watch.pressButtons("resume");
  playClips(watch, "joinPalms", "fullBow");

  expect(getScreen(watch)).toMatchObject({ status: "counting", count: 2413 });
});

test("saves a recovered session", () => {
  const watch = createRecoveredWatch();

  watch.pressButtons("finish");

  expect(listSavedBowSessions(watch)).toMatchObject([{ count: 2412, durationSec: 5 * 3600 }]);
});

test.each([
  { relation: "below", uptimeMs: MINUTE_MS },
  { relation: "above", uptimeMs: 25 * MINUTE_MS },
])("measures across a reboot whose uptime is $relation the stored one", ({ uptimeMs }) => {
  const watch = createWatch();
  launchWithSession(watch, { count: 10, lastBowElapsedMs: MINUTE_MS });

  rebootWatch(watch, 30 * MINUTE_MS, uptimeMs);
  watch.pressButtons("resume", "plus", "pause", "finish");

  expect(listSavedBowSessions(watch)).toMatchObject([{ count: 11, durationSec: 31 * 60 }]);
});

test("saves at launch when the watch was off for an hour", () => {
  const watch = createRecoveredWatch();

  rebootWatch(watch, HOUR_MS, MINUTE_MS);

  expect(listSavedBowSessions(watch)).toMatchObject([
    { count: 2412, endedAt: "2027-03-10T10:00:00+09:00" },
  ]);
});

test("keeps a meditation's deadline across a reboot", () => {
  const watch = createWatch();
  startMeditating(watch, 20);

  rebootWatch(watch, 5 * MINUTE_MS, 30_000);

  expect(getScreen(watch).remainingSec).toBe(15 * 60);
});

test("keeps a meditation's deadline when the time is set back during a crash", () => {
  const watch = createWatch();
  startMeditating(watch, 20);
  watch.advanceClock(5 * MINUTE_MS);

  watch.setClock({ epochMs: watch.clock.epochMs - HOUR_MS });
  watch.dispatch({ type: "relaunched" });

  expect(getScreen(watch).remainingSec).toBe(15 * 60);
});

test("completes a meditation whose deadline passed while the app was not running", () => {
  const watch = createWatch();
  startMeditating(watch, 20);

  rebootWatch(watch, HOUR_MS, MINUTE_MS);

  expect(listMessages(watch, "meditationFinished")).toMatchObject([
    { session: { actualSec: 1200, completed: true } },
  ]);
});

test.each(['{"version":1,"sav', '{"version":2}', ""])("quarantines the snapshot %j", (text) => {
  const { effects, view } = createWatch().dispatch({ type: "launched", snapshotText: text });

  expect(effects).toEqual([{ type: "quarantineSnapshot", text }]);
  expect(view.screen.name).toBe("home");
});

test("writes no snapshot for motion and ticks that change nothing", () => {
  const watch = createWatch();
  startCounting(watch);

  playClips(watch, "holdPalms");
  watch.tickAfter(1000);

  expect(watch.steps.slice(-2).flatMap((step) => step.effects)).toEqual([]);
});
