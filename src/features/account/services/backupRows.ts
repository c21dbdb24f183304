import type { BackupRow } from "@hapjang/contracts/api/backup";
import type { PracticeSession } from "@hapjang/contracts/sessions";
import { secondsInMinute } from "date-fns/constants";

import { addSeconds, getLocalDate } from "../../../core/time/offsetDateTimes";
import { DEFAULT_MIX_ID } from "../../../models/soundMix";

/** Names each field, so that nothing added to a session later can leave the phone unnoticed. */
export function convertToBackupRow(session: PracticeSession): BackupRow {
  const { id, startedAt } = session;
  const start = { id, date: getLocalDate(startedAt), time: startedAt.slice("YYYY-MM-DDT".length) };
  return session.kind === "bow"
    ? { ...start, duration: session.durationSec, count: session.count, target: session.target }
    : { ...start, duration: session.actualSec, count: null, target: session.plannedMin };
}

export function convertToSession({
  id,
  date,
  time,
  duration,
  count,
  target,
}: BackupRow): PracticeSession {
  const startedAt = `${date}T${time}`;
  if (count === null) {
    return {
      kind: "meditation",
      id,
      startedAt,
      plannedMin: target,
      actualSec: duration,
      completed: duration >= target * secondsInMinute,
      mixId: DEFAULT_MIX_ID,
    };
  }

  return {
    kind: "bow",
    id,
    startedAt,
    endedAt: addSeconds(startedAt, duration),
    durationSec: duration,
    target,
    count,
    corrections: 0,
    source: "watch",
    calibrationId: null,
  };
}
