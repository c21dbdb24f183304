import { useAppTheme } from "./themes";

const COLOR_ROLES_BY_TONE = {
  primary: ["primary", "primaryContainer"],
  bowing: ["bowing", "bowingContainer"],
  meditation: ["meditation", "meditationContainer"],
  error: ["error", "errorContainer"],
  neutral: ["onSurfaceVariant", "surfaceVariant"],
} as const;

/** A foreground colour with the container colour that it is readable on. */
export type Tone = keyof typeof COLOR_ROLES_BY_TONE;

export function useToneColors(tone: Tone) {
  const { colors } = useAppTheme();
  const [foregroundRole, containerRole] = COLOR_ROLES_BY_TONE[tone];
  return { color: colors[foregroundRole], backgroundColor: colors[containerRole] };
}
