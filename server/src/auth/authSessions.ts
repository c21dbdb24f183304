import { addHours } from "date-fns/addHours";

import type { ServerContext } from "../context";
import type { Database } from "../database/pool";
import { generateSecret, hashSecret } from "./secrets";

/** A session expires after 180 days without a request. */
const SESSION_LIFETIME_HOURS = 180 * 24;
/** A session with this much time left is extended, which is at most once a day. */
const RENEWAL_THRESHOLD_HOURS = SESSION_LIFETIME_HOURS - 24;
const MAX_SESSIONS_PER_ACCOUNT = 20;

/** A signed-in phone. */
export interface AuthSession {
  id: string;
  uid: string;
}

/**
 * Returns the new session's token. Only its hash is stored. At the limit, it replaces the session
 * that has been unused for longest. The caller holds the account's lock.
 */
export async function createAuthSession(
  database: Database,
  uid: string,
  now: Date,
): Promise<string> {
  await database.query(
    `DELETE FROM auth_sessions
     WHERE id IN (SELECT id FROM auth_sessions WHERE uid = $1 ORDER BY expires_at DESC OFFSET $2)`,
    [uid, MAX_SESSIONS_PER_ACCOUNT - 1],
  );
  const token = generateSecret();
  await database.query(
    "INSERT INTO auth_sessions (token_hash, uid, expires_at) VALUES ($1, $2, $3)",
    [hashSecret(token), uid, addHours(now, SESSION_LIFETIME_HOURS)],
  );
  return token;
}

/** Returns the session of `token` and extends it, or `null` when `token` is not valid. */
export async function authenticateToken(
  { pool, clock }: Pick<ServerContext, "pool" | "clock">,
  token: unknown,
): Promise<AuthSession | null> {
  if (typeof token !== "string") {
    return null;
  }
  const now = clock.now();
  const { rows } = await pool.query<AuthSession & { isRenewalDue: boolean }>({
    // Named, so that each connection plans this most frequent query once.
    name: "authenticate-token",
    text: `SELECT id, uid, expires_at - $2 <= interval '${RENEWAL_THRESHOLD_HOURS} hours' AS "isRenewalDue"
           FROM auth_sessions
           WHERE token_hash = $1 AND expires_at > $2`,
    values: [hashSecret(token), now],
  });
  const [row] = rows;
  if (!row) {
    return null;
  }
  if (row.isRenewalDue) {
    await pool.query("UPDATE auth_sessions SET expires_at = $2 WHERE id = $1", [
      row.id,
      addHours(now, SESSION_LIFETIME_HOURS),
    ]);
  }
  return { id: row.id, uid: row.uid };
}

export async function deleteAuthSession(database: Database, sessionId: string): Promise<void> {
  await database.query("DELETE FROM auth_sessions WHERE id = $1", [sessionId]);
}

export async function deleteExpiredAuthSessions(database: Database, now: Date): Promise<void> {
  await database.query("DELETE FROM auth_sessions WHERE expires_at <= $1", [now]);
}
