import type { Incident } from '@vakta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useRuntime, useToast } from '../../hooks';
import { sharePosition } from '../../tasks/emergency/sharePosition';
import { usePositionPermission } from './usePositionPermission';

/** Shares the sender's position for this emergency only. */
export function SharePositionButton({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useToast();
  const [isPending, setIsPending] = useState(false);
  const { ensurePermission, permissionSheet } = usePositionPermission(() => {
    setIsPending(true);
    sharePosition(runtime, { systemId: incident.systemId, incidentId: incident.id })
      .catch(() => showToast(t('emergency.position.failed'), 'error'))
      .finally(() => setIsPending(false));
  });
  return (
    <>
      <Button
        label={t(incident.position ? 'emergency.position.update' : 'emergency.position.share')}
        icon="map-pin"
        variant="tinted"
        isPending={isPending}
        onPress={ensurePermission}
      />
      {permissionSheet}
    </>
  );
}
