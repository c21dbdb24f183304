import { range } from "es-toolkit";

import { createLogger } from "../../../server/src/createLogger";
import { createPool } from "../../../server/src/database/pool";
import { createSocketServer } from "../../../server/src/realtime/socketServer";
import { setUpServerPerTest } from "../../support/groupServer";
import { subscribeUser } from "../../support/groupSocket";

const server = setUpServerPerTest();

/** Creates the socket server of another instance. */
function createPublisher() {
  const logger = createLogger("error");
  const pool = createPool(server.databaseUrl, logger);
  const { socketServer, adapterPool } = createSocketServer({ pool, logger });
  return {
    pool,
    publishTotal: (total: number) => socketServer.emit("group:progress", { total }),
    async close() {
      await adapterPool.waitForListener();
      await socketServer.of("/").adapter.close();
      await adapterPool.end();
      await pool.end();
    },
  };
}

test("releases the listener's connection when it is closed right after its creation", async () => {
  const { pool, close } = createPublisher();

  await close();

  expect(pool.totalCount).toBe(0);
});

test("delivers in order the events that are still queued when it is closed", async () => {
  const { waitForEvent, signOutAndListEvents } = await subscribeUser(server, await server.signIn());
  const { publishTotal, close } = createPublisher();
  const totals = range(100);

  totals.forEach(publishTotal);
  await close();

  await waitForEvent("group:progress", ({ total }) => total === totals.at(-1));
  expect((await signOutAndListEvents("group:progress")).map(({ total }) => total)).toEqual(totals);
});

test("publishes while requests hold every connection of the pool", async () => {
  const { waitForEvent } = await subscribeUser(server, await server.signIn());
  const { pool, publishTotal, close } = createPublisher();
  const freeConnectionCount = pool.options.max - pool.totalCount;
  const clients = await Promise.all(range(freeConnectionCount).map(() => pool.connect()));

  publishTotal(108);

  const event = await waitForEvent("group:progress").finally(() => {
    clients.forEach((client) => client.release());
    return close();
  });
  expect(event).toEqual({ total: 108 });
});

test("makes clients reconnect after the listener's connection was lost", async () => {
  const { waitForEvent } = await subscribeUser(server, await server.signIn());

  await server.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND query LIKE 'LISTEN %'`,
  );

  expect(await waitForEvent("disconnect")).toBe("transport close");
});
