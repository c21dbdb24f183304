import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import type { CrownSide } from "../../../watch/typescript/motion/sample";
import { SCREEN_SIZE, watchColors } from "../watchTheme";

const BEZEL_WIDTH = 8;
const CASE_SIZE = SCREEN_SIZE + 2 * BEZEL_WIDTH;
const CROWN_HEIGHT = 40;
const CROWN_PROTRUSION = 8;

interface WatchCaseProps {
  crownSide: CrownSide;
  /** Receives the mouse wheel as crown steps. Without it the wheel scrolls the page. */
  onCrownTurn?: (stepCount: number) => void;
  children: ReactNode;
}

export function WatchCase({ crownSide, onCrownTurn, children }: WatchCaseProps) {
  const wheelTarget = useRef<HTMLDivElement>(null);

  // React's own wheel listener is passive, so it cannot prevent the page from scrolling.
  useEffect(() => {
    const element = wheelTarget.current;
    function handleWheel(event: WheelEvent) {
      if (onCrownTurn) {
        event.preventDefault();
        onCrownTurn(-Math.sign(event.deltaY));
      }
    }
    element?.addEventListener("wheel", handleWheel, { passive: false });
    return () => element?.removeEventListener("wheel", handleWheel);
  }, [onCrownTurn]);

  return (
    <div ref={wheelTarget}>
      <View role="region" aria-label="Watch screen" style={styles.container}>
        <View style={[styles.crown, styles[crownSide]]} />
        <View style={styles.case}>{children}</View>
      </View>
    </div>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center", padding: CROWN_PROTRUSION },
  crown: {
    backgroundColor: watchColors.crown,
    borderRadius: 5,
    height: CROWN_HEIGHT,
    position: "absolute",
    width: 2 * CROWN_PROTRUSION,
  },
  left: { left: 0 },
  right: { right: 0 },
  case: {
    alignItems: "center",
    backgroundColor: watchColors.screen,
    borderColor: watchColors.bezel,
    borderRadius: CASE_SIZE / 2,
    borderWidth: BEZEL_WIDTH,
    height: CASE_SIZE,
    justifyContent: "center",
    overflow: "hidden",
    width: CASE_SIZE,
  },
});
