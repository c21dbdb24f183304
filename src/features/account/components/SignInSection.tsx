import { type SignInProvider, signInProviderSchema } from "@hapjang/contracts/api/account";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { isOnlineAtom } from "../../../atoms/deviceAtoms";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { SecondaryText } from "../../../components/SecondaryText";
import { spacing } from "../../../theme/spacing";
import { accountActionsAtom } from "../atoms";
import { useAccountAction } from "../hooks/useAccountAction";
import { SignInButton } from "./SignInButton";

const BENEFITS = [
  { name: "backup", icon: "cloud-check-outline", tone: "bowing" },
  { name: "groups", icon: "account-group-outline", tone: "primary" },
  { name: "privacy", icon: "lock-outline", tone: "meditation" },
] as const;

export function SignInSection({ onSignedIn }: { onSignedIn(): void }) {
  const { t } = useTranslation();
  const isOnline = useAtomValue(isOnlineAtom);
  const accountActions = useAtomValue(accountActionsAtom);
  const [accountChange, setAccountChange] = useState<{ resolve(isConfirmed: boolean): void }>();

  async function confirmAccountChange() {
    const isConfirmed = await new Promise<boolean>((resolve) => setAccountChange({ resolve }));
    setAccountChange(undefined);
    return isConfirmed;
  }

  const signIn = useAccountAction(async (provider: SignInProvider) => {
    if (await accountActions.signIn(provider, confirmAccountChange)) {
      onSignedIn();
    }
  });

  return (
    <>
      {signInProviderSchema.options.map((provider) => (
        <SignInButton
          key={provider}
          provider={provider}
          loading={signIn.isPending && signIn.variables === provider && !accountChange}
          disabled={signIn.isPending || !isOnline}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <SecondaryText style={styles.notice}>{t("account.signIn.notice")}</SecondaryText>
      <ListCard>
        {BENEFITS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`account.benefits.${name}.title`)}
            description={t(`account.benefits.${name}.description`)}
          />
        ))}
      </ListCard>
      {accountChange && (
        <ConfirmDialog
          title={t("account.accountChange.title")}
          message={t("account.accountChange.message")}
          confirmLabel={t("account.accountChange.confirm")}
          cancelLabel={t("account.accountChange.cancel")}
          onConfirm={() => accountChange.resolve(true)}
          onDismiss={() => accountChange.resolve(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.md, marginBottom: spacing.xxs, textAlign: "center" },
});
