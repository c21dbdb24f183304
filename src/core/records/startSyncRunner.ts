import { Mutex } from "async-mutex";
import { chunk } from "es-toolkit/array";

import type { SessionEntry, SyncTarget } from "../../models/records";
import { combineSubscriptions } from "../emitter";
import { createObservable, type Observable } from "../observable";
import type { ReportError } from "../platform/ReportError";
import type { SessionRepository } from "./SessionRepository";

const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

interface SyncRunnerOptions {
  sessionRepository: SessionRepository;
  target: SyncTarget;
  batchSize: number;
  /** While this returns `false`, entries stay pending. */
  isEnabled(): boolean;
  /** An entry for which this returns `false` stays pending, and does not count as a failure. */
  canSend?(entry: SessionEntry): boolean;
  /**
   * Sends one batch and resolves with the entries that need no further attempt. The others stay
   * pending and do not block later batches. Rejects when the whole target is unavailable.
   */
  sendEntries(entries: SessionEntry[]): Promise<SessionEntry[]>;
  /** A change in any of these starts a run, as does a change in the sessions. */
  triggers: Observable<unknown>[];
  reportError: ReportError;
}

type SyncStatus = "idle" | "running" | "failed";

export interface SyncRunner extends Observable<SyncStatus> {
  /** Resolves after a run that started later than this call. Never rejects. */
  run(): Promise<void>;
  stop(): void;
}

/** Delivers the entries that are pending for `target`: at start-up, on changes, and with backoff. */
export function startSyncRunner(options: SyncRunnerOptions): SyncRunner {
  const { sessionRepository, target, canSend = () => true } = options;
  const status = createObservable<SyncStatus>("idle");
  const runMutex = new Mutex();
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout>;
  let queuedRun: Promise<void> | undefined;
  let isStopped = false;

  /** Resolves with `false` when an entry needs another attempt. */
  async function sendPendingEntries(): Promise<boolean> {
    await sessionRepository.load();
    const pendingEntries = sessionRepository
      .listEntries()
      .filter((entry) => entry.pendingTargets.includes(target) && canSend(entry));
    let isComplete = true;
    for (const batch of chunk(pendingEntries, options.batchSize)) {
      if (isStopped || !options.isEnabled()) {
        break;
      }
      status.setState("running");
      const sentEntries = await options.sendEntries(batch);
      await sessionRepository.markSynced(target, sentEntries);
      isComplete &&= sentEntries.length === batch.length;
    }
    return isComplete;
  }

  async function runOnce() {
    queuedRun = undefined;
    clearTimeout(retryTimer);
    const isComplete = await sendPendingEntries().catch((error: unknown) => {
      options.reportError(`Sync to target "${target}" failed`, error);
      return false;
    });
    status.setState(isComplete ? "idle" : "failed");
    if (isComplete) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } else if (!isStopped) {
      retryTimer = setTimeout(run, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function run() {
    queuedRun ??= runMutex.runExclusive(runOnce);
    return queuedRun;
  }

  const unsubscribe = combineSubscriptions(
    ...[sessionRepository, ...options.triggers].map((trigger) => trigger.subscribe(run)),
  );
  void run();

  return {
    getState: status.getState,
    subscribe: status.subscribe,
    run,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
