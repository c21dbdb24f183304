import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";

import { accountAtom, accountSessionAtom } from "../../../atoms/accountAtoms";
import { Screen } from "../../../components/Screen";
import type { ScreenProps } from "../../../models/routes";
import { AccountNotice } from "../components/AccountNotice";
import { AccountSummaryCard } from "../components/AccountSummaryCard";
import { BackupSection } from "../components/BackupSection";
import { ManageAccountSection } from "../components/ManageAccountSection";
import { SignInSection } from "../components/SignInSection";
import { useAccountAction } from "../hooks/useAccountAction";

export function AccountScreen({ navigation, route }: ScreenProps<"Account">) {
  const { t } = useTranslation();
  const account = useAtomValue(accountAtom);
  const refresh = useAccountAction(useAtomValue(accountSessionAtom).refreshAccount);

  function handleSignedIn() {
    if (route.params?.closeAfterSignIn && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t("account.title")}
      refreshControl={
        account ? (
          <RefreshControl refreshing={refresh.isPending} onRefresh={refresh.mutate} />
        ) : undefined
      }
    >
      <AccountNotice />
      <AccountSummaryCard account={account} />
      {account ? (
        <>
          <BackupSection isBackupOn={account.backupOn} />
          <ManageAccountSection account={account} />
        </>
      ) : (
        <SignInSection onSignedIn={handleSignedIn} />
      )}
    </Screen>
  );
}
