import {
  createMember,
  createMembers,
  joinGroup,
  runPeriodicTasks,
  setUpServerPerTest,
} from "../../support/groupServer";

const server = setUpServerPerTest();

async function runInactivityCheck(time: string): Promise<void> {
  server.clock.setTime(time);
  await runPeriodicTasks(server);
}

test("keeps a member until 21 whole days without practice have ended", async () => {
  const member = await createMember(server);

  await runInactivityCheck("2027-03-31T23:59:00+09:00");

  expect((await member.getGroup()).memberCount).toBe(1);
});

test("removes a member after 21 whole days without practice", async () => {
  const member = await createMember(server);

  await runInactivityCheck("2027-04-01T00:00:00+09:00");

  expect((await member.getGroup()).error.code).toBe("not_member");
});

test("counts the days from the last practice of any kind, and not from an empty day", async () => {
  const [active, inactive] = await createMembers(server, 2, { series: "silent" });
  server.clock.setTime("2027-03-20T12:00:00+09:00");
  await active.sendProgress({ meditationMin: 1 }, "2027-03-20");
  await inactive.sendProgress({ bowCount: 0 }, "2027-03-20");

  await runInactivityCheck("2027-04-01T00:00:00+09:00");

  expect((await active.getGroup()).members).toMatchObject([{ uid: active.uid }]);
});

test("lets a removed member rejoin with 21 new days", async () => {
  const member = await createMember(server);
  await runInactivityCheck("2027-04-01T00:00:00+09:00");

  await joinGroup(member, member.groupId);
  await runInactivityCheck("2027-04-22T12:00:00+09:00");

  expect((await member.getGroup()).memberCount).toBe(1);
});
