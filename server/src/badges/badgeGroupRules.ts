import type { Group } from "@hapjang/contracts/api/groups";
import { BADGE_KEYS_BY_CATEGORY, type BadgeKey } from "@hapjang/contracts/badgeKeys";
import { DAILY_MEDITATION_GOAL_MIN } from "@hapjang/contracts/limits";

const MEDITATION_BADGE_KEYS: readonly BadgeKey[] = BADGE_KEYS_BY_CATEGORY.meditation;
const DEFAULT_BOWS_PER_MEMBER = 21;
const BOWS_PER_MEMBER_BY_BADGE: Partial<Record<BadgeKey, number>> = {
  "daily-54": 54,
  "first-108": 108,
  "total-1080": 108,
  "total-3000": 108,
  "total-10000": 108,
  "session-1080": 108,
};

export function getBadgeGroupRules(
  badgeKey: BadgeKey,
): Pick<Group, "standard" | "amountPerMember"> {
  if (MEDITATION_BADGE_KEYS.includes(badgeKey)) {
    return { standard: "meditation-goal", amountPerMember: DAILY_MEDITATION_GOAL_MIN };
  }
  return {
    standard: "own-target",
    amountPerMember: BOWS_PER_MEMBER_BY_BADGE[badgeKey] ?? DEFAULT_BOWS_PER_MEMBER,
  };
}
