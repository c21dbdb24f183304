import { GROUP_EVENT_SCHEMAS } from "@hapjang/contracts/api/groupEvents";
import { io, type Socket } from "socket.io-client";
import { z } from "zod";

import { createEmitter } from "../emitter";
import type { GroupSocket, GroupSocketEvent } from "../platform/GroupSocket";

const MIN_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

const serverEventSchema = z.discriminatedUnion("name", [
  GROUP_EVENT_SCHEMAS["note:new"].extend({ name: z.literal("note:new") }),
  GROUP_EVENT_SCHEMAS["member:met"].extend({ name: z.literal("member:met") }),
  GROUP_EVENT_SCHEMAS["group:progress"].extend({ name: z.literal("group:progress") }),
  z.object({ name: z.literal("subscribed") }),
]);

/** The Socket.IO client. It ignores events that this version of the app cannot parse. */
export function createGroupSocket(apiBaseUrl: string): GroupSocket {
  const events = createEmitter<GroupSocketEvent>();
  let socket: Socket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  /** Socket.IO retries a lost connection, but not one that the server has refused or closed. */
  function reconnectIfInactive() {
    if (!socket?.active) {
      reconnectTimer = setTimeout(() => socket?.connect(), reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    }
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    socket?.off().offAny().disconnect();
    socket = undefined;
  }

  function connect(token: string) {
    disconnect();
    socket = io(apiBaseUrl, {
      auth: { token },
      forceNew: true,
      transports: ["websocket"],
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    });
    socket.onAny((name: string, payload?: object) => {
      const { data: event } = serverEventSchema.safeParse({ ...payload, name });
      if (event) {
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        events.emit(event);
      }
    });
    socket.on("disconnect", reconnectIfInactive);
    socket.on("connect_error", ({ message }) =>
      message === "unauthenticated"
        ? events.emit({ name: "tokenRefused", token })
        : reconnectIfInactive(),
    );
  }

  return { connect, disconnect, onEvent: events.subscribe };
}
