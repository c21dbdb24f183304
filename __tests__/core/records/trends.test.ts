import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { computeDayStats } from "../../../src/core/records/dayStats";
import {
  computeLongestStreak,
  computeTotals,
  selectDayStats,
} from "../../../src/core/records/trends";
import { buildDailyBowSessions, buildRecords } from "../../support/buildRecords";

function buildDayStats(...sessions) {
  return computeDayStats(buildRecords(sessions.flat()));
}

test("counts a day with only meditation as a practice day", () => {
  const dayStats = buildDayStats(buildDailyBowSessions("2027-03-09", 2), buildMeditationSession());

  expect(computeTotals(dayStats)).toEqual({
    bowCount: 216,
    practiceDayCount: 3,
    meditationMin: 15,
  });
});

test("does not count a day whose only session was edited to 0", () => {
  const dayStats = buildDayStats(buildBowSession({ count: 0 }));

  expect(computeTotals(dayStats).practiceDayCount).toBe(0);
});

test("rounds meditation down to minutes after summing the seconds", () => {
  const dayStats = buildDayStats(
    buildMeditationSession({ startedAt: "2027-03-09T07:00:00+09:00", actualSec: 90 }),
    buildMeditationSession({ startedAt: "2027-03-10T07:00:00+09:00", actualSec: 100 }),
  );

  expect(computeTotals(dayStats).meditationMin).toBe(3);
});

test.each([
  ["2027-03-07", "2027-03-09", ["2027-03-07", "2027-03-08", "2027-03-09"]],
  ["2027-01-01", "2027-03-06", ["2027-03-06"]],
  ["2027-03-10", "2027-12-31", ["2027-03-10"]],
  ["2027-03-11", "2027-12-31", []],
])("selects the days from %s through %s", (startDate, endDate, expectedDates) => {
  const dayStats = buildDayStats(buildDailyBowSessions("2027-03-10", 5));

  const selectedStats = selectDayStats(dayStats, { startDate, endDate });

  expect(selectedStats.map(({ date }) => date)).toEqual(expectedDates);
});

test("finds the longest streak when a shorter one follows it", () => {
  const dayStats = buildDayStats(
    buildDailyBowSessions("2027-01-03", 6),
    buildDailyBowSessions("2027-01-08", 4),
  );

  expect(computeLongestStreak(dayStats)).toBe(6);
});

test("does not bridge a streak with a day of meditation", () => {
  const dayStats = buildDayStats(
    buildDailyBowSessions("2027-03-09", 2),
    buildMeditationSession(),
    buildDailyBowSessions("2027-03-11", 1),
  );

  expect(computeLongestStreak(dayStats)).toBe(2);
});
