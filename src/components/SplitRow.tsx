import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "../theme/spacing";

/** Places two children at opposite ends of a line, and wraps the second when they do not fit. */
export function SplitRow({ style, children }: Pick<ViewProps, "style" | "children">) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
});
