import {
  type BackupRow,
  backupRowSchema,
  deleteBackupSessionEndpoint,
  uploadSessionsEndpoint,
} from "@hapjang/contracts/api/backup";

import type { ApiClient } from "../../../core/api/apiClient";
import { hasErrorCode } from "../../../core/api/ApiError";
import type { ReportError } from "../../../core/platform/ReportError";
import { isEdited } from "../../../core/records/entryChanges";
import type { SessionEntry } from "../../../models/records";
import { convertToBackupRow } from "./backupRows";

interface UploadResult {
  /** The entries that the server accepted. */
  sentEntries: SessionEntry[];
  isBackupFull: boolean;
}

/** Resolves with `false` when the backup has no room for the new ones among `rows`. */
async function uploadRows(apiClient: ApiClient, rows: BackupRow[]): Promise<boolean> {
  try {
    await apiClient.sendRequest(uploadSessionsEndpoint, { body: { sessions: rows } });
    return true;
  } catch (error) {
    if (hasErrorCode(error, "backup_full")) {
      return false;
    }
    throw error;
  }
}

/** Leaves out an invalid row, because it would fail the whole batch. */
async function uploadSessions(
  apiClient: ApiClient,
  entries: SessionEntry[],
): Promise<UploadResult> {
  const uploads = entries
    .flatMap((entry) =>
      entry.session.kind === "tombstone" ? [] : { entry, row: convertToBackupRow(entry.session) },
    )
    .filter(({ row }) => backupRowSchema.safeParse(row).success);
  const rows = uploads.map(({ row }) => row);
  if (rows.length === 0 || (await uploadRows(apiClient, rows))) {
    return { sentEntries: uploads.map(({ entry }) => entry), isBackupFull: false };
  }

  // A full backup still accepts edits. Each goes alone, since an edited session may be new to it.
  const sentEntries: SessionEntry[] = [];
  for (const { entry, row } of uploads) {
    if (isEdited(entry) && (await uploadRows(apiClient, [row]))) {
      sentEntries.push(entry);
    }
  }
  return { sentEntries, isBackupFull: true };
}

/** Stops at the first failure, and resolves with the tombstones that were sent before it. */
async function sendDeletions(
  apiClient: ApiClient,
  entries: SessionEntry[],
  reportError: ReportError,
): Promise<SessionEntry[]> {
  const sentEntries: SessionEntry[] = [];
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

/** Sends the deletions among `entries` first, because they make room in a full backup. */
export async function uploadEntries(
  apiClient: ApiClient,
  entries: SessionEntry[],
  reportError: ReportError,
): Promise<UploadResult> {
  const sentDeletions = await sendDeletions(apiClient, entries, reportError);
  const { sentEntries, isBackupFull } = await uploadSessions(apiClient, entries);
  return { sentEntries: [...sentDeletions, ...sentEntries], isBackupFull };
}
