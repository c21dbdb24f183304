import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function Column({ gap = 6, children }: { gap?: number; children: ReactNode }) {
  return <View style={[styles.column, { gap }]}>{children}</View>;
}

export function Row({ gap = 7, children }: { gap?: number; children: ReactNode }) {
  return <View style={[styles.row, { gap }]}>{children}</View>;
}

/** Positions `children` above the bottom edge without moving the centred content. */
export function Footer({ inset = 6, children }: { inset?: number; children: ReactNode }) {
  return <View style={[styles.footer, { bottom: inset }]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { alignItems: "center" },
  footer: { position: "absolute" },
  row: { alignItems: "center", flexDirection: "row" },
});
