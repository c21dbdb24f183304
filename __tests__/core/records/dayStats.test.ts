import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import {
  computeDayStats,
  getDayStat,
  getDisplayedTarget,
} from "../../../src/core/records/dayStats";
import { computeStreak } from "../../../src/core/records/streaks";
import { buildRecords } from "../../support/buildRecords";

const HOUR_SEC = 3600;

function computeStats(...sessions) {
  return computeDayStats(buildRecords(sessions));
}

test("sums the bows of a day's sessions", () => {
  const dayStats = computeStats(buildBowSession({ count: 21 }), buildBowSession({ count: 54 }));

  expect(dayStats).toMatchObject([{ date: "2027-03-10", bowCount: 75 }]);
});

test.each(["2027-03-10T05:00:00+09:00", "2027-03-10T23:00:00-08:00"])(
  "keeps a session at %s on its local date",
  (startedAt) => {
    expect(computeStats(buildBowSession({ startedAt }))).toMatchObject([{ date: "2027-03-10" }]);
  },
);

test("meets the target when the day's bows reach its smallest target", () => {
  const dayStats = computeStats(
    buildBowSession({ count: 40, target: 108 }),
    buildBowSession({ count: 14, target: 54 }),
  );

  expect(dayStats[0].targetMet).toBe(true);
});

test("misses the target by one bow", () => {
  expect(computeStats(buildBowSession({ count: 107, target: 108 }))[0].targetMet).toBe(false);
});

test("sums meditation seconds before rounding down to minutes", () => {
  const dayStats = computeStats(
    buildMeditationSession({ actualSec: 450 }),
    buildMeditationSession({ actualSec: 460 }),
  );

  expect(dayStats[0].meditationMin).toBe(15);
});

test("keeps a session that ends just under an hour after midnight on its first day", () => {
  const session = buildBowSession({
    startedAt: "2027-03-10T23:00:00+09:00",
    durationSec: 2 * HOUR_SEC - 1,
  });

  expect(computeStats(session)).toMatchObject([{ date: "2027-03-10", bowCount: 108 }]);
});

describe("3,000 bows from Saturday 21:00 to Sunday 03:30", () => {
  const overnightSession = buildBowSession({
    startedAt: "2027-03-13T21:00:00+09:00",
    durationSec: 6.5 * HOUR_SEC,
    count: 3000,
    target: 3000,
  });

  test("are shared between both days in proportion to time", () => {
    expect(computeStats(overnightSession).map((dayStat) => dayStat.bowCount)).toEqual([1385, 1615]);
  });

  test("meet the target on both days", () => {
    expect(computeStats(overnightSession).map((dayStat) => dayStat.targetMet)).toEqual([
      true,
      true,
    ]);
  });

  test("join Friday and Monday into a streak of 4", () => {
    const dayStats = computeStats(
      buildBowSession({ startedAt: "2027-03-12T07:00:00+09:00" }),
      overnightSession,
      buildBowSession({ startedAt: "2027-03-15T07:00:00+09:00" }),
    );

    expect(computeStreak(dayStats, "2027-03-15")).toBe(4);
  });
});

test("displays the last used target before the day's first bow", () => {
  const records = buildRecords([buildBowSession({ target: 54 })]);

  expect(getDisplayedTarget(records, getDayStat(computeDayStats(records), "2027-03-11"))).toBe(54);
});
