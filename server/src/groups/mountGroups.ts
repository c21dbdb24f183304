import type http from "node:http";

import type { RequestHandler } from "express";

import { createBadgeRoutes } from "../badges/routes";
import { createBlockRoutes } from "../blocks/routes";
import type { ServerContext } from "../context";
import type { Route } from "../http/route";
import { createNoteRoutes } from "../notes/routes";
import { createProgressRoutes } from "../progress/routes";
import { acceptConnections } from "../realtime/acceptConnections";
import { closeStaleSockets } from "../realtime/closeStaleSockets";
import { limitConnections } from "../realtime/limitConnections";
import { publishRemoval } from "../realtime/publishEvents";
import { getAccountRoom, getSessionRoom } from "../realtime/rooms";
import { createSocketServer } from "../realtime/socketServer";
import { createReportRoutes } from "../reports/routes";
import { createTaskRunner } from "../taskRunner";
import { removeInactiveMembers } from "./removeMembers";
import { createGroupRoutes } from "./routes";

const INACTIVITY_CHECK_INTERVAL_MS = 15 * 60 * 1000;
const SOCKET_CHECK_INTERVAL_MS = 60 * 1000;

interface MountedGroups {
  routes: Route[];
  /** Closes the sockets and `httpServer`, and waits for requests in progress. */
  close(): Promise<void>;
}

/** Attaches Socket.IO to `httpServer`, starts the periodic tasks and returns the routes. */
export function mountGroups(
  serverContext: ServerContext,
  httpServer: http.Server,
  upgradeLimiter: RequestHandler,
): MountedGroups {
  const { accountEvents, logger } = serverContext;
  const { socketServer, adapterPool } = createSocketServer(serverContext);
  const context = { ...serverContext, socketServer };
  acceptConnections(context, httpServer);
  limitConnections(context, upgradeLimiter);

  const tasks = createTaskRunner(logger);
  tasks.repeatTask("removeInactiveMembers", INACTIVITY_CHECK_INTERVAL_MS, () =>
    removeInactiveMembers(context),
  );
  tasks.repeatTask("closeStaleSockets", SOCKET_CHECK_INTERVAL_MS, () => closeStaleSockets(context));

  accountEvents.on("signedOut", ({ sessionId }) => {
    socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true);
  });
  accountEvents.on("accountDeleted", ({ uid, groupIds }) => {
    socketServer.in(getAccountRoom(uid)).disconnectSockets(true);
    tasks.runTask("publishRemoval", () => publishRemoval(context, uid, groupIds));
  });

  return {
    routes: [
      ...createGroupRoutes(context),
      ...createProgressRoutes(context),
      ...createNoteRoutes(context),
      ...createBadgeRoutes(context),
      ...createBlockRoutes(context),
      ...createReportRoutes(context),
    ],
    async close() {
      await adapterPool.waitForListener();
      await socketServer.close();
      await tasks.stop();
      await adapterPool.end();
    },
  };
}
