import type { IncidentKind } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, type ButtonProps } from '../../components';
import { useServices, useToast } from '../../hooks';
import { getEmergencyNumber } from './emergencyNumbers';

/** Opens the phone's dialler with the local emergency number. The user places the call. */
export function EmergencyCallButton({
  kind,
  variant = 'emergency',
}: Pick<ButtonProps, 'variant'> & { kind: IncidentKind }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const number = getEmergencyNumber(useServices().device.getLocale(), kind);
  return (
    <Button
      label={t('emergency.call', { number })}
      icon="phone"
      variant={variant}
      onPress={() =>
        Linking.openURL(`tel:${number}`).catch(() =>
          showToast(t('emergency.callNotStarted', { number }), 'error'),
        )
      }
    />
  );
}
