import { StyleSheet, View, type ViewStyle } from "react-native";

import { useAppTheme } from "../../../theme/themes";
import type { GoalDay, GoalProgress } from "../services/goalProgress";

const COLUMN_COUNT_BY_DAY_COUNT = { 7: 14, 21: 21, 49: 25, 100: 25 };
/** Slightly under 100, so that rounding never wraps the last bead of a row. */
const ROW_WIDTH_PERCENT = 99.9;

/** The days of a goal as rows of small beads, for a card. */
export function GoalBeadRows({ progress: { goal, days } }: { progress: GoalProgress }) {
  const { colors } = useAppTheme();
  const width = `${ROW_WIDTH_PERCENT / COLUMN_COUNT_BY_DAY_COUNT[goal.dayCount]}%` as const;
  const styleByStatus: Record<GoalDay["status"], ViewStyle> = {
    met: { backgroundColor: colors.bowingFill },
    missed: { borderWidth: 1, borderColor: colors.bowingFill },
    current: { borderWidth: 2, borderColor: colors.primary },
    unreached: { backgroundColor: colors.outlineVariant, transform: [{ scale: 0.75 }] },
  };

  return (
    <View style={styles.rows}>
      {days.map(({ date, status }) => (
        <View key={date} style={[styles.cell, { width }]}>
          <View style={[styles.bead, styleByStatus[status]]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: "row", flexWrap: "wrap" },
  cell: { padding: 1.5 },
  bead: { width: "100%", aspectRatio: 1, borderRadius: "50%" },
});
