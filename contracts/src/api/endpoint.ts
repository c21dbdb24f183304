import type { z } from "zod";

/** One HTTP route. The server validates requests with it, and the API client responses. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** An Express path. `params` describes its `:name` segments. */
  path: string;
  /** `optional` sends the session token when one exists. `none` never sends it. */
  auth: "required" | "optional" | "none";
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent when the route answers 204. */
  response?: z.ZodType;
}

type RequestPart = "params" | "query" | "body";

/** The request parts that `E` declares, as a client passes them. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.input<E[Part]>;
};

/** The request parts that `E` declares, after validation. */
export type ParsedRequest<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E["response"]>
  : void;

/** Checks `endpoint` and keeps its literal types. */
export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}
