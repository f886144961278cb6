import type { IncidentSummary } from '@vakta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResolveIncidentMutation } from '../../../api/incidentsApi';
import { Banner, Button, ConfirmationSheet } from '../../../components';
import { useConnection, useFormatters, useSystemStatus } from '../../../hooks';
import { isStillDetecting } from '../isStillDetecting';

export function EndAlarmButton({
  summary,
  isSender,
}: {
  summary: IncidentSummary;
  isSender: boolean;
}) {
  const { t } = useTranslation();
  const { system, devices } = useSystemStatus();
  const { isOffline } = useConnection();
  const { formatError } = useFormatters();
  const [resolveIncident, { isLoading, error, reset }] = useResolveIncidentMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const textKey = isSender ? 'safe' : 'end';
  const detectingNames = devices
    .filter(
      (device) =>
        isStillDetecting(device) && summary.triggers.some(({ deviceId }) => deviceId === device.id),
    )
    .map(({ name }) => name);

  async function endAlarm(): Promise<void> {
    const result = await resolveIncident({ systemId: system.id, incidentId: summary.id });
    if (!result.error) setIsConfirming(false);
  }

  return (
    <>
      <Button
        label={t(`incident.${textKey}.action`)}
        variant="outline"
        isDisabled={isOffline}
        onPress={() => {
          reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t(`incident.${textKey}.title`)}
        message={t(`incident.${textKey}.message`)}
        confirmLabel={t(`incident.${textKey}.action`)}
        isPending={isLoading}
        error={error && formatError(error)}
        onConfirm={endAlarm}
        onClose={() => setIsConfirming(false)}
      >
        {detectingNames.length > 0 && (
          <Banner
            tone="error"
            title={t('incident.stillDetecting')}
            message={detectingNames.join(', ')}
          />
        )}
        {!system.online && <Banner tone="warning" message={t('incident.sirenUnreachable')} />}
      </ConfirmationSheet>
    </>
  );
}
