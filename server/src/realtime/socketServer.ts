import { once } from "node:events";
import { setImmediate } from "node:timers/promises";

import type { ServerToClientEvents } from "@hapjang/contracts/api/groupEvents";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool } from "pg";
import { Server, type Socket } from "socket.io";

import type { ServerContext } from "../context";

type ClientToServerEvents = Record<string, never>;

export type SocketServer = Server<ClientToServerEvents, ServerToClientEvents>;
export type ClientSocket = Socket<ClientToServerEvents, ServerToClientEvents>;

interface SocketServerHandle {
  socketServer: SocketServer;
  /**
   * Await it before closing. @socket.io/postgres-adapter 0.5.0 never releases its connection when
   * it is closed before its LISTEN has completed, and `pool.end` then waits forever.
   */
  waitForListener(): Promise<void>;
}

/**
 * An instance misses other instances' events and room changes while its listener is down. Closing
 * the transports makes its clients reconnect, get their current rooms and refetch.
 */
function resubscribeClients(socketServer: SocketServer): void {
  for (const socket of socketServer.of("/").sockets.values()) {
    socket.conn.close();
  }
}

/** Its events and room changes reach every instance. It holds one connection of `pool`. */
export function createSocketServer({
  pool,
  logger,
}: Pick<ServerContext, "pool" | "logger">): SocketServerHandle {
  let listenCompletion: Promise<unknown> = Promise.resolve();

  // The adapter calls only these two methods, and `connect` only for its listener.
  const adapterPool: Pick<Pool, "query" | "connect"> = {
    query: pool.query.bind(pool),
    connect() {
      const connection = pool.connect();
      listenCompletion = connection
        .then((client) => {
          // The adapter replaces a lost connection without releasing it, which would exhaust the pool.
          client.once("end", () => client.release(true));
          return once(client, "drain");
        })
        .then(() => resubscribeClients(socketServer))
        .catch((error: unknown) => logger.warn({ err: error }, "The event listener will retry"));
      return connection;
    },
  };

  const socketServer: SocketServer = new Server({
    serveClient: false,
    adapter: createAdapter(adapterPool as Pool, {
      errorHandler: (error) => logger.error({ err: error }, "The Socket.IO adapter failed"),
    }),
  });

  return {
    socketServer,
    async waitForListener() {
      await listenCompletion;
      // Lets the adapter's own continuation store the connection.
      await setImmediate();
    },
  };
}
