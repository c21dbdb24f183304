import { listSharedBadgesEndpoint, putBadgesEndpoint } from "@hapjang/contracts/api/badges";
import type { BadgeKey } from "@hapjang/contracts/badgeKeys";
import type { QueryClient } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { isEqual } from "es-toolkit/predicate";

import { badgesAtom, sharedBadgeStoreAtom } from "../../../atoms/badgeAtoms";
import type { AppStore } from "../../../atoms/serviceAtoms";
import type { AccountSession } from "../../../core/api/accountSession";
import { combineSubscriptions } from "../../../core/emitter";
import type { DeviceServices } from "../../../core/platform/DeviceServices";
import type { SessionRepository } from "../../../core/records/SessionRepository";
import type { LocalDatabase } from "../../../core/storage/localDatabase";
import { GROUP_LIST_KEY, refreshQueries } from "./groupQueries";

export interface BadgeSync {
  /** Syncs even if no badge has changed on this phone. Rejects when that fails. */
  forceSync(): Promise<void>;
  stop(): void;
}

export interface BadgeSyncOptions extends Pick<
  DeviceServices,
  "isForeground" | "isOnline" | "reportError"
> {
  accountSession: AccountSession;
  database: LocalDatabase;
  queryClient: QueryClient;
  sessionRepository: SessionRepository;
  store: AppStore;
}

/** Sends a signed-in user's badge keys, and caches the badges that the server keeps as shared. */
export function startBadgeSync(options: BadgeSyncOptions): BadgeSync {
  const { accountSession, database, isForeground, isOnline, sessionRepository, store } = options;
  const { apiClient } = accountSession;
  const syncMutex = new Mutex();
  let lastSync: { uid: string; badgeKeys: BadgeKey[] } | null = null;

  async function syncBadges() {
    const { account } = accountSession.getState();
    // Until the records have loaded, every badge looks locked.
    if (!account || database.getState().status !== "ready" || !isOnline.getState()) {
      return;
    }
    const badgeKeys = store.get(badgesAtom).flatMap(({ key, earnedAt }) => (earnedAt ? key : []));
    const nextSync = { uid: account.uid, badgeKeys };
    if (isEqual(nextSync, lastSync)) {
      return;
    }
    lastSync = null;
    await apiClient.sendRequest(putBadgesEndpoint, { body: { badgeKeys } });
    // A new holder can open a group.
    void refreshQueries(options.queryClient, GROUP_LIST_KEY);
    const { sharedBadges } = await apiClient.sendRequest(listSharedBadgesEndpoint);
    await store.get(sharedBadgeStoreAtom).update(() => sharedBadges);
    lastSync = nextSync;
  }

  function syncInBackground() {
    syncMutex
      .runExclusive(syncBadges)
      .catch((error: unknown) => options.reportError("Syncing the badges failed", error));
  }

  const triggers = [accountSession, database, isForeground, isOnline, sessionRepository];
  return {
    forceSync: () =>
      syncMutex.runExclusive(() => {
        lastSync = null;
        return syncBadges();
      }),
    stop: combineSubscriptions(...triggers.map((trigger) => trigger.subscribe(syncInBackground))),
  };
}
