import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";
import type { ScreenProps } from "../../../models/routes";
import { GroupContent } from "../components/GroupContent";
import { LeaveGroupButton } from "../components/LeaveGroupButton";
import { MembershipEndedState } from "../components/MembershipEndedState";
import { MuteButton } from "../components/MuteButton";
import { OfflineBanner } from "../components/OfflineBanner";
import { QueryPlaceholder } from "../components/QueryPlaceholder";
import { useGroupDetail } from "../hooks/useGroupDetail";
import { useRefreshControl } from "../hooks/useRefreshControl";
import { getGroupName } from "../services/groupNames";

const SKELETON_CARD_HEIGHTS = [202, 140, 260];

export function GroupDetailScreen({ navigation, route }: ScreenProps<"GroupDetail">) {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const { group, error, hasMembershipEnded, isOffline, refetch } = useGroupDetail(groupId);
  const refreshControl = useRefreshControl(refetch);
  const [hasLeft, setHasLeft] = useState(false);

  // In an effect, so that the note box has unmounted and no longer asks about its draft.
  useEffect(() => {
    if (hasLeft) {
      navigation.goBack();
    }
  }, [hasLeft, navigation]);

  if (hasLeft) {
    return null;
  }
  if (!group) {
    return (
      <Screen title={t("groups.detail.title")} refreshControl={refreshControl}>
        {hasMembershipEnded ? (
          <MembershipEndedState />
        ) : (
          <QueryPlaceholder
            error={error}
            failedTitle={t("groups.detail.failedTitle")}
            skeletonCardHeights={SKELETON_CARD_HEIGHTS}
            onRetry={refetch}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={getGroupName(t, group)}
      actions={<MuteButton groupId={groupId} isMuted={group.isMuted} isOffline={isOffline} />}
      refreshControl={refreshControl}
    >
      {isOffline && <OfflineBanner onRetry={refetch} />}
      <GroupContent group={group} isOffline={isOffline} />
      <LeaveGroupButton group={group} isOffline={isOffline} onLeft={() => setHasLeft(true)} />
    </Screen>
  );
}
