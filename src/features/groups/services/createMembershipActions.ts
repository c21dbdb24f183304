import { type Group, joinGroupEndpoint, leaveGroupEndpoint } from "@hapjang/contracts/api/groups";
import type { QueryClient } from "@tanstack/react-query";

import { badgesAtom } from "../../../atoms/badgeAtoms";
import type { AppStore } from "../../../atoms/serviceAtoms";
import type { AccountSession } from "../../../core/api/accountSession";
import type { DeviceServices } from "../../../core/platform/DeviceServices";
import { getGroupDetailKey } from "./groupQueries";
import type { BadgeSync } from "./startBadgeSync";
import type { GroupListCache } from "./startGroupListCache";
import type { ProgressSync } from "./startProgressSync";

export interface MembershipActionOptions extends Pick<
  DeviceServices,
  "clock" | "notifications" | "reportError"
> {
  accountSession: AccountSession;
  queryClient: QueryClient;
  store: AppStore;
}

interface SyncServices {
  badgeSync: BadgeSync;
  listCache: GroupListCache;
  progressSync: ProgressSync;
}

export function createMembershipActions(
  { badgeSync, listCache, progressSync }: SyncServices,
  options: MembershipActionOptions,
) {
  const { accountSession, clock, notifications, queryClient, reportError, store } = options;
  const { apiClient } = accountSession;

  /** The change has succeeded by now, and each of these tasks is retried by its own service. */
  function finishInBackground(...tasks: Promise<unknown>[]) {
    Promise.all(tasks).catch((error: unknown) =>
      reportError("Syncing after a membership change failed", error),
    );
  }

  return {
    async joinGroup({ id, badgeKey }: Group, nickname: string) {
      const badge = store.get(badgesAtom).find(({ key }) => key === badgeKey);
      if (badge) {
        await badgeSync.forceSync();
      }
      const groupDetail = await apiClient.sendRequest(joinGroupEndpoint, {
        params: { id },
        body: {
          nickname,
          timeZone: clock.getTimeZone(),
          badgeEarnedAt: badge?.earnedAt ?? undefined,
        },
      });
      queryClient.setQueryData(getGroupDetailKey(id), groupDetail);
      finishInBackground(
        badgeSync.forceSync(),
        listCache.fetchGroupList(),
        notifications.requestPermission(),
        progressSync.sendTodayProgress(),
      );
    },

    async leaveGroup(groupId: string) {
      await apiClient.sendRequest(leaveGroupEndpoint, { params: { id: groupId } });
      finishInBackground(listCache.fetchGroupList());
    },
  };
}
