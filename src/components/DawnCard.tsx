import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { cornerRadius } from "../theme/spacing";
import { DawnSky } from "./DawnSky";

interface DawnCardProps {
  ridgeHeight?: number;
  groundHeight?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The hero card of a screen. */
export function DawnCard({ ridgeHeight, groundHeight, style, children }: DawnCardProps) {
  return (
    <View style={[styles.card, style]}>
      <DawnSky ridgeHeight={ridgeHeight} groundHeight={groundHeight} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: cornerRadius.hero, overflow: "hidden" },
});
