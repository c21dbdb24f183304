import {
  BADGE_EARNED_AT,
  buildErrorResponse,
  createBadgeHolders,
  createMember,
  findJoinableGroup,
  joinGroup,
  setUpServerPerTest,
} from "../../support/groupServer";

const server = setUpServerPerTest();

test("opens no group for four holders, however often they send the badge", async () => {
  const [holder] = await createBadgeHolders(server, "dawn", 4);

  await holder.sendRequest("PUT", "/badges", { badgeKeys: ["dawn", "dawn"] });

  const { body } = await server.sendRequest("GET", "/groups");
  expect(body.gathering).toEqual([{ badgeKey: "dawn", holderCount: 4 }]);
});

test("refuses an unknown badge key", async () => {
  const user = await server.signIn();

  expect((await user.sendRequest("PUT", "/badges", { badgeKeys: ["silent"] })).status).toBe(400);
});

describe("with five holders who have no nickname", () => {
  let holder;
  let group;
  beforeEach(async () => {
    [holder] = await createBadgeHolders(server, "first-108", 5);
    group = await findJoinableGroup(server, "first-108");
  });

  test("the badge's group is open", () => {
    expect(group).toMatchObject({ kind: "badge", amountPerMember: 108, memberCount: 0 });
  });

  test("the group stays open when a holder loses the badge", async () => {
    await holder.sendRequest("PUT", "/badges", { badgeKeys: [] });

    expect(await findJoinableGroup(server, "first-108")).toEqual(group);
  });

  test("joining needs the badge", async () => {
    await holder.sendRequest("PUT", "/badges", { badgeKeys: ["first-bow"] });

    expect(await joinGroup(holder, group.id)).toMatchObject(
      buildErrorResponse(403, "badge_required"),
    );
  });

  test("joining needs the badge's date", async () => {
    const response = await joinGroup(holder, group.id, { badgeEarnedAt: undefined });

    expect(response).toMatchObject(buildErrorResponse(400, "invalid_request"));
  });

  test("the badge is not shared before joining", async () => {
    expect((await holder.sendRequest("GET", "/badges")).body.sharedBadges).toEqual([]);
  });

  test("a shared badge and its date survive an edit and leaving", async () => {
    const member = await createMember(server, { series: "first-108", user: holder });

    await member.sendRequest("PUT", "/badges", { badgeKeys: [] });
    await member.leaveGroup();

    const { body } = await member.sendRequest("GET", "/badges");
    expect(body.sharedBadges).toEqual([{ key: "first-108", earnedAt: BADGE_EARNED_AT }]);
  });
});
