import { type ErrorCode, STATUS_BY_ERROR_CODE } from "@hapjang/contracts/api/errors";
import { notifyManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";

import { accountSessionAtom } from "../../src/atoms/accountAtoms";
import { renderApp } from "./renderApp";
import { openTab, pressButton } from "./userSteps";

export const ACCOUNT = {
  uid: crypto.randomUUID(),
  provider: "google",
  nickname: "Still Water",
  timeZone: "Asia/Seoul",
  backupOn: false,
  backupId: crypto.randomUUID(),
  isSuspended: false,
  createdAt: "2027-03-01T00:00:00Z",
} as const;

// A response can arrive during a simulated press, and React flushes only updates made in `act`.
notifyManager.setNotifyFunction((notify) => act(notify));

/** Replaces `fetch` during each test of the file. A route without a response is unreachable. */
export function setUpFakeApi() {
  const responseByRoute = new Map<string, { status: number; body?: object }>();
  let fetchSpy: jest.SpyInstance;

  beforeEach(() => {
    responseByRoute.clear();
    fetchSpy = jest.spyOn(globalThis, "fetch").mockImplementation(async (path, { method }) => {
      const { status, body } = responseByRoute.get(`${method} ${path}`);
      return { status, text: async () => JSON.stringify(body) ?? "" };
    });
  });
  afterEach(() => fetchSpy.mockRestore());

  return {
    setResponse: (route: string, body?: object) =>
      responseByRoute.set(route, { status: body ? 200 : 204, body }),
    setError: (route: string, code: ErrorCode) =>
      responseByRoute.set(route, {
        status: STATUS_BY_ERROR_CODE[code],
        body: { error: { code, message: code } },
      }),
    getRequestBodies: (route: string) =>
      fetchSpy.mock.calls
        .filter(([path, { method }]) => `${method} ${path}` === route)
        .map(([, { body }]) => body && JSON.parse(body)),
  };
}

export function signIn({ store }, accountFields = {}) {
  return act(() =>
    store.get(accountSessionAtom).beginSession("token", { ...ACCOUNT, ...accountFields }),
  );
}

export async function openGroupsTab(renderOptions?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(renderOptions);
  await openTab("Groups");
  return app;
}

/** Signs in and opens the joined `first-108` group from the list. */
export async function openJoinedGroup() {
  const app = await openGroupsTab();
  await signIn(app);
  await pressButton(/108 a day/);
  await screen.findByText("Together today");
  return app;
}
