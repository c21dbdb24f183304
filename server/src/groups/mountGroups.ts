import type http from "node:http";

import { createBadgeRoutes } from "../badges/routes";
import { createBlockRoutes } from "../blocks/routes";
import type { ServerContext } from "../context";
import type { Route } from "../http/route";
import { createNoteRoutes } from "../notes/routes";
import { createProgressRoutes } from "../progress/routes";
import { acceptConnections } from "../realtime/acceptConnections";
import { publishRemoval } from "../realtime/publishEvents";
import { getAccountRoom, getSessionRoom } from "../realtime/rooms";
import { createSocketServer } from "../realtime/socketServer";
import { createReportRoutes } from "../reports/routes";
import { removeInactiveMembers } from "./removeMembers";
import { createGroupRoutes } from "./routes";

const INACTIVITY_CHECK_INTERVAL_MS = 15 * 60 * 1000;

interface MountedGroups {
  routes: Route[];
  /** Closes the sockets and `httpServer`, and waits for requests in progress. */
  close(): Promise<void>;
}

/** Attaches Socket.IO to `httpServer`, starts the inactivity check and returns the routes. */
export function mountGroups(serverContext: ServerContext, httpServer: http.Server): MountedGroups {
  const { accountEvents, logger } = serverContext;
  const { socketServer, adapterPool } = createSocketServer(serverContext);
  const context = { ...serverContext, socketServer };
  acceptConnections(context, httpServer);

  const backgroundTasks = new Set<Promise<void>>();
  function runInBackground(task: Promise<void>): void {
    const trackedTask = task
      .catch((error: unknown) => logger.error({ err: error }, "A background task of groups failed"))
      .finally(() => backgroundTasks.delete(trackedTask));
    backgroundTasks.add(trackedTask);
  }

  accountEvents.on("signedOut", ({ sessionId }) => {
    socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true);
  });
  accountEvents.on("accountDeleted", ({ uid, groupIds }) => {
    socketServer.in(getAccountRoom(uid)).disconnectSockets(true);
    runInBackground(publishRemoval(context, uid, groupIds));
  });

  runInBackground(removeInactiveMembers(context));
  const inactivityTimer = setInterval(
    () => runInBackground(removeInactiveMembers(context)),
    INACTIVITY_CHECK_INTERVAL_MS,
  );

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
      clearInterval(inactivityTimer);
      await adapterPool.waitForListener();
      await socketServer.close();
      await Promise.all(backgroundTasks);
      await adapterPool.end();
    },
  };
}
