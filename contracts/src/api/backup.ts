import { z } from "zod";

import { MAX_BOW_COUNT, MAX_MEDITATION_MIN } from "../limits";
import { idSchema } from "../primitives";
import { bowCountSchema, bowTargetSchema } from "../sessions";
import { accountSchema } from "./account";
import { defineEndpoint } from "./endpoint";
import { storableDateSchema } from "./fields";

/** For each account: more than five sessions a day for 100 years. */
export const MAX_BACKUP_ROW_COUNT = 200_000;
export const MAX_BACKUP_BATCH_SIZE = 500;
export const RESTORE_PAGE_SIZE = 1000;
/** A session ends after an hour without a bow, so none lasts longer than an hour for each bow. */
const MAX_DURATION_SEC = MAX_BOW_COUNT * 60 * 60;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d:[0-5]\d(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

/** The summary of one session. Strict, so that heart rate can never be stored by mistake. */
export const backupRowSchema = z
  .strictObject({
    id: idSchema,
    date: storableDateSchema,
    time: z.string().regex(TIME_PATTERN, "must be a time with a UTC offset, as 05:00:00+09:00"),
    /** Seconds. */
    duration: z.int().min(0).max(MAX_DURATION_SEC),
    /** `null` for a meditation. */
    count: bowCountSchema.nullable(),
    /** Bows, or the planned minutes of a meditation. */
    target: bowTargetSchema,
  })
  .refine(
    ({ count, target, duration }) =>
      count !== null || (target <= MAX_MEDITATION_MIN && duration <= MAX_MEDITATION_MIN * 60),
    `target and duration of a meditation must not exceed ${MAX_MEDITATION_MIN} minutes`,
  );
export type BackupRow = z.infer<typeof backupRowSchema>;

export const getBackupSummaryEndpoint = defineEndpoint({
  method: "GET",
  path: "/backup",
  auth: "required",
  response: z.object({ sessionCount: z.int() }),
});

export const uploadSessionsEndpoint = defineEndpoint({
  method: "PUT",
  path: "/backup/sessions",
  auth: "required",
  body: z.strictObject({
    sessions: z
      .array(backupRowSchema)
      .max(MAX_BACKUP_BATCH_SIZE)
      .refine(
        (rows) => new Set(rows.map((row) => row.id)).size === rows.length,
        "must not repeat an id",
      ),
  }),
});

export const listBackupSessionsEndpoint = defineEndpoint({
  method: "GET",
  path: "/backup/sessions",
  auth: "required",
  query: z.strictObject({ cursor: idSchema.optional() }),
  response: z.object({ sessions: z.array(backupRowSchema), nextCursor: idSchema.nullable() }),
});

export const deleteBackupSessionEndpoint = defineEndpoint({
  method: "DELETE",
  path: "/backup/sessions/:id",
  auth: "required",
  params: z.object({ id: idSchema }),
});

export const deleteBackupEndpoint = defineEndpoint({
  method: "DELETE",
  path: "/backup",
  auth: "required",
  response: accountSchema,
});
