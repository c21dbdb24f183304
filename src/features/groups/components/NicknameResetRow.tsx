import { useQueryClient } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { accountSessionAtom } from "../../../atoms/accountAtoms";
import { ListRow } from "../../../components/ListRow";
import { NicknameForm } from "../../../components/NicknameForm";
import { GROUP_DETAILS_KEY, refreshQueries } from "../services/groupQueries";

/** Asks for a new nickname after a moderator has reset the user's. */
export function NicknameResetRow() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { updateAccount } = useAtomValue(accountSessionAtom);
  const [isFormOpen, setIsFormOpen] = useState(false);

  async function saveNickname(nickname: string) {
    await updateAccount({ nickname });
    await refreshQueries(queryClient, GROUP_DETAILS_KEY);
    setIsFormOpen(false);
  }

  return (
    <>
      <ListRow
        icon="account-edit-outline"
        tone="bowing"
        title={t("account.nickname.title")}
        description={t("groups.notes.nicknameReset")}
        onPress={() => setIsFormOpen(true)}
      />
      {isFormOpen && (
        <NicknameForm
          initialNickname={null}
          submitLabel={t("common.save")}
          onSubmit={saveNickname}
          onCancel={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}
