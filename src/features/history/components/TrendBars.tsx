import { clamp } from "es-toolkit/math";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector, useTapGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { SecondaryText } from "../../../components/SecondaryText";
import { useAnimatedProgress } from "../../../hooks/useAnimatedProgress";
import { useFormatters } from "../../../hooks/useFormatters";
import { useLayoutWidth } from "../../../hooks/useLayoutWidth";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/themes";

const MIN_BAR_HEIGHT = 3;

interface BarProps {
  fraction: number;
  color: string;
  isSelected: boolean;
}

function Bar({ fraction, color, isSelected }: BarProps) {
  const { colors } = useAppTheme();
  const animatedFraction = useAnimatedProgress(fraction);
  const heightStyle = useAnimatedStyle(() => ({ height: `${animatedFraction.get() * 100}%` }));
  const backgroundColor = fraction > 0 ? color : colors.outlineVariant;
  return (
    <View style={[styles.column, isSelected && { backgroundColor: colors.primaryContainer }]}>
      <Animated.View style={[styles.bar, { backgroundColor }, heightStyle]} />
    </View>
  );
}

interface TrendBarsProps {
  title: string;
  bars: { label: string; value: number }[];
  selectedIndex: number;
  color: string;
  height: number;
  onSelect(index: number): void;
}

/** A bar chart. Its bars are narrower than a finger, so the whole plot is one tap target. */
export function TrendBars({ title, bars, selectedIndex, color, height, onSelect }: TrendBarsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { width, onLayout } = useLayoutWidth();
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  const barDescriptions = bars.map(({ label, value }) => `${label}: ${formatNumber(value)}`);
  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: ({ x }) =>
      onSelect(clamp(Math.floor((x / width) * bars.length), 0, bars.length - 1)),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...barDescriptions].join(". ")}
      style={styles.chart}
    >
      <View style={styles.header}>
        <SecondaryText variant="labelMedium">{title}</SecondaryText>
        {maxValue > 0 && (
          <SecondaryText variant="labelSmall">
            {t("history.trends.highest", { value: maxValue })}
          </SecondaryText>
        )}
      </View>
      <GestureDetector gesture={tapGesture}>
        <View onLayout={onLayout} style={[styles.plot, { height }]}>
          {bars.map(({ value }, index) => (
            <Bar
              key={index}
              fraction={value / Math.max(maxValue, 1)}
              color={color}
              isSelected={index === selectedIndex}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xxs },
  header: { flexDirection: "row", justifyContent: "space-between" },
  plot: { flexDirection: "row" },
  column: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingVertical: spacing.xxs,
    borderRadius: cornerRadius.chip,
  },
  bar: { width: "62%", minHeight: MIN_BAR_HEIGHT, borderRadius: spacing.xxs },
});
