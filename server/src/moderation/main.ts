import { createLogger } from "../createLogger";
import { createPool } from "../database/pool";
import { readDatabaseUrl } from "../settings";
import { runCommand, USAGE } from "./runCommand";

async function runConsole(args: string[]): Promise<string> {
  if (args.includes("--help")) {
    return USAGE;
  }
  const logger = createLogger("error", process.stderr);
  const pool = createPool(readDatabaseUrl(process.env), logger);
  try {
    return await runCommand({ pool, clock: { now: () => new Date() }, logger }, args);
  } finally {
    await pool.end();
  }
}

try {
  console.log(await runConsole(process.argv.slice(2)));
} catch (error) {
  // A refused connection to a host with several addresses has a code and an empty message.
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(message || code);
  process.exitCode = 1;
}
