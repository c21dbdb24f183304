import { EventEmitter } from "node:events";
import type http from "node:http";

import express from "express";
import helmet from "helmet";

import { createAccountRoutes } from "./account/routes";
import { createAppleRedirectRouter } from "./auth/appleRedirects";
import { MAINTENANCE_INTERVAL_MS, runMaintenance } from "./auth/maintenance";
import { createAuthRoutes } from "./auth/routes";
import { createBackupRoutes } from "./backup/routes";
import type { AccountEventMap, ServerContext } from "./context";
import { createDeletionPageRouter } from "./deletionPage/router";
import { mountGroups } from "./groups/mountGroups";
import { createHealthRoutes } from "./health/routes";
import { createHttpServer } from "./http/createHttpServer";
import { createErrorHandler, sendJsonError } from "./http/errorHandler";
import { HttpError } from "./http/HttpError";
import {
  createRateLimiter,
  createUpgradeLimiter,
  DEFAULT_REQUESTS_PER_MINUTE,
  MAX_BODY_BYTES,
} from "./http/limits";
import { createRequestLogger } from "./http/requestLogger";
import { createApiRouter } from "./http/route";
import { createTaskRunner } from "./taskRunner";
import { createUsageRoutes } from "./usage/routes";

interface ServerOptions extends Omit<ServerContext, "accountEvents"> {
  requestsPerMinute?: number;
  /** How many reverse proxies append to `X-Forwarded-For` before the server. */
  trustedProxyCount?: number;
}

interface ApiServer {
  /** Not listening yet. */
  httpServer: http.Server;
  /** Refuses new connections and waits for requests in progress. The caller ends the pool. */
  close(): Promise<void>;
}

export function createServer({
  requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE,
  trustedProxyCount = 0,
  ...dependencies
}: ServerOptions): ApiServer {
  const context = { ...dependencies, accountEvents: new EventEmitter<AccountEventMap>() };
  const app = express();
  const httpServer = createHttpServer(app);
  const rateLimiter = createRateLimiter(requestsPerMinute);
  const groups = mountGroups(context, httpServer, createUpgradeLimiter(app, rateLimiter));

  app.set("trust proxy", trustedProxyCount);
  app.set("etag", false);
  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
    next();
  });
  app.use(rateLimiter);
  app.use(express.json({ limit: MAX_BODY_BYTES }));
  app.use(
    createApiRouter(context, [
      ...createHealthRoutes(context),
      ...createAuthRoutes(context),
      ...createAccountRoutes(context),
      ...createBackupRoutes(context),
      ...createUsageRoutes(context),
      ...groups.routes,
    ]),
  );
  app.use(createAppleRedirectRouter(context));
  app.use(createDeletionPageRouter(context));
  app.use((request) => {
    throw new HttpError("not_found", `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger, sendJsonError));

  const tasks = createTaskRunner(context.logger);
  tasks.repeatTask("runMaintenance", MAINTENANCE_INTERVAL_MS, () => runMaintenance(context));

  return {
    httpServer,
    async close() {
      await groups.close();
      await tasks.stop();
    },
  };
}
