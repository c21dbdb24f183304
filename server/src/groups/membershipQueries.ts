/** Whoever adds or deletes an account's memberships, or relies on them, locks the account first. */
import type { Database } from "../database/pool";
import { HttpError } from "../http/HttpError";
import { ACCOUNT_TODAY } from "./sqlFragments";

export interface MembershipKey {
  groupId: string;
  uid: string;
}

interface Membership {
  groupId: string;
  series: string;
  joinedOn: string;
}

export function createNotMemberError(groupId: string): HttpError {
  return new HttpError("not_member", `The user is not a member of the group ${groupId}`);
}

export async function listMemberships(database: Database, uid: string): Promise<Membership[]> {
  const { rows } = await database.query<Membership>({
    name: "list-memberships",
    text: `SELECT group_id AS "groupId", series, joined_on AS "joinedOn"
           FROM memberships JOIN groups ON groups.id = group_id
           WHERE uid = $1`,
    values: [uid],
  });
  return rows;
}

export async function listGroupIds(database: Database, uid: string): Promise<string[]> {
  return (await listMemberships(database, uid)).map(({ groupId }) => groupId);
}

/** Joining accepts the community rules, so this records the first acceptance too. */
export async function insertMembership(
  database: Database,
  { groupId, uid }: MembershipKey,
  now: Date,
): Promise<void> {
  await database.query(
    `WITH account AS (
       UPDATE accounts SET rules_accepted_at = coalesce(rules_accepted_at, $1)
       WHERE uid = $2
       RETURNING ${ACCOUNT_TODAY} AS today
     )
     INSERT INTO memberships (uid, group_id, joined_on, last_active_on)
     SELECT $2, $3, today, today FROM account`,
    [now, uid, groupId],
  );
}

export async function setMuted(
  database: Database,
  { groupId, uid }: MembershipKey,
  isMuted: boolean,
): Promise<void> {
  const { rowCount } = await database.query(
    "UPDATE memberships SET is_muted = $3 WHERE group_id = $1 AND uid = $2",
    [groupId, uid, isMuted],
  );
  if (rowCount === 0) {
    throw createNotMemberError(groupId);
  }
}

/** Deletes the memberships and, when none is left, the progress that only groups need. */
export async function deleteMemberships(
  client: Database,
  uid: string,
  groupIds: string[],
): Promise<void> {
  await client.query("DELETE FROM memberships WHERE uid = $1 AND group_id = ANY ($2)", [
    uid,
    groupIds,
  ]);
  await client.query(
    "DELETE FROM daily_progress WHERE uid = $1 AND NOT EXISTS (SELECT FROM memberships WHERE uid = $1)",
    [uid],
  );
}
