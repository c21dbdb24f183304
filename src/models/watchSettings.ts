import { calibrationProfileSchema } from "@hapjang/contracts/calibration";
import { cueRuleSchema } from "@hapjang/contracts/cueRules";
import { MAX_CUE_RULE_COUNT } from "@hapjang/contracts/limits";
import { idSchema } from "@hapjang/contracts/primitives";
import { z } from "zod";

export const cueRulesDefinition = {
  key: "cueRules",
  schema: z.array(cueRuleSchema).max(MAX_CUE_RULE_COUNT),
  defaultValue: [],
};

const calibrationsSchema = z.object({
  /** The active profile of each wrist that has one. */
  profiles: z.array(calibrationProfileSchema),
  /** Every profile id received so far, so that a redelivery cannot undo a deletion. */
  receivedIds: z.array(idSchema),
});
export type Calibrations = z.infer<typeof calibrationsSchema>;

export const calibrationsDefinition = {
  key: "calibrations",
  schema: calibrationsSchema,
  defaultValue: { profiles: [], receivedIds: [] },
};
