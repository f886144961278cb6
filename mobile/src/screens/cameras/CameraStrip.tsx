import { listCameras } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HorizontalScroll, SectionLabel } from '../../components';
import { useSystemStatus } from '../../hooks';
import { CameraPreview } from './CameraPreview';

/** Leaves the next card partly visible on a 320 dp screen. */
const CARD_WIDTH_DP = 240;

export function CameraStrip() {
  const { t } = useTranslation();
  const cameras = listCameras(useSystemStatus().devices);
  if (cameras.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('cameras.title')} />
      {cameras.length === 1 ? (
        <CameraPreview />
      ) : (
        <HorizontalScroll>
          {cameras.map(({ id }) => (
            <View key={id} style={{ width: CARD_WIDTH_DP }}>
              <CameraPreview deviceId={id} />
            </View>
          ))}
        </HorizontalScroll>
      )}
    </>
  );
}
