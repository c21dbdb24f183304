import koreanSerifUrl from "@expo-google-fonts/gowun-batang/400Regular/GowunBatang_400Regular.ttf";
import serifUrl from "@expo-google-fonts/newsreader/400Regular/Newsreader_400Regular.ttf";
import iconsUrl from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import regularUrl from "pretendard/dist/public/static/Pretendard-Regular.otf";
import semiBoldUrl from "pretendard/dist/public/static/Pretendard-SemiBold.otf";

import { fontFamilies } from "../../src/theme/fonts";

export async function loadFonts(): Promise<void> {
  // The Korean serif is 8 MB, so the browser loads it on first use.
  document.fonts.add(new FontFace(fontFamilies.koreanSerif, `url(${koreanSerifUrl})`));

  const fontFaces = [
    new FontFace(fontFamilies.regular, `url(${regularUrl})`),
    new FontFace(fontFamilies.semiBold, `url(${semiBoldUrl})`, { weight: "600" }),
    new FontFace(fontFamilies.serif, `url(${serifUrl})`),
    new FontFace("MaterialDesignIcons", `url(${iconsUrl})`),
  ];
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map((fontFace) => fontFace.load()));
}
