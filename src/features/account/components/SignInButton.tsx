import type { SignInProvider } from "@hapjang/contracts/api/account";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { useAppTheme } from "../../../theme/themes";
import { GoogleLogo } from "./GoogleLogo";

/** Each provider prescribes the colours of its button. */
const BRAND_COLORS = {
  apple: {
    light: { buttonColor: "#000000", textColor: "#FFFFFF" },
    dark: { buttonColor: "#FFFFFF", textColor: "#000000" },
  },
  google: {
    light: { buttonColor: "#FFFFFF", textColor: "#1F1F1F" },
    dark: { buttonColor: "#131314", textColor: "#E3E3E3" },
  },
};

interface SignInButtonProps {
  provider: SignInProvider;
  loading: boolean;
  disabled: boolean;
  onPress(): void;
}

export function SignInButton({ provider, ...buttonProps }: SignInButtonProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  return (
    <AppButton
      mode={provider === "apple" ? "contained" : "outlined"}
      icon={provider === "apple" ? "apple" : GoogleLogo}
      labelStyle={styles.label}
      {...BRAND_COLORS[provider][theme.dark ? "dark" : "light"]}
      {...buttonProps}
    >
      {t(`account.signIn.${provider}`)}
    </AppButton>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 16 },
});
