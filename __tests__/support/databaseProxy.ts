import { once } from "node:events";
import net, { type AddressInfo } from "node:net";

import pg from "pg";

/** A TCP proxy before the test database, which simulates a restart without restarting PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<net.Socket>();
  let stopMarker: string | undefined;

  const proxy = net.createServer((client) => {
    const upstream = net.connect(target);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on("error", () => socket.destroy());
      socket.on("close", () => [client, upstream].forEach((peer) => peer.destroy()));
    }
    upstream.pipe(client);
    client.on("data", (data) =>
      stopMarker && data.includes(stopMarker) ? stop() : upstream.write(data),
    );
  });

  function stop() {
    stopMarker = undefined;
    proxy.close();
    sockets.forEach((socket) => socket.destroy());
  }

  await once(proxy.listen(0, "127.0.0.1"), "listening");
  const proxyPort = (proxy.address() as AddressInfo).port;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxyPort}`;
  url.searchParams.delete("host");

  return {
    databaseUrl: url.href,
    stop,
    /** Stops when a client sends a statement that contains `sql`, before PostgreSQL receives it. */
    stopBefore(sql: string) {
      stopMarker = sql;
    },
    restart: () => once(proxy.listen(proxyPort, "127.0.0.1"), "listening"),
  };
}
