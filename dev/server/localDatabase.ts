import { existsSync } from "node:fs";
import os from "node:os";

import pg from "pg";

const DEBIAN_SOCKET_DIRECTORY = "/var/run/postgresql";
const HOMEBREW_SOCKET_DIRECTORY = "/tmp";
const SQL_STATE_INVALID_ROLE = "28000";
const SQL_STATE_INSUFFICIENT_PRIVILEGE = "42501";

/** Its message is one line that names the fix. */
export class DatabaseUnavailableError extends Error {}

/** A Unix socket authenticates the OS user without a password on Debian and with Homebrew. */
function getAdminUrl(): string {
  const host = existsSync(DEBIAN_SOCKET_DIRECTORY)
    ? DEBIAN_SOCKET_DIRECTORY
    : HOMEBREW_SOCKET_DIRECTORY;
  const query = new URLSearchParams({ host, user: os.userInfo().username });
  return process.env.DATABASE_URL || `postgresql://localhost/postgres?${query}`;
}

function describeFix(code: string | undefined): string {
  const { username } = os.userInfo();
  if (process.env.DATABASE_URL) {
    return "check that DATABASE_URL names a running server and a role with CREATEDB";
  }
  if (code === SQL_STATE_INVALID_ROLE) {
    return `run "sudo -u postgres createuser --createdb ${username}", or set DATABASE_URL`;
  }
  if (code === SQL_STATE_INSUFFICIENT_PRIVILEGE) {
    return `run "ALTER ROLE ${username} CREATEDB" as a superuser, or set DATABASE_URL`;
  }
  return 'start it ("sudo service postgresql start" or "brew services start postgresql"), or set DATABASE_URL';
}

async function runAsAdmin(operation: (client: pg.Client) => Promise<unknown>): Promise<void> {
  let client: pg.Client | undefined;
  try {
    client = new pg.Client({ connectionString: getAdminUrl(), connectionTimeoutMillis: 10_000 });
    await client.connect();
    await operation(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new DatabaseUnavailableError(
      `Cannot use PostgreSQL (${message || code}): ${describeFix(code)}.`,
    );
  } finally {
    await client?.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  await runAsAdmin(async (client) => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${client.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
      );
    }
  });
  const url = new URL(getAdminUrl());
  url.pathname = name;
  return url.href;
}

export function dropDatabase(name: string): Promise<void> {
  return runAsAdmin((client) =>
    client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(name)}`),
  );
}
