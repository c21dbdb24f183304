import { type ErrorResponse, STATUS_BY_ERROR_CODE } from "@hapjang/contracts/api/errors";
import type { ErrorRequestHandler, Request, Response } from "express";
import pg from "pg";
import type { Logger } from "pino";

import { isConnectionError } from "../database/isConnectionError";
import { HttpError } from "./HttpError";
import { MAX_BODY_BYTES } from "./limits";

const SQL_STATE_INVALID_PARAMETER_VALUE = "22023";

/** Express and its body parsers add `status` and `type` to the errors that they raise. */
type ExpressError = Error & { status?: number; type?: string };

function convertToHttpError(error: ExpressError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.type === "entity.parse.failed") {
    return new HttpError("invalid_json", "The body is not a valid JSON object");
  }
  if (error.status === 413) {
    return new HttpError("body_too_large", `The body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  if (error.status === 415) {
    return new HttpError("unsupported_media_type", error.message);
  }
  if (error.status === 400) {
    return new HttpError("invalid_request", error.message);
  }
  // PostgreSQL has its own time zone list, which can lack a name that Node accepts.
  if (error instanceof pg.DatabaseError && error.code === SQL_STATE_INVALID_PARAMETER_VALUE) {
    return new HttpError("invalid_request", error.message);
  }
  return isConnectionError(error)
    ? new HttpError("service_unavailable", "The database is unreachable", { cause: error })
    : new HttpError("internal_error", "The server failed to handle the request", { cause: error });
}

export function sendJsonError({ code, message }: HttpError, _request: Request, response: Response) {
  response.json({ error: { code, message } } satisfies ErrorResponse);
}

/** Sets the status of a failed request, logs a 5xx, and lets `sendError` write the body. */
export function createErrorHandler(
  logger: Logger,
  sendError: (error: HttpError, request: Request, response: Response) => void,
): ErrorRequestHandler {
  return (error: ExpressError, request, response, _next) => {
    const httpError = convertToHttpError(error);
    const status = STATUS_BY_ERROR_CODE[httpError.code];
    if (status >= 500) {
      logger.error({ err: httpError.cause ?? httpError }, httpError.message);
    }
    sendError(httpError, request, response.status(status));
  };
}
