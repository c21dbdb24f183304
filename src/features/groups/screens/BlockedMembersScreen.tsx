import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";
import { BlockedMemberList } from "../components/BlockedMemberList";
import { OfflineBanner } from "../components/OfflineBanner";
import { QueryPlaceholder } from "../components/QueryPlaceholder";
import { useBlockedMembers } from "../hooks/useBlockedMembers";
import { useRefreshControl } from "../hooks/useRefreshControl";

const SKELETON_CARD_HEIGHTS = [40, 130];

export function BlockedMembersScreen() {
  const { t } = useTranslation();
  const { blockedMembers, error, isOffline, refetch } = useBlockedMembers();
  const refreshControl = useRefreshControl(refetch);

  return (
    <Screen title={t("settings.rows.blockedMembers")} refreshControl={refreshControl}>
      {blockedMembers ? (
        <>
          {isOffline && <OfflineBanner onRetry={refetch} />}
          <BlockedMemberList members={blockedMembers} isOffline={isOffline} />
        </>
      ) : (
        <QueryPlaceholder
          error={error}
          failedTitle={t("groups.blockedMembers.failedTitle")}
          skeletonCardHeights={SKELETON_CARD_HEIGHTS}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}
