import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { fontFamilies, semiBold } from "../../../src/theme/fonts";
import { watchColors } from "../watchTheme";

export function Caption({ children }: { children: ReactNode }) {
  return <Text style={styles.caption}>{children}</Text>;
}

export function Title({ children }: { children: string }) {
  return <Text style={styles.title}>{children}</Text>;
}

export function StatusLabel({ color, children }: { color: string; children: string }) {
  return <Text style={[styles.statusLabel, { color }]}>{children}</Text>;
}

const DIGIT_WIDTH_EM = 0.59;
const SEPARATOR_WIDTH_EM = 0.25;
/** Newsreader's digits sit this far above the middle of their line. */
const BASELINE_OFFSET_EM = 0.11;

interface FigureProps {
  /** The font size, reduced as needed to fit `maxWidth`. */
  size: number;
  maxWidth?: number;
  accessibilityLabel?: string;
  children: string;
}

export function Figure({ size, maxWidth = 180, accessibilityLabel, children }: FigureProps) {
  const digitCount = children.replace(/\D/g, "").length;
  const widthEm = digitCount * DIGIT_WIDTH_EM + (children.length - digitCount) * SEPARATOR_WIDTH_EM;
  const fontSize = Math.min(size, maxWidth / widthEm);
  return (
    <Text
      role="heading"
      aria-label={accessibilityLabel}
      style={[styles.figure, { fontSize, lineHeight: size, top: fontSize * BASELINE_OFFSET_EM }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: {
    color: watchColors.secondaryText,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    lineHeight: 20,
    textAlign: "center",
  },
  title: {
    ...semiBold,
    color: watchColors.text,
    fontSize: 19,
    lineHeight: 26,
    textAlign: "center",
  },
  statusLabel: { ...semiBold, fontSize: 15, lineHeight: 20, textAlign: "center" },
  figure: {
    color: watchColors.text,
    fontFamily: fontFamilies.serif,
    fontVariant: ["tabular-nums"],
    textAlign: "center",
  },
});
