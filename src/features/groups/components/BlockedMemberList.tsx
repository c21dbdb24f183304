import type { MemberIdentity } from "@hapjang/contracts/api/members";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { EmptyState } from "../../../components/EmptyState";
import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { SecondaryText } from "../../../components/SecondaryText";
import { useBlockMutations } from "../hooks/useBlockMutations";
import { getMemberName } from "../services/groupNames";
import { MemberAvatar } from "./MemberAvatar";

interface BlockedMemberListProps {
  members: MemberIdentity[];
  isOffline: boolean;
}

export function BlockedMemberList({ members, isOffline }: BlockedMemberListProps) {
  const { t } = useTranslation();
  const { unblockMutation } = useBlockMutations();

  if (members.length === 0) {
    return (
      <EmptyState
        icon="account-heart-outline"
        title={t("groups.blockedMembers.emptyTitle")}
        message={t("groups.blockedMembers.emptyMessage")}
      />
    );
  }
  return (
    <>
      <SecondaryText variant="bodyMedium">{t("groups.blockedMembers.description")}</SecondaryText>
      <ListCard>
        {members.map((member) => (
          <ListRow
            key={member.uid}
            title={getMemberName(t, member)}
            leading={<MemberAvatar nickname={member.nickname} tone="neutral" />}
            trailing={
              <AppButton
                compact
                accessibilityLabel={t("groups.unblock.actionLabel", {
                  name: getMemberName(t, member),
                })}
                disabled={isOffline || unblockMutation.isPending}
                onPress={() => unblockMutation.mutate(member)}
              >
                {t("groups.unblock.action")}
              </AppButton>
            }
          />
        ))}
      </ListCard>
    </>
  );
}
