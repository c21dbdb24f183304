import { listBlocksEndpoint } from "@hapjang/contracts/api/blocks";
import { useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";

import { apiClientAtom } from "../../../atoms/accountAtoms";
import { isOnlineAtom } from "../../../atoms/deviceAtoms";
import { BLOCKED_MEMBERS_KEY } from "../services/groupQueries";

export function useBlockedMembers() {
  const apiClient = useAtomValue(apiClientAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const { data, error, refetch } = useQuery({
    queryKey: BLOCKED_MEMBERS_KEY,
    queryFn: async () => (await apiClient.sendRequest(listBlocksEndpoint)).blockedMembers,
    enabled: isOnline,
  });
  return { blockedMembers: data, error, isOffline: !isOnline || error !== null, refetch };
}
