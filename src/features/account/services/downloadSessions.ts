import {
  getBackupSummaryEndpoint,
  listBackupSessionsEndpoint,
} from "@hapjang/contracts/api/backup";
import type { PracticeSession } from "@hapjang/contracts/sessions";

import type { ApiClient } from "../../../core/api/apiClient";
import { convertToSession } from "./backupRows";

export interface DownloadProgress {
  downloadedCount: number;
  totalCount: number;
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
