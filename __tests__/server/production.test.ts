import { type ChildProcess, execFileSync, spawn, spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createInterface } from "node:readline";

import { range } from "es-toolkit";

import { dropDatabase, ensureDatabase } from "../../dev/server/localDatabase";
import { lockAccount, upsertAccount } from "../../server/src/account/queries";
import { createAuthSession } from "../../server/src/auth/authSessions";
import { listBackupRows } from "../../server/src/backup/queries";
import { createLogger } from "../../server/src/createLogger";
import { createPool } from "../../server/src/database/pool";
import { runTransaction } from "../../server/src/database/transaction";
import { buildBackupRows } from "../support/backupRows";
import { startDatabaseProxy } from "../support/databaseProxy";
import { openSocket } from "../support/groupSocket";
import { waitUntil } from "../support/waitUntil";

const DATABASE_NAME = `hapjang_test_${randomUUID().replaceAll("-", "")}`;
const REQUESTS_PER_MINUTE = 10;
const SETTINGS = {
  HOST: "127.0.0.1",
  PORT: "0",
  PUBLIC_URL: "http://127.0.0.1",
  GOOGLE_WEB_CLIENT_ID: "web",
  GOOGLE_APP_CLIENT_IDS: "app",
  REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE),
};

let databaseUrl: string;
let pool: ReturnType<typeof createPool>;

beforeAll(async () => {
  databaseUrl = await ensureDatabase(DATABASE_NAME);
  pool = createPool(databaseUrl, createLogger("silent"));
  execFileSync("npm", ["run", "build", "--workspace", "server"], { stdio: "pipe" });
  execFileSync(process.execPath, ["server/dist/migrate.js"], {
    env: { DATABASE_URL: databaseUrl },
  });
});

afterAll(async () => {
  await pool.end();
  await dropDatabase(DATABASE_NAME);
});

test("bundles only server and contracts sources", () => {
  const { sources } = JSON.parse(readFileSync("server/dist/main.js.map", "utf8"));

  expect(sources.filter((source) => !/^\.\.\/(src|\.\.\/contracts)\//.test(source))).toEqual([]);
});

test("imports only packages that the server declares as dependencies", () => {
  const { dependencies } = JSON.parse(readFileSync("server/package.json", "utf8"));
  const imports = readFileSync("server/dist/main.js", "utf8").matchAll(
    / from "((?:@[\w.-]+\/)?[\w.-]+)[/"]/g,
  );

  const packageNames = [...imports].map(([, packageName]) => packageName);

  expect(packageNames).toContain("express");
  expect(packageNames.filter((packageName) => !(packageName in dependencies))).toEqual([]);
});

test("exits at start-up and names a missing setting", () => {
  const { status, stdout } = spawnSync(process.execPath, ["server/dist/main.js"], {
    env: SETTINGS,
    encoding: "utf8",
  });

  expect([status, stdout]).toEqual([1, expect.stringContaining("DATABASE_URL: must be set")]);
});

describe("the running process", () => {
  let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
  let serverProcess: ChildProcess;
  let logLines: AsyncIterator<string>;
  let apiUrl: string;
  let uid: string;
  let token: string;

  async function waitForLogEntry(message: string) {
    const entry = JSON.parse((await logLines.next()).value);
    return entry.msg === message ? entry : waitForLogEntry(message);
  }

  function waitForBlockedQuery() {
    const sql = "SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'";
    return waitUntil(async () => (await pool.query(sql, [DATABASE_NAME])).rowCount > 0);
  }

  async function uploadRows(sessions: unknown[]) {
    const response = await fetch(`${apiUrl}/backup/sessions`, {
      method: "PUT",
      headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/json" },
      body: JSON.stringify({ sessions }),
    });
    return response.status;
  }

  beforeEach(async () => {
    const now = new Date();
    ({ uid } = await upsertAccount(pool, {
      provider: "google",
      subject: randomUUID(),
      timeZone: "UTC",
      now,
    }));
    token = await createAuthSession(pool, uid, now);
    proxy = await startDatabaseProxy(databaseUrl);
    serverProcess = spawn(process.execPath, ["server/dist/main.js"], {
      env: { ...SETTINGS, DATABASE_URL: proxy.databaseUrl },
      stdio: ["ignore", "pipe", "inherit"],
    });
    logLines = createInterface(serverProcess.stdout)[Symbol.asyncIterator]();
    apiUrl = `http://127.0.0.1:${(await waitForLogEntry("Server listening")).address.port}`;
  });

  afterEach(() => {
    serverProcess.kill("SIGKILL");
    proxy.stop();
  });

  test.each(["INSERT INTO backup_sessions", "COMMIT"])(
    "loses nothing when the database restarts before %s",
    async (statement) => {
      const interruptedBatch = buildBackupRows(500);
      await uploadRows(buildBackupRows(500));

      proxy.stopBefore(statement);
      const statusesDuringOutage = [
        await uploadRows(interruptedBatch),
        await uploadRows(interruptedBatch),
      ];
      await proxy.restart();
      const statusAfterRestart = await uploadRows(interruptedBatch);

      expect([...statusesDuringOutage, statusAfterRestart]).toEqual([503, 503, 204]);
      expect(await listBackupRows(pool, uid, { limit: 2000 })).toHaveLength(1000);
      expect(serverProcess.exitCode).toBeNull();
    },
  );

  test("reports an unreachable database on the health route", async () => {
    proxy.stop();

    expect((await fetch(`${apiUrl}/health`)).status).toBe(503);
  });

  test("limits sockets by the client address that the proxy forwards", async () => {
    async function getRefusal(address: string) {
      const options = { extraHeaders: { "X-Forwarded-For": address } };
      const { waitForEvent } = openSocket({ apiUrl }, "unknown-token", options);
      return (await waitForEvent("connect_error")).message;
    }
    await Promise.all(range(REQUESTS_PER_MINUTE).map(() => getRefusal("192.0.2.1")));

    expect(await getRefusal("192.0.2.1")).toBe("websocket error");
    expect(await getRefusal("192.0.2.2")).toBe("unauthenticated");
  });

  test("finishes a request in progress on SIGTERM and exits with 0", async () => {
    const exit = once(serverProcess, "exit");

    const { upload } = await runTransaction(pool, async (client) => {
      await lockAccount(client, uid);
      const blockedUpload = uploadRows(buildBackupRows(1));
      await waitForBlockedQuery();
      serverProcess.kill("SIGTERM");
      await waitForLogEntry("Server stopping");
      return { upload: blockedUpload };
    });

    expect(await upload).toBe(204);
    expect(await exit).toEqual([0, null]);
  });
});
