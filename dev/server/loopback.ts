import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;

/**
 * Listens on `port` of the loopback interface (0 for a free one) and returns the server's URL.
 * The preview runs on another loopback origin, so this adds CORS headers, which a phone never needs.
 */
export async function listenOnLoopback(server: Server, port: number): Promise<string> {
  server.prependListener("request", ({ headers: { origin } }, response) => {
    if (origin && LOOPBACK_ORIGIN_PATTERN.test(origin)) {
      response.setHeader("Access-Control-Allow-Origin", origin);
      response.setHeader("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE");
      response.setHeader("Access-Control-Allow-Headers", "Authorization, Content-Type");
    }
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
