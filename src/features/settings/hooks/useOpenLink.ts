import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { snackbarAtom } from "../../../atoms/snackbarAtom";

export function useOpenLink() {
  const { t } = useTranslation();
  const showSnackbar = useSetAtom(snackbarAtom);

  return function openLink(url: string) {
    Linking.openURL(url).catch(() => showSnackbar({ message: t("settings.linkFailed") }));
  };
}
