import { buildBowSession } from "../../../dev/samples/buildSessions";
import { backupCoverageAtom } from "../../../src/features/account/atoms";
import { readBackupRows } from "../../support/backupRows";
import { failRequests } from "../../support/interceptRequests";
import { startTestPhone, type TestPhone } from "../../support/testPhone";
import { setUpServerPerFile } from "../../support/testServer";
import { waitForAssertion } from "../../support/waitUntil";

const session = buildBowSession();

const server = setUpServerPerFile();
let phone: TestPhone;
let subject: string;
let token: string;
beforeEach(async () => {
  phone = await startTestPhone(server, { sessions: [session] });
  subject = await phone.signIn();
  token = await phone.services.tokenStorage.readToken();
});

test("keeps the token out of ordinary storage", () => {
  expect([...phone.services.storage.items.values()].join()).not.toContain(token);
});

test("stays signed in after a restart", async () => {
  expect(await (await phone.restart()).accountSession.getToken()).toBe(token);
});

test("ignores a token that the keychain kept over a reinstall", async () => {
  const reinstalledPhone = await startTestPhone(server, {
    tokenStorage: phone.services.tokenStorage,
  });

  expect(await reinstalledPhone.accountSession.getToken()).toBeNull();
});

test("asks for a new sign-in when the keychain has lost the token", async () => {
  await phone.services.tokenStorage.deleteToken();

  await phone.accountSession.getToken();

  expect(phone.accountSession.getState()).toEqual({ account: null, expiryNotice: "pending" });
});

describe("a 401", () => {
  beforeEach(async () => {
    await server.sendRequest("DELETE", "/auth/session", { token });
    await expect(phone.accountSession.refreshAccount()).rejects.toMatchObject({
      code: "unauthenticated",
    });
  });

  test("signs the user out", () => {
    expect(phone.accountSession.getState()).toEqual({ account: null, expiryNotice: "pending" });
  });

  test("keeps the records", () => {
    expect(phone.sessionRepository.getState().bowSessions).toEqual([session]);
  });
});

test("ignores a late 401 for a token that a new sign-in replaced", async () => {
  await phone.signOut();
  await phone.signIn(subject);

  await phone.accountSession.expireSession(token);

  expect(phone.accountSession.getState().account).not.toBeNull();
});

test("sends a new time zone when the app enters the foreground", async () => {
  phone.services.isForeground.setState(false);
  phone.services.clock.timeZone = "America/Los_Angeles";

  phone.services.isForeground.setState(true);

  await waitForAssertion(() =>
    expect(phone.accountSession.getState().account.timeZone).toBe("America/Los_Angeles"),
  );
});

describe("signing out", () => {
  test("revokes the token", async () => {
    await phone.signOut();

    expect((await server.sendRequest("GET", "/account", { token })).status).toBe(401);
  });

  test("removes the token although the server is unreachable", async () => {
    failRequests(server, "DELETE /auth/session");

    await phone.signOut();

    expect(await phone.services.tokenStorage.readToken()).toBeNull();
    expect(phone.accountSession.getState()).toEqual({ account: null, expiryNotice: null });
  });
});

describe("signing in again", () => {
  beforeEach(() => phone.signOut());

  test("asks nothing for the same account", async () => {
    const confirmAccountChange = jest.fn();

    await phone.signIn(subject, confirmAccountChange);

    expect(confirmAccountChange).not.toHaveBeenCalled();
  });

  test("restores what another phone added meanwhile", async () => {
    await (await startTestPhone(server, { sessions: [buildBowSession()] })).signIn(subject);

    await phone.signIn(subject);

    expect(phone.sessionRepository.getState().bowSessions).toHaveLength(2);
  });

  test("uploads the records to another account after a yes", async () => {
    const otherSubject = await phone.signIn(undefined, async () => true);

    expect(await readBackupRows(server, otherSubject)).toMatchObject([{ id: session.id }]);
  });

  test("stays signed out and uploads nothing to another account after a no", async () => {
    const otherSubject = await phone.signIn(undefined, async () => false);

    expect(phone.accountSession.getState().account).toBeNull();
    expect(await readBackupRows(server, otherSubject)).toEqual([]);
  });
});

describe("deleting the account", () => {
  test("keeps the records, now only on this phone", async () => {
    await phone.deleteAccount();

    expect(phone.accountSession.getState()).toEqual({ account: null, expiryNotice: null });
    expect(phone.store.get(backupCoverageAtom)).toMatchObject({
      recordCount: 1,
      localRecordCount: 1,
    });
  });

  test("stays signed in when the request fails", async () => {
    failRequests(server, "DELETE /account");

    await expect(phone.deleteAccount()).rejects.toMatchObject({ code: "unreachable" });

    expect(await phone.accountSession.getToken()).toBe(token);
  });

  test("elsewhere leaves no record counted as backed up", async () => {
    await server.sendRequest("DELETE", "/account", { token });

    await expect(phone.accountSession.refreshAccount()).rejects.toThrow();

    expect(phone.store.get(backupCoverageAtom).localRecordCount).toBe(1);
  });
});
