import { fileURLToPath } from "node:url";

import { runner } from "node-pg-migrate";
import type { Logger } from "pino";

// This file and its bundle in dist/ are both one level below server/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url).href);

/** Applies the pending migrations in one transaction. Concurrent callers wait for each other. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: "up",
    migrationsTable: "schema_migrations",
    singleTransaction: true,
    advisoryLockMode: "wait",
    logger,
  });
}
