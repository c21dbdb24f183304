import {
  createMember,
  createMembers,
  findJoinableGroup,
  LOS_ANGELES,
  MET_PROGRESS,
  setUpServerPerTest,
} from "../../support/groupServer";

const server = setUpServerPerTest();

async function getTogetherDays(): Promise<number> {
  return (await findJoinableGroup(server, "daily-any")).togetherDays;
}

test("needs at least two members", async () => {
  const member = await createMember(server);

  await member.sendProgress();

  expect(await getTogetherDays()).toBe(0);
});

test("needs every member", async () => {
  const [first, second] = await createMembers(server, 3);

  await first.sendProgress();
  await second.sendProgress();

  expect(await getTogetherDays()).toBe(0);
});

test("counts a date once however often its progress is sent", async () => {
  const [first, second] = await createMembers(server, 2);

  for (const member of [first, second, first, second]) {
    await member.sendProgress();
  }

  expect(await getTogetherDays()).toBe(1);
});

test("is not taken back by an edit", async () => {
  const [first, second] = await createMembers(server, 2);
  await first.sendProgress();
  await second.sendProgress();

  await second.sendProgress({ bowCount: 0 });

  expect(await getTogetherDays()).toBe(1);
});

test("ignores a member who joined after the date", async () => {
  const [first, second] = await createMembers(server, 2);
  await first.sendProgress();
  server.clock.setTime("2027-03-11T12:00:00+09:00");
  await createMember(server);

  await second.sendProgress(MET_PROGRESS, "2027-03-10");

  expect(await getTogetherDays()).toBe(1);
});

test.each([
  ["that evening", "2027-03-10T21:00:00-08:00"],
  ["two days late", "2027-03-12T21:00:00-08:00"],
])(
  "is earned in Seoul and Los Angeles on one calendar date when one syncs %s",
  async (_name, syncTime) => {
    const seoulMember = await createMember(server);
    const losAngelesMember = await createMember(server, { timeZone: LOS_ANGELES });
    await seoulMember.sendProgress(MET_PROGRESS, "2027-03-10");
    server.clock.setTime(syncTime);

    await losAngelesMember.sendProgress(MET_PROGRESS, "2027-03-10");

    const { rows } = await server.pool.query("SELECT date FROM together_days");
    expect(rows).toEqual([{ date: "2027-03-10" }]);
    expect(await getTogetherDays()).toBe(1);
  },
);

test("is not earned at one instant on two calendar dates", async () => {
  const seoulMember = await createMember(server);
  const losAngelesMember = await createMember(server, { timeZone: LOS_ANGELES });

  await seoulMember.sendProgress(MET_PROGRESS, "2027-03-10");
  await losAngelesMember.sendProgress(MET_PROGRESS, "2027-03-09");

  expect(await getTogetherDays()).toBe(0);
});
