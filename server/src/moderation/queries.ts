import type { Report } from "@hapjang/contracts/api/reports";

import type { Database } from "../database/pool";

export interface ReportDetail {
  id: number;
  reason: Report["reason"];
  createdAt: Date;
  resolution: string | null;
  targetUid: string;
  reportedNickname: string | null;
  currentNickname: string | null;
  noteId: string | null;
  noteText: string | null;
  /** Reports on the same account that a moderator has acted on. */
  upheldCount: number;
}

const SELECT_REPORTS = `
  SELECT reports.id, reason, reports.created_at AS "createdAt", resolution,
         target_uid AS "targetUid", target_nickname AS "reportedNickname",
         nickname AS "currentNickname", note_id AS "noteId", text AS "noteText",
         (
           SELECT count(*)::integer FROM reports AS closed
           WHERE closed.target_uid = reports.target_uid AND closed.resolution <> 'dismiss'
         ) AS "upheldCount"
  FROM reports
  JOIN accounts ON accounts.uid = target_uid
  LEFT JOIN notes ON notes.id = note_id`;

/** Oldest first. */
export async function listOpenReports(database: Database): Promise<ReportDetail[]> {
  const sql = `${SELECT_REPORTS} WHERE resolution IS NULL ORDER BY reports.id`;
  return (await database.query<ReportDetail>(sql)).rows;
}

export async function getReport(database: Database, reportId: number): Promise<ReportDetail> {
  const sql = `${SELECT_REPORTS} WHERE reports.id = $1`;
  const [report] = (await database.query<ReportDetail>(sql, [reportId])).rows;
  if (!report) {
    throw new Error(`No report has the id ${reportId}`);
  }
  return report;
}

export async function closeReports(
  database: Database,
  reportIds: number[],
  resolution: string,
  now: Date,
): Promise<void> {
  await database.query("UPDATE reports SET resolution = $2, resolved_at = $3 WHERE id = ANY ($1)", [
    reportIds,
    resolution,
    now,
  ]);
}
