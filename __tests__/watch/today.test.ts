import {
  completeBowSession,
  launchWithSession,
  startCounting,
} from "../../dev/watch/driverActions";
import { receiveAcknowledgement, receiveContext } from "../../dev/watch/phoneMessages";
import { HOUR_MS } from "../../watch/typescript/clock";
import { createWatch, getScreen, listEffects } from "../support/watchCore";

function receiveToday(watch, fields) {
  receiveContext(watch, { today: { date: "2027-03-10", target: 108, sessionIds: [], ...fields } });
}

test("adds the sessions that the phone does not list to the phone's total", () => {
  const watch = createWatch();
  receiveToday(watch, { bowCount: 84 });

  completeBowSession(watch, 3);

  expect(getScreen(watch)).toEqual({ name: "home", todayCount: 87 });
});

test("takes the phone's count for a listed session, so that an edit shows", () => {
  const watch = createWatch();
  completeBowSession(watch, 3);

  receiveToday(watch, { bowCount: 2, sessionIds: [watch.state.outbox[0].messageId] });

  expect(getScreen(watch).todayCount).toBe(2);
});

test("counts an acknowledged session until a context lists it", () => {
  const watch = createWatch();
  completeBowSession(watch, 3);

  receiveAcknowledgement(watch);

  expect(getScreen(watch).todayCount).toBe(3);
});

test("counts a session that only the context of another date lists", () => {
  const watch = createWatch();
  completeBowSession(watch, 3);
  const sessionIds = [watch.state.outbox[0].messageId];

  receiveToday(watch, { date: "2027-03-09", bowCount: 0, sessionIds });

  expect(getScreen(watch).todayCount).toBe(3);
});

test("shows 0 from midnight", () => {
  const watch = createWatch();
  receiveToday(watch, { bowCount: 84 });
  completeBowSession(watch, 3);

  watch.setClock({ epochMs: Date.parse("2027-03-11T00:00:00+09:00") });

  expect(getScreen(watch).todayCount).toBe(0);
});

test.each([
  { endTime: "00:30", durationHours: 3.5, todayCount: 0 },
  { endTime: "03:30", durationHours: 6.5, todayCount: 1400 },
])("counts $todayCount of 2,600 bows from 21:00 to $endTime on the second day", (row) => {
  const watch = createWatch();
  watch.setClock({ epochMs: Date.parse("2027-03-13T21:00:00+09:00") });
  launchWithSession(watch, { count: 2600, lastBowElapsedMs: row.durationHours * HOUR_MS });

  watch.pressButtons("finish", "done");

  expect(getScreen(watch).todayCount).toBe(row.todayCount);
});

test("drops the day shares of earlier days", () => {
  const watch = createWatch();
  completeBowSession(watch, 1);

  watch.advanceClock(48 * HOUR_MS);
  completeBowSession(watch, 2);

  expect(watch.state.dayShares).toMatchObject([{ date: "2027-03-12", bowCount: 2 }]);
});

test("updates the complication once for a session and its context", () => {
  const watch = createWatch();

  completeBowSession(watch, 3);
  receiveToday(watch, { bowCount: 3, sessionIds: [watch.state.outbox[0].messageId] });

  expect(listEffects(watch, "updateComplication")).toMatchObject([
    { today: { date: "2027-03-10", bowCount: 3, target: 108 } },
  ]);
});

test("opens the home screen from the complication", () => {
  const watch = createWatch();
  watch.pressButtons("meditate");

  watch.dispatch({ type: "complicationTapped" });

  expect(getScreen(watch).name).toBe("home");
});

test("opens the session in progress from the complication", () => {
  const watch = createWatch();
  startCounting(watch);

  watch.dispatch({ type: "complicationTapped" });

  expect(getScreen(watch).status).toBe("counting");
});
