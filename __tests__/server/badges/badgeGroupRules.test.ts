import { getBadgeGroupRules } from "../../../server/src/badges/badgeGroupRules";

test.each([
  ["first-bow", 21, "own-target"],
  ["streak-100", 21, "own-target"],
  ["daily-54", 54, "own-target"],
  ["first-108", 108, "own-target"],
  ["total-10000", 108, "own-target"],
  ["session-1080", 108, "own-target"],
  ["meditation-total-1080", 15, "meditation-goal"],
] as const)(
  "a %s group asks %i of each member, with the %s standard",
  (badgeKey, amountPerMember, standard) => {
    expect(getBadgeGroupRules(badgeKey)).toEqual({ amountPerMember, standard });
  },
);
