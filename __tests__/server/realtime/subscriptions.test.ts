import { createMember, createMembers, setUpServerPerTest } from "../../support/groupServer";
import { openSocket, subscribeUser } from "../../support/groupSocket";

const server = setUpServerPerTest();

async function postNoteAsNewMember(): Promise<void> {
  await (await createMember(server)).postNote("Good morning");
}

test.each([undefined, "unknown-token", 108])(
  "refuses a handshake with the token %j",
  async (token) => {
    const error = await openSocket(server, token).waitForEvent("connect_error");

    expect(error.message).toBe("unauthenticated");
  },
);

test("sends nothing to a non-member", async () => {
  const { signOutAndListEvents } = await subscribeUser(server, await server.signIn());

  await postNoteAsNewMember();

  expect(await signOutAndListEvents("note:new", "group:progress")).toEqual([]);
});

test("subscribes a connected socket when its user joins", async () => {
  const user = await server.signIn();
  const { waitForEvent } = await subscribeUser(server, user);

  await createMember(server, { user });
  await postNoteAsNewMember();

  expect((await waitForEvent("note:new")).note.text).toBe("Good morning");
});

test("ends the subscription on leaving", async () => {
  const member = await createMember(server);
  const { signOutAndListEvents } = await subscribeUser(server, member);

  await member.leaveGroup();
  await postNoteAsNewMember();

  expect(await signOutAndListEvents("note:new")).toEqual([]);
});

test("disconnects the phone that signs out", async () => {
  const member = await createMember(server);
  const { waitForEvent } = await subscribeUser(server, member);

  await member.sendRequest("DELETE", "/auth/session");

  expect(await waitForEvent("disconnect")).toBe("io server disconnect");
});

test("keeps the account's other phone subscribed after a sign-out", async () => {
  const member = await createMember(server);
  const secondPhone = await subscribeUser(server, await server.signIn({ subject: member.subject }));

  await member.sendRequest("DELETE", "/auth/session");
  await postNoteAsNewMember();

  expect(await secondPhone.signOutAndListEvents("note:new")).toHaveLength(1);
});

test("disconnects another phone of a deleted account", async () => {
  const member = await createMember(server);
  const secondPhone = await subscribeUser(server, await server.signIn({ subject: member.subject }));

  await member.sendRequest("DELETE", "/account");

  expect(await secondPhone.waitForEvent("disconnect")).toBe("io server disconnect");
});

test("tells the group when a member's account is deleted", async () => {
  const [member, reader] = await createMembers(server, 2);
  const { waitForEvent } = await subscribeUser(server, reader);

  await member.sendRequest("DELETE", "/account");

  const event = await waitForEvent("group:progress", ({ memberCount }) => memberCount === 1);
  expect(event.dailyTarget).toBe(21);
});
