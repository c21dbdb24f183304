import { listGroupsEndpoint } from "@hapjang/contracts/api/groups";
import { idSchema, offsetDateTimeSchema } from "@hapjang/contracts/primitives";
import { z } from "zod";

import type { AccountSession } from "../../../core/api/accountSession";
import { combineSubscriptions } from "../../../core/emitter";
import { createObservable, type Observable } from "../../../core/observable";
import type { DeviceServices } from "../../../core/platform/DeviceServices";
import type { LocalDatabase } from "../../../core/storage/localDatabase";
import { getCurrentDateTime } from "../../../core/time/offsetDateTimes";

const groupListSnapshotSchema = listGroupsEndpoint.response.extend({
  /** `null` for the public list. */
  uid: idSchema.nullable(),
  fetchedAt: offsetDateTimeSchema,
});
export type GroupListSnapshot = z.infer<typeof groupListSnapshotSchema>;

/** The last group list that was fetched for the current account. It survives a restart. */
export interface GroupListCache extends Observable<GroupListSnapshot | null> {
  fetchGroupList(): Promise<GroupListSnapshot>;
  hasMembership(): boolean;
  stop(): void;
}

export interface GroupListCacheOptions extends Pick<
  DeviceServices,
  "clock" | "isForeground" | "isOnline" | "reportError"
> {
  accountSession: AccountSession;
  database: LocalDatabase;
}

export function startGroupListCache(options: GroupListCacheOptions): GroupListCache {
  const { accountSession, clock, database, isForeground, isOnline, reportError } = options;
  const storedList = database.createValue({
    key: "groupList",
    // An invalid copy is fetched again, so it is not quarantined as lost data.
    schema: groupListSnapshotSchema.nullable().catch(null),
    defaultValue: null,
  });
  const currentList = createObservable<GroupListSnapshot | null>(null);
  let requestCount = 0;
  let storedRequestIndex = -1;

  function getUid() {
    return accountSession.getState().account?.uid ?? null;
  }

  function keepIfOwned(snapshot: GroupListSnapshot | null) {
    return snapshot?.uid === getUid() ? snapshot : null;
  }

  function publishList() {
    currentList.setState(keepIfOwned(storedList.getState()));
  }

  async function fetchGroupList() {
    const requestIndex = requestCount++;
    const uid = getUid();
    const groupList = await accountSession.apiClient.sendRequest(listGroupsEndpoint);
    const snapshot = { ...groupList, uid, fetchedAt: getCurrentDateTime(clock) };
    // A response can arrive after a newer one, or after its account has signed out.
    if (requestIndex > storedRequestIndex && uid === getUid()) {
      storedRequestIndex = requestIndex;
      await storedList
        .update(() => snapshot)
        .catch((error: unknown) => reportError("Storing the group list failed", error));
    }
    return snapshot;
  }

  /** Memberships decide whether the socket connects, so they are fetched with no screen mounted. */
  async function refreshStoredList() {
    try {
      await Promise.all([accountSession.load(), storedList.load()]);
      if (storedList.getState()) {
        await storedList.update(keepIfOwned);
      }
      if (getUid() && isForeground.getState() && isOnline.getState()) {
        await fetchGroupList();
      }
    } catch (error) {
      reportError("Refreshing the group list failed", error);
    }
  }

  void refreshStoredList();
  return {
    getState: currentList.getState,
    subscribe: currentList.subscribe,
    fetchGroupList,
    hasMembership: () => Boolean(currentList.getState()?.joined.length),
    stop: combineSubscriptions(
      storedList.subscribe(publishList),
      accountSession.subscribe(publishList),
      ...[accountSession, isForeground, isOnline].map((trigger) =>
        trigger.subscribe(refreshStoredList),
      ),
    ),
  };
}
