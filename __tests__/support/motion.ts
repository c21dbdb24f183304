import type { ProfileParameters } from "@hapjang/contracts/calibration";

export const PROFILE_PARAMETERS: ProfileParameters = { pitchRange: 80, peakThreshold: 48 };
