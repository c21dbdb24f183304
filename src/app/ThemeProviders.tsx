import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactNode, useMemo } from "react";
import { StatusBar, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { userSettingsAtom } from "../atoms/preferenceAtoms";
import { AppIcon } from "../components/AppIcon";
import { themes } from "../theme/themes";

const PAPER_SETTINGS = { icon: AppIcon };

export function ThemeProviders({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const { theme: preference } = useAtomValue(userSettingsAtom);
  const theme = themes[preference === "system" ? systemScheme : preference];
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme.dark,
      colors: { ...DefaultTheme.colors, ...theme.colors },
    }),
    [theme],
  );

  // Paper's portals sit inside the container, so that a dialog can navigate.
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <StatusBar barStyle={theme.dark ? "light-content" : "dark-content"} />
        {children}
      </PaperProvider>
    </NavigationContainer>
  );
}
