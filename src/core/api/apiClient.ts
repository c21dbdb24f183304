import type { Endpoint, EndpointRequest, EndpointResponse } from "@hapjang/contracts/api/endpoint";
import { errorResponseSchema } from "@hapjang/contracts/api/errors";
import { attempt } from "es-toolkit/util";

import { ApiError } from "./ApiError";

const REQUEST_TIMEOUT_MS = 10_000;

interface ApiClientOptions {
  baseUrl: string;
  getToken(): Promise<string | null>;
  /** Called when the server refuses `token`, before the request rejects. */
  onTokenRefused(token: string): Promise<void>;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
}

/** An endpoint with no params, query or body takes no second argument. */
type RequestArguments<E extends Endpoint> = keyof EndpointRequest<E> extends never
  ? []
  : [request: EndpointRequest<E>];

export interface ApiClient {
  /** Resolves with the validated response, or rejects with an `ApiError`. */
  sendRequest<E extends Endpoint>(
    endpoint: E,
    ...request: RequestArguments<E>
  ): Promise<EndpointResponse<E>>;
}

function buildPath(endpoint: Endpoint, { params = {}, query = {} }: RequestParts): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const queryText = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join("&");
  return queryText ? `${path}?${queryText}` : path;
}

/** The timeout covers the response body too. */
async function fetchText(
  url: string,
  init: RequestInit,
): Promise<{ status: number; text: string }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    throw controller.signal.aborted
      ? new ApiError("timeout", `${init.method} ${url} exceeded ${REQUEST_TIMEOUT_MS} ms`)
      : new ApiError("unreachable", `${init.method} ${url} got no response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Accepts only what the endpoint declares, so a captive portal's 200 never counts as success. */
function parseResponse(endpoint: Endpoint, status: number, text: string): unknown {
  if (!endpoint.response && status === 204) {
    return undefined;
  }
  const [, json] = attempt((): unknown => JSON.parse(text));
  const result = endpoint.response?.safeParse(json);
  if (status === 200 && result?.success) {
    return result.data;
  }

  const error = errorResponseSchema.safeParse(json).data?.error;
  throw new ApiError(
    error?.code ?? (status === 401 ? "unauthenticated" : "invalid_response"),
    `${endpoint.method} ${endpoint.path} got ${status}: ${error?.message ?? "unexpected body"}`,
  );
}

export function createApiClient({
  baseUrl,
  getToken,
  onTokenRefused,
}: ApiClientOptions): ApiClient {
  async function sendRequest(endpoint: Endpoint, request: RequestParts = {}): Promise<unknown> {
    const token = endpoint.auth === "none" ? null : await getToken();
    if (endpoint.auth === "required" && !token) {
      throw new ApiError("unauthenticated", `${endpoint.method} ${endpoint.path} needs a session`);
    }

    const url = baseUrl + buildPath(endpoint, request);
    const { status, text } = await fetchText(url, {
      method: endpoint.method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(endpoint.body && { "Content-Type": "application/json" }),
      },
      body: JSON.stringify(request.body),
      // A load balancer's cookie would link the anonymous usage date to an account.
      credentials: "omit",
    });
    if (status === 401 && token) {
      await onTokenRefused(token);
    }
    return parseResponse(endpoint, status, text);
  }

  return { sendRequest } as ApiClient;
}
