import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildBowSession } from "../../../dev/samples/buildSessions";
import { AccountScreen } from "../../../src/features/account/screens/AccountScreen";
import { buildAccount } from "../../support/buildAccount";
import { renderApp } from "../../support/renderApp";
import { setUpFakeApi } from "../../support/setUpFakeApi";
import { createTestServices } from "../../support/startTestApp";
import { pressButton, setSwitch } from "../../support/userSteps";

const ACCOUNT = buildAccount();
const EMPTY_BACKUP_PAGE = { sessions: [], nextCursor: null };

const api = setUpFakeApi();

beforeEach(() => {
  api.setResponse("POST /auth/nonce", { nonce: "nonce" });
  api.setResponse("POST /auth/session", { token: "token", account: ACCOUNT });
  api.setResponse("DELETE /auth/session");
  api.setResponse("DELETE /account");
  api.setResponse("GET /backup", { sessionCount: 0 });
  api.setResponse("DELETE /backup", { ...ACCOUNT, backupOn: false, backupId: crypto.randomUUID() });
  api.setResponse("GET /backup/sessions", EMPTY_BACKUP_PAGE);
  api.setResponse("PUT /backup/sessions");
});

function countRequests(route: string) {
  return api.getRequestBodies(route).length;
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
    ["invalid_credential", /Sign-in didn’t finish/],
    ["provider_disabled", /Try the other one/],
    ["service_unavailable", /isn’t available right now/],
    ["invalid_request", /Something went wrong/],
  ])("explains a sign-in that failed with %s", async (code, message) => {
    api.setError("POST /auth/session", code);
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
    api.setUnreachable("PUT /backup/sessions");

    await act(() => sessionRepository.importSessions([buildBowSession({ count: 33 })]));

    expect(await screen.findByText("1 record, 1 badge only on this phone")).toBeOnTheScreen();
  });

  test.each([
    ["PUT /backup/sessions", undefined, "1 record is backed up"],
    ["GET /backup/sessions", EMPTY_BACKUP_PAGE, "This phone has everything in your backup"],
  ])("can be retried after %s failed", async (route, successBody, expectedText) => {
    api.setUnreachable(route);
    await openAndSignIn();
    await screen.findByText(/didn’t finish/);
    api.setResponse(route, successBody);

    await pressButton("Try again");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("says that new records stay on this phone when it is full", async () => {
    api.setError("PUT /backup/sessions", "backup_full");

    await openAndSignIn();

    expect(await screen.findByText(/Your backup is full/)).toBeOnTheScreen();
    expect(screen.getByText("1 record, 2 badges only on this phone")).toBeOnTheScreen();
  });

  test("turns off only after a confirmation", async () => {
    await openAndSignIn();
    await setSwitch("Back up my records", false);
    expect(countRequests("DELETE /backup")).toBe(0);

    await pressButton("Turn off");

    expect(
      await screen.findByRole("switch", { name: "Back up my records", checked: false }),
    ).toBeOnTheScreen();
  });
});

describe("the nickname", () => {
  beforeEach(() => {
    api.setResponse("PATCH /account", { ...ACCOUNT, nickname: "Lotus" });
  });

  test("is sent trimmed", async () => {
    await openAndSignIn();

    await submitNickname(" Lotus ");

    expect(api.getRequestBodies("PATCH /account")).toEqual([{ nickname: "Lotus" }]);
  });

  test("is shown once it is saved", async () => {
    await openAndSignIn();

    await submitNickname("Lotus");

    expect(await screen.findByRole("button", { name: /Lotus/ })).toBeOnTheScreen();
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
    api.setError("PATCH /account", "text_not_allowed");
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

describe("a confirmed account deletion", () => {
  beforeEach(async () => {
    await openAndSignIn();
    await pressButton(/Delete account/);
    await pressButton("Delete for good");
  });

  test("is reported", async () => {
    expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
  });

  test("keeps the records", async () => {
    expect(await screen.findByText("1 record, 2 badges only on this phone")).toBeOnTheScreen();
  });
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
  api.setError("PUT /backup/sessions", "unauthenticated");

  await act(() => sessionRepository.addSession(buildBowSession({ count: 3 })));

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  expect(sessionRepository.getState().bowSessions).toHaveLength(2);
});
