import type { Account } from "@hapjang/contracts/api/account";
import { MAX_BACKUP_BATCH_SIZE } from "@hapjang/contracts/api/backup";
import { Mutex } from "async-mutex";

import type { AccountSession } from "../../../core/api/accountSession";
import { hasErrorCode } from "../../../core/api/ApiError";
import { combineSubscriptions } from "../../../core/emitter";
import { createObservable, type Observable } from "../../../core/observable";
import type { DeviceServices } from "../../../core/platform/DeviceServices";
import type { SessionRepository } from "../../../core/records/SessionRepository";
import { startSyncRunner, type SyncRunner } from "../../../core/records/startSyncRunner";
import type { LocalDatabase } from "../../../core/storage/localDatabase";
import { getCurrentDateTime } from "../../../core/time/offsetDateTimes";
import type { SessionEntry } from "../../../models/records";
import { type BackupLink, backupLinkDefinition } from "./backupLink";
import { type DownloadProgress, downloadSessions } from "./downloadSessions";
import { uploadEntries } from "./uploadEntries";

type SyncStatus = ReturnType<SyncRunner["getState"]>;

type RestoreState =
  | { status: "idle" | "failed" }
  | ({ status: "running" } & DownloadProgress)
  | { status: "done"; restoredCount: number };

interface BackupState {
  link: BackupLink | null;
  /** `full` replaces `failed` when the server had no room for a session. */
  uploadStatus: SyncStatus | "full";
  restore: RestoreState;
}

export interface BackupService extends Observable<BackupState> {
  /** Finishes a pending restore and uploads what is pending. Never rejects. */
  syncBackup(): Promise<void>;
  restoreBackup(): Promise<void>;
  /** Restores what this phone lacks, and only then deletes the server's copy. */
  turnBackupOff(): Promise<void>;
  /** Records that the server's copy is gone with its account. */
  unlinkBackup(): Promise<void>;
  stop(): void;
}

interface BackupOptions extends Pick<
  DeviceServices,
  "clock" | "isForeground" | "isOnline" | "reportError"
> {
  accountSession: AccountSession;
  database: LocalDatabase;
  sessionRepository: SessionRepository;
}

export function startBackup(options: BackupOptions): BackupService {
  const { accountSession, database, sessionRepository, clock, isOnline, reportError } = options;
  const { apiClient } = accountSession;
  const link = database.createValue(backupLinkDefinition);
  const state = createObservable<BackupState>({
    link: null,
    uploadStatus: "idle",
    restore: { status: "idle" },
  });
  /** Without it, a restore could apply a count that it downloaded before an edit was uploaded. */
  const transferMutex = new Mutex();
  const syncMutex = new Mutex();
  /** Whether the latest run found the backup full. */
  let isBackupFull = false;

  const uploader = startSyncRunner({
    sessionRepository,
    target: "backup",
    batchSize: MAX_BACKUP_BATCH_SIZE,
    isEnabled() {
      const { account } = accountSession.getState();
      return isOnline.getState() && account !== null && account.backupOn && isLinkedTo(account);
    },
    sendEntries: (entries) => transferMutex.runExclusive(() => sendEntries(entries)),
    triggers: [],
    reportError,
  });

  function publishState(changes: Partial<BackupState>) {
    state.setState({ ...state.getState(), ...changes });
  }

  function publishUploadStatus(status: SyncStatus) {
    if (status === "running") {
      isBackupFull = false;
    }
    publishState({ uploadStatus: status === "failed" && isBackupFull ? "full" : status });
  }

  function isLinkedTo(account: Account): boolean {
    return link.getState()?.backupId === account.backupId;
  }

  function updateLink(changes: Partial<BackupLink>) {
    return link.update((current) => current && { ...current, ...changes });
  }

  async function markAllPending() {
    await sessionRepository.markAllPending("backup");
    // The repository does not publish changes of sync flags.
    publishState({});
  }

  /** Another backup holds none of this phone's sessions, so all of them are pending again. */
  async function replaceLink(nextLink: BackupLink | null) {
    // Waits for a batch that is still on its way to the previous backup.
    await uploader.run();
    await markAllPending();
    await link.update(() => nextLink);
  }

  async function sendEntries(entries: SessionEntry[]): Promise<SessionEntry[]> {
    try {
      // An upload before the restore could replace a backed-up edit with an older imported copy.
      await restoreIfPending();
      const result = await uploadEntries(apiClient, entries, reportError);
      isBackupFull ||= result.isBackupFull;
      if (result.sentEntries.length > 0) {
        await updateLink({ lastBackupAt: getCurrentDateTime(clock) });
      }
      return result.sentEntries;
    } catch (error) {
      if (hasErrorCode(error, "backup_off")) {
        await accountSession.refreshAccount();
      }
      throw error;
    }
  }

  async function downloadAndMerge() {
    publishState({ restore: { status: "running", downloadedCount: 0, totalCount: 0 } });
    try {
      const sessions = await downloadSessions(apiClient, (progress) =>
        publishState({ restore: { status: "running", ...progress } }),
      );
      // One merge: pages come in id order, so a merge for each would rewrite every stored month.
      const restoredCount = await sessionRepository.restoreSessions(sessions);
      await updateLink({ isRestorePending: false });
      publishState({ restore: { status: "done", restoredCount } });
    } catch (error) {
      publishState({ restore: { status: "failed" } });
      throw error;
    }
  }

  async function restoreIfPending() {
    if (link.getState()?.isRestorePending) {
      await downloadAndMerge();
    }
  }

  async function deleteServerCopy() {
    await downloadAndMerge();
    // Before the request, because the server may delete its copy and the response still be lost.
    await markAllPending();
    await accountSession.deleteBackup();
  }

  async function followAccount() {
    await Promise.all([accountSession.load(), link.load()]);
    const { account } = accountSession.getState();
    if (!account) {
      if (link.getState()?.isRestorePending === false) {
        await updateLink({ isRestorePending: true });
      }
      return;
    }
    if (!isLinkedTo(account)) {
      await replaceLink({
        uid: account.uid,
        backupId: account.backupId,
        isRestorePending: true,
        lastBackupAt: null,
      });
    }
    if (account.backupOn && isOnline.getState()) {
      await transferMutex.runExclusive(restoreIfPending);
    }
  }

  async function syncBackup() {
    await syncMutex
      .runExclusive(followAccount)
      .catch((error: unknown) => reportError("Linking or restoring the backup failed", error));
    await uploader.run();
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    syncBackup,
    restoreBackup: () => transferMutex.runExclusive(downloadAndMerge),
    turnBackupOff: () =>
      transferMutex.runExclusive(deleteServerCopy).finally(() => {
        // After a failure, the upload either refills the backup or learns that it is off.
        void uploader.run();
      }),
    unlinkBackup: () => syncMutex.runExclusive(() => replaceLink(null)),
    stop: combineSubscriptions(
      link.subscribe((nextLink) => publishState({ link: nextLink })),
      uploader.subscribe(publishUploadStatus),
      ...[accountSession, options.isForeground, isOnline].map((trigger) =>
        trigger.subscribe(syncBackup),
      ),
      uploader.stop,
    ),
  };
}
