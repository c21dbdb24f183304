import { z } from "zod";

import { MAX_BOW_COUNT, MAX_MEDITATION_MIN, MIN_BOW_TARGET, MIN_MEDITATION_MIN } from "./limits";
import { idSchema, offsetDateTimeSchema } from "./primitives";

export const bowCountSchema = z.int().min(0).max(MAX_BOW_COUNT);
export const bowTargetSchema = z.int().min(MIN_BOW_TARGET).max(MAX_BOW_COUNT);
export const plannedMinSchema = z.int().min(MIN_MEDITATION_MIN).max(MAX_MEDITATION_MIN);

export const bowSessionSchema = z.object({
  kind: z.literal("bow"),
  id: idSchema,
  startedAt: offsetDateTimeSchema,
  /** The time of the last bow. */
  endedAt: offsetDateTimeSchema,
  /** From `startedAt` to the last bow, on the watch's monotonic clock. */
  durationSec: z.int().min(0),
  target: bowTargetSchema,
  count: bowCountSchema,
  /** How many times +1 or −1 changed the count on the watch. */
  corrections: z.int().min(0),
  source: z.enum(["watch", "edited"]),
  calibrationId: idSchema.nullable(),
});
export type BowSession = z.infer<typeof bowSessionSchema>;

export const meditationSessionSchema = z.object({
  kind: z.literal("meditation"),
  id: idSchema,
  startedAt: offsetDateTimeSchema,
  plannedMin: plannedMinSchema,
  actualSec: z
    .int()
    .min(0)
    .max(MAX_MEDITATION_MIN * 60),
  completed: z.boolean(),
  mixId: idSchema,
});
export type MeditationSession = z.infer<typeof meditationSessionSchema>;

export const practiceSessionSchema = z.discriminatedUnion("kind", [
  bowSessionSchema,
  meditationSessionSchema,
]);
export type PracticeSession = z.infer<typeof practiceSessionSchema>;
