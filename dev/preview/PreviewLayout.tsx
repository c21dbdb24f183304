import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { darkColors } from "../../src/theme/colors";
import { spacing } from "../../src/theme/spacing";

const MIN_WIDE_WINDOW_WIDTH = 820;
const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;

/** A wide window shows the phone beside the tools. A narrow one is the phone, with the tools below. */
export function PreviewLayout({ phone, tools }: { phone: ReactNode; tools: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WINDOW_WIDTH;
  const framedHeight = Math.min(PHONE_HEIGHT, height - 2 * spacing.md);

  return (
    <ScrollView style={styles.page} contentContainerStyle={isWide && [styles.row, { height }]}>
      <View testID="phone" style={isWide ? [styles.frame, { height: framedHeight }] : { height }}>
        {phone}
      </View>
      <ScrollView
        testID="tools"
        style={isWide && styles.sidePanel}
        contentContainerStyle={styles.tools}
      >
        {tools}
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: "#DDD8CF" },
  row: { flexDirection: "row", justifyContent: "center", gap: spacing.lg, paddingLeft: spacing.lg },
  frame: {
    alignSelf: "center",
    width: PHONE_WIDTH,
    borderRadius: spacing.xl,
    boxShadow: `0 0 0 6px ${darkColors.surfaceVariant}`,
    overflow: "hidden",
  },
  sidePanel: { flex: 1, maxWidth: 760 },
  tools: { gap: spacing.md, padding: spacing.md },
});
