import type { RequestHandler } from "express";

import type { GroupContext } from "../groups/groupContext";
import type { ClientSocket } from "./socketServer";

/** A client sends only its handshake. Each further one would cost queries past the rate limit. */
function closeOnSecondMessage(connection: ClientSocket["conn"]): void {
  let messageCount = 0;
  // `packet` is emitted before Socket.IO receives the message.
  connection.on("packet", ({ type }: { type: string }) => {
    if (type === "message" && ++messageCount > 1) {
      connection.close(true);
    }
  });
}

/** Call it after `socketServer` is attached. `upgradeLimiter` counts each new connection. */
export function limitConnections(
  { socketServer, logger }: GroupContext,
  upgradeLimiter: RequestHandler,
): void {
  const limitAndLog: RequestHandler = (request, response, next) =>
    upgradeLimiter(request, response, (error?: unknown) => {
      if (error) {
        logger.info("Socket refused by the rate limit");
      }
      next(error);
    });

  socketServer.engine.use(limitAndLog);
  socketServer.engine.on("connection", closeOnSecondMessage);
}
