import { createLogger } from "./createLogger";
import { migrateDatabase } from "./migrateDatabase";
import { readDatabaseUrl } from "./settings";

const logger = createLogger("info");
try {
  await migrateDatabase(readDatabaseUrl(process.env), logger);
} catch (error) {
  logger.fatal({ err: error }, "Migration failed");
  process.exitCode = 1;
}
