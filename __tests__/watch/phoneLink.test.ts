import {
  completeBowSession,
  launchWithSession,
  startCounting,
} from "../../dev/watch/driverActions";
import { receiveAcknowledgement } from "../../dev/watch/phoneMessages";
import { DAY_MS, MINUTE_MS } from "../../watch/typescript/clock";
import {
  clearSteps,
  createWatch,
  listEffects,
  listMessages,
  listSavedBowSessions,
} from "../support/watchCore";

function createWatchWithOutbox(...counts) {
  const watch = createWatch();
  counts.forEach((count) => completeBowSession(watch, count));
  clearSteps(watch);
  return watch;
}

describe("outbox", () => {
  test("saves the snapshot before it transfers a session", () => {
    const watch = createWatch();
    launchWithSession(watch, { count: 5 });

    watch.pressButtons("finish");

    const effectTypes = watch.steps.at(-1).effects.map((effect) => effect.type);
    expect(effectTypes).toEqual(["saveSnapshot", "transferMessage", "updateComplication"]);
  });

  test("resends every 30 seconds while the phone is reachable", () => {
    const watch = createWatchWithOutbox(1);

    [29_999, 1, 29_999, 1].forEach((durationMs) => watch.tickAfter(durationMs));

    expect(watch.steps.map((step) => step.effects.length)).toEqual([0, 1, 0, 1]);
  });

  test("does not resend while the phone is unreachable", () => {
    const watch = createWatchWithOutbox(1);

    watch.setPhoneReachable(false);
    watch.tickAfter(10 * MINUTE_MS);

    expect(listSavedBowSessions(watch)).toEqual([]);
  });

  test("resends in order when the link returns", () => {
    const watch = createWatchWithOutbox(1, 2);

    watch.setPhoneReachable(false);
    watch.setPhoneReachable(true);

    expect(listSavedBowSessions(watch)).toMatchObject([{ count: 1 }, { count: 2 }]);
  });

  test("resends only the unacknowledged session after a relaunch", () => {
    const watch = createWatchWithOutbox(1, 2);

    receiveAcknowledgement(watch);
    watch.dispatch({ type: "relaunched" });

    expect(listSavedBowSessions(watch)).toMatchObject([{ count: 2 }]);
  });

  test("fits a 24-hour session into one 65,536-byte message", () => {
    const watch = createWatch();
    launchWithSession(watch, {
      count: 2880,
      lastBowElapsedMs: DAY_MS,
      heartRateSeries: Array(8640).fill(120),
      bowsPerMinute: Array(1440).fill(2),
    });

    watch.pressButtons("finish");

    expect(listEffects(watch, "transferMessage")[0].text.length).toBeLessThan(65_536);
  });
});

describe("live messages", () => {
  test("reports each start and stop of bowing", () => {
    const watch = createWatch();

    startCounting(watch);
    watch.pressButtons("plus", "pause", "resume", "pause", "finish");

    const statuses = listMessages(watch, "bowingStatusChanged").map(({ isBowing }) => isBowing);
    expect(statuses).toEqual([true, false, true, false]);
  });

  test("reports the bowing status when the link returns", () => {
    const watch = createWatch();
    watch.setPhoneReachable(false);
    startCounting(watch);

    watch.setPhoneReachable(true);

    expect(listMessages(watch, "bowingStatusChanged")).toMatchObject([{ isBowing: true }]);
  });

  test("requests the context once when the link returns", () => {
    const watch = createWatch();

    [false, true, true].forEach((isReachable) => watch.setPhoneReachable(isReachable));

    expect(listMessages(watch, "contextRequested")).toHaveLength(1);
  });
});

test.each([
  { problem: "truncated JSON", text: '{"version":1,"type":"acknowledged","messageId":"ID' },
  { problem: "a newer version", text: '{"version":2,"type":"acknowledged","messageId":"ID"}' },
  { problem: "an unknown type", text: '{"version":1,"type":"deleted","messageId":"ID"}' },
  { problem: "missing fields", text: '{"version":1,"type":"contextUpdated"}' },
])("ignores a phone message with $problem", ({ text }) => {
  const watch = createWatchWithOutbox(1);
  const stateBefore = watch.state;

  watch.dispatch({
    type: "messageReceived",
    text: text.replace("ID", stateBefore.outbox[0].messageId),
  });

  expect(watch.state).toEqual(stateBefore);
});
