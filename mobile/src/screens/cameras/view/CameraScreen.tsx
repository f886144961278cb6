import { listCameras, selectCamera } from '@vakta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  Inline,
  joinDetails,
  OptionChips,
  Pill,
  Screen,
  Text,
} from '../../../components';
import { usePermission, useSystemStatus } from '../../../hooks';
import type { ScreenProps } from '../../routeTypes';
import { useCameraStatus } from '../useCameraStatus';
import { IncidentHeading, IncidentResponse } from './incidentSections';
import { LiveView } from './LiveView';

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>) {
  const { t } = useTranslation();
  const { systemId, deviceId, incidentId } = route.params;
  const { devices, system } = useSystemStatus();
  const canManageDevices = usePermission('manageDevices');
  // Selected once, so that the view does not change when another camera comes online.
  const [cameraId, setCameraId] = useState(() => selectCamera(devices, deviceId)?.id ?? '');
  const cameras = listCameras(devices);
  const camera = cameras.find(({ id }) => id === cameraId);
  const status = useCameraStatus(camera);
  const incidentResponse = incidentId && <IncidentResponse incidentId={incidentId} />;

  return (
    <Screen
      title={camera?.name ?? t('names.deviceKinds.camera')}
      onBack={navigation.goBack}
      headerRight={
        camera &&
        canManageDevices &&
        !incidentId && (
          <IconButton
            icon="settings"
            variant="tinted"
            label={t('devices.cameraSettings')}
            onPress={() =>
              navigation.navigate('DeviceDetail', { systemId, deviceId: camera.id }, { pop: true })
            }
          />
        )
      }
      testID="camera-screen"
    >
      <Inline gap={8} isWrapping>
        {camera && <Pill {...status} hasDot />}
        <Text variant="secondary">{joinDetails(system.name, camera?.room)}</Text>
      </Inline>
      {incidentId && <IncidentHeading incidentId={incidentId} />}
      {camera ? (
        <LiveView camera={camera}>{incidentResponse}</LiveView>
      ) : (
        <>
          {incidentResponse}
          <EmptyState
            icon="video-off"
            title={t('cameras.view.removedTitle')}
            message={t('cameras.view.removedMessage')}
          />
        </>
      )}
      {cameras.some(({ id }) => id !== cameraId) && (
        <OptionChips
          label={t('cameras.title')}
          options={cameras.map(({ id, name }) => ({ value: id, label: name }))}
          value={cameraId}
          onChange={setCameraId}
        />
      )}
    </Screen>
  );
}
