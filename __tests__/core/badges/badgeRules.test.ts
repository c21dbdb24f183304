import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { getBadgeCategory } from "../../../src/core/badges/badgeRules";
import { evaluateBadges } from "../../../src/core/badges/evaluateBadges";
import { addDays, listDatesEndingAt } from "../../../src/core/time/localDates";
import { buildDailyBowSessions, buildRecords } from "../../support/buildRecords";

const END_DATE = "2027-03-10";

function isEarned(key, sessions) {
  return evaluateBadges(buildRecords(sessions), []).some(
    (badge) => badge.key === key && badge.earnedAt,
  );
}

function buildBowsInOneDay(count) {
  return [buildBowSession({ count: 1 }), buildBowSession({ count: count - 1 })];
}

function buildBowsOverFourDays(count) {
  const dailyCount = Math.floor(count / 3.5);
  return [
    ...buildDailyBowSessions("2027-03-05", 3, { count: dailyCount }),
    buildBowSession({ count: count - 3 * dailyCount }),
  ];
}

function buildTargetDaysWithGaps(dayCount) {
  return buildDailyBowSessions(END_DATE, 2 * dayCount).filter((_, index) => index % 2 === 0);
}

function buildDailyMeditations(dayCount, fields = {}) {
  return listDatesEndingAt(END_DATE, dayCount).map((date) =>
    buildMeditationSession({ startedAt: `${date}T21:00:00+09:00`, ...fields }),
  );
}

describe.each([
  ["first-bow", 1, (count) => [buildBowSession({ count })]],
  ["daily-21", 21, buildBowsInOneDay],
  ["daily-54", 54, buildBowsInOneDay],
  ["first-108", 108, buildBowsInOneDay],
  ["total-1080", 1080, buildBowsOverFourDays],
  ["total-3000", 3000, buildBowsOverFourDays],
  ["total-10000", 10_000, buildBowsOverFourDays],
  ["session-1080", 1080, (count) => [buildBowSession({ count }), buildBowSession()]],
  ["target-reached", 7, (count) => [buildBowSession({ count, target: 7 })]],
  ["target-days-7", 7, buildTargetDaysWithGaps],
  ["streak-21", 21, (dayCount) => buildDailyBowSessions(END_DATE, dayCount, { count: 1 })],
  ["streak-100", 100, (dayCount) => buildDailyBowSessions(END_DATE, dayCount, { count: 1 })],
  ["first-meditation", 1, (actualSec) => [buildMeditationSession({ actualSec })]],
  [
    "meditation-daily-15",
    900,
    (totalSec) => [450, totalSec - 450].map((actualSec) => buildMeditationSession({ actualSec })),
  ],
  ["meditation-streak-7", 7, buildDailyMeditations],
  ["meditation-streak-21", 21, buildDailyMeditations],
  [
    "meditation-session-60",
    3600,
    (actualSec) => [
      buildMeditationSession({ plannedMin: 60, actualSec }),
      buildMeditationSession(),
    ],
  ],
  [
    "meditation-total-1080",
    64_800,
    (totalSec) => [
      ...buildDailyMeditations(72, { actualSec: 890 }),
      buildMeditationSession({ actualSec: totalSec - 72 * 890 }),
    ],
  ],
])("%s", (key, threshold, buildSessions) => {
  test(`is earned at ${threshold}`, () => {
    expect(isEarned(key, buildSessions(threshold))).toBe(true);
  });

  test(`is locked at ${threshold - 1}`, () => {
    expect(isEarned(key, buildSessions(threshold - 1))).toBe(false);
  });
});

test("a daily badge does not add up separate days", () => {
  expect(isEarned("first-108", buildDailyBowSessions(END_DATE, 2, { count: 54 }))).toBe(false);
});

test.each([
  ["no session", []],
  ["only meditation", [buildMeditationSession({ startedAt: "2027-02-18T07:00:00+09:00" })]],
  ["a count of 0", [buildBowSession({ startedAt: "2027-02-18T07:00:00+09:00", count: 0 })]],
])("a day with %s restarts the bow streak", (_, gapSessions) => {
  const sessions = [
    ...buildDailyBowSessions("2027-02-17", 20),
    ...gapSessions,
    ...buildDailyBowSessions(END_DATE, 20),
  ];

  expect(isEarned("streak-21", sessions)).toBe(false);
});

describe("dawn", () => {
  test.each([
    ["02:59:59+09:00", false],
    ["03:00:00+09:00", true],
    ["05:59:59+09:00", true],
    ["06:00:00+09:00", false],
    ["05:00:00-08:00", true],
    ["12:00:00-08:00", false],
  ])("for a start at %s is %s", (time, expected) => {
    expect(isEarned("dawn", [buildBowSession({ startedAt: `${END_DATE}T${time}` })])).toBe(
      expected,
    );
  });

  test("is earned by a meditation", () => {
    const session = buildMeditationSession({ startedAt: "2027-03-10T05:00:00+09:00" });

    expect(isEarned("dawn", [session])).toBe(true);
  });

  test("is not earned by a session with a count of 0", () => {
    const session = buildBowSession({ startedAt: "2027-03-10T05:00:00+09:00", count: 0 });

    expect(isEarned("dawn", [session])).toBe(false);
  });
});

describe.each([
  ["lunar-new-year", "2027-02-07"],
  ["first-full-moon", "2027-02-21"],
  ["renunciation-day", "2027-03-15"],
  ["parinirvana-day", "2027-03-22"],
  ["buddhas-birthday", "2027-05-13"],
  ["ullambana", "2027-08-16"],
  ["chuseok", "2027-09-15"],
  ["bodhi-day", "2027-01-15"],
  ["ipchun", "2027-02-04"],
  ["winter-solstice", "2027-12-22"],
  ["new-year", "2027-01-01"],
  ["new-year", "2060-01-01"],
])("%s on %s", (key, date) => {
  test("is earned by one bow", () => {
    expect(isEarned(key, buildDailyBowSessions(date, 1, { count: 1 }))).toBe(true);
  });

  test("is earned by a meditation on that date in another time zone", () => {
    expect(isEarned(key, [buildMeditationSession({ startedAt: `${date}T23:59:59-08:00` })])).toBe(
      true,
    );
  });

  test("is not earned by a session with a count of 0", () => {
    expect(isEarned(key, buildDailyBowSessions(date, 1, { count: 0 }))).toBe(false);
  });

  test("is not earned on the adjacent days", () => {
    const sessions = [-1, 1].flatMap((offset) => buildDailyBowSessions(addDays(date, offset), 1));

    expect(isEarned(key, sessions)).toBe(false);
  });
});

test("getBadgeCategory rejects an unknown key", () => {
  expect(() => getBadgeCategory("unknown")).toThrow(RangeError);
});
