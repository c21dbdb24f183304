import { addHours } from "date-fns/addHours";
import { differenceInHours } from "date-fns/differenceInHours";

import type { ServerContext } from "../context";
import type { Database } from "../database/pool";
import { generateSecret, hashSecret } from "./secrets";

/** A session expires after 180 days without a request. */
const SESSION_LIFETIME_HOURS = 180 * 24;
const RENEWAL_INTERVAL_HOURS = 24;

/** A signed-in phone, with the account fields that most routes need. */
export interface AuthSession {
  id: string;
  uid: string;
  nickname: string | null;
  timeZone: string;
  isSuspended: boolean;
  expiresAt: Date;
}

/** Returns the new session's token. Only its hash is stored. */
export async function createAuthSession(
  database: Database,
  uid: string,
  now: Date,
): Promise<string> {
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
  const { rows } = await pool.query<AuthSession>({
    // Named, so that each connection plans this most frequent query once.
    name: "authenticate-token",
    text: `SELECT id, uid, nickname, time_zone AS "timeZone",
                  suspended_at IS NOT NULL AS "isSuspended", expires_at AS "expiresAt"
           FROM auth_sessions JOIN accounts USING (uid)
           WHERE token_hash = $1 AND expires_at > $2`,
    values: [hashSecret(token), now],
  });
  const [session] = rows;
  if (!session) {
    return null;
  }

  const expiresAt = addHours(now, SESSION_LIFETIME_HOURS);
  if (differenceInHours(expiresAt, session.expiresAt) < RENEWAL_INTERVAL_HOURS) {
    return session;
  }
  await pool.query("UPDATE auth_sessions SET expires_at = $2 WHERE id = $1", [
    session.id,
    expiresAt,
  ]);
  return { ...session, expiresAt };
}

export async function deleteAuthSession(database: Database, sessionId: string): Promise<void> {
  await database.query("DELETE FROM auth_sessions WHERE id = $1", [sessionId]);
}

export async function deleteExpiredAuthSessions(database: Database, now: Date): Promise<void> {
  await database.query("DELETE FROM auth_sessions WHERE expires_at <= $1", [now]);
}
