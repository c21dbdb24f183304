import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { DawnCard } from "../../../components/DawnCard";
import { dawnColors } from "../../../theme/colors";
import { palette } from "../palette";

const GROUND_HEIGHT = 36;

interface BowIllustrationProps {
  accessibilityLabel: string;
  /** SVG elements. The origin is the middle of the cushion's surface. */
  children: ReactNode;
}

/** The setting of each drawing: a bowing cushion under the dawn sky. */
export function BowIllustration({ accessibilityLabel, children }: BowIllustrationProps) {
  return (
    <DawnCard groundHeight={GROUND_HEIGHT} style={styles.card}>
      <View accessible role="img" aria-label={accessibilityLabel} style={styles.canvas}>
        <Svg
          width="100%"
          height="100%"
          viewBox="-112 -216 224 228"
          preserveAspectRatio="xMidYMax meet"
        >
          <Circle cy={-116} r={90} fill={dawnColors.text} opacity={0.07} />
          <Circle
            cy={-116}
            r={90}
            fill="none"
            stroke={dawnColors.gold}
            strokeWidth={2.4}
            strokeLinecap="round"
            strokeDasharray="0.01 5.226"
            opacity={0.6}
          />
          <Path
            d="M-90 -1C-40 -3 40 -3 90 -1C99 0 99 10 90 10.5C40 12 -40 12 -90 10.5C-99 10 -99 0 -90 -1Z"
            fill={palette.cushion}
          />
          <Path
            d="M-96.6 5C-40 6.5 40 6.5 96.6 5C96.6 8 94 10.3 90 10.5C40 12 -40 12 -90 10.5C-94 10.3 -96.6 8 -96.6 5Z"
            fill={palette.cushionShade}
          />
          {children}
        </Svg>
      </View>
    </DawnCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 220 },
  canvas: { position: "absolute", top: 0, left: 0, right: 0, bottom: GROUND_HEIGHT / 2 },
});
