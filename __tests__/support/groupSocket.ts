import { io } from "socket.io-client";

import type { TestServer } from "./testServer";
import { waitUntil } from "./waitUntil";

/** Opens a socket that records its events. It closes when its server stops. */
export function openSocket(server: TestServer, token: unknown, options = {}) {
  const socket = io(server.apiUrl, {
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
    reconnection: false,
    ...options,
  });
  const events: { name: string; payload }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  for (const name of ["connect_error", "disconnect"]) {
    socket.on(name, (payload) => events.push({ name, payload }));
  }

  function listPayloads(name: string) {
    return events.filter((event) => event.name === name).map(({ payload }) => payload);
  }

  /** Returns the first matching payload, whether it has arrived or is still to come. */
  async function waitForEvent(name: string, isMatch = (_payload) => true) {
    await waitUntil(() => listPayloads(name).some(isMatch)).catch(() => {
      throw new Error(`Expected a ${name} event, got ${JSON.stringify(events)}`);
    });
    return listPayloads(name).find(isMatch);
  }

  /** A server delivers in order, so no earlier event can follow the sign-out's disconnection. */
  async function signOutAndListEvents(...names: string[]) {
    await server.sendRequest("DELETE", "/auth/session", { token });
    await waitForEvent("disconnect", (reason) => reason === "io server disconnect");
    return names.flatMap(listPayloads);
  }

  return { socket, waitForEvent, signOutAndListEvents };
}

export async function subscribeUser(server: TestServer, { token }: { token: string }) {
  const subscription = openSocket(server, token);
  await subscription.waitForEvent("subscribed");
  return subscription;
}
