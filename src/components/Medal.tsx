import type { BadgeCategory } from "@hapjang/contracts/badgeKeys";
import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { dawnColors } from "../theme/colors";
import { useAppTheme } from "../theme/themes";
import { MEDAL_DESIGNS } from "./MedalDesigns";
import { MedalFace, type MedalFaceContent } from "./MedalFace";

interface MedalProps {
  /** Selects the shape and the colours. */
  category: BadgeCategory;
  face: MedalFaceContent;
  size: number;
  isLocked?: boolean;
}

/** A petalled medal. It is hidden from screen readers, so name it in the text beside it. */
export function Medal({ category, face, size, isLocked = false }: MedalProps) {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const { outlinePath, ...earnedColors } = MEDAL_DESIGNS[category];
  const { lightColor, darkColor, discColor } = isLocked
    ? {
        lightColor: colors.outlineVariant,
        darkColor: colors.outlineVariant,
        discColor: colors.background,
      }
    : earnedColors;
  const faceColor = isLocked ? colors.onSurfaceVariant : dawnColors.text;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="15%" y1="5%" x2="85%" y2="95%">
            <Stop offset={0} stopColor={lightColor} />
            <Stop offset={1} stopColor={darkColor} />
          </LinearGradient>
        </Defs>
        <Path d={outlinePath} fill={`url(#${gradientId})`} />
        <Circle r={30} fill={discColor} />
        <Circle
          r={33.42}
          fill="none"
          stroke={faceColor}
          strokeOpacity={isLocked ? 0.25 : 0.7}
          strokeWidth={1.3}
          strokeLinecap="round"
          strokeDasharray={[0.1, 3.4]}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.face]}>
        <MedalFace face={face} medalSize={size} color={faceColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: "center", justifyContent: "center" },
});
