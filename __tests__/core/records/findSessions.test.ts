import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import { findSessionsByDate } from "../../../src/core/records/findSessions";
import { buildRecords } from "../../support/buildRecords";

test("orders a day's sessions of both kinds by start time", () => {
  const sessions = [
    buildBowSession({ startedAt: "2027-03-10T05:00:00+09:00" }),
    buildMeditationSession({ startedAt: "2027-03-10T06:00:00+09:00" }),
    buildBowSession({ startedAt: "2027-03-10T07:00:00+09:00" }),
  ];

  expect(findSessionsByDate(buildRecords(sessions), "2027-03-10")).toEqual(sessions);
});

test.each([
  ["2027-03-05", 0],
  ["2027-03-06", 1],
  ["2027-03-07", 1],
  ["2027-03-08", 0],
])("on %s, finds %i sessions from the night of 6 March", (date, expectedCount) => {
  const session = buildBowSession({ startedAt: "2027-03-06T21:00:00+09:00", count: 3000 });

  expect(findSessionsByDate(buildRecords([session]), date)).toHaveLength(expectedCount);
});

test("omits a session of the previous day that ended just after midnight", () => {
  const session = buildBowSession({ startedAt: "2027-03-06T23:55:00+09:00" });

  expect(findSessionsByDate(buildRecords([session]), "2027-03-07")).toEqual([]);
});
