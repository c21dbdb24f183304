import type http from "node:http";

import type { RequestHandler } from "express";

import { createBadgeRoutes } from "../badges/routes";
import { createBlockRoutes } from "../blocks/routes";
import type { ServerContext } from "../context";
import type { Route } from "../http/route";
import { createNoteRoutes } from "../notes/routes";
import { createProgressRoutes } from "../progress/routes";
import { acceptConnections } from "../realtime/acceptConnections";
import { limitConnections } from "../realtime/limitConnections";
import { createSocketServer } from "../realtime/socketServer";
import { createReportRoutes } from "../reports/routes";
import { createGroupRoutes } from "./routes";
import { startGroupTasks } from "./startGroupTasks";

interface MountedGroups {
  routes: Route[];
  /** Closes the sockets and `httpServer`, and waits for requests in progress. */
  close(): Promise<void>;
}

/** Attaches Socket.IO to `httpServer`, starts the background tasks and returns the routes. */
export function mountGroups(
  serverContext: ServerContext,
  httpServer: http.Server,
  upgradeLimiter: RequestHandler,
): MountedGroups {
  const { socketServer, adapterPool } = createSocketServer(serverContext);
  const context = { ...serverContext, socketServer, adapterPool };
  acceptConnections(context, httpServer);
  limitConnections(context, upgradeLimiter);
  const tasks = startGroupTasks(context);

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
