import type { IncidentSummary } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { DeviceIcon, joinDetails, Pill, Row, RowGroup, SectionLabel } from '../../../components';
import { useFormatters, useSystemStatus } from '../../../hooks';
import { isStillDetecting } from '../isStillDetecting';

/** The sensors of an incident, in order of triggering. */
export function TriggerList({ summary }: { summary: IncidentSummary }) {
  const { t } = useTranslation();
  const { system, devices } = useSystemStatus();
  const { toLocalizedTime } = useFormatters();
  return (
    <>
      <SectionLabel title={t('incident.sensors')} />
      <RowGroup testID="incident-triggers">
        {summary.triggers.map((trigger, index) => {
          const device = devices.find(({ id }) => id === trigger.deviceId);
          const time = toLocalizedTime(trigger.triggeredAt, system.timeZone).format('HH:mm:ss');
          return (
            <Row
              key={index}
              icon="radio"
              tone="error"
              leading={
                device && <DeviceIcon kind={device.kind} isOpen={device.open} tone="error" />
              }
              title={trigger.deviceName ?? t('names.unknownSensor')}
              subtitle={joinDetails(trigger.room, time)}
              isWrapping
              trailing={
                device &&
                isStillDetecting(device) && (
                  <Pill tone="error" label={t('incident.stillDetecting')} />
                )
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
