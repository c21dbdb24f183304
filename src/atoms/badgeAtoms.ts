import type { SharedBadge } from "@hapjang/contracts/api/badges";
import type { BadgeKey } from "@hapjang/contracts/badgeKeys";
import { difference, union } from "es-toolkit/array";
import { atom } from "jotai/vanilla";

import { evaluateBadges } from "../core/badges/evaluateBadges";
import type { StoredValue } from "../core/storage/storedValue";
import { dayStatsAtom, recordsAtom } from "./recordAtoms";
import { createServiceAtoms } from "./serviceAtoms";

export const { serviceAtom: sharedBadgeStoreAtom, stateAtom: sharedBadgesAtom } =
  createServiceAtoms<StoredValue<SharedBadge[]>>("sharedBadgeStore");

const revealedBadgeAtoms = createServiceAtoms<StoredValue<BadgeKey[]>>("revealedBadgeStore");
export const revealedBadgeStoreAtom = revealedBadgeAtoms.serviceAtom;

/** Every badge, earned or locked. */
export const badgesAtom = atom((get) =>
  evaluateBadges(get(recordsAtom), get(sharedBadgesAtom), get(dayStatsAtom)),
);

/** The keys marked as revealed since launch, even if storing them failed. */
const dismissedBadgeKeysAtom = atom<BadgeKey[]>([]);

/** Takes effect at once, and returns the promise of the storage write. */
export const markBadgesRevealedAtom = atom(null, (get, set, newKeys: BadgeKey[]) => {
  set(dismissedBadgeKeysAtom, (keys) => union(keys, newKeys));
  return get(revealedBadgeStoreAtom).update((keys) => union(keys, newKeys));
});

/** A shared badge is never new, because its holder has already joined its group. */
export const unrevealedBadgeKeysAtom = atom((get) =>
  difference(
    get(badgesAtom).flatMap(({ key, earnedAt, isShared }) => (earnedAt && !isShared ? [key] : [])),
    [...get(revealedBadgeAtoms.stateAtom), ...get(dismissedBadgeKeysAtom)],
  ),
);
