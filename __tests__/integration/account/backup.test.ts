import { buildBowSession } from "../../../dev/samples/buildSessions";
import { createLogger } from "../../../server/src/createLogger";
import { backupCoverageAtom } from "../../../src/features/account/atoms";
import { readBackupRows } from "../../support/backupRows";
import { failRequests, interceptRequests } from "../../support/interceptRequests";
import { startTestPhone, type TestPhone } from "../../support/testPhone";
import { setUpServerPerFile } from "../../support/testServer";
import { waitForAssertion, waitUntil } from "../../support/waitUntil";

const UPLOAD_ROUTE = "PUT /backup/sessions";
const session = buildBowSession({ startedAt: "2027-03-09T05:00:00+09:00" });

const server = setUpServerPerFile({ logger: createLogger("silent") });
let phone: TestPhone;
let subject: string;
beforeEach(async () => {
  phone = await startTestPhone(server, { sessions: [session] });
  subject = await phone.signIn();
});

async function countBackupRows() {
  return (await readBackupRows(server, subject)).length;
}

async function addSessionAndSync(targetPhone = phone) {
  await targetPhone.sessionRepository.addSession(buildBowSession());
  await targetPhone.backup.syncBackup();
}

test("sends and stores only the summary of a session with heart rate", async () => {
  const measuredSession = buildBowSession({
    startedAt: "2027-03-10T05:00:00+09:00",
    durationSec: 900,
  });
  const requests = interceptRequests(server);

  await phone.sessionRepository.addSession(measuredSession, {
    hrSamples: [{ elapsedSec: 10, bpm: 96 }],
    bowsPerMinute: [7],
  });
  await phone.backup.syncBackup();

  const summary = {
    id: measuredSession.id,
    date: "2027-03-10",
    time: "05:00:00+09:00",
    duration: 900,
    count: 108,
    target: 108,
  };
  const upload = requests.find(({ route }) => route === UPLOAD_ROUTE);
  expect(JSON.parse(upload.body)).toEqual({ sessions: [summary] });
  expect((await readBackupRows(server, subject))[1]).toEqual({
    ...summary,
    uid: expect.any(String),
  });
});

test("uploads 1,200 sessions in three batches", async () => {
  const requests = interceptRequests(server);

  await phone.sessionRepository.importSessions(
    Array.from({ length: 1200 }, () => buildBowSession()),
  );
  await phone.backup.syncBackup();

  expect(requests.filter(({ route }) => route === UPLOAD_ROUTE)).toHaveLength(3);
  expect(await countBackupRows()).toBe(1201);
});

test("uploads an edited count", async () => {
  await phone.sessionRepository.updateBowCount(session.id, 107);
  await phone.backup.syncBackup();

  expect(await readBackupRows(server, subject)).toMatchObject([{ count: 107 }]);
});

test("sends a deletion made offline once the phone is online, also in the background", async () => {
  phone.services.isForeground.setState(false);
  phone.services.isOnline.setState(false);
  await phone.sessionRepository.deleteSession(session.id);
  await phone.backup.syncBackup();
  expect(await countBackupRows()).toBe(1);

  phone.services.isOnline.setState(true);

  await waitForAssertion(async () => expect(await countBackupRows()).toBe(0));
});

test("reports a failed upload", async () => {
  failRequests(server, UPLOAD_ROUTE);

  await addSessionAndSync();

  expect(phone.backup.getState().uploadStatus).toBe("failed");
});

test("counts the session of a failed upload as only on this phone", async () => {
  failRequests(server, UPLOAD_ROUTE);

  await addSessionAndSync();

  expect(phone.store.get(backupCoverageAtom)).toMatchObject({
    recordCount: 2,
    localRecordCount: 1,
  });
});

test("uploads a session that failed before a restart", async () => {
  failRequests(server, UPLOAD_ROUTE);
  await addSessionAndSync();
  jest.restoreAllMocks();

  await phone.restart();

  await waitForAssertion(async () => expect(await countBackupRows()).toBe(2));
});

