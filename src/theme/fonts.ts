import { configureFonts } from "react-native-paper";

/** PostScript names, which iOS looks up. The Android build gives its font files the same names. */
export const fontFamilies = {
  regular: "Pretendard-Regular",
  semiBold: "Pretendard-SemiBold",
  serif: "Newsreader-Regular",
  koreanSerif: "GowunBatang-Regular",
} as const;

const regular = { fontFamily: fontFamilies.regular, fontWeight: "400", letterSpacing: 0 } as const;
const serif = { ...regular, fontFamily: fontFamilies.serif };
export const semiBold = {
  ...regular,
  fontFamily: fontFamilies.semiBold,
  fontWeight: "600",
} as const;

/** The display and headline variants are for figures and English verses: they have no Hangul. */
export const fonts = {
  ...configureFonts({
    config: {
      displayLarge: { ...serif, fontSize: 76, lineHeight: 84 },
      displayMedium: { ...serif, fontSize: 56, lineHeight: 64 },
      displaySmall: { ...serif, fontSize: 44, lineHeight: 52 },
      headlineLarge: { ...serif, fontSize: 30, lineHeight: 36 },
      headlineMedium: { ...serif, fontSize: 26, lineHeight: 34 },
      // Paper sets dialog titles in this variant.
      headlineSmall: { ...semiBold, fontSize: 20, lineHeight: 28 },
      titleLarge: { ...semiBold, fontSize: 22, lineHeight: 28 },
      titleMedium: { ...semiBold, fontSize: 16, lineHeight: 22 },
      titleSmall: { ...semiBold, fontSize: 14, lineHeight: 20 },
      labelLarge: { ...semiBold, fontSize: 14, lineHeight: 20 },
      labelMedium: { ...semiBold, fontSize: 12, lineHeight: 16 },
      labelSmall: { ...regular, fontSize: 12, lineHeight: 16 },
      bodyLarge: { ...regular, fontSize: 16, lineHeight: 24 },
      bodyMedium: { ...regular, fontSize: 14, lineHeight: 20 },
      bodySmall: { ...regular, fontSize: 13, lineHeight: 18 },
    },
  }),
  default: regular,
};
