import type { Group } from "@hapjang/contracts/api/groups";
import { useFocusEffect, useIsFocused, useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { DawnMessageCard } from "../../../components/DawnMessageCard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { Screen } from "../../../components/Screen";
import { GroupSections } from "../components/GroupSections";
import { JoinFlow } from "../components/JoinFlow";
import { OfflineBanner } from "../components/OfflineBanner";
import { QueryPlaceholder } from "../components/QueryPlaceholder";
import { useGroupList } from "../hooks/useGroupList";
import { useRefreshControl } from "../hooks/useRefreshControl";

const SKELETON_CARD_HEIGHTS = [136, 92, 92, 92];

export function GroupsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const account = useAtomValue(accountAtom);
  const { groupList, error, isOffline, refetch } = useGroupList();
  const refreshControl = useRefreshControl(refetch);
  /** Kept during the sign-in, so that the flow continues with the group that was tapped. */
  const [groupToJoin, setGroupToJoin] = useState<Group | null>(null);
  const isSuspended = account?.isSuspended ?? false;
  const isAccountActive = account !== null && !isSuspended;

  // A cancelled sign-in or a suspension ends the flow.
  useFocusEffect(
    useCallback(() => {
      if (!isAccountActive) {
        setGroupToJoin(null);
      }
    }, [isAccountActive]),
  );

  function startJoinFlow(group: Group) {
    setGroupToJoin(group);
    if (!account) {
      navigation.navigate("Account", { closeAfterSignIn: true });
    }
  }

  const finishJoinFlow = useCallback(
    (groupId: string) => {
      setGroupToJoin(null);
      navigation.navigate("GroupDetail", { groupId });
    },
    [navigation],
  );

  return (
    <Screen title={t("common.tabs.Groups")} refreshControl={refreshControl}>
      {isSuspended && (
        <NoticeBanner icon="account-cancel-outline" message={t("groups.suspended.message")} />
      )}
      {groupList ? (
        <>
          {isOffline && <OfflineBanner fetchedAt={groupList.fetchedAt} onRetry={refetch} />}
          {groupList.joined.length === 0 && !isSuspended && (
            <DawnMessageCard
              title={t("groups.list.introTitle")}
              message={t("groups.list.introMessage")}
            />
          )}
          <GroupSections
            groupList={groupList}
            canJoin={!isOffline && !isSuspended}
            onJoin={startJoinFlow}
          />
          {groupToJoin && isAccountActive && isFocused && (
            <JoinFlow
              account={account}
              group={groupToJoin}
              groupList={groupList}
              onJoined={finishJoinFlow}
              onCancel={() => setGroupToJoin(null)}
            />
          )}
        </>
      ) : (
        <QueryPlaceholder
          error={error}
          failedTitle={t("groups.list.failedTitle")}
          skeletonCardHeights={SKELETON_CARD_HEIGHTS}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}
