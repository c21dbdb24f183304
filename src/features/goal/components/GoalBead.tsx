import Animated, {
  Extrapolation,
  interpolate,
  type SharedValue,
  useAnimatedProps,
} from "react-native-reanimated";
import { Circle } from "react-native-svg";

import { dawnColors } from "../../../theme/colors";
import type { GoalDay } from "../services/goalProgress";

/** The fraction of the fill animation over which one bead grows. */
const GROWTH_FRACTION = 0.15;
/** Android throws on a radial gradient whose radius is 0. */
const MIN_RADIUS = 1;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface GoalBeadProps {
  status: GoalDay["status"];
  center: { cx: number; cy: number };
  radius: number;
  goldFill: string;
  fillProgress: SharedValue<number>;
  /** The bead's position along the ring, in [0, 1). */
  ringFraction: number;
}

function GoldBead({ center, radius, goldFill, fillProgress, ringFraction }: GoalBeadProps) {
  const start = ringFraction * (1 - GROWTH_FRACTION);
  const animatedProps = useAnimatedProps(() => ({
    r: interpolate(
      fillProgress.get(),
      [start, start + GROWTH_FRACTION],
      [MIN_RADIUS, radius],
      Extrapolation.CLAMP,
    ),
  }));
  return <AnimatedCircle {...center} fill={goldFill} animatedProps={animatedProps} />;
}

export function GoalBead(props: GoalBeadProps) {
  const { status, center, radius } = props;
  switch (status) {
    case "met":
      return <GoldBead {...props} />;
    case "missed":
      return (
        <Circle
          {...center}
          r={radius - 0.6}
          fill="none"
          stroke={dawnColors.gold}
          strokeWidth={0.8}
        />
      );
    case "current":
      return (
        <Circle
          {...center}
          r={radius}
          fill={dawnColors.text}
          stroke={dawnColors.track}
          strokeWidth={Math.min(8, 2 * radius)}
        />
      );
    case "unreached":
      return <Circle {...center} r={radius * 0.8} fill={dawnColors.track} />;
  }
}
