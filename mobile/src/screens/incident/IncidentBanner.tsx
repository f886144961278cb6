import type { IncidentSummary } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../components';
import { useFormatters, useServerNow } from '../../hooks';
import { IncidentSurface } from './IncidentSurface';

interface IncidentBannerProps {
  summary: IncidentSummary;
  timeZone: string;
  /** Set where the screen does not already name the system. */
  systemName?: string;
  /** The number of active incidents that have no banner of their own. */
  otherCount?: number;
  onPress: () => void;
}

export function IncidentBanner({
  summary,
  timeZone,
  systemName,
  otherCount = 0,
  onPress,
}: IncidentBannerProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const detail = joinDetails(
    systemName,
    formatTimestamp(summary.startedAt, timeZone, useServerNow()),
    otherCount > 0 && t('incident.moreAlarms', { count: otherCount }),
  );
  return <IncidentSurface summary={summary} detail={detail} onPress={onPress} isCompact />;
}
