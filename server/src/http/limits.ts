import { getHealthEndpoint } from "@hapjang/contracts/api/health";
import type { Express, RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";

import { HttpError } from "./HttpError";

/** A full backup batch takes about 70 KB. */
export const MAX_BODY_BYTES = 128 * 1024;
export const DEFAULT_REQUESTS_PER_MINUTE = 600;

/** Limits each client address on this instance. The counters are in memory and never logged. */
export function createRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    skip: (request) => request.path === getHealthEndpoint.path,
    handler: (_request, _response, next) =>
      next(new HttpError("rate_limited", `The limit is ${requestsPerMinute} requests a minute`)),
  });
}

/**
 * Applies `rateLimiter` to WebSocket upgrades, which bypass `app`. Its request prototype gives them
 * the `ip` that "trust proxy" selects.
 */
export function createUpgradeLimiter(app: Express, rateLimiter: RequestHandler): RequestHandler {
  return (request, response, next) =>
    rateLimiter(Object.setPrototypeOf(request, app.request), response, next);
}
