import {
  createMember,
  createMembers,
  findJoinableGroup,
  setUpServerPerTest,
} from "../../support/groupServer";
import { openSocket, subscribeUser } from "../../support/groupSocket";

const server = setUpServerPerTest();

/** Posts a note in the daily-any group, and waits until another member has received it. */
async function deliverNote(): Promise<void> {
  const [author, reader] = await createMembers(server, 2);
  const control = await subscribeUser(server, reader);
  await author.postNote("Good morning");
  await control.waitForEvent("note:new");
}

test.each([undefined, "unknown-token", 108])(
  "refuses a handshake with the token %j",
  async (token) => {
    const error = await openSocket(server, token).waitForEvent("connect_error");

    expect(error.message).toBe("unauthenticated");
  },
);

test("sends nothing to a non-member who asks for the room", async () => {
  const group = await findJoinableGroup(server, "daily-any");
  const { socket, collectEvents } = await subscribeUser(server, await server.signIn());

  socket.emit("join", `group:${group.id}`);
  await deliverNote();

  expect(await collectEvents("note:new", "group:progress")).toEqual([]);
});

test("subscribes a connected socket when its user joins", async () => {
  const user = await server.signIn();
  const { waitForEvent } = await subscribeUser(server, user);

  await createMember(server, { user });
  await deliverNote();

  expect((await waitForEvent("note:new")).note.text).toBe("Good morning");
});

test("ends the subscription on leaving", async () => {
  const member = await createMember(server);
  const { collectEvents } = await subscribeUser(server, member);

  await member.leaveGroup();
  await deliverNote();

  expect(await collectEvents("note:new")).toEqual([]);
});

test("disconnects only the phone that signs out", async () => {
  const member = await createMember(server);
  const firstPhone = await subscribeUser(server, member);
  const secondPhone = await subscribeUser(server, await server.signIn({ subject: member.subject }));

  await member.sendRequest("DELETE", "/auth/session");

  expect(await firstPhone.waitForEvent("disconnect")).toBe("io server disconnect");
  expect(await secondPhone.collectEvents("disconnect")).toEqual([]);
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
