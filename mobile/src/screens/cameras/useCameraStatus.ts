import type { Device } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks';
import type { Tone } from '../../theme';

/** The props of the camera's status pill. */
export function useCameraStatus(camera: Device | undefined): { label: string; tone: Tone } {
  const { t } = useTranslation();
  const { isLastKnown } = useConnection();
  if (isLastKnown) return { label: t('cameras.statusUnknown'), tone: 'neutral' };
  return camera?.online
    ? { label: t('common.online'), tone: 'success' }
    : { label: t('common.offline'), tone: 'error' };
}
