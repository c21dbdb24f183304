import type { QueryClient, QueryKey } from "@tanstack/react-query";

/** A key also matches every key that it is a prefix of. */
export const ALL_GROUP_DATA_KEY = ["groups"];
export const GROUP_LIST_KEY = [...ALL_GROUP_DATA_KEY, "list"];
export const GROUP_DETAILS_KEY = [...ALL_GROUP_DATA_KEY, "detail"];
export const BLOCKED_MEMBERS_KEY = [...ALL_GROUP_DATA_KEY, "blockedMembers"];

export function getGroupDetailKey(groupId: string): QueryKey {
  return [...GROUP_DETAILS_KEY, groupId];
}

/** Cancels first, because invalidation alone reuses a first request that predates the change. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
