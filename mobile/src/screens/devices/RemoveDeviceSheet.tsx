import type { Device } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components';
import { useCommand, useToast } from '../../hooks';

interface RemoveDeviceSheetProps {
  device: Device;
  onClose: () => void;
}

export function RemoveDeviceSheet({ device: { id, name, kind }, onClose }: RemoveDeviceSheetProps) {
  const { t } = useTranslation();
  const { sendCommand, isPending } = useCommand();
  const { showToast } = useToast();

  async function removeDevice(): Promise<void> {
    const { error } = await sendCommand({ action: 'device_remove', payload: { deviceId: id } });
    if (!error) showToast(t('devices.remove.done', { name }));
    onClose();
  }

  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      title={t('devices.remove.title', { name })}
      message={t(`devices.remove.${kind === 'camera' ? 'cameraMessage' : 'sensorMessage'}`)}
      confirmLabel={t('common.remove')}
      isPending={isPending}
      onConfirm={removeDevice}
      onClose={onClose}
    />
  );
}
