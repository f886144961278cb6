import type { IncidentSummary } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../components';
import { useFormatters, useServerNow, useSystemStatus } from '../../hooks';
import { IncidentSurface } from './IncidentSurface';

interface IncidentHeaderProps {
  summary: IncidentSummary;
  /** Makes the header a link. */
  onPress?: () => void;
}

export function IncidentHeader({ summary, onPress }: IncidentHeaderProps) {
  const { t } = useTranslation();
  const { timeZone } = useSystemStatus().system;
  const { formatTimestamp, formatAge } = useFormatters();
  const nowMs = useServerNow();
  const detail = joinDetails(
    formatTimestamp(summary.startedAt, timeZone, nowMs),
    summary.resolvedAt ? t('incident.ended') : formatAge(summary.startedAt, nowMs),
  );
  return <IncidentSurface summary={summary} detail={detail} onPress={onPress} />;
}
