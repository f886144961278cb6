import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import mapPackAsset from '../../../assets/map-pack.zip';
import { ErrorState, LoadingState, Stack } from '../../components';
import { useServices } from '../../hooks';
import { openMapPack, type MapPack } from '../../map/mapPack';
import { getCaptionHeightDp } from './MapCaption';
import { MAP_HEIGHT_DP, MapView, type MapViewProps } from './MapView';

interface LocationMapProps extends MapViewProps {
  /** A change resets the zoom. */
  viewKey?: number;
}

/** Reads the bundled pack on its first layout, and releases it on unmount. */
export function LocationMap({ viewKey, ...viewProps }: LocationMapProps) {
  const { t } = useTranslation();
  const { readAsset } = useServices();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [pack, setPack] = useState<MapPack | 'loading' | 'failed'>('loading');
  const shouldLoad = width > 0 && pack === 'loading';
  useEffect(() => {
    if (shouldLoad) {
      readAsset(mapPackAsset)
        .then(openMapPack)
        .then(setPack, () => setPack('failed'));
    }
  }, [shouldLoad, readAsset]);

  return (
    <Stack
      gap={0}
      justify={typeof pack === 'object' ? 'flex-start' : 'center'}
      testID="location-map"
      // The caption's height is reserved, so that loading moves no control during a press.
      style={{ minHeight: MAP_HEIGHT_DP + getCaptionHeightDp(fontScale) }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {pack === 'loading' && <LoadingState />}
      {pack === 'failed' && (
        <ErrorState message={t('reminders.map.loadFailed')} onRetry={() => setPack('loading')} />
      )}
      {typeof pack === 'object' && (
        <MapView key={viewKey} {...viewProps} pack={pack} width={width} />
      )}
    </Stack>
  );
}
