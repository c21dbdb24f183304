import { setTimeout } from "node:timers/promises";

import { io } from "socket.io-client";

import type { TestServer } from "./testServer";

const POLL_INTERVAL_MS = 10;
const EVENT_TIMEOUT_MS = 20_000;
/** Time for an event that must not exist to arrive, after a control event has arrived. */
const SETTLE_DURATION_MS = 200;

/** Opens a socket that records its events. It closes when its server stops. */
export function openSocket(server: TestServer, token: unknown) {
  const socket = io(server.apiUrl, {
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
    reconnection: false,
  });
  const events: { name: string; payload }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  for (const name of ["connect_error", "disconnect"]) {
    socket.on(name, (payload) => events.push({ name, payload }));
  }

  function getPayloads(name: string) {
    return events.filter((event) => event.name === name).map(({ payload }) => payload);
  }

  return {
    socket,
    /** Returns the first matching payload, whether it has arrived or is still to come. */
    async waitForEvent(name: string, isMatch = (_payload) => true) {
      const deadlineMs = performance.now() + EVENT_TIMEOUT_MS;
      while (!getPayloads(name).some(isMatch)) {
        if (performance.now() > deadlineMs) {
          throw new Error(`Expected a ${name} event, got ${JSON.stringify(events)}`);
        }
        await setTimeout(POLL_INTERVAL_MS);
      }
      return getPayloads(name).find(isMatch);
    },
    async collectEvents(...names: string[]) {
      await setTimeout(SETTLE_DURATION_MS);
      return names.flatMap(getPayloads);
    },
  };
}

export async function subscribeUser(server: TestServer, { token }: { token: string }) {
  const subscription = openSocket(server, token);
  await subscription.waitForEvent("subscribed");
  return subscription;
}
