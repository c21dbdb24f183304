import { getGroupEndpoint } from "@hapjang/contracts/api/groups";
import { useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { accountSessionAtom } from "../../../atoms/accountAtoms";
import { deviceServicesAtom, isOnlineAtom } from "../../../atoms/deviceAtoms";
import { hasErrorCode } from "../../../core/api/ApiError";
import { getGroupDetailKey } from "../services/groupQueries";

export function useGroupDetail(groupId: string) {
  const accountSession = useAtomValue(accountSessionAtom);
  const { reportError } = useAtomValue(deviceServicesAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const { data, error, refetch } = useQuery({
    queryKey: getGroupDetailKey(groupId),
    queryFn: () =>
      accountSession.apiClient.sendRequest(getGroupEndpoint, { params: { id: groupId } }),
    enabled: isOnline,
  });
  const hasMembershipEnded = hasErrorCode(error, "not_member", "not_found");

  // Only the account tells a suspension from other reasons.
  useEffect(() => {
    if (hasMembershipEnded) {
      accountSession
        .refreshAccount()
        .catch((cause: unknown) => reportError("Refreshing the account failed", cause));
    }
  }, [accountSession, hasMembershipEnded, reportError]);

  return {
    group: hasMembershipEnded ? undefined : data,
    error,
    hasMembershipEnded,
    isOffline: !isOnline || error !== null,
    refetch,
  };
}
