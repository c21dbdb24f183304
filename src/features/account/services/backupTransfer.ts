import {
  backupRowSchema,
  deleteBackupSessionEndpoint,
  getBackupSummaryEndpoint,
  listBackupSessionsEndpoint,
  uploadSessionsEndpoint,
} from "@hapjang/contracts/api/backup";
import type { PracticeSession } from "@hapjang/contracts/sessions";

import type { ApiClient } from "../../../core/api/apiClient";
import type { ReportError } from "../../../core/platform/ReportError";
import type { SessionEntry } from "../../../models/records";
import { convertToBackupRow, convertToSession } from "./backupRows";

export interface DownloadProgress {
  downloadedCount: number;
  totalCount: number;
}

/** Leaves out a row that the server would refuse, because it would fail the whole batch. */
async function uploadSessions(
  apiClient: ApiClient,
  entries: SessionEntry[],
): Promise<SessionEntry[]> {
  const uploads = entries
    .flatMap((entry) =>
      entry.session.kind === "tombstone" ? [] : { entry, row: convertToBackupRow(entry.session) },
    )
    .filter(({ row }) => backupRowSchema.safeParse(row).success);
  if (uploads.length > 0) {
    await apiClient.sendRequest(uploadSessionsEndpoint, {
      body: { sessions: uploads.map(({ row }) => row) },
    });
  }
  return uploads.map(({ entry }) => entry);
}

/** Sends the sessions and deletions among `entries`, and resolves with those that were accepted. */
export async function uploadEntries(
  apiClient: ApiClient,
  entries: SessionEntry[],
  reportError: ReportError,
): Promise<SessionEntry[]> {
  const sentEntries = await uploadSessions(apiClient, entries);
  try {
    for (const entry of entries.filter(({ session }) => session.kind === "tombstone")) {
      await apiClient.sendRequest(deleteBackupSessionEndpoint, {
        params: { id: entry.session.id },
      });
      sentEntries.push(entry);
    }
  } catch (error) {
    reportError("Deleting a session from the backup failed", error);
  }
  return sentEntries;
}

/** Downloads the whole backup, calling `onProgress` before each page and after the last. */
export async function downloadSessions(
  apiClient: ApiClient,
  onProgress: (progress: DownloadProgress) => void,
): Promise<PracticeSession[]> {
  const { sessionCount } = await apiClient.sendRequest(getBackupSummaryEndpoint);
  const sessions: PracticeSession[] = [];
  onProgress({ downloadedCount: 0, totalCount: sessionCount });

  let cursor: string | undefined;
  do {
    const page = await apiClient.sendRequest(listBackupSessionsEndpoint, { query: { cursor } });
    sessions.push(...page.sessions.map(convertToSession));
    // Another phone can add sessions during the download.
    onProgress({
      downloadedCount: sessions.length,
      totalCount: Math.max(sessionCount, sessions.length),
    });
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return sessions;
}
