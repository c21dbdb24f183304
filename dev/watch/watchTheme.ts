import { darkColors, dawnColors } from "../../src/theme/colors";

export const SCREEN_SIZE = 268;
export const RING_SIZE = SCREEN_SIZE - 8;

export const watchColors = {
  screen: "#000000",
  bezel: "#2B2B30",
  crown: "#55555E",
  text: dawnColors.text,
  secondaryText: darkColors.onSurfaceVariant,
  link: darkColors.primary,
  outline: darkColors.outline,
  neutral: darkColors.surfaceVariant,
  bowing: darkColors.bowing,
  onBowing: dawnColors.onGold,
  bowingTrack: darkColors.bowingContainer,
  meditation: darkColors.meditation,
  onMeditation: darkColors.onTertiary,
  meditationTrack: darkColors.meditationContainer,
};
