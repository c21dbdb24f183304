import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { localeAtom } from "../atoms/preferenceAtoms";
import { dawnColors } from "../theme/colors";
import { fontFamilies } from "../theme/fonts";

/** The app's name on the dawn sky, in the serif of the current language. */
export function Wordmark({ variant }: { variant: "displaySmall" | "headlineLarge" }) {
  const { t } = useTranslation();
  const { language } = useAtomValue(localeAtom);
  return (
    <Text
      role="heading"
      variant={variant}
      style={[styles.name, language === "ko" && styles.korean]}
    >
      {t("onboarding.appName")}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { color: dawnColors.text },
  korean: { fontFamily: fontFamilies.koreanSerif },
});
