import { buildBackupRows } from "../../support/backupRows";
import { findTablesContaining } from "../../support/findTablesContaining";
import { setUpServerPerFile, type TestUser } from "../../support/testServer";

const server = setUpServerPerFile();
let user: TestUser;
beforeEach(async () => {
  user = await server.signIn();
});

describe("PATCH /account", () => {
  test("stores the nickname trimmed and composed", async () => {
    await user.sendRequest("PATCH", "/account", { nickname: "  새벽  종 ".normalize("NFD") });

    expect((await user.sendRequest("GET", "/account")).body.nickname).toBe("새벽 종");
  });

  test("stores quotes and markup as text", async () => {
    const { body } = await user.sendRequest("PATCH", "/account", { nickname: "O'Neil <b>;" });

    expect(body.nickname).toBe("O'Neil <b>;");
  });

  test("keeps the nickname when only the time zone changes", async () => {
    await user.sendRequest("PATCH", "/account", { nickname: "Lotus" });

    const { body } = await user.sendRequest("PATCH", "/account", {
      timeZone: "America/Los_Angeles",
    });

    expect(body).toMatchObject({ nickname: "Lotus", timeZone: "America/Los_Angeles" });
  });

  test.each([
    [{ nickname: "\u3164\u3164" }, "visible"],
    [{ nickname: "a" }, "2 to 12"],
    [{ nickname: "ab\0cd" }, "NUL"],
    [{ timeZone: "Mars/Olympus" }, "body.timeZone"],
    [{ timeZone: "+09:00" }, "body.timeZone"],
    [{ backupOn: false }, "DELETE /backup"],
    [{ isSuspended: false }, "isSuspended"],
  ])("refuses %j and names the cause", async (changes, cause) => {
    const { status, body } = await user.sendRequest("PATCH", "/account", changes);

    expect([status, body.error.message]).toEqual([400, expect.stringContaining(cause)]);
  });

  test("refuses a nickname from the word list", async () => {
    const response = await user.sendRequest("PATCH", "/account", { nickname: "씨발" });

    expect(response).toMatchObject({ status: 422, body: { error: { code: "text_not_allowed" } } });
  });

  test("refuses a nickname from a suspended account", async () => {
    await server.pool.query("UPDATE accounts SET suspended_at = now() WHERE uid = $1", [user.uid]);

    const response = await user.sendRequest("PATCH", "/account", { nickname: "Lotus" });

    expect(response).toMatchObject({ status: 403, body: { error: { code: "account_suspended" } } });
  });
});

describe("DELETE /account", () => {
  test("leaves the uid and the subject in no table", async () => {
    await user.sendRequest("PUT", "/backup/sessions", { sessions: buildBackupRows(3) });
    expect(await findTablesContaining(server.pool, user.uid)).toContain("backup_sessions");

    await user.sendRequest("DELETE", "/account");

    expect(await findTablesContaining(server.pool, user.uid)).toEqual([]);
    expect(await findTablesContaining(server.pool, user.subject)).toEqual([]);
  });

  test("signs out the account's other phone", async () => {
    const secondPhone = await server.signIn({ subject: user.subject });

    await user.sendRequest("DELETE", "/account");

    expect((await secondPhone.sendRequest("GET", "/account")).status).toBe(401);
  });

  test("leaves no row of an upload that races with it", async () => {
    const uploads = [1, 2, 3, 4].map(() =>
      user.sendRequest("PUT", "/backup/sessions", { sessions: buildBackupRows(200) }),
    );

    const responses = await Promise.all([...uploads, user.sendRequest("DELETE", "/account")]);

    expect(responses.filter(({ status }) => status !== 204 && status !== 401)).toEqual([]);
    expect(await findTablesContaining(server.pool, user.uid)).toEqual([]);
  });
});
