import type { ReadingMetric } from '@vakta/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Rect } from 'react-native-svg';
import { Inline, Text } from '../../../components';
import { useTheme } from '../../../theme';
import { METRIC_DEFINITIONS } from '../metrics';
import { useReadingFormatter } from '../useReadingFormatter';
import { GAP_OPACITY, THRESHOLD_STROKE } from './ReadingChart';

function LegendEntry({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Inline gap={4} style={{ maxWidth: '100%' }}>
      <Svg width={18} height={12} aria-hidden>
        {children}
      </Svg>
      <Text variant="caption">{label}</Text>
    </Inline>
  );
}

export function ChartLegend({ metric, hasGaps }: { metric: ReadingMetric; hasGaps: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatValue = useReadingFormatter();
  const { threshold, warningTone } = METRIC_DEFINITIONS[metric];
  return (
    <Inline isWrapping style={{ rowGap: 4 }}>
      {metric !== 'mains' && (
        <LegendEntry label={t('health.chart.threshold', { limit: formatValue(metric, threshold) })}>
          <Line x2={18} y1={6} y2={6} {...THRESHOLD_STROKE} stroke={colors[warningTone]} />
        </LegendEntry>
      )}
      {hasGaps && (
        <LegendEntry label={t('names.faults.panel_offline')}>
          <Rect
            x={3}
            width={12}
            height={12}
            rx={3}
            fill={colors.outline}
            fillOpacity={GAP_OPACITY}
          />
        </LegendEntry>
      )}
    </Inline>
  );
}
