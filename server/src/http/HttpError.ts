import type { ErrorCode } from "@hapjang/contracts/api/errors";

/** Throw it from a route to answer with `code`, its status and `message`. */
export class HttpError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "HttpError";
    this.code = code;
  }
}
