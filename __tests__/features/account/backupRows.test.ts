import { buildBowSession, buildMeditationSession } from "../../../dev/samples/buildSessions";
import {
  convertToBackupRow,
  convertToSession,
} from "../../../src/features/account/services/backupRows";

test.each([
  ["a bow session", buildBowSession()],
  ["an overnight session", buildBowSession({ startedAt: "2027-12-31T23:50:00+09:00" })],
  ["a session west of UTC", buildBowSession({ startedAt: "2027-03-10T05:00:00-03:30" })],
  ["a session edited to 0", buildBowSession({ count: 0, durationSec: 60 })],
  ["a completed meditation", buildMeditationSession()],
  ["a meditation ended early", buildMeditationSession({ plannedMin: 30, actualSec: 1380 })],
])("restores %s as it was", (_name, session) => {
  expect(convertToSession(convertToBackupRow(session))).toEqual(session);
});

test("gives a meditation no count and its planned minutes as the target", () => {
  const row = convertToBackupRow(buildMeditationSession({ plannedMin: 30, actualSec: 1380 }));

  expect(row).toMatchObject({ count: null, target: 30, duration: 1380 });
});

test("leaves out corrections, source and calibration", () => {
  const row = convertToBackupRow(buildBowSession({ corrections: 2, source: "edited" }));

  expect(Object.keys(row)).toEqual(["id", "date", "time", "duration", "count", "target"]);
});
