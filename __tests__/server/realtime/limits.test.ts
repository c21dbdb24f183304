import { range } from "es-toolkit";

import { setUpFakeIntervals } from "../../support/fakeIntervals";
import { setUpServerPerTest } from "../../support/groupServer";
import { openSocket, subscribeUser } from "../../support/groupSocket";
import { waitUntil } from "../../support/waitUntil";

const REQUESTS_PER_MINUTE = 20;

setUpFakeIntervals();
const server = setUpServerPerTest({ requestsPerMinute: REQUESTS_PER_MINUTE });

/** Returns a function that counts the token lookups since this call. */
function spyOnTokenLookups() {
  const querySpy = jest.spyOn(server.pool, "query");
  return () => querySpy.mock.calls.filter(([{ name }]) => name === "authenticate-token").length;
}

test("looks up no token for the connections past the rate limit", async () => {
  const countLookups = spyOnTokenLookups();

  const sockets = range(REQUESTS_PER_MINUTE + 5).map(() => openSocket(server, "unknown-token"));
  await Promise.all(sockets.map(({ waitForEvent }) => waitForEvent("connect_error")));

  expect(countLookups()).toBe(REQUESTS_PER_MINUTE);
});

test("looks up one token for a connection that repeats its handshake", async () => {
  const countLookups = spyOnTokenLookups();
  const { socket } = openSocket(server, "unknown-token");

  // On an open connection, each call sends the handshake again.
  socket.io.on("open", () => range(5).forEach(() => socket.connect()));
  await new Promise((resolve) => socket.io.on("close", resolve));
  await waitUntil(() => countLookups() > 0);

  expect(countLookups()).toBe(1);
});

test("closes a socket that emits an event", async () => {
  const { socket, waitForEvent } = await subscribeUser(server, await server.signIn());

  socket.emit("join", "group:1");

  expect(await waitForEvent("disconnect")).toBe("transport close");
});

test("refuses a session's eleventh socket", async () => {
  const user = await server.signIn();
  await Promise.all(range(10).map(() => subscribeUser(server, user)));

  const error = await openSocket(server, user.token).waitForEvent("connect_error");

  expect(error.message).toBe("rate_limited");
});
