import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useFormatters } from "../hooks/useFormatters";
import type { DayStat } from "../models/records";
import { spacing } from "../theme/spacing";

const DOT_SIZE = 10;

interface WeekDotsProps {
  /** Oldest first. The last one is today. */
  weekStats: DayStat[];
  isPracticeDay(dayStat: DayStat): boolean;
  accessibilityLabel: string;
  dotColor: string;
  textColor: string;
}

export function WeekDots({
  weekStats,
  isPracticeDay,
  accessibilityLabel,
  dotColor,
  textColor,
}: WeekDotsProps) {
  const { formatDate } = useFormatters();
  const filledStyle = { backgroundColor: dotColor, borderColor: dotColor };
  const practiceDayNames = weekStats
    .filter(isPracticeDay)
    .map(({ date }) => formatDate(date, "weekday"));

  return (
    <View
      accessible
      role="img"
      aria-label={[accessibilityLabel, ...practiceDayNames].join(", ")}
      style={styles.week}
    >
      {weekStats.map((dayStat, index) => (
        <View key={dayStat.date} style={styles.day}>
          <View
            style={[styles.dot, isPracticeDay(dayStat) ? filledStyle : { borderColor: textColor }]}
          />
          <Text
            variant={index === weekStats.length - 1 ? "labelMedium" : "labelSmall"}
            maxFontSizeMultiplier={1.3}
            style={{ color: textColor }}
          >
            {formatDate(dayStat.date, "narrowWeekday")}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row", flexGrow: 1, minWidth: 112, maxWidth: 172 },
  day: { flex: 1, alignItems: "center", gap: spacing.xxs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: 1 },
});
