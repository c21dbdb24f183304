import fc from "fast-check";

import { FakeClock } from "../../../dev/fakes/FakeClock";
import { FakeStorage } from "../../../dev/fakes/FakeStorage";
import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { evaluateBadges } from "../../../src/core/badges/evaluateBadges";
import { createSessionRepository } from "../../../src/core/records/createSessionRepository";
import { computeDayStats } from "../../../src/core/records/dayStats";
import { listDatesEndingAt } from "../../../src/core/time/localDates";
import { buildRecords } from "../../support/buildRecords";

const PARAMETERS = { seed: 108, numRuns: 40 };

/** Few distinct values, so that equal start times, overnight sessions and holidays are common. */
const startedAtArbitrary = fc
  .tuple(
    fc.constantFrom(...listDatesEndingAt("2027-01-15", 25)),
    fc.constantFrom("T00:00:00", "T03:00:00", "T06:00:00", "T21:00:00", "T23:59:59"),
    fc.constantFrom("+09:00", "-08:00"),
  )
  .map((parts) => parts.join(""));

const sessionArbitrary = fc.oneof(
  fc
    .record({
      id: fc.uuid({ version: 4 }),
      startedAt: startedAtArbitrary,
      count: fc.constantFrom(0, 3, 7, 21, 54, 108, 1080),
      target: fc.constantFrom(21, 108, 3000),
    })
    .map(buildBowSession),
  fc
    .record({
      id: fc.uuid({ version: 4 }),
      startedAt: startedAtArbitrary,
      plannedMin: fc.constantFrom(1, 10, 60),
    })
    .map(buildMeditationSession),
);

const twoOrdersArbitrary = fc
  .uniqueArray(sessionArbitrary, { selector: (session) => session.id, maxLength: 200, size: "max" })
  .chain((sessions) =>
    fc.tuple(fc.constant(sessions), fc.shuffledSubarray(sessions, { minLength: sessions.length })),
  );

function deriveState(records) {
  return { dayStats: computeDayStats(records), badges: evaluateBadges(records, []) };
}

async function storeSessions(sessions) {
  const repository = createSessionRepository(new FakeStorage(), new FakeClock());
  for (const session of sessions) {
    await repository.addSession(session);
  }
  return repository.getState();
}

test("badges and day statistics do not depend on the order of the records", () => {
  fc.assert(
    fc.property(twoOrdersArbitrary, ([sessions, shuffledSessions]) => {
      expect(deriveState(buildRecords(shuffledSessions))).toEqual(
        deriveState(buildRecords(sessions)),
      );
    }),
    PARAMETERS,
  );
});

test("badges and day statistics do not depend on the order in which sessions are stored", async () => {
  await fc.assert(
    fc.asyncProperty(twoOrdersArbitrary, async ([sessions, shuffledSessions]) => {
      expect(deriveState(await storeSessions(shuffledSessions))).toEqual(
        deriveState(await storeSessions(sessions)),
      );
    }),
    { ...PARAMETERS, numRuns: 10 },
  );
}, 60_000);

test("every badge that reaches its threshold is credited to a session", () => {
  fc.assert(
    fc.property(twoOrdersArbitrary, ([sessions]) => {
      const uncreditedBadges = evaluateBadges(buildRecords(sessions), []).filter(
        ({ progress, threshold, sessionId }) => progress >= threshold && !sessionId,
      );

      expect(uncreditedBadges).toEqual([]);
    }),
    PARAMETERS,
  );
});
