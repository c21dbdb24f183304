import { buildBowSession } from "../../../dev/samples/buildSessions";
import { backupCoverageAtom } from "../../../src/features/account/atoms";
import { fillBackup, readBackupRows } from "../../support/backupRows";
import { failRequests } from "../../support/interceptRequests";
import { startTestPhone, type TestPhone } from "../../support/testPhone";
import { setUpServerPerFile } from "../../support/testServer";

const backedUpSession = buildBowSession({ count: 108 });
const refusedSession = buildBowSession({ count: 54 });

const server = setUpServerPerFile();
let phone: TestPhone;
let subject: string;
beforeEach(async () => {
  phone = await startTestPhone(server, { sessions: [backedUpSession] });
  subject = await phone.signIn();
  await fillBackup(server, subject);
  await phone.sessionRepository.addSession(refusedSession);
  await phone.backup.syncBackup();
});

test("reports the backup as full", () => {
  expect(phone.backup.getState().uploadStatus).toBe("full");
});

test("keeps the refused session and counts it as only on this phone", () => {
  expect(phone.store.get(backupCoverageAtom)).toMatchObject({
    recordCount: 2,
    localRecordCount: 1,
  });
});

test("uploads an edit that shares its batch with the edit of a refused session", async () => {
  await phone.sessionRepository.updateBowCount(refusedSession.id, 53);
  await phone.sessionRepository.updateBowCount(backedUpSession.id, 107);

  await phone.backup.syncBackup();

  expect(await readBackupRows(server, subject)).toMatchObject([{ count: 107 }]);
  expect(phone.store.get(backupCoverageAtom).localRecordCount).toBe(1);
});

test("uploads the refused session once a deletion has made room", async () => {
  await phone.sessionRepository.deleteSession(backedUpSession.id);

  await phone.backup.syncBackup();

  expect(await readBackupRows(server, subject)).toMatchObject([{ id: refusedSession.id }]);
  expect(phone.backup.getState().uploadStatus).toBe("idle");
});

test("reports a later connection failure as a failure", async () => {
  failRequests(server, "PUT /backup/sessions");

  await phone.backup.syncBackup();

  expect(phone.backup.getState().uploadStatus).toBe("failed");
});
