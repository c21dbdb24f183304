import type { QueryClient } from "@tanstack/react-query";

import type { AccountSession } from "../../../core/api/accountSession";
import { combineSubscriptions, type Unsubscribe } from "../../../core/emitter";
import type { GroupSocket, GroupSocketEvent } from "../../../core/platform/GroupSocket";
import type { DateTracker } from "../../../core/time/startDateTracker";
import type { AccountState } from "../../../models/account";
import {
  ALL_GROUP_DATA_KEY,
  getGroupDetailKey,
  GROUP_LIST_KEY,
  refreshQueries,
} from "./groupQueries";

export interface QueryInvalidationOptions {
  accountSession: AccountSession;
  dateTracker: DateTracker;
  groupSocket: GroupSocket;
  queryClient: QueryClient;
}

/** Refetches group data on live events and at midnight, and discards it when the user changes. */
export function startQueryInvalidation({
  accountSession,
  dateTracker,
  groupSocket,
  queryClient,
}: QueryInvalidationOptions): Unsubscribe {
  let uid = accountSession.getState().account?.uid;

  function refreshAllGroupData() {
    void refreshQueries(queryClient, ALL_GROUP_DATA_KEY);
  }

  /** `member:met` needs no case, because a `group:progress` always follows it. */
  function handleSocketEvent(event: GroupSocketEvent) {
    switch (event.name) {
      case "subscribed":
        refreshAllGroupData();
        break;
      case "note:new":
        void refreshQueries(queryClient, getGroupDetailKey(event.group.id));
        break;
      case "group:progress":
        void refreshQueries(queryClient, getGroupDetailKey(event.groupId));
        void refreshQueries(queryClient, GROUP_LIST_KEY);
        break;
    }
  }

  function handleAccountChange({ account }: AccountState) {
    if (account?.uid === uid) {
      refreshAllGroupData();
    } else {
      uid = account?.uid;
      void queryClient.resetQueries({ queryKey: ALL_GROUP_DATA_KEY });
    }
  }

  return combineSubscriptions(
    accountSession.subscribe(handleAccountChange),
    dateTracker.subscribe(refreshAllGroupData),
    groupSocket.onEvent(handleSocketEvent),
  );
}
