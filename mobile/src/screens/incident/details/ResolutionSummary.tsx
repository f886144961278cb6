import type { IncidentSummary } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { Banner, useAnnouncement } from '../../../components';
import { useFormatters, useServerNow, useSystemStatus } from '../../../hooks';

export function ResolutionSummary({
  resolvedAt,
  resolvedByName: name,
}: Pick<IncidentSummary, 'resolvedByName'> & { resolvedAt: string }) {
  const { t } = useTranslation();
  const { timeZone } = useSystemStatus().system;
  const { formatTimestamp } = useFormatters();
  const nowMs = useServerNow();
  const title = name ? t('incident.endedBy', { name }) : t('incident.ended');
  useAnnouncement(title);
  return (
    <Banner tone="success" title={title} message={formatTimestamp(resolvedAt, timeZone, nowMs)} />
  );
}
