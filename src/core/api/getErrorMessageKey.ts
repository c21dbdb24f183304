import { ApiError } from "./ApiError";

/** Returns the translation key that tells the user why a request failed and what to do next. */
export function getErrorMessageKey(error: unknown) {
  switch (error instanceof ApiError ? error.code : null) {
    case "timeout":
    case "unreachable":
    case "invalid_response":
      return "account.errors.connection";
    case "rate_limited":
    case "service_unavailable":
    case "internal_error":
      return "account.errors.busy";
    case "invalid_credential":
      return "account.errors.signInFailed";
    case "provider_disabled":
      return "account.errors.providerDisabled";
    case "unauthenticated":
      return "account.errors.signedOut";
    case "account_suspended":
      return "account.errors.suspended";
    case "text_not_allowed":
      return "account.errors.textNotAllowed";
    default:
      return "account.errors.unknown";
  }
}
