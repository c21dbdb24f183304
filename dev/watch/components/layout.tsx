import { type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

import { BowProgressRing } from "../../../src/components/BowProgressRing";
import { WatchContext } from "../WatchContext";
import { SCREEN_SIZE } from "../watchTheme";
import { ScreenButton } from "./ScreenButton";

const BEAD_RING_SIZE = SCREEN_SIZE - 8;

export function Column({ gap = 6, children }: { gap?: number; children: ReactNode }) {
  return <View style={[styles.column, { gap }]}>{children}</View>;
}

export function Row({ gap = 7, children }: { gap?: number; children: ReactNode }) {
  return <View style={[styles.row, { gap }]}>{children}</View>;
}

/** Positions `children` above the bottom edge without moving the centred content. */
export function Footer({ inset = 6, children }: { inset?: number; children: ReactNode }) {
  return <View style={[styles.overlay, { bottom: inset }]}>{children}</View>;
}

/** Replaces the system's back gesture. */
export function BackButton({ inset = 0 }: { inset?: number }) {
  const { strings } = use(WatchContext);
  return (
    <View style={[styles.overlay, { top: inset }]}>
      <ScreenButton
        button="back"
        icon="chevron-left"
        tone="muted"
        accessibilityLabel={strings.back}
      />
    </View>
  );
}

interface BeadRingProps {
  count: number;
  target: number;
  children: ReactNode;
}

export function BeadRing({ count, target, children }: BeadRingProps) {
  return (
    <BowProgressRing size={BEAD_RING_SIZE} progress={count / target}>
      {children}
    </BowProgressRing>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "center" },
  overlay: { position: "absolute" },
  row: { alignItems: "center", flexDirection: "row" },
});
