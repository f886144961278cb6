import { useNavigation } from '@react-navigation/native';
import { MAX_UNACKNOWLEDGED_INCIDENT_COUNT, selectCamera, type SystemEvent } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useAcknowledgeIncidentMutation } from '../../api/incidentsApi';
import { Button, Inline, Pill, RowDetails } from '../../components';
import { useConnection, usePermission, useSystemStatus, useToast } from '../../hooks';
import type { StatusSnapshot } from '../../store/slices/systemsSlice';

/** Prefers the live status, because only the newest page of events is refetched. */
function isAlarmAcknowledged(event: SystemEvent, status: Omit<StatusSnapshot, 'version'>): boolean {
  const { activeIncidents, unacknowledgedIncidents, recentEvents } = status;
  const incident = [...activeIncidents, ...unacknowledgedIncidents].find(
    ({ id }) => id === event.id,
  );
  if (incident) return incident.isAcknowledged;
  const isCoveredByStatus =
    unacknowledgedIncidents.length < MAX_UNACKNOWLEDGED_INCIDENT_COUNT &&
    recentEvents.some(({ createdAt }) => createdAt > event.createdAt);
  return isCoveredByStatus || event.acknowledgedAt !== null;
}

export function AlarmActions({ event }: { event: SystemEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSystemStatus();
  const canAcknowledge = usePermission('acknowledge');
  const { isOffline } = useConnection();
  const { showError } = useToast();
  const [acknowledgeIncident, acknowledgement] = useAcknowledgeIncidentMutation();
  const isAcknowledged = isAlarmAcknowledged(acknowledgement.data ?? event, status);
  const camera = selectCamera(status.devices, event.deviceId ?? undefined);
  const incidentKey = { systemId: event.systemId, incidentId: event.id };

  return (
    <RowDetails>
      <Inline gap={0} isWrapping style={{ columnGap: 8 }}>
        {isAcknowledged && <Pill tone="success" icon="check" label={t('history.acknowledged')} />}
        {!isAcknowledged && !canAcknowledge && (
          <Pill tone="warning" label={t('history.unacknowledged')} />
        )}
        {!isAcknowledged && canAcknowledge && (
          <Button
            label={t('incident.actions.acknowledge')}
            variant="tinted"
            isCompact
            isPending={acknowledgement.isLoading}
            isDisabled={isOffline}
            onPress={() => acknowledgeIncident(incidentKey).unwrap().catch(showError)}
          />
        )}
        {camera && (
          <Button
            label={t('history.openCamera')}

            variant="outline"
            isCompact
            onPress={() => navigation.navigate('Camera', { ...incidentKey, deviceId: camera.id })}
          />
        )}
      </Inline>
    </RowDetails>
  );
}
