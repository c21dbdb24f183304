import { useFocusEffect } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useCallback } from "react";

import { isOnlineAtom } from "../../../atoms/deviceAtoms";
import { useObservable } from "../../../hooks/useObservable";
import { groupServicesAtom } from "../atoms";
import { GROUP_LIST_KEY } from "../services/groupQueries";

/** Refetches whenever the screen gains the focus. Until a fetch succeeds, returns the cached list. */
export function useGroupList() {
  const queryClient = useQueryClient();
  const isOnline = useAtomValue(isOnlineAtom);
  const { listCache } = useAtomValue(groupServicesAtom);
  const cachedList = useObservable(listCache);
  const { data, error, refetch } = useQuery({
    queryKey: GROUP_LIST_KEY,
    queryFn: listCache.fetchGroupList,
    enabled: isOnline,
  });

  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: GROUP_LIST_KEY }, { cancelRefetch: false });
    }, [queryClient]),
  );

  return { groupList: data ?? cachedList, error, isOffline: !isOnline || error !== null, refetch };
}
