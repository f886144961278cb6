import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, PermissionSheet } from '../../components';
import { useAppDispatch, useServices } from '../../hooks';
import { hasLocationPermission, type Coordinates } from '../../platform/location/locationService';
import { refreshPhoneAccess } from '../../tasks/reminders/phoneAccess';

export function CurrentLocationButton({ onLocate }: { onLocate: (position: Coordinates) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { location } = useServices();
  const [step, setStep] = useState<'idle' | 'explaining' | 'locating' | 'blocked' | 'failed'>(
    'idle',
  );

  async function locatePhone(shouldPrompt: boolean): Promise<typeof step> {
    if (shouldPrompt) await location.requestPermission('foreground');
    const access = await dispatch(refreshPhoneAccess());
    if (!hasLocationPermission(access)) {
      return access.canAskAgain && !shouldPrompt ? 'explaining' : 'blocked';
    }
    // An approximate position can be kilometres from the home.
    if (!access.isPrecise || !access.areServicesEnabled) return 'blocked';
    onLocate(await location.getCurrentPosition());
    return 'idle';
  }

  function startLocating(shouldPrompt: boolean): void {
    setStep('locating');
    locatePhone(shouldPrompt).then(setStep, () => setStep('failed'));
  }

  return (
    <>
      <Button
        label={t('reminders.home.useCurrent')}
        icon="crosshair"
        variant="outline"
        isPending={step === 'locating'}
        onPress={() => startLocating(false)}
      />
      {step === 'failed' && <Banner tone="warning" message={t('reminders.home.positionFailed')} />}
      {step === 'blocked' && (
        <Banner
          tone="warning"
          message={t('reminders.home.positionBlocked')}
          actionLabel={t('common.openSettings')}
          onAction={() => {
            setStep('idle');
            void location.openSettings();
          }}
        />
      )}
      <PermissionSheet
        isVisible={step === 'explaining'}
        icon="crosshair"
        title={t('reminders.prompts.position.title')}
        message={t('reminders.prompts.position.message')}
        onContinue={() => startLocating(true)}
        onClose={() => setStep('idle')}
      />
    </>
  );
}
