import { countBy, range } from "es-toolkit";

import {
  createBadgeHolders,
  createMember,
  createMembers,
  findJoinableGroup,
  MET_PROGRESS,
  setUpServerPerTest,
  startSecondInstance,
  TODAY,
} from "../../support/groupServer";
import { subscribeUser } from "../../support/groupSocket";
import type { TestServer } from "../../support/testServer";

const server = setUpServerPerTest();

describe("two instances on one database", () => {
  let secondServer: TestServer;
  beforeEach(async () => {
    secondServer = await startSecondInstance(server);
  });
  afterEach(() => secondServer.stop());

  /** Sends one request for each user at once, alternating instances, and counts the statuses. */
  async function sendConcurrently(
    users: { token: string }[],
    method: string,
    path: string,
    body?: object,
  ) {
    const responses = await Promise.all(
      users.map(({ token }, index) =>
        [server, secondServer][index % 2].sendRequest(method, path, { token, body }),
      ),
    );
    return countBy(responses, ({ status }) => status);
  }

  function signInUsers(userCount: number) {
    return Promise.all(range(userCount).map(() => server.signIn()));
  }

  test("deliver all three events to a socket on the other instance", async () => {
    const [sender, reader] = await createMembers(server, 2);
    const { waitForEvent } = await subscribeUser(secondServer, reader);

    await sender.postNote("Good morning");
    await sender.sendProgress();

    expect((await waitForEvent("note:new")).note.text).toBe("Good morning");
    expect((await waitForEvent("member:met")).member.uid).toBe(sender.uid);
    expect((await waitForEvent("group:progress", ({ total }) => total > 0)).total).toBe(108);
  });

  test("disconnect a socket whose user signs out on the other instance", async () => {
    const member = await createMember(server);
    const { waitForEvent } = await subscribeUser(secondServer, member);

    await member.sendRequest("DELETE", "/auth/session");

    expect(await waitForEvent("disconnect")).toBe("io server disconnect");
  });

  test("accept one of 20 simultaneous notes from one member", async () => {
    const member = await createMember(server);

    const statusCounts = await sendConcurrently(
      Array(20).fill(member),
      "POST",
      `/groups/${member.groupId}/notes`,
      { text: "Hello" },
    );

    expect(statusCounts).toEqual({ 200: 1, 409: 19 });
  });

  test.each([
    { existingCount: 4, concurrentCount: 10 },
    { existingCount: 0, concurrentCount: 5 },
  ])(
    "open one group for $existingCount holders and $concurrentCount simultaneous ones",
    async ({ existingCount, concurrentCount }) => {
      await createBadgeHolders(server, "dawn", existingCount);
      const users = await signInUsers(concurrentCount);

      const statusCounts = await sendConcurrently(users, "PUT", "/badges", { badgeKeys: ["dawn"] });

      const { rowCount } = await server.pool.query("SELECT FROM groups WHERE badge_key = 'dawn'");
      expect(statusCounts).toEqual({ 204: concurrentCount });
      expect(rowCount).toBe(1);
    },
  );

  test("admit 30 of 40 simultaneous joins and open one more group", async () => {
    const { id } = await findJoinableGroup(server, "silent");
    const users = await signInUsers(40);

    const statusCounts = await sendConcurrently(users, "POST", `/groups/${id}/join`, {
      nickname: "Lotus",
    });

    const { rows } = await server.pool.query(
      "SELECT member_count FROM groups WHERE kind = 'silent' ORDER BY sequence_number",
    );
    expect(statusCounts).toEqual({ 200: 30, 409: 10 });
    expect(rows).toEqual([{ member_count: 30 }, { member_count: 0 }]);
  });

  test("record one together-day when all members finish simultaneously", async () => {
    const members = await createMembers(server, 10);

    await sendConcurrently(members, "PUT", `/progress/${TODAY}`, {
      ...MET_PROGRESS,
      meditationMin: 0,
      timeZone: "Asia/Seoul",
    });

    expect((await members[0].getGroup()).togetherDays).toBe(1);
  });

  test("keep member counts right when members of two groups are deleted simultaneously", async () => {
    const users = await signInUsers(10);
    for (const [index, user] of users.entries()) {
      for (const series of index % 2 === 0 ? ["silent", "daily-any"] : ["daily-any", "silent"]) {
        await createMember(server, { series, user });
      }
    }

    const statusCounts = await sendConcurrently(users, "DELETE", "/account");

    const { body } = await server.sendRequest("GET", "/groups");
    expect(statusCounts).toEqual({ 204: 10 });
    expect(body.joinable).toMatchObject([{ memberCount: 0 }, { memberCount: 0 }]);
  });
});
