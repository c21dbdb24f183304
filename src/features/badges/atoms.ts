import { atom } from "jotai/vanilla";

import { badgesAtom } from "../../atoms/badgeAtoms";
import { todayAtom } from "../../atoms/deviceAtoms";
import { userSettingsAtom } from "../../atoms/preferenceAtoms";
import { dayStatsAtom } from "../../atoms/recordAtoms";
import { findNextBadge, forecastBadges } from "../../core/badges/forecastBadges";

export const badgeForecastsAtom = atom((get) =>
  forecastBadges(get(badgesAtom), get(dayStatsAtom), get(todayAtom)),
);

/** A streak badge's progress would show the streak to a user who has hidden it. */
export const nextBadgeAtom = atom((get) => {
  const { isStreakVisible } = get(userSettingsAtom);
  const candidates = get(badgeForecastsAtom).filter(
    (badge) => isStreakVisible || badge.category !== "streak",
  );
  return findNextBadge(candidates, get(dayStatsAtom), get(todayAtom));
});
