import type { CalibrationProfile } from "@hapjang/contracts/calibration";
import type { CueRule } from "@hapjang/contracts/cueRules";

export function buildCueRule(fields: Partial<CueRule> = {}): CueRule {
  return { id: crypto.randomUUID(), bowInterval: 10, kind: "vibrate", enabled: true, ...fields };
}

export function buildCalibrationProfile(
  fields: Partial<CalibrationProfile> = {},
): CalibrationProfile {
  return {
    id: crypto.randomUUID(),
    createdAt: "2027-03-01T06:00:00+09:00",
    wrist: "left",
    pitchRange: 100,
    peakThreshold: 50,
    palmPitch: 35,
    maxFloorRoll: 45,
    minPronation: 20,
    minSingleDipMs: 0,
    secondDipTimeoutMs: 0,
    ...fields,
  };
}
