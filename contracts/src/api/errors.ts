import { z } from "zod";

/** Clients branch on these codes, so a released code never changes its meaning. */
export const STATUS_BY_ERROR_CODE = {
  invalid_json: 400,
  invalid_request: 400,
  provider_disabled: 400,
  invalid_credential: 401,
  unauthenticated: 401,
  account_suspended: 403,
  badge_required: 403,
  not_member: 403,
  notes_disabled: 403,
  not_found: 404,
  already_in_series: 409,
  backup_full: 409,
  backup_off: 409,
  group_full: 409,
  nickname_required: 409,
  note_already_posted: 409,
  too_many_blocks: 409,
  too_many_reports: 409,
  body_too_large: 413,
  unsupported_media_type: 415,
  date_out_of_range: 422,
  text_not_allowed: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** The body of every 4xx and 5xx response. `message` is for developers, never for a screen. */
export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
