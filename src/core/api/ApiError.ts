import type { ErrorCode } from "@hapjang/contracts/api/errors";

/** The server's codes, and three for a request that got no usable response. */
type ApiErrorCode = ErrorCode | "timeout" | "unreachable" | "invalid_response";

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "ApiError";
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
