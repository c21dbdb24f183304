import { listGroupsEndpoint } from "@hapjang/contracts/api/groups";

import {
  createBadgeHolders,
  createMember,
  createMembers,
  setUpServerPerTest,
} from "../../support/groupServer";

const server = setUpServerPerTest();

test("lists a daily-any group and a silent group to a signed-out user", async () => {
  const { body } = await server.sendRequest("GET", "/groups");

  expect(body).toMatchObject({
    joined: [],
    joinable: [
      { kind: "daily-any", standard: "any-practice", memberCount: 0, togetherDays: 0 },
      { kind: "silent", standard: "own-target", memberCount: 0, togetherDays: 0 },
    ],
    gathering: [],
  });
});

test("moves a group from joinable to joined, with today's totals", async () => {
  const [reader, other] = await createMembers(server, 2, { series: "silent" });
  await reader.sendProgress({ bowCount: 7 });
  await other.sendProgress();

  const { body } = await reader.sendRequest("GET", "/groups");

  expect(body).toMatchObject({
    joined: [
      { kind: "silent", memberCount: 2, dailyTarget: 42, total: 115, myShare: 7, metCount: 1 },
    ],
    joinable: [{ kind: "daily-any" }],
  });
});

test("lists gathering badges with the most holders first", async () => {
  await createBadgeHolders(server, "first-bow", 1);
  await createBadgeHolders(server, "total-3000", 3);

  const { body } = await server.sendRequest("GET", "/groups");

  expect(body.gathering).toEqual([
    { badgeKey: "total-3000", holderCount: 3 },
    { badgeKey: "first-bow", holderCount: 1 },
  ]);
});

test("reports the rules as accepted from the first join on, also after leaving", async () => {
  const user = await server.signIn();
  const listBefore = await user.sendRequest("GET", "/groups");

  await (await createMember(server, { user })).leaveGroup();

  const listAfter = await user.sendRequest("GET", "/groups");
  expect(listBefore.body.hasAcceptedRules).toBe(false);
  expect(listAfter.body.hasAcceptedRules).toBe(true);
});

test("answers with exactly the fields of the contract", async () => {
  const [user] = await createBadgeHolders(server, "dawn", 1);
  await createMember(server, { user });

  const { body } = await user.sendRequest("GET", "/groups");

  expect(body).toEqual(listGroupsEndpoint.response.parse(body));
});
