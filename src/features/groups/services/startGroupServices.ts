import { combineSubscriptions } from "../../../core/emitter";
import {
  createGroupDetailActions,
  type GroupDetailActionOptions,
} from "./createGroupDetailActions";
import { createMembershipActions, type MembershipActionOptions } from "./createMembershipActions";
import { type BadgeSyncOptions, startBadgeSync } from "./startBadgeSync";
import { type GroupAlertOptions, startGroupAlerts } from "./startGroupAlerts";
import { type GroupConnectionOptions, startGroupConnection } from "./startGroupConnection";
import { type GroupListCacheOptions, startGroupListCache } from "./startGroupListCache";
import { type ProgressSyncOptions, startProgressSync } from "./startProgressSync";
import { type QueryInvalidationOptions, startQueryInvalidation } from "./startQueryInvalidation";

type GroupServiceOptions = BadgeSyncOptions &
  GroupAlertOptions &
  GroupConnectionOptions &
  GroupDetailActionOptions &
  GroupListCacheOptions &
  MembershipActionOptions &
  ProgressSyncOptions &
  QueryInvalidationOptions;

export function startGroupServices(options: GroupServiceOptions) {
  const listCache = startGroupListCache(options);
  const badgeSync = startBadgeSync(options);
  const progressSync = startProgressSync(listCache, options);
  return {
    listCache,
    actions: {
      ...createMembershipActions({ badgeSync, listCache, progressSync }, options),
      ...createGroupDetailActions(options),
    },
    stop: combineSubscriptions(
      listCache.stop,
      badgeSync.stop,
      progressSync.stop,
      startGroupAlerts(options),
      startGroupConnection(listCache, options),
      startQueryInvalidation(options),
    ),
  };
}

export type GroupServices = ReturnType<typeof startGroupServices>;
