import pg from "pg";
import type { Logger } from "pino";

const CONNECTION_TIMEOUT_MS = 8_000;

/** A pool, or the client of an open transaction. */
export type Database = Pick<pg.Pool, "query">;

/** Creates a pool that survives lost connections and returns `date` columns as `2027-03-10`. */
export function createPool(
  databaseUrl: string | undefined,
  logger: Logger,
  options?: pg.PoolConfig,
): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (date: string) => date);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
    ...options,
  });

  // An `error` event without a listener ends the process. The pool emits one for an idle client,
  // and a checked-out client emits its own.
  pool.on("error", () => logger.debug("Removed an idle database connection"));
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ err: error }, "Database connection lost"));
  });
  return pool;
}
