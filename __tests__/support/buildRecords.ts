import type { BowSession, PracticeSession } from "@hapjang/contracts/sessions";

import { buildBowSession } from "../../dev/samples/buildSessions";
import { listDatesEndingAt } from "../../src/core/time/localDates";
import type { PracticeRecords } from "../../src/models/records";

export function buildRecords(sessions: PracticeSession[]): PracticeRecords {
  return {
    bowSessions: sessions.filter((session) => session.kind === "bow"),
    meditationSessions: sessions.filter((session) => session.kind === "meditation"),
  };
}

/** Builds one session at 07:00 in Seoul on each of the `dayCount` days that end at `endDate`. */
export function buildDailyBowSessions(
  endDate: string,
  dayCount: number,
  fields: Partial<BowSession> = {},
): BowSession[] {
  return listDatesEndingAt(endDate, dayCount).map((date) =>
    buildBowSession({ startedAt: `${date}T07:00:00+09:00`, ...fields }),
  );
}
