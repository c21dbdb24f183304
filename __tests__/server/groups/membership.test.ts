import { randomUUID } from "node:crypto";

import {
  buildErrorResponse,
  createMember,
  createMembers,
  findJoinableGroup,
  joinGroup,
  LOS_ANGELES,
  setUpServerPerTest,
} from "../../support/groupServer";

const server = setUpServerPerTest();

describe("joining", () => {
  let groupId: string;
  beforeEach(async () => {
    groupId = (await findJoinableGroup(server, "daily-any")).id;
  });

  test("needs sign-in", async () => {
    const response = await server.sendRequest("POST", `/groups/${groupId}/join`, {
      body: { nickname: "Lotus" },
    });

    expect(response.status).toBe(401);
  });

  test("returns the group with the member under the trimmed nickname", async () => {
    const user = await server.signIn();

    const { body } = await user.sendRequest("POST", `/groups/${groupId}/join`, {
      nickname: " 연꽃 ",
    });

    expect(body.members).toEqual([
      { uid: user.uid, nickname: "연꽃", streak: 0, metToday: false, isBlocked: false },
    ]);
  });

  test("takes today from the time zone that the request carries", async () => {
    const { body } = await joinGroup(await server.signIn(), groupId, { timeZone: LOS_ANGELES });

    expect(body.date).toBe("2027-03-09");
  });

  test.each([
    ["A", 400],
    ["Thirteen long", 400],
    ["    ", 400],
    ["shit", 422],
  ])("refuses the nickname %j with %i", async (nickname, status) => {
    const response = await joinGroup(await server.signIn(), groupId, { nickname });

    expect(response.status).toBe(status);
  });

  test("counts a member who joins twice once", async () => {
    const member = await createMember(server);

    expect(await joinGroup(member, groupId)).toMatchObject({
      status: 200,
      body: { memberCount: 1 },
    });
  });

  test("answers 404 for an unknown group", async () => {
    const response = await joinGroup(await server.signIn(), randomUUID());

    expect(response).toMatchObject(buildErrorResponse(404, "not_found"));
  });
});

describe("a group of 30", () => {
  let member;
  beforeEach(async () => {
    [member] = await createMembers(server, 30);
  });

  test("refuses another member", async () => {
    const response = await joinGroup(await server.signIn(), member.groupId);

    expect(response).toMatchObject(buildErrorResponse(409, "group_full"));
  });

  test("is replaced in the list by the next group of its series", async () => {
    expect(await findJoinableGroup(server, "daily-any")).toMatchObject({
      sequenceNumber: 2,
      memberCount: 0,
      standard: "any-practice",
    });
  });

  test("is listed again when a member leaves", async () => {
    await member.leaveGroup();

    expect(await findJoinableGroup(server, "daily-any")).toMatchObject({
      id: member.groupId,
      memberCount: 29,
    });
  });

  test("keeps its members out of the next group of the series", async () => {
    const nextGroup = await findJoinableGroup(server, "daily-any");

    const response = await joinGroup(member, nextGroup.id);

    expect(response).toMatchObject(buildErrorResponse(409, "already_in_series"));
  });
});

describe("leaving", () => {
  test("removes the member's count, note and part of the target", async () => {
    const [leaver, reader] = await createMembers(server, 2);
    await leaver.sendProgress();
    await leaver.postNote();

    await leaver.leaveGroup();

    expect(await reader.getGroup()).toMatchObject({
      memberCount: 1,
      dailyTarget: 21,
      total: 0,
      notes: [],
    });
  });

  test("succeeds when repeated", async () => {
    const member = await createMember(server);
    await member.leaveGroup();

    expect((await member.leaveGroup()).status).toBe(204);
  });

  test("keeps the progress for the member's other groups", async () => {
    const member = await createMember(server);
    const silentMember = await createMember(server, { series: "silent", user: member });
    await member.sendProgress();

    await member.leaveGroup();

    expect((await silentMember.getGroup()).myShare).toBe(108);
  });

  test("deletes the progress with the last membership", async () => {
    const member = await createMember(server);
    await member.sendProgress();

    await member.leaveGroup();

    expect((await server.pool.query("SELECT * FROM daily_progress")).rows).toEqual([]);
  });
});

describe("muting", () => {
  test("applies to one member only", async () => {
    const [member, other] = await createMembers(server, 2);

    await member.setMuted(true);

    expect((await member.getGroup()).isMuted).toBe(true);
    expect((await other.getGroup()).isMuted).toBe(false);
  });

  test("needs a membership", async () => {
    const member = await createMember(server);
    await member.leaveGroup();

    expect(await member.setMuted(true)).toMatchObject(buildErrorResponse(403, "not_member"));
  });
});
