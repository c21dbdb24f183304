import {
  buildErrorResponse,
  createBadgeHolders,
  createMember,
  createMembers,
  LOS_ANGELES,
  MET_PROGRESS,
  setUpServerPerTest,
} from "../../support/groupServer";

const server = setUpServerPerTest();

async function createMeditationMember() {
  const [user] = await createBadgeHolders(server, "first-meditation", 5);
  return createMember(server, { series: "first-meditation", user });
}

describe("totals", () => {
  test("rise by 107 when 108 is sent twice and then edited to 107", async () => {
    const [member, reader] = await createMembers(server, 2);
    await reader.sendProgress({ bowCount: 21 });

    for (const bowCount of [108, 108, 107, 107]) {
      await member.sendProgress({ bowCount });
    }

    expect(await reader.getGroup()).toMatchObject({ total: 128, myShare: 21 });
  });

  test("count minutes in a meditation group", async () => {
    const member = await createMeditationMember();

    await member.sendProgress({ bowCount: 108, meditationMin: 20 });

    expect(await member.getGroup()).toMatchObject({ unit: "minutes", total: 20, dailyTarget: 15 });
  });

  test("sum each member's own today", async () => {
    const seoulMember = await createMember(server);
    const losAngelesMember = await createMember(server, { timeZone: LOS_ANGELES });

    await seoulMember.sendProgress({ bowCount: 100 }, "2027-03-10");
    await losAngelesMember.sendProgress({ bowCount: 8 }, "2027-03-09");

    expect(await seoulMember.getGroup()).toMatchObject({ total: 108, metCount: 2 });
  });

  test("drop a member's count at that member's midnight", async () => {
    const member = await createMember(server);
    await member.sendProgress();

    server.clock.setTime("2027-03-11T00:00:00+09:00");

    expect(await member.getGroup()).toMatchObject({ total: 0, metCount: 0 });
  });

  test("follow the time zone that the progress carries", async () => {
    const member = await createMember(server);
    server.clock.setTime("2027-03-11T09:00:00+09:00");

    await member.sendProgress({ bowCount: 54, timeZone: LOS_ANGELES }, "2027-03-10");

    expect(await member.getGroup()).toMatchObject({ date: "2027-03-10", total: 54 });
  });
});

describe("the day's standard", () => {
  test.each([
    ["daily-any", { bowCount: 1 }, true],
    ["daily-any", { meditationMin: 1 }, true],
    ["daily-any", { bowCount: 0 }, false],
    ["silent", { bowCount: 3, targetMet: true }, true],
    ["silent", { bowCount: 500, meditationMin: 60 }, false],
  ])("of a %s group with %j is met: %s", async (series, progress, metToday) => {
    const member = await createMember(server, { series });

    await member.sendProgress(progress);

    expect((await member.getGroup()).members).toMatchObject([{ metToday }]);
  });

  test.each([
    [14, false],
    [15, true],
  ])("of a meditation group with %i minutes is met: %s", async (meditationMin, metToday) => {
    const member = await createMeditationMember();

    await member.sendProgress({ ...MET_PROGRESS, meditationMin });

    expect((await member.getGroup()).members).toMatchObject([{ metToday }]);
  });
});

describe("validation", () => {
  test.each([
    ["2027-03-09", 422],
    ["2027-03-10", 204],
    ["2027-03-11", 204],
    ["2027-03-12", 422],
    ["2027-02-30", 400],
  ])("answers the date %s with %i", async (date, status) => {
    const member = await createMember(server);

    expect((await member.sendProgress(MET_PROGRESS, date)).status).toBe(status);
  });

  test.each([
    { bowCount: -1 },
    { bowCount: 57_601 },
    { timeZone: "Asia/Nowhere" },
    { hrSamples: [] },
  ])("refuses %j", async (progress) => {
    const member = await createMember(server);

    expect((await member.sendProgress(progress)).status).toBe(400);
  });

  test("refuses a time zone that Node.js knows and PostgreSQL does not", async () => {
    const member = await createMember(server);

    expect((await member.sendProgress({ timeZone: "CTT" })).status).toBe(400);
  });

  test("refuses progress from a user without a group", async () => {
    const member = await createMember(server);
    await member.leaveGroup();

    expect(await member.sendProgress()).toMatchObject(buildErrorResponse(403, "not_member"));
  });
});
