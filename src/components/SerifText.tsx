import type { TextStyle } from "react-native";
import { Text, type TextProps } from "react-native-paper";

import { fontFamilies } from "../theme/fonts";

/** Conjoining jamo, compatibility jamo and syllables. */
const HANGUL_PATTERN = /[\u1100-\u11FFㄱ-ㅣ가-힣]/;
/** Hangul fills its em square, so it looks as large as Newsreader at a smaller size. */
const HANGUL_SIZE_RATIO = 0.86;
const LINE_HEIGHT_RATIO = 1.36;

/** Selects Gowun Batang for `text` that has any Hangul, and Newsreader otherwise. */
export function getSerifStyle(text: string, size: number): TextStyle {
  const hasHangul = HANGUL_PATTERN.test(text);
  return {
    fontFamily: hasHangul ? fontFamilies.koreanSerif : fontFamilies.serif,
    fontSize: hasHangul ? Math.round(size * HANGUL_SIZE_RATIO) : size,
    lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
  };
}

interface SerifTextProps extends Omit<TextProps<never>, "variant"> {
  /** The font size of text without Hangul. */
  size?: number;
  children: string;
}

export function SerifText({ size = 21, style, children, ...textProps }: SerifTextProps) {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[getSerifStyle(children, size), style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
