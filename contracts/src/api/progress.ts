import { z } from "zod";

import { defineEndpoint } from "./endpoint";
import { storableDateSchema, timeZoneSchema } from "./fields";

/** One bow every 1.5 seconds, the fastest that counts, for 24 hours. */
const MAX_DAILY_BOW_COUNT = 57_600;
/** A meditation that starts just before midnight adds up to an hour. */
const MAX_DAILY_MEDITATION_MIN = 25 * 60;

/** The absolute totals of one date, so that resending them is harmless. */
const dailyProgressSchema = z.strictObject({
  bowCount: z.int().min(0).max(MAX_DAILY_BOW_COUNT),
  meditationMin: z.int().min(0).max(MAX_DAILY_MEDITATION_MIN),
  targetMet: z.boolean(),
});
export type DailyProgress = z.infer<typeof dailyProgressSchema>;

export const putProgressEndpoint = defineEndpoint({
  method: "PUT",
  path: "/progress/:date",
  auth: "required",
  params: z.object({ date: storableDateSchema }),
  body: dailyProgressSchema.extend({ timeZone: timeZoneSchema }),
});
