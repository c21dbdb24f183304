import type { TFunction } from "i18next";

import { hasErrorCode } from "../../../core/api/ApiError";
import { getErrorMessageKey } from "../../../core/api/getErrorMessageKey";

const GROUP_ERROR_CODES = [
  "already_in_series",
  "badge_required",
  "group_full",
  "nickname_required",
  "not_found",
  "not_member",
  "note_already_posted",
  "too_many_blocks",
  "too_many_reports",
] as const;

export function describeGroupError(t: TFunction, error: unknown): string {
  const groupErrorCode = GROUP_ERROR_CODES.find((code) => hasErrorCode(error, code));
  return t(groupErrorCode ? `groups.errors.${groupErrorCode}` : getErrorMessageKey(error));
}
