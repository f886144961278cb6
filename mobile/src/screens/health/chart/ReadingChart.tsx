import type { ReadingHistory, ReadingMetric, ReadingRange } from '@vakta/core';
import { scaleLinear } from 'd3-scale';
import { area, curveLinear, curveStepAfter } from 'd3-shape';
import { memo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useFormatters } from '../../../hooks';
import { useTheme } from '../../../theme';
import { METRIC_DEFINITIONS } from '../metrics';
import { useReadingFormatter } from '../useReadingFormatter';
import { listSegments, listTimeTicks, listValueTicks, type ChartPoint } from './chartModel';

export const CHART_HEIGHT_DP = 190;
export const THRESHOLD_STROKE = { strokeWidth: 1.5, strokeDasharray: [4, 3] };
export const GAP_OPACITY = 0.3;
const MIN_GAP_WIDTH_DP = 2;
const DOT_RADIUS_DP = 4;
const PLOT_TOP_DP = 10;
const PLOT_BOTTOM_DP = CHART_HEIGHT_DP - 24;
const TIME_LABEL_HALF_WIDTH_DP = 18;
const TIME_PATTERNS: Record<ReadingRange, string> = { '24h': 'HH:mm', '7d': 'ddd', '30d': 'D MMM' };

interface ReadingChartProps {
  history: ReadingHistory;
  metric: ReadingMetric;
  range: ReadingRange;
  timeZone: string;
  label: string;
}

export const ReadingChart = memo(function ReadingChart({
  history,
  metric,
  range,
  timeZone,
  label,
}: ReadingChartProps) {
  const { colors, fonts } = useTheme();
  const { formatNumber, toLocalizedTime } = useFormatters();
  const formatValue = useReadingFormatter();
  const [width, setWidth] = useState(0);

  const plotLeft = { battery: 42, signal: 30, temperature: 32, mains: 48 }[metric];
  const valueTicks = listValueTicks(history, metric);
  const getX = scaleLinear(
    [Date.parse(history.from), Date.parse(history.to)],
    [plotLeft, width - DOT_RADIUS_DP],
  );
  const getY = scaleLinear(
    [Math.min(...valueTicks), Math.max(...valueTicks)],
    [PLOT_BOTTOM_DP, PLOT_TOP_DP],
  );
  const segments = listSegments(history);
  // The readings of a new panel make a line that is too short to see.
  const firstPoint = segments[0]?.[0];
  const isLineTooShort = !!firstPoint && getX(firstPoint.timeMs) > width - 2 * DOT_RADIUS_DP;
  const createAreaPath = (getOtherY: (point: ChartPoint) => number) => {
    const formatArea = area<ChartPoint>(
      (point) => getX(point.timeMs),
      getOtherY,
      (point) => getY(point.min),
    )
      .curve(metric === 'signal' || metric === 'mains' ? curveStepAfter : curveLinear)
      .digits(1);
    return segments.map((segment) => formatArea(segment)).join('');
  };
  const getRuleProps = (value: number) => ({
    x1: plotLeft,
    x2: width,
    y1: getY(value),
    y2: getY(value),
  });
  const textProps = { fill: colors.textSecondary, fontSize: 11, fontFamily: fonts.medium };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: CHART_HEIGHT_DP }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > plotLeft && (
        <Svg width={width} height={CHART_HEIGHT_DP} aria-hidden>
          {valueTicks.map((value) => (
            <G key={value}>
              <Line {...getRuleProps(value)} stroke={colors.border} />
              <SvgText {...textProps} x={plotLeft - 6} y={getY(value) + 4} textAnchor="end">
                {metric === 'temperature' ? `${formatNumber(value)}°` : formatValue(metric, value)}
              </SvgText>
            </G>
          ))}
          {listTimeTicks(history, range, timeZone).map((timeMs) => (
            <G key={timeMs} transform={`translate(${getX(timeMs)} ${PLOT_BOTTOM_DP})`}>
              <Line y2={4} stroke={colors.outline} />
              {getX(timeMs) < width - TIME_LABEL_HALF_WIDTH_DP && (
                <SvgText {...textProps} y={18} textAnchor="middle">
                  {toLocalizedTime(timeMs, timeZone).format(TIME_PATTERNS[range])}
                </SvgText>
              )}
            </G>
          ))}
          {history.gaps.map(({ from, to }) => (
            <Rect
              key={from}
              testID="chart-gap"
              x={getX(Date.parse(from))}
              y={PLOT_TOP_DP}
              width={Math.max(MIN_GAP_WIDTH_DP, getX(Date.parse(to)) - getX(Date.parse(from)))}
              height={PLOT_BOTTOM_DP - PLOT_TOP_DP}
              fill={colors.outline}
              fillOpacity={GAP_OPACITY}
            />
          ))}
          <Path d={createAreaPath(() => PLOT_BOTTOM_DP)} fill={colors.primary} fillOpacity={0.08} />
          {/* The band between each bucket's extremes, which is a line while the value is steady. */}
          <Path
            d={createAreaPath((point) => getY(point.max))}
            fill={colors.primary}
            stroke={colors.primary}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
          {isLineTooShort && (
            <Circle
              cx={getX(firstPoint.timeMs)}
              cy={getY(firstPoint.min)}
              r={DOT_RADIUS_DP}
              fill={colors.primary}
            />
          )}
          {metric !== 'mains' && (
            <Line
              {...getRuleProps(METRIC_DEFINITIONS[metric].threshold)}
              {...THRESHOLD_STROKE}
              stroke={colors[METRIC_DEFINITIONS[metric].warningTone]}
            />
          )}
        </Svg>
      )}
    </View>
  );
});
