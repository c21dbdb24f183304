import { z } from "zod";

import { idSchema } from "../primitives";
import { defineEndpoint } from "./endpoint";

/** How many of one reporter's reports can wait for a moderator. */
export const MAX_OPEN_REPORT_COUNT = 100;

export const REPORT_REASONS = [
  "offensive",
  "harassment",
  "spam",
  "personal-information",
  "other",
] as const;

const reportSchema = z.strictObject({
  targetUid: idSchema,
  /** Without it, the report is about the nickname. */
  noteId: idSchema.optional(),
  reason: z.enum(REPORT_REASONS),
});
export type Report = z.infer<typeof reportSchema>;

export const createReportEndpoint = defineEndpoint({
  method: "POST",
  path: "/reports",
  auth: "required",
  body: reportSchema,
});
