import { useColorScheme } from "react-native";

import { darkColors, lightColors } from "../../../src/theme/colors";

/** The panel is mounted outside the app, so it follows the system's colour scheme. */
export function usePanelColors() {
  return useColorScheme() === "dark" ? darkColors : lightColors;
}
