import {
  READING_RANGES,
  type ReadingHistory,
  type ReadingMetric,
  type ReadingRange,
} from '@vakta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetReadingHistoryQuery } from '../../../api/readingsApi';
import { Card, OptionChips, Stack, Text } from '../../../components';
import { useFormatters, useServices, useSystemStatus } from '../../../hooks';
import { getZoneCity } from '../../../i18n/timeZones';
import { QueryFallback } from '../../shared/QueryFallback';
import { useReadingFormatter } from '../useReadingFormatter';
import { ChartLegend } from './ChartLegend';
import { getExtremes } from './chartModel';
import { CHART_HEIGHT_DP, ReadingChart } from './ReadingChart';

const REFRESH_INTERVAL_MS = 30_000;

export function HistoryCard({ metric }: { metric: ReadingMetric }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const formatValue = useReadingFormatter();
  const { id: systemId, timeZone } = useSystemStatus().system;
  const isPhoneInSiteZone = useServices().device.getLocale().timeZone === timeZone;
  const [range, setRange] = useState<ReadingRange>('24h');
  const query = useGetReadingHistoryQuery(
    { systemId, metric, range },
    { pollingInterval: REFRESH_INTERVAL_MS },
  );
  const history = query.currentData;

  function summarizeHistory(loadedHistory: ReadingHistory): string {
    if (metric !== 'mains') {
      const { min, max } = getExtremes(loadedHistory);
      return t('health.chart.extremes', {
        min: formatValue(metric, min),
        max: formatValue(metric, max),
      });
    }
    const lastCut = loadedHistory.buckets.findLast(
      (bucket, index, buckets) => bucket.min === 0 && buckets[index - 1]?.min !== 0,
    );
    if (!lastCut) return t('health.chart.noPowerCuts');
    const time = formatTimestamp(lastCut.startedAt, timeZone, Date.parse(loadedHistory.to));
    return t('health.chart.lastPowerCut', { time });
  }
  const summary = history?.buckets.length ? summarizeHistory(history) : null;

  return (
    <>
      <OptionChips
        label={t('health.chart.period')}
        isLabelHidden
        options={READING_RANGES.map((value) => ({
          value,
          label: t(`health.chart.ranges.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
      <Card gap={8}>
        {history && summary ? (
          <>
            <Text variant="secondaryStrong">{summary}</Text>
            <ReadingChart
              history={history}
              metric={metric}
              range={range}
              timeZone={timeZone}
              label={t('health.chart.label', { range: t(`health.chart.ranges.${range}`), summary })}
            />
            <ChartLegend metric={metric} hasGaps={history.gaps.length > 0} />
            {!isPhoneInSiteZone && (
              <Text variant="caption">
                {t('health.chart.siteTime', {
                  city: getZoneCity(timeZone),
                })}
              </Text>
            )}
          </>
        ) : (
          <Stack justify="center" style={{ minHeight: CHART_HEIGHT_DP + 50 }}>
            {history && (
              <Text color="textSecondary" align="center">
                {t('health.chart.empty')}
              </Text>
            )}
            {!history && <QueryFallback error={query.error} onRetry={query.refetch} />}
          </Stack>
        )}
      </Card>
    </>
  );
}
