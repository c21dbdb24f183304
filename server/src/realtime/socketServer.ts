import type { ServerToClientEvents } from "@hapjang/contracts/api/groupEvents";
import { createAdapter } from "@socket.io/postgres-adapter";
import { Server, type Socket } from "socket.io";

import type { ServerContext } from "../context";

type ClientToServerEvents = Record<string, never>;

export type SocketServer = Server<ClientToServerEvents, ServerToClientEvents>;
export type ClientSocket = Socket<ClientToServerEvents, ServerToClientEvents>;

/** Its events and room changes reach every instance. It holds one connection of `pool`. */
export function createSocketServer({
  pool,
  logger,
}: Pick<ServerContext, "pool" | "logger">): SocketServer {
  return new Server({
    serveClient: false,
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.error({ err: error }, "The Socket.IO adapter failed"),
    }),
  });
}
