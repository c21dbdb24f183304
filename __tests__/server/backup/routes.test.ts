import { chunk, sortBy } from "es-toolkit";

import { buildBackupRow, buildBackupRows } from "../../support/backupRows";
import { setUpServerPerFile, type TestUser } from "../../support/testServer";

const server = setUpServerPerFile();
let user: TestUser;
beforeEach(async () => {
  user = await server.signIn();
});

function uploadRows(uploader: TestUser, sessions: unknown[]) {
  return uploader.sendRequest("PUT", "/backup/sessions", { sessions });
}

async function getFirstPage(reader: TestUser) {
  return (await reader.sendRequest("GET", "/backup/sessions")).body.sessions;
}

describe("upload", () => {
  test.each([
    ["a bow session", buildBackupRow()],
    ["a meditation", buildBackupRow({ count: null, target: 30, duration: 1380 })],
    ["a time in UTC", buildBackupRow({ time: "23:59:59Z" })],
    ["a negative offset with minutes", buildBackupRow({ time: "00:00:00-03:30" })],
  ])("returns %s unchanged", async (_name, row) => {
    await uploadRows(user, [row]);

    expect(await getFirstPage(user)).toEqual([row]);
  });

  test("stores the six summary fields and the uid, and no heart rate", async () => {
    const row = buildBackupRow();

    await uploadRows(user, [row]);

    const { rows } = await server.pool.query("SELECT * FROM backup_sessions WHERE uid = $1", [
      user.uid,
    ]);
    expect(rows).toEqual([{ ...row, uid: user.uid }]);
  });

  test("replaces a row that is sent again", async () => {
    const row = buildBackupRow({ count: 108 });
    await uploadRows(user, [row]);

    await uploadRows(user, [{ ...row, id: row.id.toUpperCase(), count: 107 }]);

    expect(await getFirstPage(user)).toEqual([{ ...row, count: 107 }]);
  });

  test.each([
    [{ hrSamples: [{ elapsedSec: 0, bpm: 80 }] }, "hrSamples"],
    [{ id: "1" }, "body.sessions.1.id"],
    [{ date: "2027-02-29" }, "body.sessions.1.date"],
    [{ date: "0000-01-01" }, "body.sessions.1.date"],
    [{ time: "05:00:00" }, "body.sessions.1.time"],
    [{ time: "05:00:00+09:00\0" }, "body.sessions.1.time"],
    [{ duration: 2 ** 31 }, "body.sessions.1.duration"],
    [{ count: 3001 }, "body.sessions.1.count"],
    [{ count: 1.5 }, "body.sessions.1.count"],
    [{ target: 0 }, "body.sessions.1.target"],
    [{ count: null, target: 61 }, "meditation"],
  ])("refuses a whole batch with %j and names the cause", async (overrides, cause) => {
    const { status, body } = await uploadRows(user, [buildBackupRow(), buildBackupRow(overrides)]);

    expect([status, body.error.message]).toEqual([400, expect.stringContaining(cause)]);
    expect(await getFirstPage(user)).toEqual([]);
  });

  test("refuses a batch that repeats an id", async () => {
    const row = buildBackupRow();

    expect((await uploadRows(user, [row, row])).body.error.message).toContain("repeat an id");
  });

  test("refuses a batch of more than 500 rows", async () => {
    expect((await uploadRows(user, buildBackupRows(501))).body.error.message).toContain("500");
  });
});

test.each([0, 1000, 2001])("restores each of %i rows once, page by page", async (rowCount) => {
  const rows = buildBackupRows(rowCount);
  await Promise.all(chunk(rows, 500).map((batch) => uploadRows(user, batch)));

  const restoredRows = [];
  let query = "";
  do {
    const { body } = await user.sendRequest("GET", `/backup/sessions${query}`);
    restoredRows.push(...body.sessions);
    query = body.nextCursor && `?cursor=${body.nextCursor}`;
  } while (query);

  expect(restoredRows).toEqual(sortBy(rows, ["id"]));
});

test("deletes one session, also when asked twice", async () => {
  const [deletedRow, keptRow] = buildBackupRows(2);
  await uploadRows(user, [deletedRow, keptRow]);
  await user.sendRequest("DELETE", `/backup/sessions/${deletedRow.id}`);

  const response = await user.sendRequest("DELETE", `/backup/sessions/${deletedRow.id}`);

  expect(response.status).toBe(204);
  expect(await getFirstPage(user)).toEqual([keptRow]);
});

describe("turning backup off", () => {
  test("deletes the rows, including those of uploads that race with it", async () => {
    await uploadRows(user, buildBackupRows(2));
    const uploads = [1, 2, 3].map(() => uploadRows(user, buildBackupRows(300)));

    await Promise.all([...uploads, user.sendRequest("DELETE", "/backup")]);

    expect(await getFirstPage(user)).toEqual([]);
  });

  test("changes the backup id", async () => {
    const { backupId } = (await user.sendRequest("GET", "/account")).body;

    await user.sendRequest("DELETE", "/backup");

    expect((await user.sendRequest("GET", "/account")).body.backupId).not.toBe(backupId);
  });

  test("refuses uploads", async () => {
    await user.sendRequest("DELETE", "/backup");

    const response = await uploadRows(user, buildBackupRows(1));

    expect(response).toMatchObject({ status: 409, body: { error: { code: "backup_off" } } });
  });

  test("accepts uploads once it is on again", async () => {
    await user.sendRequest("DELETE", "/backup");
    await user.sendRequest("PATCH", "/account", { backupOn: true });

    expect((await uploadRows(user, buildBackupRows(1))).status).toBe(204);
  });
});

describe("another account", () => {
  const row = buildBackupRow();
  let otherUser: TestUser;
  beforeEach(async () => {
    await uploadRows(user, [row]);
    otherUser = await server.signIn();
  });

  test("cannot read the rows", async () => {
    expect(await getFirstPage(otherUser)).toEqual([]);
  });

  test("has its own session count", async () => {
    expect((await user.sendRequest("GET", "/backup")).body).toEqual({ sessionCount: 1 });
    expect((await otherUser.sendRequest("GET", "/backup")).body).toEqual({ sessionCount: 0 });
  });

  test("cannot overwrite a row by using its session id", async () => {
    await uploadRows(otherUser, [{ ...row, count: 1 }]);

    expect(await getFirstPage(user)).toEqual([row]);
    expect(await getFirstPage(otherUser)).toEqual([{ ...row, count: 1 }]);
  });

  test.each(["/backup/sessions/:id", "/backup", "/account"])(
    "cannot delete a row with DELETE %s",
    async (path) => {
      await otherUser.sendRequest("DELETE", path.replace(":id", row.id));

      expect(await getFirstPage(user)).toEqual([row]);
    },
  );
});
