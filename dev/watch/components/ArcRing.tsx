import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { watchColors } from "../watchTheme";

const STROKE_WIDTH = 7;

interface ArcRingProps {
  size: number;
  /** The filled fraction. Values above 1 show a full ring. */
  progress: number;
  tone: "bowing" | "meditation";
  children: ReactNode;
}

export function ArcRing({ size, progress, tone, children }: ArcRingProps) {
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    fill: "none",
    strokeWidth: STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={watchColors[`${tone}Track`]} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={watchColors[tone]}
            strokeDasharray={[circumference * progress, circumference]}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center" },
});
