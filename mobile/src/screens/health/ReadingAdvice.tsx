import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Banner, Text } from '../../components';
import { METRIC_DEFINITIONS, type Reading } from './metrics';
import { useReadingFormatter } from './useReadingFormatter';

interface ReadingAdviceProps {
  panelReading: Reading;
  warningDeviceNames: string[];
  isLastKnown: boolean;
}

export function ReadingAdvice({
  panelReading,
  warningDeviceNames,
  isLastKnown,
}: ReadingAdviceProps) {
  const { t } = useTranslation();
  const { metric, value, isWarning } = panelReading;
  const { threshold, warningTone } = METRIC_DEFINITIONS[metric];
  const limit = useReadingFormatter()(metric, threshold);
  const names = warningDeviceNames.join(', ');
  const warning = clsx(
    isWarning && t(`health.metrics.${metric}.warningAdvice`),
    names && metric !== 'mains' && t(`health.metrics.${metric}.deviceAdvice`, { names }),
  );
  if (warning) return <Banner tone={warningTone} message={warning} />;
  if (isLastKnown) return <Text variant="secondary">{t('health.lastKnownAdvice')}</Text>;
  return (
    <Text variant="secondary">
      {value === null
        ? t('health.unknownAdvice')
        : t(`health.metrics.${metric}.normalAdvice`, { limit })}
    </Text>
  );
}
