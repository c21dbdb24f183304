import { z } from "zod";

import { idSchema, offsetDateTimeSchema } from "./primitives";

export const wristSchema = z.enum(["left", "right"]);
export type Wrist = z.infer<typeof wristSchema>;

/** What calibration measures and the detector reads. */
const profileParametersSchema = z.object({
  /** Degrees between the highest and lowest forearm pitch of a bow. */
  pitchRange: z.number(),
  /** Degrees that the pitch must drop below `palmPitch`. */
  peakThreshold: z.number(),
  /** Forearm pitch in degrees with the palms joined. */
  palmPitch: z.number(),
  /** The largest forearm roll in degrees that is taken for a palm on the floor. */
  maxFloorRoll: z.number(),
  /** Degrees that the forearm must roll from joined palms toward palm down. May be negative. */
  minPronation: z.number(),
  /** A single dip shorter than this is half of a bow. 0 for a person who dips once. */
  minSingleDipMs: z.number(),
  /** How long palms that look joined after half of a bow wait for its second dip. */
  secondDipTimeoutMs: z.number(),
});
export type ProfileParameters = z.infer<typeof profileParametersSchema>;

export const calibrationProfileSchema = z.object({
  id: idSchema,
  createdAt: offsetDateTimeSchema,
  wrist: wristSchema,
  ...profileParametersSchema.shape,
});
export type CalibrationProfile = z.infer<typeof calibrationProfileSchema>;
