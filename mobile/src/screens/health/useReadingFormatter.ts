import { MAX_SIGNAL_LEVEL, type ReadingMetric } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks';

export function useReadingFormatter(): (metric: ReadingMetric, value: number | null) => string {
  const { t } = useTranslation();
  const { formatPercent, formatTemperature } = useFormatters();
  const formatters: Record<ReadingMetric, (value: number) => string> = {
    battery: formatPercent,
    signal: (level) => `${level}/${MAX_SIGNAL_LEVEL}`,
    temperature: formatTemperature,
    mains: (value) => t(value ? 'health.mainsOn' : 'health.mainsOff'),
  };
  return (metric, value) => (value === null ? '–' : formatters[metric](value));
}
