import type { Account, AccountChanges, SignInProvider } from "@hapjang/contracts/api/account";

import type { Database } from "../database/pool";
import { HttpError } from "../http/HttpError";

const ACCOUNT_COLUMNS = `uid, provider, nickname, time_zone AS "timeZone", backup_on AS "backupOn",
  backup_id AS "backupId", suspended_at IS NOT NULL AS "isSuspended", created_at AS "createdAt"`;

type AccountRow = Omit<Account, "createdAt"> & { createdAt: Date };

interface Identity {
  provider: SignInProvider;
  subject: string;
}

async function queryAccount(database: Database, sql: string, values: unknown[]): Promise<Account> {
  const [row] = (await database.query<AccountRow>(sql, values)).rows;
  if (!row) {
    throw new HttpError("unauthenticated", "The account was deleted during the request");
  }
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export function getAccount(database: Database, uid: string): Promise<Account> {
  return queryAccount(database, `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE uid = $1`, [uid]);
}

/** Returns the account, and blocks changes to it and its deletion until the transaction ends. */
export function lockAccount(database: Database, uid: string): Promise<Account> {
  const sql = `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE uid = $1 FOR NO KEY UPDATE`;
  return queryAccount(database, sql, [uid]);
}

export async function findAccountByIdentity(
  database: Database,
  { provider, subject }: Identity,
): Promise<{ uid: string } | undefined> {
  const { rows } = await database.query<{ uid: string }>(
    "SELECT uid FROM accounts WHERE provider = $1 AND subject = $2",
    [provider, subject],
  );
  return rows[0];
}

/** Creates the account of an identity, or updates its time zone and refresh token. */
export function upsertAccount(
  database: Database,
  signIn: Identity & { timeZone: string; encryptedRefreshToken?: string; now: Date },
): Promise<Account> {
  return queryAccount(
    database,
    `INSERT INTO accounts (provider, subject, time_zone, encrypted_refresh_token, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (provider, subject) DO UPDATE
       SET time_zone = excluded.time_zone, encrypted_refresh_token = excluded.encrypted_refresh_token
     RETURNING ${ACCOUNT_COLUMNS}`,
    [signIn.provider, signIn.subject, signIn.timeZone, signIn.encryptedRefreshToken, signIn.now],
  );
}

export function updateAccount(
  database: Database,
  uid: string,
  changes: AccountChanges,
): Promise<Account> {
  return queryAccount(
    database,
    `UPDATE accounts
     SET nickname = coalesce($2, nickname),
         time_zone = coalesce($3, time_zone),
         backup_on = coalesce($4, backup_on)
     WHERE uid = $1
     RETURNING ${ACCOUNT_COLUMNS}`,
    [uid, changes.nickname, changes.timeZone, changes.backupOn],
  );
}

/** Deletes the account and, by cascade, its rows. Returns its encrypted refresh token, if any. */
export async function deleteAccountRow(database: Database, uid: string): Promise<string | null> {
  const { rows } = await database.query<{ encryptedToken: string | null }>(
    `DELETE FROM accounts WHERE uid = $1 RETURNING encrypted_refresh_token AS "encryptedToken"`,
    [uid],
  );
  return rows[0]?.encryptedToken ?? null;
}
