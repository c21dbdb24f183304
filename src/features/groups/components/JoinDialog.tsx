import type { Group } from "@hapjang/contracts/api/groups";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Divider, Text } from "react-native-paper";

import { CommunityRuleList } from "../../../components/CommunityRuleList";
import { groupActionsAtom } from "../atoms";
import { useGroupMutation } from "../hooks/useGroupMutation";
import { getGroupName } from "../services/groupNames";
import { GroupTerms } from "./GroupTerms";
import { IconText } from "./IconText";
import { SubmitDialog } from "./SubmitDialog";

interface JoinDialogProps {
  group: Group;
  nickname: string;
  hasAcceptedRules: boolean;
  onJoined(): void;
  onCancel(): void;
}

export function JoinDialog({
  group,
  nickname,
  hasAcceptedRules,
  onJoined,
  onCancel,
}: JoinDialogProps) {
  const { t } = useTranslation();
  const { joinGroup } = useAtomValue(groupActionsAtom);
  const joinMutation = useGroupMutation(() => joinGroup(group, nickname));

  return (
    <SubmitDialog
      title={t("groups.join.title", { name: getGroupName(t, group) })}
      submitLabel={t(hasAcceptedRules ? "groups.join.action" : "groups.join.agree")}
      isSubmitting={joinMutation.isPending}
      onSubmit={() => joinMutation.mutate(undefined, { onSuccess: onJoined, onError: onCancel })}
      onCancel={onCancel}
    >
      <IconText icon="account-outline">{t("groups.join.nickname", { nickname })}</IconText>
      {hasAcceptedRules ? (
        <GroupTerms group={group} />
      ) : (
        <>
          <IconText icon="eye-outline">{t("groups.join.visibleData")}</IconText>
          <IconText icon="sigma">{t("groups.join.totalHint")}</IconText>
          <Divider bold />
          <Text role="heading" variant="titleSmall">
            {t("settings.rules.title")}
          </Text>
          <CommunityRuleList />
        </>
      )}
    </SubmitDialog>
  );
}
