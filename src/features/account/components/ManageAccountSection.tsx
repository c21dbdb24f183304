import type { Account } from "@hapjang/contracts/api/account";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isOnlineAtom } from "../../../atoms/deviceAtoms";
import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { SectionHeading } from "../../../components/SectionHeading";
import { accountActionsAtom } from "../atoms";
import { ActionDialog } from "./ActionDialog";
import { NicknameRow } from "./NicknameRow";

export function ManageAccountSection({ account }: { account: Account }) {
  const { t } = useTranslation();
  const isOnline = useAtomValue(isOnlineAtom);
  const { signOut, deleteAccount } = useAtomValue(accountActionsAtom);
  const [openDialog, setOpenDialog] = useState<"signOut" | "delete">();
  const closeDialog = () => setOpenDialog(undefined);

  return (
    <>
      <SectionHeading>{t("account.manageHeading")}</SectionHeading>
      <ListCard>
        <NicknameRow nickname={account.nickname} isEditable={isOnline && !account.isSuspended} />
        <ListRow
          icon="logout"
          tone="neutral"
          title={t("account.signOut.action")}
          onPress={() => setOpenDialog("signOut")}
        />
        <ListRow
          icon="delete-outline"
          tone="error"
          title={t("account.delete.action")}
          onPress={isOnline ? () => setOpenDialog("delete") : undefined}
        />
      </ListCard>
      {openDialog === "signOut" && (
        <ActionDialog name="signOut" action={signOut} onClose={closeDialog} />
      )}
      {openDialog === "delete" && (
        <ActionDialog name="delete" isDestructive action={deleteAccount} onClose={closeDialog} />
      )}
    </>
  );
}
