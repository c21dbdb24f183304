import type { CalibrationProfile } from "@hapjang/contracts/calibration";
import type { MessageOfType } from "@hapjang/contracts/watchMessages";

import type { ClockReading } from "./clock";
import { chainTransition, createTransition, type Transition } from "./effects";
import { enqueueMessage } from "./outbox";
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

/**
 * Adopts the phone's profiles. A profile that the phone has never received, as after a reinstall,
 * is kept and queued for it.
 */
export function mergePhoneProfiles(
  state: WatchState,
  context: MessageOfType<"contextUpdated">,
  clock: ClockReading,
): Transition {
  const unsentProfiles = state.profiles.filter(
    (profile) => !context.receivedProfileIds.includes(profile.id),
  );
  let transition = createTransition({
    ...state,
    profiles: unsentProfiles.reduce(replaceProfile, context.profiles),
  });
  for (const profile of unsentProfiles) {
    if (!state.outbox.some((entry) => entry.messageId === profile.id)) {
      transition = chainTransition(transition, (next) =>
        enqueueMessage(next, { type: "profileCalibrated", messageId: profile.id, profile }, clock),
      );
    }
  }
  return transition;
}
