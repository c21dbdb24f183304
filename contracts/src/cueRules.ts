import { z } from "zod";

import { MAX_BOW_COUNT } from "./limits";
import { idSchema } from "./primitives";

export const cueRuleSchema = z.object({
  id: idSchema,
  bowInterval: z.int().min(1).max(MAX_BOW_COUNT),
  kind: z.enum(["vibrate", "bell"]),
  enabled: z.boolean(),
});
export type CueRule = z.infer<typeof cueRuleSchema>;
