import { secondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { G, Line, Path, Rect, Text as SvgText } from "react-native-svg";

import { useLayoutWidth } from "../../../hooks/useLayoutWidth";
import { fontFamilies } from "../../../theme/fonts";
import { useAppTheme } from "../../../theme/themes";
import { formatDurationWithUnits } from "../services/durationText";
import { buildHeartRateAxis } from "../services/heartRateAxis";
import { buildHeartRateSegments, type HeartRateSample } from "../services/heartRateSegments";

export const CHART_HEIGHT = 164;
const PLOT = { left: 32, top: 8, bottom: 140, rightInset: 2 };
const MIN_HIGHLIGHT_WIDTH = 4;
const TIME_LABEL_Y = CHART_HEIGHT - 6;

interface HeartRateChartProps {
  /** At least one, oldest first. */
  samples: HeartRateSample[];
  durationSec: number;
  /** Minutes to shade, numbered from 1. */
  highlightedMinutes: number[];
}

export function HeartRateChart({ samples, durationSec, highlightedMinutes }: HeartRateChartProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width, onLayout } = useLayoutWidth();
  const bpmValues = samples.map((sample) => sample.bpm);
  const minBpm = Math.min(...bpmValues);
  const maxBpm = Math.max(...bpmValues);
  const axis = buildHeartRateAxis(minBpm, maxBpm);
  const endSec = Math.max(durationSec, samples.at(-1)?.elapsedSec ?? 0, 1);
  const middleMinuteSec = Math.floor(endSec / 2 / secondsInMinute) * secondsInMinute;
  const plotWidth = width - PLOT.left - PLOT.rightInset;
  const highlightWidth = Math.max((plotWidth * secondsInMinute) / endSec, MIN_HIGHLIGHT_WIDTH);
  const labelProps = {
    fill: colors.onSurfaceVariant,
    fontFamily: fontFamilies.regular,
    fontSize: 12,
  };

  const getX = (elapsedSec: number) => PLOT.left + (plotWidth * elapsedSec) / endSec;
  const getY = (bpm: number) =>
    PLOT.bottom - ((PLOT.bottom - PLOT.top) * (bpm - axis.min)) / (axis.max - axis.min);

  function renderSegment(segment: HeartRateSample[], index: number) {
    const startX = getX(segment[0]?.elapsedSec ?? 0);
    const points = segment.map(({ elapsedSec, bpm }) => `${getX(elapsedSec)} ${getY(bpm)}`);
    // The final `h0` makes a segment of one sample show as a dot.
    const linePath = `M${points.join("L")}h0`;
    return (
      <G key={index}>
        <Path d={`${linePath}V${PLOT.bottom}H${startX}Z`} fill={colors.heartRate} opacity={0.1} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.heartRate}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t("history.heartRate.chartLabel", { minBpm, maxBpm })}
      onLayout={onLayout}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          {highlightedMinutes.map((minute) => (
            <Rect
              key={minute}
              x={getX(minute * secondsInMinute) - highlightWidth}
              y={0}
              width={highlightWidth}
              height={PLOT.bottom}
              rx={4}
              fill={colors.primaryContainer}
            />
          ))}
          {axis.ticks.map((bpm) => (
            <G key={bpm}>
              <Line
                x1={PLOT.left}
                x2={width}
                y1={getY(bpm)}
                y2={getY(bpm)}
                stroke={colors.outlineVariant}
              />
              <SvgText {...labelProps} y={getY(bpm) + 4}>
                {bpm}
              </SvgText>
            </G>
          ))}
          {buildHeartRateSegments(samples).map(renderSegment)}
          <SvgText {...labelProps} x={PLOT.left} y={TIME_LABEL_Y}>
            0
          </SvgText>
          {middleMinuteSec > 0 && (
            <SvgText {...labelProps} x={getX(middleMinuteSec)} y={TIME_LABEL_Y} textAnchor="middle">
              {formatDurationWithUnits(middleMinuteSec, t)}
            </SvgText>
          )}
          <SvgText {...labelProps} x={width} y={TIME_LABEL_Y} textAnchor="end">
            {formatDurationWithUnits(endSec, t)}
          </SvgText>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
