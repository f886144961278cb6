import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionSheet } from '../../components';
import { useServices, useToast } from '../../hooks';
import { hasLocationPermission } from '../../platform/location/locationService';

/** Calls `onGranted` once location is permitted. The caller renders `permissionSheet`. */
export function usePositionPermission(onGranted: () => void) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { showToast } = useToast();
  const [nextStep, setNextStep] = useState<'prompt' | 'settings' | null>(null);

  async function ensurePermission(): Promise<void> {
    const access = await location.getAccess();
    if (hasLocationPermission(access)) onGranted();
    else setNextStep(access.canAskAgain ? 'prompt' : 'settings');
  }

  async function requestPermission(): Promise<void> {
    setNextStep(null);
    if (nextStep === 'settings') await location.openSettings();
    else if (hasLocationPermission(await location.requestPermission('foreground'))) onGranted();
    else showToast(t('emergency.position.denied'), 'warning');
  }

  const permissionSheet = (
    <PermissionSheet
      isVisible={nextStep !== null}
      icon="map-pin"
      title={t('emergency.position.permissionTitle')}
      message={t(`emergency.position.${nextStep ?? 'prompt'}`)}
      onContinue={requestPermission}
      onClose={() => setNextStep(null)}
    />
  );
  return { ensurePermission, permissionSheet };
}
