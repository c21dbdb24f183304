import { createMember, MET_PROGRESS, setUpServerPerTest } from "../../support/groupServer";
import { subscribeUser } from "../../support/groupSocket";

const server = setUpServerPerTest();

let sender;
let reader;
let subscription;
beforeEach(async () => {
  sender = await createMember(server, { nickname: "Pine Wind" });
  reader = await createMember(server);
  subscription = await subscribeUser(server, reader);
});

function buildAlertFields() {
  return {
    group: { id: sender.groupId, kind: "daily-any", badgeKey: null, sequenceNumber: 1 },
    shouldAlert: true,
  };
}

test("note:new carries the note and its group", async () => {
  const note = (await sender.postNote()).body;

  expect(await subscription.waitForEvent("note:new")).toEqual({ ...buildAlertFields(), note });
});

test("member:met carries the member and the group", async () => {
  await sender.sendProgress();

  expect(await subscription.waitForEvent("member:met")).toEqual({
    ...buildAlertFields(),
    member: { uid: sender.uid, nickname: "Pine Wind" },
  });
});

test("group:progress carries the totals and the new together-day", async () => {
  await reader.sendProgress({ bowCount: 21 });
  await sender.sendProgress();

  const event = await subscription.waitForEvent("group:progress", ({ metCount }) => metCount === 2);

  expect(event).toEqual({
    groupId: sender.groupId,
    total: 129,
    metCount: 2,
    memberCount: 2,
    dailyTarget: 42,
    togetherDays: 1,
  });
});

test("member:met is sent once a day, also across an edit", async () => {
  for (const bowCount of [108, 216, 0, 54]) {
    await sender.sendProgress({ bowCount });
  }

  expect(await subscription.signOutAndListEvents("member:met")).toHaveLength(1);
});

test("member:met is not sent for an earlier date", async () => {
  server.clock.setTime("2027-03-11T12:00:00+09:00");

  await sender.sendProgress(MET_PROGRESS, "2027-03-10");

  expect(await subscription.signOutAndListEvents("member:met")).toEqual([]);
});

describe.each([
  ["note:new", () => sender.postNote()],
  ["member:met", () => sender.sendProgress()],
])("%s", (eventName, causeEvent) => {
  test("arrives once and without an alert in a muted group", async () => {
    await reader.setMuted(true);

    await causeEvent();

    expect(await subscription.signOutAndListEvents(eventName)).toMatchObject([
      { shouldAlert: false },
    ]);
  });

  test("reaches its sender once and without an alert", async () => {
    const { signOutAndListEvents } = await subscribeUser(server, sender);

    await causeEvent();

    expect(await signOutAndListEvents(eventName)).toMatchObject([{ shouldAlert: false }]);
  });

  test.each([false, true])(
    "does not reach a member who blocked the sender (muted: %s)",
    async (isMuted) => {
      await reader.setMuted(isMuted);
      await reader.blockMember(sender);

      await causeEvent();

      expect(await subscription.signOutAndListEvents(eventName)).toEqual([]);
    },
  );
});
