import { createMember, setUpServerPerTest } from "../../support/groupServer";

const server = setUpServerPerTest();

/** Joins on 10 March, moves the clock to 13 March, and bows on `dates`. */
async function createMemberWithBows(dates: string[], series = "silent") {
  const member = await createMember(server, { series });
  server.clock.setTime("2027-03-13T12:00:00+09:00");
  for (const date of dates) {
    await member.sendProgress({ bowCount: 3 }, date);
  }
  return { ...member, getStreak: async () => (await member.getGroup()).members[0].streak };
}

test("counts consecutive days with bows back to the first gap", async () => {
  const member = await createMemberWithBows(["2027-03-10", "2027-03-12", "2027-03-13"]);

  expect(await member.getStreak()).toBe(2);
});

test("closes a gap when its date arrives late", async () => {
  const member = await createMemberWithBows(["2027-03-10", "2027-03-12", "2027-03-13"]);

  await member.sendProgress({ bowCount: 3 }, "2027-03-11");

  expect(await member.getStreak()).toBe(4);
});

test("breaks at a date that is edited to zero", async () => {
  const member = await createMemberWithBows(["2027-03-11", "2027-03-12", "2027-03-13"]);

  await member.sendProgress({ bowCount: 0 }, "2027-03-12");

  expect(await member.getStreak()).toBe(1);
});

test.each([
  ["2027-03-14T23:59:00+09:00", 2],
  ["2027-03-15T00:00:00+09:00", 0],
])("stands until the next day ends: at %s it is %i", async (time, expectedStreak) => {
  const member = await createMemberWithBows(["2027-03-12", "2027-03-13"]);

  server.clock.setTime(time);

  expect(await member.getStreak()).toBe(expectedStreak);
});

test.each([
  ["daily-any", 2],
  ["silent", 1],
])(
  "in a %s group, a day of bows and a day of meditation give %i",
  async (series, expectedStreak) => {
    const member = await createMemberWithBows(["2027-03-13"], series);

    await member.sendProgress({ meditationMin: 15 }, "2027-03-12");

    expect(await member.getStreak()).toBe(expectedStreak);
  },
);
