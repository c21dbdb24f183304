import { seedGroups } from "../../../dev/server/groups/seedGroups";
import { createMember, runPeriodicTasks, setUpServerPerTest } from "../../support/groupServer";
import { subscribeUser } from "../../support/groupSocket";

const server = setUpServerPerTest();

beforeEach(() => seedGroups(server));

function triggerControl(name: "bow" | "note") {
  return fetch(`${server.issuerUrl}/dev/groups/${name}`, { method: "POST" });
}

test("seeds groups of every kind, each with together-days", async () => {
  const { body } = await server.sendRequest("GET", "/groups");

  expect(new Set(body.joinable.map(({ kind }) => kind))).toEqual(
    new Set(["daily-any", "silent", "badge"]),
  );
  expect(body.joinable.filter(({ togetherDays }) => togetherDays === 0)).toEqual([]);
});

test("seeds badges that are gathering holders", async () => {
  expect((await server.sendRequest("GET", "/groups")).body.gathering).toHaveLength(3);
});

test.each(["2027-03-10T03:00:00Z", "2027-03-11T03:00:00Z", "2027-06-01T03:00:00Z"])(
  "has the same members, with progress and notes, when seeded again at %s",
  async (time) => {
    server.clock.setTime(time);
    await runPeriodicTasks(server);

    await seedGroups(server);

    const group = await (await createMember(server)).getGroup();
    expect(group.memberCount).toBe(22);
    expect(group.metCount).toBeGreaterThan(5);
    expect(group.notes).toHaveLength(2);
  },
);

test.each([
  ["bow", "member:met"],
  ["note", "note:new"],
] as const)(
  "the %s control causes a %s alert in the user's group",
  async (controlName, eventName) => {
    const member = await createMember(server);
    const { waitForEvent } = await subscribeUser(server, member);

    await triggerControl(controlName);

    expect(await waitForEvent(eventName)).toMatchObject({
      group: { id: member.groupId },
      shouldAlert: true,
    });
  },
);

test("a control answers 409 while the user has no group", async () => {
  expect((await triggerControl("bow")).status).toBe(409);
});
