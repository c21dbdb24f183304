import { MD3DarkTheme, MD3LightTheme, useTheme } from "react-native-paper";

import { darkColors, lightColors } from "./colors";
import { fonts } from "./fonts";

export const themes = {
  light: { ...MD3LightTheme, colors: lightColors, fonts },
  dark: { ...MD3DarkTheme, colors: darkColors, fonts },
};

export function useAppTheme() {
  return useTheme<typeof themes.light>();
}
