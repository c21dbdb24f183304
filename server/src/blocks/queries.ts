import type { MemberIdentity } from "@hapjang/contracts/api/members";

import type { Database } from "../database/pool";

/** Most recently blocked first. */
export async function listBlockedMembers(
  database: Database,
  uid: string,
): Promise<MemberIdentity[]> {
  const { rows } = await database.query<MemberIdentity>(
    `SELECT accounts.uid, nickname
     FROM blocks JOIN accounts ON accounts.uid = blocked_uid
     WHERE blocks.uid = $1
     ORDER BY blocks.created_at DESC`,
    [uid],
  );
  return rows;
}

export async function countBlocks(database: Database, uid: string): Promise<number> {
  const { rows } = await database.query<{ count: number }>(
    "SELECT count(*)::integer FROM blocks WHERE uid = $1",
    [uid],
  );
  return rows[0]?.count ?? 0;
}

export async function insertBlock(
  database: Database,
  uid: string,
  blockedUid: string,
  now: Date,
): Promise<void> {
  await database.query(
    "INSERT INTO blocks (uid, blocked_uid, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
    [uid, blockedUid, now],
  );
}

export async function deleteBlock(
  database: Database,
  uid: string,
  blockedUid: string,
): Promise<void> {
  await database.query("DELETE FROM blocks WHERE uid = $1 AND blocked_uid = $2", [uid, blockedUid]);
}
