import { z } from "zod";

import { idSchema, offsetDateTimeSchema } from "./primitives";

export const wristSchema = z.enum(["left", "right"]);
export type Wrist = z.infer<typeof wristSchema>;

/** What calibration measures and the detector reads. */
const profileParametersSchema = z.object({
  /** Degrees between the highest and lowest forearm pitch of a bow. */
  pitchRange: z.number(),
  /** Degrees that the pitch must drop below the palm reference. */
  peakThreshold: z.number(),
});
export type ProfileParameters = z.infer<typeof profileParametersSchema>;

export const calibrationProfileSchema = z.object({
  id: idSchema,
  createdAt: offsetDateTimeSchema,
  wrist: wristSchema,
  ...profileParametersSchema.shape,
});
export type CalibrationProfile = z.infer<typeof calibrationProfileSchema>;
