import type { LocalDate } from "@hapjang/contracts/primitives";
import { compact } from "es-toolkit/array";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useFormatters } from "../hooks/useFormatters";
import { MIN_TOUCH_SIZE } from "../theme/spacing";
import { useAppTheme } from "../theme/themes";

export const DAY_HEIGHT = MIN_TOUCH_SIZE;
const RING_SIZE = 39;
const CIRCLE_SIZE = 33;
const DOT_SIZE = 5;

export interface DayMark {
  /** What the mark means. Screen readers say it after the date. */
  label: string;
  fillColor?: string;
  outlineColor?: string;
  textColor?: string;
  /** Draws a dot under the day. */
  dotColor?: string;
}

interface MonthCalendarDayProps {
  date: LocalDate;
  mark: DayMark | undefined;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  /** `false` on the pages beside the current month, which show only during a swipe. */
  isFocusable: boolean;
  onPress(): void;
}

export function MonthCalendarDay({
  date,
  mark,
  isToday,
  isSelected,
  isDisabled,
  isFocusable,
  onPress,
}: MonthCalendarDayProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const labels = [
    isToday && t("history.calendar.today"),
    formatDate(date, "weekdayMonthDay"),
    mark?.label,
  ];
  const defaultFillColor = isToday ? colors.primaryContainer : colors.surface;
  const fillColor = mark?.fillColor ?? defaultFillColor;
  const defaultTextColor = isDisabled ? colors.onSurfaceDisabled : colors.onSurface;

  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled || !isFocusable}
      onPress={onPress}
      style={({ pressed }) => [styles.day, pressed && styles.pressed]}
    >
      <View style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
        <View
          style={[
            styles.circle,
            { backgroundColor: fillColor, borderColor: mark?.outlineColor ?? fillColor },
          ]}
        >
          <Text
            aria-label={compact(labels).join(", ")}
            variant={isToday ? "labelLarge" : "bodyMedium"}
            maxFontSizeMultiplier={1.4}
            style={{ color: mark?.textColor ?? defaultTextColor }}
          >
            {Number(date.slice(8))}
          </Text>
        </View>
      </View>
      {mark?.dotColor !== undefined && (
        <View style={[styles.dot, { backgroundColor: mark.dotColor }]} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, height: DAY_HEIGHT, alignItems: "center" },
  pressed: { opacity: 0.6 },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
    borderColor: "transparent",
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    borderWidth: 1,
    alignItems: "center",
    justifyContent: "center",
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
