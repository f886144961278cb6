import { useNavigation } from '@react-navigation/native';
import { MAX_DEVICE_COUNT } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { Banner, DeviceIcon, Row, RowGroup, Sheet } from '../../../components';
import { useSystemStatus } from '../../../hooks';

export function AddDeviceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system, devices } = useSystemStatus();

  function openScreen(name: 'AddSensor' | 'AddCamera'): void {
    onClose();
    navigation.navigate(name, { systemId: system.id });
  }

  return (
    <Sheet isVisible title={t('devices.add.title')} onClose={onClose}>
      {devices.length >= MAX_DEVICE_COUNT ? (
        <Banner tone="warning" message={t('errors.device_limit_reached')} />
      ) : (
        <RowGroup>
          <Row
            leading={<DeviceIcon kind="motion" />}
            title={t('devices.add.sensor')}
            subtitle={t('devices.add.sensorHint')}
            onPress={() => openScreen('AddSensor')}
          />
          <Row
            leading={<DeviceIcon kind="camera" />}
            title={t('cameras.add.title')}
            subtitle={t('devices.add.cameraHint')}
            onPress={() => openScreen('AddCamera')}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
