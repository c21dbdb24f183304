import type { Endpoint, EndpointResponse, ParsedRequest } from "@hapjang/contracts/api/endpoint";
import { type Request, Router } from "express";

import { authenticateToken, type AuthSession } from "../auth/authSessions";
import type { ServerContext } from "../context";
import { HttpError } from "./HttpError";
import { JsonText } from "./JsonText";
import { parseInput } from "./parseInput";

interface SessionByAuth {
  required: AuthSession;
  optional: AuthSession | null;
  none: null;
}

type RouteInput<E extends Endpoint> = ParsedRequest<E> & { session: SessionByAuth[E["auth"]] };

export interface Route {
  endpoint: Endpoint;
  handleRequest(request: Request, session: AuthSession | null): Promise<unknown>;
}

/** Binds `handler` to `endpoint`. It receives validated input and returns the response body. */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handler: (input: RouteInput<E>) => Promise<EndpointResponse<E> | JsonText>,
): Route {
  return {
    endpoint,
    handleRequest(request, session) {
      if (endpoint.body && request.is("json") === false) {
        throw new HttpError("unsupported_media_type", "Content-Type must be application/json");
      }
      return handler({
        params: endpoint.params && parseInput("params", endpoint.params, request.params),
        query: endpoint.query && parseInput("query", endpoint.query, request.query),
        body: endpoint.body && parseInput("body", endpoint.body, request.body),
        session,
      } as RouteInput<E>);
    },
  };
}

async function authenticateRequest(
  context: ServerContext,
  { auth }: Endpoint,
  request: Request,
): Promise<AuthSession | null> {
  const header = request.headers.authorization;
  if (auth === "none" || (auth === "optional" && header === undefined)) {
    return null;
  }
  const session = await authenticateToken(context, header?.match(/^Bearer (\S+)$/i)?.[1]);
  if (!session) {
    throw new HttpError("unauthenticated", "The session token is missing, expired or revoked");
  }
  return session;
}

export function createApiRouter(context: ServerContext, routes: Route[]): Router {
  const router = Router();
  for (const { endpoint, handleRequest } of routes) {
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint["method"]>;
    router[method](endpoint.path, async (request, response) => {
      const session = await authenticateRequest(context, endpoint, request);
      const responseBody = await handleRequest(request, session);
      if (responseBody instanceof JsonText) {
        response.type("json").end(responseBody.text);
      } else if (endpoint.response) {
        response.json(responseBody);
      } else {
        response.status(204).end();
      }
    });
  }
  return router;
}
