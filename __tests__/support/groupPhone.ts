import { getGroupEndpoint } from "@hapjang/contracts/api/groups";

import { FakePushGateway } from "../../dev/FakePushGateway";
import { createGroupSocket } from "../../src/core/api/createGroupSocket";
import { createSocketPushGateway } from "../../src/core/api/createSocketPushGateway";
import { groupServicesAtom } from "../../src/features/groups/atoms";
import { findJoinableGroup } from "./groupServer";
import { startTestPhone } from "./testPhone";
import type { TestServer } from "./testServer";
import { waitUntil } from "./waitUntil";

/** Starts a test phone with the shipped socket and push gateway. */
export async function startGroupPhone(server: TestServer, options = {}) {
  const groupSocket = createGroupSocket(server.apiUrl);
  const socketEventNames: string[] = [];
  groupSocket.onEvent(({ name }) => socketEventNames.push(name));
  const pushGateway = new FakePushGateway(createSocketPushGateway(groupSocket));
  const phone = await startTestPhone(server, { groupSocket, pushGateway, ...options });
  const { actions, listCache } = phone.store.get(groupServicesAtom);

  /** Waits for the event, and then forgets every event so far. */
  async function waitForSocketEvent(name: string) {
    await waitUntil(() => socketEventNames.includes(name));
    socketEventNames.length = 0;
  }

  return {
    ...phone,
    actions,
    listCache,
    waitForSocketEvent,

    /** `series` is a badge key, `daily-any` or `silent`. Returns the group's id. */
    async joinSeries(series = "daily-any"): Promise<string> {
      const group = await findJoinableGroup(server, series);
      await actions.joinGroup(group, "Still Water");
      await waitForSocketEvent("subscribed");
      return group.id;
    },

    getGroup: (id: string) =>
      phone.accountSession.apiClient.sendRequest(getGroupEndpoint, { params: { id } }),

    waitForProgressSync: () =>
      waitUntil(() =>
        phone.sessionRepository
          .listEntries()
          .every(({ pendingTargets }) => !pendingTargets.includes("progress")),
      ),
  };
}

/** Starts a phone whose new account has joined the daily-any group. */
export async function startMemberPhone(server: TestServer, options = {}) {
  const phone = await startGroupPhone(server, options);
  const subject = await phone.signIn();
  // The sync that the sign-in started would otherwise race with the join.
  await phone.waitForProgressSync();
  return { ...phone, subject, groupId: await phone.joinSeries() };
}
