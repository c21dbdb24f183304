import { GROUP_EVENT_SCHEMAS } from "@hapjang/contracts/api/groupEvents";
import { getGroupEndpoint } from "@hapjang/contracts/api/groups";
import { flattenObject } from "es-toolkit";

import { findTablesContaining } from "../../support/findTablesContaining";
import {
  buildErrorResponse,
  createMember,
  createMembers,
  joinGroup,
  setUpServerPerTest,
} from "../../support/groupServer";
import { subscribeUser } from "../../support/groupSocket";

const server = setUpServerPerTest();

function listLeafValues(value: unknown): unknown[] {
  return Object.values(flattenObject({ value }));
}

describe("another member's counts", () => {
  const EVENT_NAMES = Object.keys(GROUP_EVENT_SCHEMAS);

  let reader;
  let other;
  let subscription;
  beforeEach(async () => {
    [reader, other] = await createMembers(server, 2);
    await reader.sendProgress({ bowCount: 100 });
    subscription = await subscribeUser(server, reader);
    await other.sendProgress({ bowCount: 777, meditationMin: 53, targetMet: true });
    await other.postNote();
  });

  function expectOnlyGroupTotal(payloads: unknown[]) {
    const values = listLeafValues(payloads);
    expect(values).toContain(877);
    expect(values).not.toContain(777);
    expect(values).not.toContain(53);
  }

  test("are in no response", async () => {
    expectOnlyGroupTotal([
      await reader.getGroup(),
      await joinGroup(reader, reader.groupId),
      await reader.postNote(),
      await reader.blockMember(other),
      await reader.sendRequest("GET", "/groups"),
      await reader.sendRequest("GET", "/blocks"),
    ]);
  });

  test("are in no event", async () => {
    await Promise.all(EVENT_NAMES.map((name) => subscription.waitForEvent(name)));

    expectOnlyGroupTotal(await subscription.signOutAndListEvents(...EVENT_NAMES));
  });
});

test("the group detail has exactly the fields of the contract", async () => {
  const [reader, other] = await createMembers(server, 2);
  await other.sendProgress();
  await other.postNote();

  const group = await reader.getGroup();

  expect(group).toEqual(getGroupEndpoint.response.parse(group));
});

test("the public list holds no nickname, uid, note or total", async () => {
  const member = await createMember(server, { nickname: "Pine Wind" });
  await member.sendProgress({ bowCount: 777 });
  await member.postNote("Good morning");

  const values = listLeafValues(await server.sendRequest("GET", "/groups"));

  expect(values).toContain(member.groupId);
  for (const privateValue of ["Pine Wind", member.uid, "Good morning", 777]) {
    expect(values).not.toContain(privateValue);
  }
});

test("a member of another group cannot read the detail", async () => {
  const member = await createMember(server);
  const nonMember = await createMember(server, { series: "silent" });

  const response = await nonMember.sendRequest("GET", `/groups/${member.groupId}`);

  expect(response).toMatchObject(buildErrorResponse(403, "not_member"));
});

describe("account deletion", () => {
  let member;
  let other;
  beforeEach(async () => {
    [member, other] = await createMembers(server, 2);
    for (const [actor, target] of [
      [member, other],
      [other, member],
    ]) {
      await actor.sendRequest("PUT", "/badges", { badgeKeys: ["dawn"] });
      await actor.sendProgress();
      const noteId = (await target.postNote()).body.id;
      await actor.sendRequest("POST", "/reports", {
        targetUid: target.uid,
        noteId,
        reason: "spam",
      });
      await actor.blockMember(target);
    }
  });

  test("leaves the uid in no table", async () => {
    const tablesBefore = await findTablesContaining(server.pool, member.uid);

    await member.sendRequest("DELETE", "/account");

    expect(tablesBefore).toEqual(
      expect.arrayContaining([
        "badge_holders",
        "blocks",
        "daily_progress",
        "memberships",
        "notes",
        "reports",
      ]),
    );
    expect(await findTablesContaining(server.pool, member.uid)).toEqual([]);
  });

  test("keeps the group's together-days", async () => {
    await member.sendRequest("DELETE", "/account");

    expect(await other.getGroup()).toMatchObject({ memberCount: 1, togetherDays: 1 });
  });
});
