import { putProgressEndpoint } from "@hapjang/contracts/api/progress";
import type { LocalDate } from "@hapjang/contracts/primitives";
import { uniq } from "es-toolkit/array";

import type { AccountSession } from "../../../core/api/accountSession";
import { hasErrorCode } from "../../../core/api/ApiError";
import type { Observable } from "../../../core/observable";
import type { DeviceServices } from "../../../core/platform/DeviceServices";
import { computeDayStats, getDayStat } from "../../../core/records/dayStats";
import { listSessionDates } from "../../../core/records/sessionDates";
import type { SessionRepository } from "../../../core/records/SessionRepository";
import { startSyncRunner } from "../../../core/records/startSyncRunner";
import type { DateTracker } from "../../../core/time/startDateTracker";
import type { DayStat, SessionEntry } from "../../../models/records";
import type { GroupListCache } from "./startGroupListCache";

export interface ProgressSync {
  /** Queues today's totals unless they are zero, even if no session changed on this phone. */
  sendTodayProgress(): Promise<void>;
  stop(): void;
}

export interface ProgressSyncOptions extends Pick<
  DeviceServices,
  "clock" | "isForeground" | "isOnline" | "reportError"
> {
  accountSession: AccountSession;
  backup: Observable<{ link: { uid: string; isRestorePending: boolean } | null }>;
  dateTracker: DateTracker;
  sessionRepository: SessionRepository;
}

function listEntryDates({ session }: SessionEntry): LocalDate[] {
  return session.kind === "tombstone" ? session.dates : listSessionDates(session);
}

/** Sends a member's absolute totals for each date on which a session changed on this phone. */
export function startProgressSync(
  listCache: GroupListCache,
  options: ProgressSyncOptions,
): ProgressSync {
  const { accountSession, backup, clock, dateTracker, isOnline, reportError, sessionRepository } =
    options;

  /** Waits for the restore, since totals without the restored sessions would lower the server's. */
  function isEnabled(): boolean {
    const { account } = accountSession.getState();
    if (!account || !isOnline.getState()) {
      return false;
    }
    const { link } = backup.getState();
    return !account.backupOn || (link?.uid === account.uid && !link.isRestorePending);
  }

  /** Confirms a cached "no" with the server, because the user may have joined on another phone. */
  async function checkMembership(): Promise<boolean> {
    return listCache.hasMembership() || (await listCache.fetchGroupList()).joined.length > 0;
  }

  function sendDayStat({ date, bowCount, meditationMin, targetMet }: DayStat) {
    return accountSession.apiClient.sendRequest(putProgressEndpoint, {
      params: { date },
      body: { bowCount, meditationMin, targetMet, timeZone: clock.getTimeZone() },
    });
  }

  /** Goes from the newest date back, so the first date before joining ends any older backlog. */
  async function sendDates(dates: LocalDate[]) {
    const dayStats = computeDayStats(sessionRepository.getState());
    for (const date of uniq(dates).sort().reverse()) {
      try {
        await sendDayStat(getDayStat(dayStats, date));
      } catch (error) {
        const isBeforeJoining =
          hasErrorCode(error, "date_out_of_range") && date < dateTracker.getState();
        if (isBeforeJoining || hasErrorCode(error, "not_member")) {
          return;
        }
        if (!hasErrorCode(error, "date_out_of_range", "invalid_request")) {
          throw error;
        }
        reportError(`The server rejected the progress of ${date}`, error);
      }
    }
  }

  const runner = startSyncRunner({
    sessionRepository,
    target: "progress",
    // One batch, so that a date with several sessions is sent once.
    batchSize: Number.MAX_SAFE_INTEGER,
    isEnabled,
    async sendEntries(entries) {
      if (await checkMembership()) {
        await sendDates(entries.flatMap(listEntryDates));
      }
      return entries;
    },
    triggers: [accountSession, backup, isOnline, options.isForeground],
    reportError,
  });

  async function sendTodayProgress() {
    const today = dateTracker.getState();
    const dayStat = getDayStat(computeDayStats(sessionRepository.getState()), today);
    if (dayStat.bowCount === 0 && dayStat.meditationMin === 0) {
      return;
    }
    // A run that began before the join would clear the flags without sending.
    await runner.run();
    await sessionRepository.markAllPending("progress", (entry) =>
      listEntryDates(entry).includes(today),
    );
    await runner.run();
  }

  return { sendTodayProgress, stop: runner.stop };
}
