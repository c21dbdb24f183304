import type { SharedBadge } from "@hapjang/contracts/api/badges";
import type { BadgeKey } from "@hapjang/contracts/badgeKeys";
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
