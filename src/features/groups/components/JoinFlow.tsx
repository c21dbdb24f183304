import type { Account } from "@hapjang/contracts/api/account";
import type { Group, GroupList } from "@hapjang/contracts/api/groups";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { accountSessionAtom } from "../../../atoms/accountAtoms";
import { NicknameForm } from "../../../components/NicknameForm";
import { isSameSeries } from "../services/groupNames";
import { JoinDialog } from "./JoinDialog";

interface JoinFlowProps {
  account: Account;
  group: Group;
  groupList: GroupList;
  onJoined(groupId: string): void;
  onCancel(): void;
}

/** The steps after sign-in: a nickname if the account has none, then the confirmation. */
export function JoinFlow({ account, group, groupList, onJoined, onCancel }: JoinFlowProps) {
  const { t } = useTranslation();
  const { updateAccount } = useAtomValue(accountSessionAtom);
  const joinedGroupId = groupList.joined.find((joined) => isSameSeries(joined, group))?.id;

  // The account that has just signed in can be a member already.
  useEffect(() => {
    if (joinedGroupId) {
      onJoined(joinedGroupId);
    }
  }, [joinedGroupId, onJoined]);

  if (joinedGroupId) {
    return null;
  }
  if (account.nickname === null) {
    return (
      <NicknameForm
        initialNickname={null}
        submitLabel={t("common.continue")}
        onSubmit={(nickname) => updateAccount({ nickname })}
        onCancel={onCancel}
      />
    );
  }
  return (
    <JoinDialog
      group={group}
      nickname={account.nickname}
      hasAcceptedRules={groupList.hasAcceptedRules}
      onJoined={() => onJoined(group.id)}
      onCancel={onCancel}
    />
  );
}
