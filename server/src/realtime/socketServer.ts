import type { ServerToClientEvents } from "@hapjang/contracts/api/groupEvents";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool } from "pg";
import { Server, type Socket } from "socket.io";

import type { ServerContext } from "../context";
import { type AdapterPool, createAdapterPool } from "./adapterPool";

type NoEvents = Record<string, never>;

interface SocketData {
  /** Set once the socket is in its rooms. */
  sessionId?: string;
}

export type SocketServer = Server<NoEvents, ServerToClientEvents, NoEvents, SocketData>;
export type ClientSocket = Socket<NoEvents, ServerToClientEvents, NoEvents, SocketData>;

/**
 * An instance misses other instances' events and room changes while its listener is down. Closing
 * the transports makes its clients reconnect, get their current rooms and refetch.
 */
function resubscribeClients(socketServer: SocketServer): void {
  for (const socket of socketServer.of("/").sockets.values()) {
    socket.conn.close();
  }
}

/** The events and room changes of `socketServer` reach every instance, in order. */
export function createSocketServer(context: Pick<ServerContext, "pool" | "logger">): {
  socketServer: SocketServer;
  adapterPool: AdapterPool;
} {
  const adapterPool = createAdapterPool(context, () => resubscribeClients(socketServer));
  const socketServer: SocketServer = new Server({
    serveClient: false,
    // The parameter's type is the whole of `Pool`, but version 0.5.0 calls only `connect` and `query`.
    adapter: createAdapter(adapterPool as unknown as Pool, {
      errorHandler: (error) => context.logger.error({ err: error }, "The Socket.IO adapter failed"),
    }),
  });

  // A socket that connected during the first LISTEN would be closed again when that completes.
  socketServer.use(async (_socket, next) => {
    await adapterPool.waitForListener();
    next();
  });
  return { socketServer, adapterPool };
}
