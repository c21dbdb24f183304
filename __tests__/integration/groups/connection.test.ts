import { startGroupPhone, startMemberPhone } from "../../support/groupPhone";
import { createMember } from "../../support/groupServer";
import { interceptRequests } from "../../support/interceptRequests";
import { setUpServerPerFile } from "../../support/testServer";
import { waitUntil } from "../../support/waitUntil";

const server = setUpServerPerFile();
let phone;
let lotus;

beforeEach(async () => {
  lotus = await createMember(server, { nickname: "Lotus" });
  phone = await startMemberPhone(server);
});

function getAlerts({ services } = phone) {
  return services.notifications.shown.getState();
}

async function readStoredList() {
  return JSON.parse((await phone.services.storage.getMany(["groupList"])).groupList);
}

test("alerts about another member's note, with the group as its destination", async () => {
  await lotus.postNote("Cold floor, warm heart.");
  await phone.waitForSocketEvent("note:new");

  expect(getAlerts()).toMatchObject([
    {
      title: "Once a day",
      body: "Lotus: Cold floor, warm heart.",
      channel: { hasSound: true },
      destination: { screen: "GroupDetail", groupId: phone.groupId },
    },
  ]);
});

test("alerts when another member meets the standard", async () => {
  await lotus.sendProgress();
  await phone.waitForSocketEvent("member:met");

  expect(getAlerts()).toMatchObject([{ body: "Lotus has finished today’s practice." }]);
});

test("alerts without sound while the user is bowing", async () => {
  phone.services.watchBridge.sendToPhone(
    JSON.stringify({ version: 1, type: "bowingStatusChanged", isBowing: true }),
  );

  await lotus.postNote();
  await phone.waitForSocketEvent("note:new");

  expect(getAlerts()).toMatchObject([{ channel: { hasSound: false } }]);
});

test("does not alert in a muted group", async () => {
  await phone.actions.setMuted(phone.groupId, true);

  await lotus.postNote();
  await phone.waitForSocketEvent("note:new");

  expect(getAlerts()).toEqual([]);
});

test("does not alert about the user's own note", async () => {
  await phone.actions.postNote(phone.groupId, "Slow today.");
  await phone.waitForSocketEvent("note:new");

  expect(getAlerts()).toEqual([]);
});

test("does not alert about a blocked member's note", async () => {
  const heron = await createMember(server, { nickname: "Heron" });
  await phone.actions.blockMember(lotus.uid);

  await lotus.postNote();
  await heron.postNote("Slow today.");
  await phone.waitForSocketEvent("note:new");

  expect(getAlerts()).toMatchObject([{ body: "Heron: Slow today." }]);
});

test("alerts on a new phone on which no screen was opened", async () => {
  const newPhone = await startGroupPhone(server);
  newPhone.services.notifications.permission.setState("granted");
  await newPhone.signIn(phone.subject);
  await newPhone.waitForSocketEvent("subscribed");

  await lotus.postNote();
  await newPhone.waitForSocketEvent("note:new");

  expect(getAlerts(newPhone)).toHaveLength(1);
});

test("receives events again after the network returns", async () => {
  phone.services.isOnline.setState(false);
  phone.services.isOnline.setState(true);
  await phone.waitForSocketEvent("subscribed");

  await lotus.postNote();
  await phone.waitForSocketEvent("note:new");

  expect(getAlerts()).toHaveLength(1);
});

test("reports a refused token after the server has closed the socket", async () => {
  const signedOutPhone = await startGroupPhone(server);
  const { groupSocket } = signedOutPhone.services;
  groupSocket.connect(lotus.token);
  await signedOutPhone.waitForSocketEvent("subscribed");
  const onEvent = jest.fn();
  groupSocket.onEvent(onEvent);

  await lotus.sendRequest("DELETE", "/auth/session");
  await signedOutPhone.waitForSocketEvent("tokenRefused");

  expect(onEvent).toHaveBeenCalledWith({ name: "tokenRefused", token: lotus.token });
});

test.each([
  ["signing out", () => phone.signOut()],
  ["deleting the account", () => phone.deleteAccount()],
  ["leaving the last group", () => phone.actions.leaveGroup(phone.groupId)],
])("closes the socket and unregisters from push on %s", async (_name, endMembership) => {
  const disconnect = jest.spyOn(phone.services.groupSocket, "disconnect");

  await endMembership();
  await waitUntil(() => !phone.services.pushGateway.isRegistered);

  expect(disconnect).toHaveBeenCalled();
});

test("stores no group list after sign-out, even from a pending request", async () => {
  interceptRequests(server, async ({ route }, forward) => {
    const response = await forward();
    if (route === "GET /groups") {
      await phone.signOut();
    }
    return response;
  });

  await phone.listCache.fetchGroupList();

  expect(await readStoredList()).toBeNull();
});
