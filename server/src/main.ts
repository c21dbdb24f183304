import { once } from "node:events";

import { createProductionProviders } from "./auth/productionProviders";
import { createLogger } from "./createLogger";
import { createServer } from "./createServer";
import { createPool } from "./database/pool";
import { readSettings } from "./settings";

const SHUTDOWN_TIMEOUT_MS = 15_000;

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, logger);
  // Fails at once on a wrong DATABASE_URL or a database that was never migrated.
  await pool.query("SELECT FROM schema_migrations");

  const server = createServer({
    pool,
    identityProviders: createProductionProviders(settings),
    clock: { now: () => new Date() },
    logger,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
  });
  const shutdownSignal = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  await once(server.httpServer.listen(settings.PORT, settings.HOST), "listening");
  logger.info({ address: server.httpServer.address() }, "Server listening");

  await shutdownSignal;
  logger.info("Server stopping");
  setTimeout(() => {
    logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  await pool.end();
}

runServer().catch((error: unknown) => {
  createLogger("fatal").fatal({ err: error }, "Server failed");
  process.exit(1);
});
