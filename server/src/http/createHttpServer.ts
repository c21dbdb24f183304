import http from "node:http";

/**
 * Longer than the 60 s after which proxies commonly drop an idle connection. With Node's 5 s, a
 * request can be sent on a connection that the server is closing.
 */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export function createHttpServer(handleRequest: http.RequestListener): http.Server {
  const httpServer = http.createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, handleRequest);

  // `close` ends only the connections that are idle when it is called. The others stay in use.
  httpServer.on("request", (_request, response) => {
    response.on("close", () => {
      if (!httpServer.listening) {
        httpServer.closeIdleConnections();
      }
    });
  });
  return httpServer;
}
