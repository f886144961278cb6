import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../components';
import { useSystemStatus } from '../../hooks';
import { IncidentBanner } from '../incident/IncidentBanner';

/** Keeps an alarm that ended in view until a member has acknowledged it. */
export function UnacknowledgedIncidents({
  onOpenIncident,
}: {
  onOpenIncident: (incidentId: string) => void;
}) {
  const { t } = useTranslation();
  const { system, unacknowledgedIncidents } = useSystemStatus();
  if (unacknowledgedIncidents.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('dashboard.endedIncidents')} />
      {unacknowledgedIncidents.map((summary) => (
        <IncidentBanner
          key={summary.id}
          summary={summary}
          timeZone={system.timeZone}
          onPress={() => onOpenIncident(summary.id)}
        />
      ))}
    </>
  );
}
