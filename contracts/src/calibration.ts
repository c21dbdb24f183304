import { z } from "zod";

import { idSchema, offsetDateTimeSchema } from "./primitives";

export const wristSchema = z.enum(["left", "right"]);
export type Wrist = z.infer<typeof wristSchema>;

export const calibrationProfileSchema = z.object({
  id: idSchema,
  createdAt: offsetDateTimeSchema,
  wrist: wristSchema,
  /** Degrees between the highest and lowest forearm pitch of a bow. */
  pitchRange: z.number(),
  /** Degrees that the pitch must drop below the palm reference. */
  peakThreshold: z.number(),
});
export type CalibrationProfile = z.infer<typeof calibrationProfileSchema>;
