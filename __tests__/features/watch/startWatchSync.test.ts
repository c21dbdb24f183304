import { FakeStorage } from "../../../dev/fakes/FakeStorage";
import { buildBowSession } from "../../../dev/samples/buildSessions";
import { calibrationsAtom, calibrationStoreAtom } from "../../../src/atoms/watchSettingsAtoms";
import { watchSyncAtom, watchSyncFailureAtom } from "../../../src/features/watch/atoms";
import { startTestApp } from "../../support/startTestApp";
import { pressButtons, recordBowSession, startTestWatch } from "../../support/testWatch";

jest.useFakeTimers();

const RESEND_INTERVAL_MS = 30_000;

let app, link, watch;

function deliverMessages() {
  return jest.advanceTimersByTimeAsync(0);
}

function getBowSessions() {
  return app.sessionRepository.getState().bowSessions;
}

beforeEach(async () => {
  app = await startTestApp();
  link = app.services.watchBridge;
  watch = startTestWatch(app.services);
  await deliverMessages();
});

describe("a bow session", () => {
  test("finished while disconnected arrives once after reconnecting", async () => {
    link.setStatus({ isReachable: false });
    const id = recordBowSession(watch, 7);

    link.setStatus({ isReachable: true });
    await jest.advanceTimersByTimeAsync(2 * RESEND_INTERVAL_MS);

    expect(getBowSessions()).toMatchObject([{ id, count: 7, source: "watch" }]);
  });

  test("carries its heart rate without the gaps", async () => {
    pressButtons(watch, "bow", "start");
    watch.skipTime(20_000);
    watch.dispatch({ type: "heartRateSampled", bpm: 96, ageMs: 0 });
    pressButtons(watch, "plus", "pause", "finish");

    await deliverMessages();

    const { hrSamples } = await app.sessionRepository.readMetrics(getBowSessions()[0].id);
    expect(hrSamples).toEqual([{ elapsedSec: 20, bpm: 96 }]);
  });
});

describe("while the phone's storage is full", () => {
  beforeEach(async () => {
    app.services.storage.shouldFailWrites = true;
    recordBowSession(watch, 7);
    await deliverMessages();
  });

  test("the failure is published for the banner", () => {
    expect(app.store.get(watchSyncFailureAtom)).toBe("writeFailed");
  });

  test("the watch keeps the session until it can be stored", async () => {
    app.services.storage.shouldFailWrites = false;

    await jest.advanceTimersByTimeAsync(2 * RESEND_INTERVAL_MS);

    expect(getBowSessions()).toMatchObject([{ count: 7 }]);
  });
});

test("does not acknowledge a message of another protocol version", async () => {
  const sendMessage = jest.spyOn(link, "sendMessage");

  link.sendToPhone(
    JSON.stringify({ version: 2, type: "bowSessionFinished", messageId: crypto.randomUUID() }),
  );
  await deliverMessages();

  expect(sendMessage).not.toHaveBeenCalled();
});

describe("today's total on the watch", () => {
  test("adds the phone's sessions to the watch's own", async () => {
    await app.sessionRepository.addSession(buildBowSession({ count: 21 }));
    recordBowSession(watch, 7);

    await deliverMessages();

    expect(watch.getTodayTotal().bowCount).toBe(28);
  });

  test("drops a session that was deleted on the phone", async () => {
    const sessionId = recordBowSession(watch, 7);
    await deliverMessages();

    await app.sessionRepository.deleteSession(sessionId);
    await deliverMessages();

    expect(watch.getTodayTotal().bowCount).toBe(0);
  });

  test("does not regain a deleted session when the phone app is reinstalled", async () => {
    const sessionId = recordBowSession(watch, 7);
    await deliverMessages();
    await app.sessionRepository.deleteSession(sessionId);
    app.stop();

    await startTestApp({ ...app.services, storage: new FakeStorage() });
    await deliverMessages();

    expect(watch.getTodayTotal().bowCount).toBe(0);
  });
});

describe("a calibration profile", () => {
  let sendToPhone;

  beforeEach(async () => {
    sendToPhone = jest.spyOn(link, "sendToPhone");
    pressButtons(watch, "bow", "calibrate");
    ["joinPalms", "holdPalms", "fullBow", "fullBow", "fullBow"].forEach((clip) =>
      watch.playClip(clip),
    );
    await deliverMessages();
  });

  test("is given back to a new watch", async () => {
    const newWatch = startTestWatch(app.services);

    await deliverMessages();

    expect(newWatch.getState().profiles).toMatchObject([{ wrist: "left" }]);
  });

  test("stays deleted when it is delivered again", async () => {
    await app.store
      .get(calibrationStoreAtom)
      .update((calibrations) => ({ ...calibrations, profiles: [] }));

    link.sendToPhone(
      sendToPhone.mock.calls.flat().find((text) => text.includes("profileCalibrated")),
    );
    await deliverMessages();

    expect(app.store.get(calibrationsAtom).profiles).toEqual([]);
  });
});

test.each([
  [["bow", "start", "plus"], true],
  [["bow", "start", "plus", "pause", "finish"], false],
  [["meditate", "start"], true],
  [["meditate", "start", "finish", "yes"], false],
])("after the buttons %j, isPracticing is %s", async (buttons, expected) => {
  pressButtons(watch, ...buttons);

  await deliverMessages();

  expect(app.store.get(watchSyncAtom).isPracticing()).toBe(expected);
});
