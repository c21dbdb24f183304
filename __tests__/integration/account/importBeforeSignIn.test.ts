import { buildBowSession } from "../../../dev/samples/buildSessions";
import { readBackupRows } from "../../support/backupRows";
import { startTestPhone, type TestPhone } from "../../support/testPhone";
import { setUpServerPerFile } from "../../support/testServer";
import { exportFile, importFile } from "../../support/transferFiles";

const session = buildBowSession({ count: 108 });

const server = setUpServerPerFile();
let oldPhone: TestPhone;
let newPhone: TestPhone;
let subject: string;
beforeEach(async () => {
  oldPhone = await startTestPhone(server, { sessions: [session] });
  subject = await oldPhone.signIn();
  newPhone = await startTestPhone(server);
});

async function editCount(phone: TestPhone, count: number) {
  await phone.sessionRepository.updateBowCount(session.id, count);
  await phone.backup.syncBackup();
}

async function transferByFile() {
  await importFile(newPhone, (await exportFile(oldPhone)).text);
}

test("keeps an edit that was backed up after the export of an earlier edit", async () => {
  await editCount(oldPhone, 107);
  await transferByFile();
  await editCount(oldPhone, 105);

  await newPhone.signIn(subject);

  expect(newPhone.sessionRepository.getState().bowSessions).toMatchObject([{ count: 105 }]);
  expect(await readBackupRows(server, subject)).toMatchObject([{ count: 105 }]);
});

test("keeps an exported edit that never reached the backup", async () => {
  oldPhone.services.isOnline.setState(false);
  await editCount(oldPhone, 107);
  await transferByFile();

  await newPhone.signIn(subject);

  expect(await readBackupRows(server, subject)).toMatchObject([{ count: 107 }]);
});

test("keeps an edit that was made after the import", async () => {
  await editCount(oldPhone, 107);
  await transferByFile();
  await editCount(newPhone, 105);

  await newPhone.signIn(subject);

  expect(await readBackupRows(server, subject)).toMatchObject([{ count: 105 }]);
});
