import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildBowSession } from "../../../dev/samples/buildSessions";
import { AccountScreen } from "../../../src/features/account/screens/AccountScreen";
import { renderApp } from "../../support/renderApp";
import { createTestServices } from "../../support/startTestApp";
import { pressButton } from "../../support/userSteps";

const ACCOUNT = {
  uid: crypto.randomUUID(),
  provider: "google",
  nickname: null,
  timeZone: "Asia/Seoul",
  backupOn: true,
  backupId: crypto.randomUUID(),
  isSuspended: false,
  createdAt: "2027-03-10T00:00:00Z",
};

/** The status and body for each route. Any other route is unreachable. */
let responses: Record<string, [number, object?]>;
let fetchSpy: jest.SpyInstance;

beforeEach(() => {
  responses = {
    "POST /auth/nonce": [200, { nonce: "nonce" }],
    "POST /auth/session": [200, { token: "token", account: ACCOUNT }],
    "DELETE /auth/session": [204],
    "DELETE /account": [204],
    "GET /backup": [200, { sessionCount: 0 }],
    "DELETE /backup": [200, { ...ACCOUNT, backupOn: false, backupId: crypto.randomUUID() }],
    "GET /backup/sessions": [200, { sessions: [], nextCursor: null }],
    "PUT /backup/sessions": [204],
  };
  fetchSpy = jest.spyOn(globalThis, "fetch").mockImplementation(async (path, { method }) => {
    const [status, body] = responses[`${method} ${path}`];
    return { status, text: async () => JSON.stringify(body) ?? "" };
  });
});
afterEach(() => fetchSpy.mockRestore());

function countRequests(route: string) {
  return fetchSpy.mock.calls.filter(([path, { method }]) => `${method} ${path}` === route).length;
}

async function openAccountScreen(credential = { provider: "google", idToken: "id-token" }) {
  const app = await renderApp({
    services: createTestServices({ signIn: { requestCredential: async () => credential } }),
    sessions: [buildBowSession({ count: 21 })],
  });
  await pressButton("Settings");
  await pressButton(/Account/);
  return app;
}

async function openAndSignIn() {
  const app = await openAccountScreen();
  await pressButton("Sign in with Google");
  await screen.findByText("Google account");
  return app;
}

async function submitNickname(nickname: string) {
  await pressButton(/Nickname/);
  await userEvent.type(screen.getByLabelText("Nickname"), nickname);
  await pressButton("Save");
}

