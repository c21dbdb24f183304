import { z } from "zod";

import { parseWholeNumber } from "../../../core/parseWholeNumber";
import { practiceGoalSchema } from "../../../models/practiceGoal";

export const goalFormSchema = practiceGoalSchema
  .pick({ dayCount: true, startDate: true, intention: true })
  .extend({
    dailyBowCount: z
      .string()
      .transform(parseWholeNumber)
      .pipe(practiceGoalSchema.shape.dailyBowCount),
  });
export type GoalFormInput = z.input<typeof goalFormSchema>;
export type GoalFormOutput = z.output<typeof goalFormSchema>;
