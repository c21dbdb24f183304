import { range } from "es-toolkit/math";
import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  type CircleProps,
  Defs,
  G,
  Path,
  RadialGradient,
  Stop,
} from "react-native-svg";

import { MEDAL_DESIGNS } from "../../../components/MedalDesigns";
import type { PracticeGoal } from "../../../models/practiceGoal";
import { dawnColors } from "../../../theme/colors";
import type { GoalDay } from "../services/goalProgress";

const RING_RADIUS = 100;
const VIEW_BOX_WIDTH = 236;
const VIEW_BOX_HEIGHT = 264;
const HEAD_BEAD_RADIUS = 7;
const SPACER_RADIUS = 1.7;
const TASSEL_PATH =
  "M-2.4 7h4.8v4h-4.8ZM-2.6 12h5.2C5 20 7 30 7.5 42Q0 45-7.5 42C-7 30-5 20-2.6 12Z";
const TASSEL_THREADS_PATH = "M0 17V44M-1.3 17Q-3.4 30-3.8 44M1.3 17Q3.4 30 3.8 44";

/** Short goals have large beads with spacers between them. `gapRad` is left beside the head bead. */
const LAYOUT_BY_DAY_COUNT = {
  7: {
    beadRadius: 13,
    gapRad: 0.45,
    spacerOffsets: [0.22, 0.3, 0.38, 0.46, 0.54, 0.62, 0.7, 0.78],
  },
  21: { beadRadius: 10, gapRad: 0.21, spacerOffsets: [0.5] },
  49: { beadRadius: 5.5, gapRad: 0.145, spacerOffsets: [] },
  100: { beadRadius: 2.8, gapRad: 0.115, spacerOffsets: [] },
};

interface GoalBeadRingProps {
  dayCount: PracticeGoal["dayCount"];
  days: Pick<GoalDay, "status">[];
  width: number;
  /** Centred in the ring. */
  children: ReactNode;
}

/** A string of prayer beads on the dawn sky: one bead a day, clockwise from the tassel. */
export function GoalBeadRing({ dayCount, days, width, children }: GoalBeadRingProps) {
  const gradientId = useId();
  const { beadRadius, gapRad, spacerOffsets } = LAYOUT_BY_DAY_COUNT[dayCount];
  const height = (width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH;
  const origin = -VIEW_BOX_WIDTH / 2;
  const currentIndex = days.findIndex(({ status }) => status === "current");
  const beadPropsByStatus: Record<GoalDay["status"], CircleProps> = {
    met: { fill: `url(#${gradientId})` },
    missed: { r: beadRadius - 0.6, fill: "none", stroke: dawnColors.gold, strokeWidth: 0.8 },
    current: { fill: dawnColors.text },
    unreached: { r: beadRadius * 0.8, fill: dawnColors.track },
  };

  function getCenter(index: number) {
    const angle = gapRad + (index * 2 * (Math.PI - gapRad)) / (dayCount - 1);
    return { cx: -RING_RADIUS * Math.sin(angle), cy: RING_RADIUS * Math.cos(angle) };
  }

  return (
    <View style={{ width, height }}>
      <Svg
        width={width}
        height={height}
        viewBox={`${origin} ${origin} ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Defs>
          <RadialGradient id={gradientId} cx="35%" cy="30%" fx="35%" fy="30%" r="75%">
            <Stop offset={0} stopColor={dawnColors.text} />
            <Stop offset={0.35} stopColor={dawnColors.gold} />
            <Stop offset={1} stopColor={MEDAL_DESIGNS.milestone.darkColor} />
          </RadialGradient>
        </Defs>
        {range(dayCount - 1).flatMap((index) =>
          spacerOffsets.map((offset) => (
            <Circle
              key={index + offset}
              {...getCenter(index + offset)}
              r={SPACER_RADIUS}
              fill={days[index + 1]?.status === "unreached" ? dawnColors.track : dawnColors.gold}
            />
          )),
        )}
        {currentIndex >= 0 && (
          <Circle {...getCenter(currentIndex)} r={beadRadius + 4} fill={dawnColors.track} />
        )}
        {days.map(({ status }, index) => (
          <Circle key={index} {...getCenter(index)} r={beadRadius} {...beadPropsByStatus[status]} />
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
      <View style={[styles.center, { width, height: width }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: "absolute", alignItems: "center", justifyContent: "center" },
});
