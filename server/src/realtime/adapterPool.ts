import { once } from "node:events";
import { setImmediate } from "node:timers/promises";

import type { PoolClient, QueryResult } from "pg";

import type { ServerContext } from "../context";
import { createPool } from "../database/pool";

/** Replaces a connection that has stopped answering, which would delay every later message. */
const PUBLISH_TIMEOUT_MS = 5_000;

/** The connections on which @socket.io/postgres-adapter listens and publishes. */
export interface AdapterPool {
  /** Returns the connection on which the adapter listens. */
  connect(): Promise<PoolClient>;
  /** Publishes the adapter's messages. */
  query(sql: string, values?: unknown[]): Promise<QueryResult>;
  /**
   * Resolves when the latest attempt to listen has ended. Await it before closing the adapter:
   * version 0.5.0 never releases a connection whose LISTEN is in progress.
   */
  waitForListener(): Promise<void>;
  /** Resolves when the messages queued so far are published or have failed. */
  flush(): Promise<void>;
  /** Publishes the queued messages and disconnects. Call it after closing the adapter. */
  end(): Promise<void>;
}

/** Listens on a connection of `pool`, and calls `onListening` each time that it starts to. */
export function createAdapterPool(
  { pool, logger }: Pick<ServerContext, "pool" | "logger">,
  onListening: () => void,
): AdapterPool {
  // On `pool`, messages would overtake each other, and time out behind the requests' queries.
  const publisherPool = createPool(pool.options.connectionString, logger, {
    max: 1,
    query_timeout: PUBLISH_TIMEOUT_MS,
  });
  let lastQuery: Promise<unknown> = Promise.resolve();
  let listenCompletion: Promise<unknown> = Promise.resolve();

  async function flush() {
    await Promise.allSettled([lastQuery]);
  }

  return {
    connect() {
      const connection = pool.connect();
      listenCompletion = connection
        .then((client) => {
          // The adapter replaces a lost connection without releasing it, which would exhaust the pool.
          client.once("end", () => client.release(true));
          return once(client, "drain");
        })
        .then(onListening)
        .catch((error: unknown) => logger.warn({ err: error }, "The event listener will retry"));
      return connection;
    },

    query(sql, values) {
      const query = publisherPool.query(sql, values);
      lastQuery = query;
      return query;
    },

    async waitForListener() {
      await listenCompletion;
      // Lets the adapter's own continuation store the connection.
      await setImmediate();
    },

    flush,

    async end() {
      // `Pool.end` drops the queries that still wait for the connection.
      await flush();
      await publisherPool.end();
    },
  };
}
