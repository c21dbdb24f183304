import { BADGE_KEYS } from "@hapjang/contracts/badgeKeys";

import { evaluateBadges } from "../../../src/core/badges/evaluateBadges";
import { findNextBadge, forecastBadges } from "../../../src/core/badges/forecastBadges";
import { computeDayStats } from "../../../src/core/records/dayStats";
import { buildDailyBowSessions, buildRecords } from "../../support/buildRecords";

function computeForecast(sessions, today, sharedBadges = []) {
  const records = buildRecords(sessions);
  const dayStats = computeDayStats(records);
  const badges = forecastBadges(evaluateBadges(records, sharedBadges), dayStats, today);
  return {
    getBadge: (key) => badges.find((badge) => badge.key === key),
    nextKey: findNextBadge(badges, dayStats, today)?.key,
  };
}

describe("a total", () => {
  test("is due at the pace of the last 14 days", () => {
    const sessions = [
      ...buildDailyBowSessions("2027-06-06", 1, { count: 900 }),
      ...buildDailyBowSessions("2027-06-20", 7, { count: 20 }),
    ];

    expect(computeForecast(sessions, "2027-06-20").getBadge("total-1080").expectedDate).toBe(
      "2027-06-24",
    );
  });

  test("leaves the days before the first record out of the pace", () => {
    const { getBadge } = computeForecast(buildDailyBowSessions("2027-06-02", 2), "2027-06-02");

    expect(getBadge("total-1080").expectedDate).toBe("2027-06-10");
  });

  test("has no date without recent practice of its kind", () => {
    const { getBadge } = computeForecast(buildDailyBowSessions("2027-06-02", 2), "2027-06-02");

    expect(getBadge("meditation-total-1080").expectedDate).toBeNull();
  });

  test("has no date while the first record is dated after today", () => {
    const { getBadge } = computeForecast(buildDailyBowSessions("2027-03-10", 1), "2027-03-09");

    expect(getBadge("total-1080").expectedDate).toBeNull();
  });

  test("has no date when it is more than ten years away", () => {
    const { getBadge } = computeForecast(
      buildDailyBowSessions("2027-06-01", 1, { count: 1 }),
      "2027-06-14",
    );

    expect(getBadge("total-10000").expectedDate).toBeNull();
  });
});

test.each([
  ["2027-06-18", 18, "2027-06-21"],
  ["2027-06-19", 18, "2027-06-21"],
  ["2027-06-20", 0, null],
])(
  "on %s a streak from 1 to 18 June stands at %i and is due on %s",
  (today, progress, expectedDate) => {
    const { getBadge } = computeForecast(buildDailyBowSessions("2027-06-18", 18), today);

    expect(getBadge("streak-21")).toMatchObject({ progress, expectedDate });
  },
);

test.each([
  ["bodhi-day", "2027-01-15", "2027-01-15"],
  ["bodhi-day", "2027-01-16", "2028-01-04"],
  ["bodhi-day", "2051-06-01", null],
  ["new-year", "2027-01-01", "2027-01-01"],
  ["new-year", "2051-06-01", "2052-01-01"],
])("the next %s from %s is %s", (key, today, expectedDate) => {
  expect(computeForecast([], today).getBadge(key).expectedDate).toBe(expectedDate);
});

describe("the next badge", () => {
  test("is the first bow before any practice", () => {
    expect(computeForecast([], "2027-03-14").nextKey).toBe("first-bow");
  });

  test("is the one with the fewest days to go, not the one nearest to complete", () => {
    const sessions = buildDailyBowSessions("2027-06-18", 18, { count: 107 });

    expect(computeForecast(sessions, "2027-06-18").nextKey).toBe("streak-21");
  });

  test("is a holiday when that comes first", () => {
    expect(computeForecast(buildDailyBowSessions("2027-03-14", 18), "2027-03-14").nextKey).toBe(
      "renunciation-day",
    );
  });

  test("is the one nearer to complete when two are due on the same day", () => {
    expect(computeForecast(buildDailyBowSessions("2027-03-12", 18), "2027-03-12").nextKey).toBe(
      "streak-21",
    );
  });

  test("is the one nearest to complete after 14 days without practice", () => {
    const sessions = buildDailyBowSessions("2027-06-01", 1, { count: 100 });

    expect(computeForecast(sessions, "2027-06-15").nextKey).toBe("first-108");
  });

  test("does not exist once all are earned", () => {
    const sharedBadges = BADGE_KEYS.map((key) => ({ key, earnedAt: "2027-01-01T05:00:00+09:00" }));

    expect(computeForecast([], "2027-06-01", sharedBadges).nextKey).toBeUndefined();
  });
});
