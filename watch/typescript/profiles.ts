import type { CalibrationProfile } from "@hapjang/contracts/calibration";

import type { WatchState } from "./state";

export function getActiveProfile(state: WatchState): CalibrationProfile | null {
  return state.profiles.find((profile) => profile.wrist === state.orientation.wrist) ?? null;
}

/** Makes `profile` the only profile of its wrist. */
export function replaceProfile(
  profiles: CalibrationProfile[],
  profile: CalibrationProfile,
): CalibrationProfile[] {
  return [...profiles.filter((other) => other.wrist !== profile.wrist), profile];
}

/** Adopts `phoneProfiles`, except where the phone has yet to acknowledge a newer profile. */
export function mergePhoneProfiles(
  state: WatchState,
  phoneProfiles: CalibrationProfile[],
): CalibrationProfile[] {
  return state.profiles
    .filter((profile) => state.outbox.some((entry) => entry.messageId === profile.id))
    .reduce(replaceProfile, phoneProfiles);
}
