import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { usePlatformComponents } from "../../../components/PlatformComponents";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { playerColors } from "../palette";

const CONTROL_WIDTH = 84;
const RIPPLE_RADII = [42, 58, 78, 102, 130];
const RIPPLE_AREA_SIZE = 264;

interface PlayerCardLayoutProps {
  /** Drawn at the centre of the ripples. */
  control: ReactNode;
  children: ReactNode;
}

export function PlayerCardLayout({ control, children }: PlayerCardLayoutProps) {
  const { Gradient } = usePlatformComponents();
  return (
    <View style={styles.card}>
      <Gradient
        colors={playerColors.gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Svg width={RIPPLE_AREA_SIZE} height={RIPPLE_AREA_SIZE} style={styles.ripples}>
        {RIPPLE_RADII.map((radius, index) => (
          <Circle
            key={radius}
            cx="50%"
            cy="50%"
            r={radius}
            fill="none"
            stroke={playerColors.ring}
            strokeOpacity={0.5 - 0.1 * index}
          />
        ))}
      </Svg>
      <View style={styles.text}>{children}</View>
      <View style={styles.control}>{control}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 132,
    padding: spacing.md,
    borderRadius: cornerRadius.hero,
    overflow: "hidden",
  },
  ripples: { position: "absolute", right: spacing.md + (CONTROL_WIDTH - RIPPLE_AREA_SIZE) / 2 },
  text: { flex: 1, paddingLeft: spacing.xxs },
  control: { width: CONTROL_WIDTH, alignItems: "center" },
});
