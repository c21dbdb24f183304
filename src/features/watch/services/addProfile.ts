import type { CalibrationProfile } from "@hapjang/contracts/calibration";

import type { Calibrations } from "../../../models/watchSettings";

/** Makes `profile` the active one of its wrist, unless it is a redelivery or the older of the two. */
export function addProfile(calibrations: Calibrations, profile: CalibrationProfile): Calibrations {
  const { profiles, receivedIds } = calibrations;
  if (receivedIds.includes(profile.id)) {
    return calibrations;
  }
  const isOutdated = profiles.some(
    ({ wrist, createdAt }) =>
      wrist === profile.wrist && Date.parse(createdAt) > Date.parse(profile.createdAt),
  );
  return {
    profiles: isOutdated
      ? profiles
      : [...profiles.filter(({ wrist }) => wrist !== profile.wrist), profile],
    receivedIds: [...receivedIds, profile.id],
  };
}
