import { FakeClock } from "../../../dev/fakes/FakeClock";
import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { badgesAtom } from "../../../src/atoms/badgeAtoms";
import { dayStatsAtom, streakAtom } from "../../../src/atoms/recordAtoms";
import { listDatesEndingAt } from "../../../src/core/time/localDates";
import { readBackupRows } from "../../support/backupRows";
import { failRequests, interceptRequests } from "../../support/interceptRequests";
import { startTestPhone } from "../../support/testPhone";
import { setUpServerPerFile } from "../../support/testServer";
import { waitForAssertion } from "../../support/waitUntil";

const server = setUpServerPerFile();

async function backUpSessions(sessions) {
  const phone = await startTestPhone(server, { sessions });
  return { phone, subject: await phone.signIn() };
}

async function signInOnNewPhone(subject: string, options = {}) {
  const phone = await startTestPhone(server, options);
  await phone.signIn(subject);
  return phone;
}

describe("on a new phone", () => {
  test("returns 35 days of both kinds of session, the streak and the badge dates", async () => {
    const { phone, subject } = await backUpSessions(
      listDatesEndingAt("2027-03-10", 35).flatMap((date) => [
        buildBowSession({ startedAt: `${date}T05:00:00+09:00` }),
        buildMeditationSession({ startedAt: `${date}T05:30:00+09:00` }),
      ]),
    );

    const newPhone = await signInOnNewPhone(subject);

    expect(newPhone.sessionRepository.getState()).toEqual(phone.sessionRepository.getState());
    expect(newPhone.store.get(streakAtom)).toBe(35);
    expect(newPhone.store.get(badgesAtom)).toEqual(phone.store.get(badgesAtom));
  });

  test("keeps a Seoul session's date, time, dawn badge and streak in Los Angeles", async () => {
    const startedAt = "2027-03-10T05:00:00+09:00";
    const { subject } = await backUpSessions([buildBowSession({ startedAt })]);
    const clock = new FakeClock({
      now: "2027-03-10T09:00:00-08:00",
      timeZone: "America/Los_Angeles",
    });

    const { sessionRepository, store } = await signInOnNewPhone(subject, { clock });

    expect(sessionRepository.getState().bowSessions).toMatchObject([{ startedAt }]);
    expect(store.get(badgesAtom).find(({ key }) => key === "dawn").earnedAt).toMatch(/^2027-03-10/);
    expect(store.get(streakAtom)).toBe(1);
  });

  test("shares an overnight session between the same two days", async () => {
    const { phone, subject } = await backUpSessions([
      buildBowSession({
        startedAt: "2027-03-06T21:00:00+09:00",
        count: 3000,
        durationSec: 6.5 * 3600,
      }),
    ]);

    const newPhone = await signInOnNewPhone(subject);

    expect(newPhone.store.get(dayStatsAtom)).toEqual(phone.store.get(dayStatsAtom));
  });

  test("queues a restored session for neither the health store, the backup nor groups", async () => {
    const { subject } = await backUpSessions([buildBowSession()]);

    const newPhone = await signInOnNewPhone(subject);

    expect(newPhone.sessionRepository.listEntries()).toMatchObject([{ pendingTargets: [] }]);
  });

  test("keeps a backed-up edit over an older imported copy", async () => {
    const session = buildBowSession({ count: 108 });
    const { subject } = await backUpSessions([{ ...session, count: 107 }]);

    await signInOnNewPhone(subject, { sessions: [session] });

    expect(await readBackupRows(server, subject)).toMatchObject([{ count: 107 }]);
  });

  test("uploads no older imported copy over a backed-up edit while the restore fails", async () => {
    const session = buildBowSession({ count: 108 });
    const { subject } = await backUpSessions([{ ...session, count: 107 }]);
    failRequests(server, "GET /backup/sessions");

    await signInOnNewPhone(subject, { sessions: [session] });

    expect(await readBackupRows(server, subject)).toMatchObject([{ count: 107 }]);
  });

  test("reports progress after each page", async () => {
    const { subject } = await backUpSessions(Array.from({ length: 1100 }, () => buildBowSession()));
    const newPhone = await startTestPhone(server);
    const restoreStates = new Set();
    newPhone.backup.subscribe(({ restore }) => restoreStates.add(restore));

    await newPhone.signIn(subject);

    expect([...restoreStates].slice(-4)).toEqual([
      { status: "running", downloadedCount: 0, totalCount: 1100 },
      { status: "running", downloadedCount: 1000, totalCount: 1100 },
      { status: "running", downloadedCount: 1100, totalCount: 1100 },
      { status: "done", restoredCount: 1100 },
    ]);
  });

  test("repeats a failed restore after a restart", async () => {
    const { subject } = await backUpSessions([buildBowSession()]);
    failRequests(server, "GET /backup/sessions");
    const newPhone = await signInOnNewPhone(subject);
    expect(newPhone.backup.getState().restore.status).toBe("failed");
    jest.restoreAllMocks();

    const { sessionRepository } = await newPhone.restart();

    await waitForAssertion(() => expect(sessionRepository.getState().bowSessions).toHaveLength(1));
  });
});

describe("on the same phone", () => {
  const session = buildBowSession({ count: 108 });

  test("leaves one row of 107 after two deliveries, an edit, a third delivery and a restore", async () => {
    const { phone, subject } = await backUpSessions([]);
    await phone.sessionRepository.addSession(session);
    await phone.sessionRepository.addSession(session);
    await phone.sessionRepository.updateBowCount(session.id, 107);
    await phone.sessionRepository.addSession(session);

    await phone.backup.restoreBackup();
    await phone.backup.syncBackup();

    expect(phone.sessionRepository.getState().bowSessions).toMatchObject([{ count: 107 }]);
    expect(await readBackupRows(server, subject)).toMatchObject([{ count: 107 }]);
  });

  test("keeps an edit made during the download", async () => {
    const { phone } = await backUpSessions([session]);
    interceptRequests(server, async ({ route }, forward) => {
      const response = await forward();
      if (route === "GET /backup/sessions") {
        await phone.sessionRepository.updateBowCount(session.id, 107);
      }
      return response;
    });

    await phone.backup.restoreBackup();

    expect(phone.sessionRepository.getState().bowSessions).toMatchObject([{ count: 107 }]);
  });

  test("does not bring back a session whose deletion is still queued", async () => {
    const { phone } = await backUpSessions([session]);
    failRequests(server, `DELETE /backup/sessions/${session.id}`);
    await phone.sessionRepository.deleteSession(session.id);

    await phone.backup.restoreBackup();

    expect(phone.sessionRepository.getState().bowSessions).toEqual([]);
  });

  test("takes over a count that another phone edited", async () => {
    const { phone, subject } = await backUpSessions([session]);
    const otherPhone = await signInOnNewPhone(subject);
    await otherPhone.sessionRepository.updateBowCount(session.id, 50);
    await otherPhone.backup.syncBackup();

    await phone.backup.restoreBackup();

    expect(phone.sessionRepository.getState().bowSessions).toEqual([{ ...session, count: 50 }]);
  });
});
