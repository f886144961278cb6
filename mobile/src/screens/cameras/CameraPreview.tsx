import { useNavigation } from '@react-navigation/native';
import { selectCamera } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { Icon, Pill, Stack, Text, Touchable } from '../../components';
import { useSystemStatus } from '../../hooks';
import { useCameraStatus } from './useCameraStatus';
import { VideoFrame } from './VideoFrame';

interface CameraPreviewProps {
  /** A camera, or the sensor for which a camera is selected. */
  deviceId?: string | null;
  incidentId?: string;
}

/** A card that opens the Camera view. It renders nothing in a system without cameras. */
export function CameraPreview({ deviceId, incidentId }: CameraPreviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const camera = selectCamera(useSystemStatus().devices, deviceId);
  const status = useCameraStatus(camera);
  if (!camera) return null;

  const params = { systemId: camera.systemId, deviceId: camera.id, incidentId };
  return (
    <Touchable
      aria-label={`${t('cameras.open', { name: camera.name })}, ${status.label}`}
      onPress={() => navigation.navigate('Camera', params, { pop: true })}
    >
      <VideoFrame aspectRatio={3}>
        <Stack gap={4} justify="space-between" style={{ flexGrow: 1, padding: 12 }}>
          <Stack align="flex-end">
            <Pill {...status} hasDot />
          </Stack>
          <Stack align="center">
            <Icon name={camera.online ? 'play-circle' : 'video-off'} size={36} color="onVideo" />
          </Stack>
          <Text variant="bodyStrong" color="onVideo" numberOfLines={1} style={{ marginLeft: 4 }}>
            {camera.name}
          </Text>
        </Stack>
      </VideoFrame>
    </Touchable>
  );
}
