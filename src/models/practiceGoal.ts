import { idSchema, localDateSchema } from "@hapjang/contracts/primitives";
import { bowTargetSchema } from "@hapjang/contracts/sessions";
import { countCharacters } from "@hapjang/contracts/text";
import { z } from "zod";

export const GOAL_DAY_COUNTS = [7, 21, 49, 100] as const;
export const MAX_INTENTION_LENGTH = 200;
export const MIN_GOAL_START_DATE = "2000-01-01";
export const MAX_GOAL_START_DATE = "2099-12-31";

/** A vow: `dailyBowCount` bows on each of the `dayCount` calendar days from `startDate`. */
export const practiceGoalSchema = z.object({
  id: idSchema,
  dailyBowCount: bowTargetSchema,
  dayCount: z.literal(GOAL_DAY_COUNTS),
  startDate: localDateSchema.refine(
    (date) => date >= MIN_GOAL_START_DATE && date <= MAX_GOAL_START_DATE,
    `startDate must be in [${MIN_GOAL_START_DATE}, ${MAX_GOAL_START_DATE}]`,
  ),
  /** Empty when the user wrote none. */
  intention: z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) <= MAX_INTENTION_LENGTH,
      `intention must have at most ${MAX_INTENTION_LENGTH} characters`,
    ),
  /** The date on which the user ended the goal early. */
  stopDate: localDateSchema.nullable(),
  isCelebrated: z.boolean(),
});
export type PracticeGoal = z.infer<typeof practiceGoalSchema>;

/** The list is in no defined order. */
export const practiceGoalsDefinition = {
  key: "practiceGoals",
  schema: z.array(practiceGoalSchema),
  defaultValue: [],
};
