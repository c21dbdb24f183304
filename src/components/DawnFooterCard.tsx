import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { dawnColors } from "../theme/colors";
import { cornerRadius, spacing } from "../theme/spacing";
import { DawnSky } from "./DawnSky";

const RIDGE_HEIGHT = 44;

interface DawnFooterCardProps {
  children: ReactNode;
  footer: ReactNode;
}

/** A hero card with `children` on the sky, and a band below the ridges that grows with `footer`. */
export function DawnFooterCard({ children, footer }: DawnFooterCardProps) {
  return (
    <View style={styles.card}>
      <View style={styles.sky}>
        <DawnSky ridgeHeight={RIDGE_HEIGHT} groundHeight={2} />
        {children}
      </View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: cornerRadius.hero,
    overflow: "hidden",
    backgroundColor: dawnColors.nearRidge,
  },
  sky: { padding: spacing.md, paddingBottom: RIDGE_HEIGHT },
  footer: { paddingHorizontal: spacing.sm, paddingTop: spacing.xxs, paddingBottom: spacing.md },
});
