import type { MemberIdentity } from "@hapjang/contracts/api/members";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { groupActionsAtom } from "../atoms";
import { getMemberName } from "../services/groupNames";
import { useGroupMutation } from "./useGroupMutation";

export function useBlockMutations() {
  const { t } = useTranslation();
  const { blockMember, unblockMember } = useAtomValue(groupActionsAtom);
  const showSnackbar = useSetAtom(snackbarAtom);

  const unblockMutation = useGroupMutation(async (member: MemberIdentity) => {
    await unblockMember(member.uid);
    showSnackbar({ message: t("groups.unblock.done", { name: getMemberName(t, member) }) });
  });

  const blockMutation = useGroupMutation(async (member: MemberIdentity) => {
    await blockMember(member.uid);
    showSnackbar({
      message: t("groups.block.done", { name: getMemberName(t, member) }),
      action: { label: t("common.undo"), onPress: () => unblockMutation.mutate(member) },
    });
  });

  return { blockMutation, unblockMutation };
}
