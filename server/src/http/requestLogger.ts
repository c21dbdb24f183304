import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route pattern, never the URL, headers, body or client address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on("finish", () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startMs),
        },
        "Request completed",
      );
    });
    next();
  };
}
