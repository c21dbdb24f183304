import type { Note } from "@hapjang/contracts/api/notes";
import { subDays } from "date-fns/subDays";

import type { Database } from "../database/pool";
import type { MembershipKey } from "../groups/membershipQueries";
import { ACCOUNT_TODAY } from "../groups/sqlFragments";
import { HttpError } from "../http/HttpError";

/** Well past the last moment at which a note is shown in any time zone. */
const NOTE_RETENTION_DAYS = 7;

type NoteRow = Omit<Note, "nickname">;

/** Throws `note_already_posted` when the author has a note in the group on their today. */
export async function insertNote(
  database: Database,
  { groupId, uid }: MembershipKey,
  text: string,
  now: Date,
): Promise<NoteRow> {
  const { rows } = await database.query<NoteRow>(
    `INSERT INTO notes (created_at, uid, group_id, text, date)
     SELECT $1::timestamptz, uid, $3, $4, ${ACCOUNT_TODAY} FROM accounts WHERE uid = $2
     ON CONFLICT (group_id, date, uid) DO NOTHING
     RETURNING id, uid, date, text`,
    [now, uid, groupId, text],
  );
  const [note] = rows;
  if (!note) {
    throw new HttpError("note_already_posted", "The user has posted a note in this group today");
  }
  return note;
}

/** A reported note stays, because its reports would be deleted with it. */
export async function deleteExpiredNotes(database: Database, now: Date): Promise<void> {
  await database.query(
    `DELETE FROM notes
     WHERE created_at < $1 AND NOT EXISTS (SELECT FROM reports WHERE note_id = notes.id)`,
    [subDays(now, NOTE_RETENTION_DAYS)],
  );
}
