import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { accountSessionAtom } from "../../../atoms/accountAtoms";
import { snackbarAtom } from "../../../atoms/snackbarAtom";
import { ListRow } from "../../../components/ListRow";
import { NicknameForm } from "../../../components/NicknameForm";

interface NicknameRowProps {
  nickname: string | null;
  isEditable: boolean;
}

export function NicknameRow({ nickname, isEditable }: NicknameRowProps) {
  const { t } = useTranslation();
  const accountSession = useAtomValue(accountSessionAtom);
  const showSnackbar = useSetAtom(snackbarAtom);
  const [isEditing, setIsEditing] = useState(false);

  async function saveNickname(newNickname: string) {
    await accountSession.updateAccount({ nickname: newNickname });
    setIsEditing(false);
    showSnackbar({ message: t("account.nickname.saved") });
  }

  return (
    <>
      <ListRow
        icon="account-outline"
        tone="meditation"
        title={t("account.nickname.label")}
        description={nickname ?? t("account.nickname.unset")}
        onPress={isEditable ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <NicknameForm
          initialNickname={nickname}
          submitLabel={t("common.save")}
          onSubmit={saveNickname}
          onCancel={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
