import type { Report } from "@hapjang/contracts/api/reports";

import type { Database } from "../database/pool";
import { HttpError } from "../http/HttpError";

/** Checks that `uid` wrote the note, and blocks its deletion until the transaction ends. */
export async function lockNote(database: Database, noteId: string, uid: string): Promise<void> {
  const { rowCount } = await database.query(
    "SELECT FROM notes WHERE id = $1 AND uid = $2 FOR KEY SHARE",
    [noteId, uid],
  );
  if (rowCount === 0) {
    throw new HttpError("not_found", `The account ${uid} has no note with the id ${noteId}`);
  }
}

/** A reporter has one open report for each note or nickname. Reporting it again updates it. */
export async function upsertReport(
  database: Database,
  reporterUid: string,
  { targetUid, noteId, reason }: Report,
  now: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO reports (reporter_uid, target_uid, target_nickname, note_id, reason, created_at)
     SELECT $1, uid, nickname, $3, $4, $5 FROM accounts WHERE uid = $2
     ON CONFLICT (coalesce(note_id, target_uid), reporter_uid) WHERE resolution IS NULL
     DO UPDATE SET reason = excluded.reason, target_nickname = excluded.target_nickname`,
    [reporterUid, targetUid, noteId, reason, now],
  );
}

export async function countOpenReports(database: Database, reporterUid: string): Promise<number> {
  const { rows } = await database.query<{ count: number }>(
    "SELECT count(*)::integer FROM reports WHERE reporter_uid = $1 AND resolution IS NULL",
    [reporterUid],
  );
  return rows[0]?.count ?? 0;
}
