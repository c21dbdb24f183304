import { createLogger } from "../../../server/src/createLogger";
import { createPool } from "../../../server/src/database/pool";
import { createSocketServer } from "../../../server/src/realtime/socketServer";
import { setUpServerPerTest } from "../../support/groupServer";
import { subscribeUser } from "../../support/groupSocket";

const server = setUpServerPerTest();

test("releases the listener's connection when it is closed right after its creation", async () => {
  const logger = createLogger("silent");
  const pool = createPool(server.databaseUrl, logger);
  const { socketServer, waitForListener } = createSocketServer({ pool, logger });

  await waitForListener();
  await socketServer.of("/").adapter.close();
  await pool.end();

  expect(pool.totalCount).toBe(0);
});

test("makes clients reconnect after the listener's connection was lost", async () => {
  const { waitForEvent } = await subscribeUser(server, await server.signIn());

  await server.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND query LIKE 'LISTEN %'`,
  );

  expect(await waitForEvent("disconnect")).toBe("transport close");
});
