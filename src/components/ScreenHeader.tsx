import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Appbar } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";
import { AppIconButton } from "./AppIconButton";

/** The app bar has one line and a fixed height. */
const MAX_TITLE_FONT_SCALE = 1.5;

interface ScreenHeaderProps {
  title: string;
  isTab: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, isTab, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();

  return (
    <Appbar.Header mode="small" style={{ backgroundColor: colors.background }}>
      {!isTab && (
        <AppIconButton
          icon="arrow-left"
          iconColor={colors.onSurface}
          accessibilityLabel={t("common.back")}
          onPress={() => navigation.goBack()}
        />
      )}
      <Appbar.Content
        title={title}
        titleMaxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={isTab ? styles.tabTitle : styles.stackTitle}
      />
      {actions}
      {isTab && (
        <AppIconButton
          icon="cog-outline"
          accessibilityLabel={t("common.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      )}
    </Appbar.Header>
  );
}

const styles = StyleSheet.create({
  tabTitle: { marginLeft: spacing.md },
  stackTitle: { marginLeft: spacing.xxs },
});
