import { range } from "es-toolkit/math";
import { type ReactNode, useId } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from "react-native-svg";

import { MEDAL_DESIGNS } from "../../../components/MedalDesigns";
import { useAnimatedProgress } from "../../../hooks/useAnimatedProgress";
import type { PracticeGoal } from "../../../models/practiceGoal";
import { dawnColors } from "../../../theme/colors";
import type { GoalDay } from "../services/goalProgress";
import { GoalBead } from "./GoalBead";

const MAX_WIDTH = 328;
const RING_RADIUS = 100;
const VIEW_BOX_WIDTH = 236;
const VIEW_BOX_HEIGHT = 264;
/** The origin is the centre of the ring. The extra height holds the tassel. */
const VIEW_BOX = `${-VIEW_BOX_WIDTH / 2} ${-VIEW_BOX_WIDTH / 2} ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`;
const HEAD_BEAD_RADIUS = 7;
const SPACER_RADIUS = 1.7;
const TASSEL_PATH =
  "M-2.4 7h4.8v4h-4.8ZM-2.6 12h5.2C5 20 7 30 7.5 42Q0 45-7.5 42C-7 30-5 20-2.6 12Z";
const TASSEL_THREADS_PATH = "M0 17V44M-1.3 17Q-3.4 30-3.8 44M1.3 17Q3.4 30 3.8 44";

/**
 * Short goals have large beads with spacers between them, at fractional bead indices. `gapRad` is
 * the angle between the head bead and the first bead.
 */
const LAYOUT_BY_DAY_COUNT = {
  7: {
    beadRadius: 13,
    gapRad: 0.45,
    spacerIndices: range(7).flatMap((index) =>
      [-0.4, -0.3, -0.2, 0.2, 0.3, 0.4, 0.5].map((offset) => index + offset),
    ),
  },
  21: { beadRadius: 10, gapRad: 0.21, spacerIndices: range(20).map((index) => index + 0.5) },
  49: { beadRadius: 5.5, gapRad: 0.145, spacerIndices: [] },
  100: { beadRadius: 2.8, gapRad: 0.115, spacerIndices: [] },
};

interface GoalBeadRingProps {
  dayCount: PracticeGoal["dayCount"];
  days: Pick<GoalDay, "status">[];
  width: DimensionValue;
  /** Centred in the ring. */
  children: ReactNode;
}

/** A string of prayer beads on the dawn sky: one bead a day, clockwise from the tassel. */
export function GoalBeadRing({ dayCount, days, width, children }: GoalBeadRingProps) {
  const gradientId = useId();
  const { beadRadius, gapRad, spacerIndices } = LAYOUT_BY_DAY_COUNT[dayCount];
  const fillProgress = useAnimatedProgress(1);

  function getCenter(index: number) {
    const angle = gapRad + (index * 2 * (Math.PI - gapRad)) / (dayCount - 1);
    return { cx: -RING_RADIUS * Math.sin(angle), cy: RING_RADIUS * Math.cos(angle) };
  }

  return (
    <View style={[styles.container, { width }]}>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Defs>
            <RadialGradient id={gradientId} cx="35%" cy="30%" fx="35%" fy="30%" r="75%">
              <Stop offset={0} stopColor={dawnColors.text} />
              <Stop offset={0.35} stopColor={dawnColors.gold} />
              <Stop offset={1} stopColor={MEDAL_DESIGNS.milestone.darkColor} />
            </RadialGradient>
          </Defs>
          {spacerIndices.map((index) => (
            <Circle
              key={index}
              {...getCenter(index)}
              r={SPACER_RADIUS}
              fill={
                days[Math.min(Math.ceil(index), dayCount - 1)]?.status === "unreached"
                  ? dawnColors.track
                  : dawnColors.gold
              }
            />
          ))}
          {days.map(({ status }, index) => (
            <GoalBead
              key={index}
              status={status}
              center={getCenter(index)}
              radius={beadRadius}
              goldFill={`url(#${gradientId})`}
              fillProgress={fillProgress}
              ringFraction={index / dayCount}
            />
          ))}
          <G transform={`translate(0 ${RING_RADIUS})`}>
            <Path d={TASSEL_PATH} fill={dawnColors.gold} />
            <Path
              d={TASSEL_THREADS_PATH}
              fill="none"
              stroke={MEDAL_DESIGNS.milestone.darkColor}
              strokeWidth={0.5}
            />
            <Circle
              r={HEAD_BEAD_RADIUS}
              fill={MEDAL_DESIGNS.target.discColor}
              stroke={dawnColors.gold}
            />
          </G>
        </Svg>
      </View>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: MAX_WIDTH },
  drawing: { aspectRatio: VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT },
  center: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
  },
});
