import { BADGE_KEYS } from "@hapjang/contracts/badgeKeys";

import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { evaluateBadges } from "../../../src/core/badges/evaluateBadges";
import { buildDailyBowSessions, buildRecords } from "../../support/buildRecords";

function evaluateBadge(key, sessions, sharedBadges = []) {
  return evaluateBadges(buildRecords(sessions), sharedBadges).find((badge) => badge.key === key);
}

test("lists every badge as locked without records", () => {
  expect(evaluateBadges(buildRecords([]), [])).toMatchObject(
    BADGE_KEYS.map((key) => ({ key, earnedAt: null, sessionId: null, progress: 0 })),
  );
});

test("credits the session that crosses the threshold", () => {
  const sessions = ["07", "12", "19"].map((hour) =>
    buildBowSession({ startedAt: `2027-03-10T${hour}:00:00+09:00`, count: 54 }),
  );

  expect(evaluateBadge("first-108", sessions)).toEqual({
    key: "first-108",
    category: "milestone",
    earnedAt: "2027-03-10T12:00:00+09:00",
    sessionId: sessions[1].id,
    isShared: false,
    progress: 108,
    threshold: 108,
  });
});

test("credits a streak to the first bow session of its last day", () => {
  const bowSessions = buildDailyBowSessions("2027-03-10", 21);
  const meditation = buildMeditationSession({ startedAt: "2027-03-10T06:00:00+09:00" });

  expect(evaluateBadge("streak-21", [meditation, ...bowSessions]).sessionId).toBe(
    bowSessions[20].id,
  );
});

test("keeps the date on which a badge was first earned", () => {
  const badge = evaluateBadge("total-1080", buildDailyBowSessions("2027-03-30", 30));

  expect(badge.earnedAt).toBe("2027-03-10T07:00:00+09:00");
});

test("reports the best day as the progress of a daily badge", () => {
  const sessions = [
    ...buildDailyBowSessions("2027-03-01", 1, { count: 84 }),
    buildBowSession({ count: 3 }),
  ];

  expect(evaluateBadge("first-108", sessions).progress).toBe(84);
});

describe("an overnight session", () => {
  const session = buildBowSession({
    startedAt: "2027-01-14T21:00:00+09:00",
    durationSec: 6.5 * 3600,
    count: 3000,
  });

  test("earns the next day's holiday at midnight", () => {
    expect(evaluateBadge("bodhi-day", [session])).toMatchObject({
      earnedAt: "2027-01-15T00:00:00+09:00",
      sessionId: session.id,
    });
  });

  test("adds two days to a streak", () => {
    const sessions = [...buildDailyBowSessions("2027-01-13", 19), session];

    expect(evaluateBadge("streak-21", sessions).sessionId).toBe(session.id);
  });

  test("counts whole towards 1,080 in one session", () => {
    expect(evaluateBadge("session-1080", [{ ...session, count: 1080 }]).sessionId).toBe(session.id);
  });
});

describe("a shared badge", () => {
  const session = buildBowSession();
  const sharedBadges = [{ key: "first-108", earnedAt: session.startedAt }];

  test("stays earned after its session is edited below the threshold", () => {
    expect(evaluateBadge("first-108", [{ ...session, count: 50 }], sharedBadges)).toMatchObject({
      earnedAt: session.startedAt,
      sessionId: null,
      isShared: true,
      progress: 108,
    });
  });

  test("keeps its date when only a later session qualifies", () => {
    const badge = evaluateBadge("first-108", buildDailyBowSessions("2027-04-01", 1), sharedBadges);

    expect(badge.earnedAt).toBe(session.startedAt);
  });

  test("keeps its session while that still qualifies", () => {
    expect(evaluateBadge("first-108", [session], sharedBadges).sessionId).toBe(session.id);
  });
});
