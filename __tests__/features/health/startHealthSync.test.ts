import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { healthPermissionAtom } from "../../../src/features/health/atoms";
import { flushPromises } from "../../support/flushPromises";
import { startTestApp } from "../../support/startTestApp";
import { pressButtons, startTestWatch } from "../../support/testWatch";

jest.useFakeTimers();

const MINUTE_MS = 60_000;
const bowSession = buildBowSession({ startedAt: "2027-03-10T05:00:00+09:00", durationSec: 960 });

let app, healthStore;

async function addSession(session) {
  await app.sessionRepository.addSession(session);
  await flushPromises();
}

async function reopenApp() {
  app.services.isForeground.setState(false);
  app.services.isForeground.setState(true);
  await flushPromises();
}

function listHealthEntries() {
  return [...healthStore.entryBySessionId.values()];
}

beforeEach(async () => {
  app = await startTestApp();
  healthStore = app.services.healthStore;
  jest.spyOn(healthStore, "requestAccess");
  await flushPromises();
});

test("writes a bow session as a workout", async () => {
  await addSession(bowSession);

  expect(listHealthEntries()).toEqual([
    {
      type: "workout",
      sessionId: bowSession.id,
      startMs: Date.parse("2027-03-10T05:00:00+09:00"),
      endMs: Date.parse("2027-03-10T05:16:00+09:00"),
    },
  ]);
});

test("writes 23 mindful minutes for 30 planned minutes ended at 23:00", async () => {
  const watch = startTestWatch(app.services);
  watch.pressButton("meditate");
  watch.turnCrown(15);
  watch.pressButton("start");
  watch.skipTime(23 * MINUTE_MS);

  pressButtons(watch, "finish", "yes");
  await flushPromises();

  const [{ type, startMs, endMs }] = listHealthEntries();
  expect([type, endMs - startMs]).toEqual(["mindfulness", 23 * MINUTE_MS]);
});

test("deletes the entry of a deleted session", async () => {
  await addSession(bowSession);

  await app.sessionRepository.deleteSession(bowSession.id);
  await flushPromises();

  expect(listHealthEntries()).toEqual([]);
});

test("retries a failed write after a restart", async () => {
  healthStore.shouldFailWrites = true;
  await addSession(bowSession);
  app.stop();
  healthStore.shouldFailWrites = false;

  await startTestApp(app.services);
  await flushPromises();

  expect(listHealthEntries()).toHaveLength(1);
});

test("writes only the permitted type", async () => {
  healthStore.typesToGrant = ["workout"];

  await addSession(buildMeditationSession());
  await addSession(bowSession);

  expect(listHealthEntries()).toMatchObject([{ type: "workout" }]);
});

test("writes earlier sessions once the permission is turned back on", async () => {
  healthStore.typesToGrant = [];
  await addSession(bowSession);

  healthStore.writableTypes = ["workout"];
  await reopenApp();

  expect(listHealthEntries()).toHaveLength(1);
});

describe("the permission request", () => {
  test("waits for the first session", async () => {
    await reopenApp();

    expect(healthStore.requestAccess).not.toHaveBeenCalled();
  });

  test("waits while the app is in the background", async () => {
    app.services.isForeground.setState(false);

    await addSession(bowSession);

    expect(healthStore.requestAccess).not.toHaveBeenCalled();
  });

  test("is not caused by deleting a restored session", async () => {
    await app.sessionRepository.restoreSessions([bowSession]);

    await app.sessionRepository.deleteSession(bowSession.id);
    await flushPromises();

    expect(healthStore.requestAccess).not.toHaveBeenCalled();
  });

  test("is made once for a double tap", async () => {
    const { requestAccess } = app.store.get(healthPermissionAtom);

    await Promise.all([requestAccess(), requestAccess()]);

    expect(healthStore.requestAccess).toHaveBeenCalledTimes(1);
  });

  test("is not repeated while storage is full", async () => {
    app.services.isForeground.setState(false);
    await addSession(bowSession);
    app.services.storage.shouldFailWrites = true;

    await reopenApp();
    await reopenApp();

    expect(healthStore.requestAccess).toHaveBeenCalledTimes(1);
  });

  test("is not repeated after a refusal", async () => {
    healthStore.typesToGrant = [];
    await addSession(bowSession);

    await reopenApp();

    expect(healthStore.requestAccess).toHaveBeenCalledTimes(1);
  });
});
