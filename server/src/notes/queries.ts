import type { Note } from "@hapjang/contracts/api/notes";

import type { Database } from "../database/pool";
import type { MembershipKey } from "../groups/membershipQueries";
import { ACCOUNT_TODAY } from "../groups/sqlFragments";
import { HttpError } from "../http/HttpError";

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
