import { randomUUID } from "node:crypto";

import type { BackupRow } from "@hapjang/contracts/api/backup";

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
