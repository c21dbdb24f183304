import type { SharedBadge } from "@hapjang/contracts/api/badges";
import type { BadgeKey } from "@hapjang/contracts/badgeKeys";
import { difference } from "es-toolkit/array";
import { atom } from "jotai/vanilla";

import { evaluateBadges } from "../core/badges/evaluateBadges";
import type { StoredValue } from "../core/storage/storedValue";
import { dayStatsAtom, recordsAtom } from "./recordAtoms";
import { createServiceAtoms } from "./serviceAtoms";

export const { serviceAtom: sharedBadgeStoreAtom, stateAtom: sharedBadgesAtom } =
  createServiceAtoms<StoredValue<SharedBadge[]>>("sharedBadgeStore");

export const { serviceAtom: revealedBadgeStoreAtom, stateAtom: revealedBadgeKeysAtom } =
  createServiceAtoms<StoredValue<BadgeKey[]>>("revealedBadgeStore");

/** Every badge, earned or locked. */
export const badgesAtom = atom((get) =>
  evaluateBadges(get(recordsAtom), get(sharedBadgesAtom), get(dayStatsAtom)),
);

/** The badges whose reveal was closed since launch, even if storing that failed. */
export const dismissedBadgeKeysAtom = atom<BadgeKey[]>([]);

export const unrevealedBadgeKeysAtom = atom((get) =>
  difference(
    get(badgesAtom).flatMap(({ key, earnedAt }) => (earnedAt ? [key] : [])),
    [...get(revealedBadgeKeysAtom), ...get(dismissedBadgeKeysAtom)],
  ),
);
