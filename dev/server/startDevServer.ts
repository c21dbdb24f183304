import { randomUUID } from "node:crypto";

import type { Logger } from "pino";

import type { Clock } from "../../server/src/context";
import { createLogger } from "../../server/src/createLogger";
import { createServer } from "../../server/src/createServer";
import { createPool } from "../../server/src/database/pool";
import { migrateDatabase } from "../../server/src/migrateDatabase";
import { createGroupControlsRouter } from "./groups/createGroupControlsRouter";
import { startSeedRefresh } from "./groups/startSeedRefresh";
import { dropDatabase, ensureDatabase } from "./localDatabase";
import { listenOnLoopback } from "./loopback";
import { startTestIssuer } from "./testIssuer";

export interface DevServerOptions {
  /** A database that outlives the server. Without it, `stop` drops a throwaway database. */
  databaseName?: string;
  /** 0, the default, takes a free port. */
  apiPort?: number;
  issuerPort?: number;
  clock?: Clock;
  logger?: Logger;
  /** Unlimited by default, because every local client has the same address. */
  requestsPerMinute?: number;
}

/**
 * Creates and migrates a database, and starts the API and the test issuer on loopback.
 * Throws `DatabaseUnavailableError` when PostgreSQL cannot be used.
 */
export async function startDevServer({
  databaseName,
  apiPort = 0,
  issuerPort = 0,
  clock = { now: () => new Date() },
  logger = createLogger("error"),
  requestsPerMinute = Number.MAX_SAFE_INTEGER,
}: DevServerOptions = {}) {
  const name = databaseName ?? `hapjang_test_${randomUUID().replaceAll("-", "")}`;
  const databaseUrl = await ensureDatabase(name);

  /** In the order in which they run: the reverse of start-up. */
  const cleanupSteps: (() => unknown)[] = databaseName ? [] : [() => dropDatabase(name)];
  async function stop(): Promise<void> {
    for (const runStep of cleanupSteps.splice(0)) {
      await runStep();
    }
  }

  try {
    await migrateDatabase(databaseUrl, logger);
    const pool = createPool(databaseUrl, logger);
    cleanupSteps.unshift(() => pool.end());

    const issuer = await startTestIssuer({ port: issuerPort, clock, getApiUrl: () => apiUrl });
    cleanupSteps.unshift(issuer.stop);

    const { identityProviders } = issuer;
    const server = createServer({ pool, identityProviders, clock, logger, requestsPerMinute });
    cleanupSteps.unshift(server.close);
    const apiUrl: string = await listenOnLoopback(server.httpServer, apiPort);

    issuer.app.use("/dev/groups", createGroupControlsRouter({ pool, clock, apiUrl }));
    cleanupSteps.unshift(startSeedRefresh({ pool, clock, logger }));

    return {
      apiUrl,
      issuerUrl: issuer.url,
      databaseName: name,
      databaseUrl,
      pool,
      clock,
      issuer,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
