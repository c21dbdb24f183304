import { notifyManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";

import { accountSessionAtom } from "../../src/atoms/accountAtoms";
import { buildAccount } from "./buildAccount";
import { renderApp } from "./renderApp";
import { openTab, pressButton } from "./userSteps";

export const ACCOUNT = buildAccount({ nickname: "Still Water", backupOn: false });

// A response can arrive during a simulated press, and React flushes only updates made in `act`.
notifyManager.setNotifyFunction((notify) => act(notify));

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

export function emitSocketEvent({ services }, event) {
  return act(async () => services.groupSocket.emitEvent(event));
}