test("loses nothing when the database drops its connections in mid-backup", async () => {
  const lockHolder = await server.pool.connect();
  await lockHolder.query("BEGIN; LOCK backup_sessions");
  await phone.sessionRepository.importSessions(
    Array.from({ length: 600 }, () => buildBowSession()),
  );
  const terminateBlockedUpload = `SELECT pg_terminate_backend(pid) FROM pg_locks
    WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`;

  await waitUntil(async () => (await lockHolder.query(terminateBlockedUpload)).rowCount > 0);
  lockHolder.release(true);
  await phone.backup.syncBackup();

  expect(await countBackupRows()).toBe(601);
});

test("uploads the other sessions when one cannot be backed up", async () => {
  await phone.sessionRepository.addSession(
    buildBowSession({ startedAt: "1899-01-01T05:00:00+09:00" }),
  );

  await addSessionAndSync();

  expect(await countBackupRows()).toBe(2);
  expect(phone.store.get(backupCoverageAtom).localRecordCount).toBe(1);
});

describe("turning backup off", () => {
  async function startSecondPhone() {
    const secondPhone = await startTestPhone(server);
    await secondPhone.signIn(subject);
    return secondPhone;
  }

  test("restores what this phone lacks before it deletes", async () => {
    await addSessionAndSync(await startSecondPhone());

    await phone.backup.turnBackupOff();

    expect(phone.sessionRepository.getState().bowSessions).toHaveLength(2);
    expect(await countBackupRows()).toBe(0);
  });

  test("deletes nothing when the download fails", async () => {
    failRequests(server, "GET /backup/sessions");

    await expect(phone.backup.turnBackupOff()).rejects.toMatchObject({ code: "unreachable" });

    expect(await countBackupRows()).toBe(1);
  });

  test("deletes nothing when the phone cannot store the download", async () => {
    await addSessionAndSync(await startSecondPhone());
    phone.services.storage.shouldFailWrites = true;

    await expect(phone.backup.turnBackupOff()).rejects.toThrow("write failed");

    expect(await countBackupRows()).toBe(2);
  });

  test("counts every record as only on this phone", async () => {
    await phone.backup.turnBackupOff();
    await phone.backup.syncBackup();

    expect(phone.store.get(backupCoverageAtom).localRecordCount).toBe(1);
  });

  test("shows backup as off although the response is lost", async () => {
    interceptRequests(server, async ({ route }, forward) => {
      const response = await forward();
      return route === "DELETE /backup" ? Promise.reject(new TypeError("Response lost")) : response;
    });

    await expect(phone.backup.turnBackupOff()).rejects.toMatchObject({ code: "unreachable" });

    expect(phone.store.get(backupCoverageAtom).localRecordCount).toBe(1);
    await waitForAssertion(() =>
      expect(phone.accountSession.getState().account.backupOn).toBe(false),
    );
  });

  test("counts the records as backed up again when the request fails", async () => {
    failRequests(server, "DELETE /backup");

    await expect(phone.backup.turnBackupOff()).rejects.toMatchObject({ code: "unreachable" });

    await waitForAssertion(() =>
      expect(phone.store.get(backupCoverageAtom).localRecordCount).toBe(0),
    );
  });

  test("stops the uploads of a second phone", async () => {
    const secondPhone = await startSecondPhone();
    await phone.backup.turnBackupOff();

    await addSessionAndSync(secondPhone);

    expect(secondPhone.accountSession.getState().account.backupOn).toBe(false);
    expect(await countBackupRows()).toBe(0);
  });

  test("and on again uploads everything", async () => {
    await phone.backup.turnBackupOff();

    await phone.accountSession.updateAccount({ backupOn: true });
    await phone.backup.syncBackup();

    expect(await countBackupRows()).toBe(1);
  });
});
