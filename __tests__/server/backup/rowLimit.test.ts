import { countBy, range } from "es-toolkit";

import { buildBackupRow, buildBackupRows, fillBackup } from "../../support/backupRows";
import { buildErrorResponse } from "../../support/groupServer";
import { setUpServerPerFile, type TestUser } from "../../support/testServer";

const storedRow = buildBackupRow({ count: 108 });

const server = setUpServerPerFile();
let user: TestUser;
beforeEach(async () => {
  user = await server.signIn();
  await uploadRows([storedRow]);
});

function uploadRows(sessions: object[]) {
  return user.sendRequest("PUT", "/backup/sessions", { sessions });
}

function deleteRow({ id }: { id: string }) {
  return user.sendRequest("DELETE", `/backup/sessions/${id}`);
}

async function listRows() {
  return (await user.sendRequest("GET", "/backup/sessions")).body.sessions;
}

async function getRowCount() {
  return (await user.sendRequest("GET", "/backup")).body.sessionCount;
}

test("accepts the batch that reaches the limit", async () => {
  await fillBackup(server, user.subject, 2);

  expect((await uploadRows(buildBackupRows(2))).status).toBe(204);
});

test("refuses the whole batch that would pass the limit", async () => {
  await fillBackup(server, user.subject, 2);

  const response = await uploadRows(buildBackupRows(3));

  expect(response).toMatchObject(buildErrorResponse(409, "backup_full"));
  expect(await listRows()).toEqual([storedRow]);
});

test("accepts only as many simultaneous batches as fit", async () => {
  await fillBackup(server, user.subject, 300);

  const responses = await Promise.all(range(8).map(() => uploadRows(buildBackupRows(100))));

  expect(countBy(responses, ({ status }) => status)).toEqual({ 204: 3, 409: 5 });
});

describe("a full backup", () => {
  beforeEach(() => fillBackup(server, user.subject));

  test("accepts an edit", async () => {
    await uploadRows([{ ...storedRow, count: 107 }]);

    expect(await listRows()).toMatchObject([{ count: 107 }]);
  });

  test("has room again after a deletion", async () => {
    await deleteRow(storedRow);

    expect((await uploadRows(buildBackupRows(1))).status).toBe(204);
  });
});

describe("the row count", () => {
  test("is 0 after backup is turned off", async () => {
    await user.sendRequest("DELETE", "/backup");

    expect(await getRowCount()).toBe(0);
  });

  test("follows simultaneous uploads and deletions of the same rows", async () => {
    const rows = buildBackupRows(20);

    const responses = await Promise.all(rows.flatMap((row) => [uploadRows(rows), deleteRow(row)]));

    expect(countBy(responses, ({ status }) => status)).toEqual({ 204: 40 });
    expect(await getRowCount()).toBe((await listRows()).length);
  });
});
