import { isIncidentEvent } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { EventRow, Row, RowGroup, SectionLabel } from '../../components';
import { useFormatters, useServerNow, useSystemStatus } from '../../hooks';

interface RecentEventsProps {
  onOpenHistory: () => void;
  onOpenIncident: (incidentId: string) => void;
}

export function RecentEvents({ onOpenHistory, onOpenIncident }: RecentEventsProps) {
  const { t } = useTranslation();
  const { system, recentEvents } = useSystemStatus();
  const { formatTimestamp } = useFormatters();
  const nowMs = useServerNow(60_000);
  return (
    <>
      <SectionLabel
        title={t('dashboard.recentActivity')}
        actionLabel={t('dashboard.seeAll')}
        onAction={onOpenHistory}
      />
      <RowGroup testID="recent-events">
        {recentEvents.length === 0 && (
          <Row
            icon="clock"
            tone="neutral"
            title={t('dashboard.noEvents')}
            subtitle={t('dashboard.noEventsHint')}
          />
        )}
        {recentEvents.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            time={formatTimestamp(event.createdAt, system.timeZone, nowMs)}
            onPress={isIncidentEvent(event) ? () => onOpenIncident(event.id) : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
