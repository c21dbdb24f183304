import { StyleSheet, Text } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useFormatters } from "../hooks/useFormatters";
import { fontFamilies } from "../theme/fonts";
import { AppIcon, type IconName } from "./AppIcon";

/** A `path` is drawn like an icon, in a view box of 24 by 24. */
export type MedalFaceContent = { number: number } | { icon: IconName } | { path: string };

const ICON_SIZE_RATIO = 0.36;
const MAX_FONT_SIZE_RATIO = 0.28;
/** The font size times the character count that still fits the disc. */
const MAX_TEXT_SIZE_RATIO = 1.04;

interface MedalFaceProps {
  face: MedalFaceContent;
  medalSize: number;
  color: string;
}

export function MedalFace({ face, medalSize, color }: MedalFaceProps) {
  const { formatNumber } = useFormatters();
  const iconSize = Math.round(medalSize * ICON_SIZE_RATIO);

  if ("icon" in face) {
    return <AppIcon name={face.icon} color={color} size={iconSize} />;
  }
  if ("path" in face) {
    return (
      <Svg width={iconSize} height={iconSize} viewBox="0 0 24 24">
        <Path d={face.path} fill={color} fillRule="evenodd" />
      </Svg>
    );
  }
  const text = formatNumber(face.number);
  const fontSize = medalSize * Math.min(MAX_FONT_SIZE_RATIO, MAX_TEXT_SIZE_RATIO / text.length);
  // Newsreader's figures sit high in their line.
  const paddingTop = fontSize * 0.2;
  return (
    <Text allowFontScaling={false} style={[styles.number, { color, fontSize, paddingTop }]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  number: { fontFamily: fontFamilies.serif, includeFontPadding: false },
});
