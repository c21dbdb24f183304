import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { sharedBadgeStoreAtom, unrevealedBadgeKeysAtom } from "../../../src/atoms/badgeAtoms";
import { startTestApp } from "../../support/startTestApp";

jest.useFakeTimers();

const oldSession = buildBowSession({ startedAt: "2027-03-02T07:00:00+09:00", count: 3 });

let app;

beforeEach(async () => {
  app = await startTestApp();
});

test.each(["restoreSessions", "importSessions"])("reveals no badge after %s", async (method) => {
  await app.sessionRepository[method]([oldSession]);

  expect(app.store.get(unrevealedBadgeKeysAtom)).toEqual([]);
});

test("reveals no restored badge after a restart", async () => {
  await app.sessionRepository.restoreSessions([oldSession]);
  await jest.advanceTimersByTimeAsync(0);

  const restartedApp = await startTestApp(app.services);

  expect(restartedApp.store.get(unrevealedBadgeKeysAtom)).toEqual([]);
});

test("withdraws a waiting reveal when a restored session earned the badge earlier", async () => {
  await app.sessionRepository.addSession(buildBowSession({ count: 3 }));

  await app.sessionRepository.restoreSessions([oldSession]);

  expect(app.store.get(unrevealedBadgeKeysAtom)).toEqual([]);
});

test("keeps a waiting reveal that the restore does not affect", async () => {
  await app.sessionRepository.addSession(buildMeditationSession({ plannedMin: 5 }));

  await app.sessionRepository.restoreSessions([oldSession]);

  expect(app.store.get(unrevealedBadgeKeysAtom)).toEqual(["first-meditation"]);
});

test("reveals a badge that is earned after the restore", async () => {
  await app.sessionRepository.restoreSessions([oldSession]);

  await app.sessionRepository.addSession(buildBowSession({ count: 21 }));

  expect(app.store.get(unrevealedBadgeKeysAtom)).toEqual(["daily-21"]);
});

test("reveals no shared badge", async () => {
  const sharedBadge = { key: "first-108", earnedAt: oldSession.startedAt };

  await app.store.get(sharedBadgeStoreAtom).update(() => [sharedBadge]);

  expect(app.store.get(unrevealedBadgeKeysAtom)).toEqual([]);
});
