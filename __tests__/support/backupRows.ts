import { randomUUID } from "node:crypto";

import { type BackupRow, MAX_BACKUP_ROW_COUNT } from "@hapjang/contracts/api/backup";

import type { TestServer } from "./testServer";

export function buildBackupRow(overrides: Partial<BackupRow> = {}): BackupRow {
  return {
    id: randomUUID(),
    date: "2027-03-10",
    time: "05:00:00+09:00",
    duration: 1020,
    count: 108,
    target: 108,
    ...overrides,
  };
}

export function buildBackupRows(rowCount: number): BackupRow[] {
  return Array.from({ length: rowCount }, () => buildBackupRow());
}

/** Raises the account's stored row count, so that its backup has room for `freeRowCount` rows. */
export async function fillBackup({ pool }: TestServer, subject: string, freeRowCount = 0) {
  await pool.query("UPDATE accounts SET backup_row_count = $2 WHERE subject = $1", [
    subject,
    MAX_BACKUP_ROW_COUNT - freeRowCount,
  ]);
}

/** Returns the database rows of the backup that belongs to `subject`, oldest first. */
export async function readBackupRows(server: TestServer, subject: string) {
  const sql =
    "SELECT backup_sessions.* FROM backup_sessions JOIN accounts USING (uid) WHERE subject = $1 ORDER BY date, time";
  return (await server.pool.query(sql, [subject])).rows;
}