describe("signed out", () => {
  test("says what exists only on this phone", async () => {
    await openAccountScreen();

    expect(screen.getByText("1 record, 2 badges only on this phone")).toBeOnTheScreen();
  });

  test("disables sign-in while offline", async () => {
    const { services } = await openAccountScreen();

    await act(async () => services.isOnline.setState(false));

    expect(screen.getByRole("button", { name: "Sign in with Apple" })).toBeDisabled();
  });

  test("creates no session after a cancelled sign-in", async () => {
    await openAccountScreen(null);

    await pressButton("Sign in with Apple");

    expect(
      await screen.findByRole("button", { name: "Sign in with Apple", disabled: false }),
    ).toBeOnTheScreen();
    expect(countRequests("POST /auth/session")).toBe(0);
  });

  test.each([
    [401, "invalid_credential", /Sign-in didn’t finish/],
    [400, "provider_disabled", /Try the other one/],
    [503, "service_unavailable", /isn’t available right now/],
    [400, "invalid_request", /Something went wrong/],
  ])("explains a sign-in that failed with %i %s", async (status, code, message) => {
    responses["POST /auth/session"] = [status, { error: { code, message: "" } }];
    await openAccountScreen();

    await pressButton("Sign in with Google");

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe("backup", () => {
  test("shows when it last ran", async () => {
    await openAndSignIn();

    expect(await screen.findByText(/^Last backup today, 9:00\sAM$/)).toBeOnTheScreen();
  });

  test("counts only the badges that depend on a record that is not backed up", async () => {
    const { sessionRepository } = await openAndSignIn();
    await screen.findByText("1 record is backed up");
    delete responses["PUT /backup/sessions"];

    await act(() => sessionRepository.importSessions([buildBowSession({ count: 33 })]));

    expect(await screen.findByText("1 record, 1 badge only on this phone")).toBeOnTheScreen();
  });

  test.each([
    ["PUT /backup/sessions", "1 record is backed up"],
    ["GET /backup/sessions", "This phone has everything in your backup"],
  ])("can be retried after %s failed", async (route, expectedText) => {
    const successResponse = responses[route];
    delete responses[route];
    await openAndSignIn();
    await screen.findByText(/didn’t finish/);
    responses[route] = successResponse;

    await pressButton("Try again");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("says that new records stay on this phone when it is full", async () => {
    responses["PUT /backup/sessions"] = [409, { error: { code: "backup_full", message: "" } }];

    await openAndSignIn();

    expect(await screen.findByText(/Your backup is full/)).toBeOnTheScreen();
    expect(screen.getByText("1 record, 2 badges only on this phone")).toBeOnTheScreen();
  });

  test("turns off only after a confirmation", async () => {
    await openAndSignIn();
    fireEvent(screen.getByRole("switch", { name: "Back up my records" }), "valueChange", false);
    expect(countRequests("DELETE /backup")).toBe(0);

    await pressButton("Turn off");

    expect(
      await screen.findByRole("switch", { name: "Back up my records", checked: false }),
    ).toBeOnTheScreen();
  });
});

describe("the nickname", () => {
  test("is sent trimmed and then shown", async () => {
    responses["PATCH /account"] = [200, { ...ACCOUNT, nickname: "Lotus" }];
    await openAndSignIn();

    await submitNickname(" Lotus ");

    expect(await screen.findByRole("button", { name: /Lotus/ })).toBeOnTheScreen();
    expect(fetchSpy).toHaveBeenCalledWith(
      "/account",
      expect.objectContaining({ body: '{"nickname":"Lotus"}' }),
    );
  });

  test.each([
    ["   ", "Enter a nickname."],
    ["A", "Use 2 to 12 characters."],
  ])("“%s” is refused on the phone", async (nickname, message) => {
    await openAndSignIn();

    await submitNickname(nickname);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(countRequests("PATCH /account")).toBe(0);
  });

  test("stays in its field when the server refuses it", async () => {
    responses["PATCH /account"] = [422, { error: { code: "text_not_allowed", message: "" } }];
    await openAndSignIn();

    await submitNickname("Listed");

    expect(await screen.findByText(/a word we don’t allow/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Nickname")).toHaveDisplayValue("Listed");
  });
});

test("closes after the sign-in when it was opened with closeAfterSignIn", async () => {
  await openAccountScreen();
  const { navigation } = screen.UNSAFE_getByType(AccountScreen).props;
  await act(async () => navigation.setParams({ closeAfterSignIn: true }));

  await pressButton("Sign in with Google");

  expect(await screen.findByRole("header", { name: "Settings" })).toBeOnTheScreen();
});

test("signs out after a confirmation", async () => {
  await openAndSignIn();
  await pressButton(/Sign out/);

  await pressButton("Sign out");

  expect(await screen.findByRole("button", { name: "Sign in with Google" })).toBeOnTheScreen();
});

test("deletes the account after a confirmation and keeps the records", async () => {
  await openAndSignIn();
  await pressButton(/Delete account/);

  await pressButton("Delete for good");

  expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
  expect(screen.getByText("1 record, 2 badges only on this phone")).toBeOnTheScreen();
});

test("sends one account deletion for a double tap", async () => {
  await openAndSignIn();
  await pressButton(/Delete account/);
  const confirmButton = await screen.findByRole("button", { name: "Delete for good" });

  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);

  await screen.findByText("Your account has been deleted.");
  expect(countRequests("DELETE /account")).toBe(1);
});

test("keeps the account when its deletion is cancelled", async () => {
  await openAndSignIn();
  await pressButton(/Delete account/);

  await pressButton("Cancel");

  expect(countRequests("DELETE /account")).toBe(0);
});

test("opens by itself when a background request gets a 401", async () => {
  const { sessionRepository } = await openAndSignIn();
  await pressButton("Back");
  responses["PUT /backup/sessions"] = [401];

  await act(() => sessionRepository.addSession(buildBowSession({ count: 3 })));

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  expect(sessionRepository.getState().bowSessions).toHaveLength(2);
});
