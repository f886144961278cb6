import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton, Stack } from '../../components';
import {
  clampCamera,
  createCamera,
  getCameraCenter,
  getScaleStepM,
  getZoomForDistance,
  MAX_ZOOM,
  MIN_ZOOM,
  type MapCamera,
} from '../../map/mapCamera';
import type { MapPack } from '../../map/mapPack';
import type { Coordinates } from '../../platform/location/locationService';
import { getMapColors, useTheme } from '../../theme';
import { MapCanvas } from './MapCanvas';
import { MapCaption } from './MapCaption';
import { RadiusCircle, ScaleBar } from './mapOverlays';
import { useDistanceFormatter } from './useDistanceFormatter';
import { useMapGesture } from './useMapGesture';

export const MAP_HEIGHT_DP = 232;
const OVERVIEW_ZOOM = 5;
const CIRCLE_RADIUS_DP = { min: 36, initial: 86, max: 104 };

export interface MapViewProps {
  /** Null shows an overview of the region of `timeZone`. */
  center: Coordinates | null;
  radiusM: number;
  timeZone?: string;
  /** Without it the map zooms but does not pan. */
  onCenterChange?: (center: Coordinates) => void;
}

export function MapView({
  pack,
  width,
  center,
  radiusM,
  timeZone = '',
  onCenterChange,
}: MapViewProps & { pack: MapPack; width: number }) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormatter();
  const theme = useTheme();
  const [lng, lat] = center
    ? [center.lng, center.lat]
    : (pack.manifest.timeZoneCenters[timeZone] ?? [0, 50]);
  const getFittingZoom = (radiusDp: number) =>
    getZoomForDistance(createCamera({ lat, lng }, MIN_ZOOM), radiusM, radiusDp);

  const [zoom, setZoom] = useState(
    center ? getFittingZoom(CIRCLE_RADIUS_DP.initial) : OVERVIEW_ZOOM,
  );
  const [fittedRadiusM, setFittedRadiusM] = useState(radiusM);
  if (radiusM !== fittedRadiusM) {
    setFittedRadiusM(radiusM);
    if (center) {
      setZoom(
        Math.min(
          getFittingZoom(CIRCLE_RADIUS_DP.max),
          Math.max(getFittingZoom(CIRCLE_RADIUS_DP.min), zoom),
        ),
      );
    }
  }

  const camera = useMemo(() => createCamera({ lat, lng }, zoom), [lat, lng, zoom]);
  const changeCamera = (next: MapCamera) => {
    setZoom(next.zoom);
    if (next.x !== camera.x || next.y !== camera.y) onCenterChange?.(getCameraCenter(next));
  };
  const changeZoom = (delta: number) =>
    changeCamera(clampCamera({ ...camera, zoom: camera.zoom + delta }));
  const { gesture, liveCamera, drawnCamera } = useMapGesture(
    camera,
    !!onCenterChange,
    changeCamera,
  );
  const viewport = useMemo(
    () => ({ ...drawnCamera, width, height: MAP_HEIGHT_DP }),
    [drawnCamera, width],
  );
  const scaleStepM = getScaleStepM(viewport);

  return (
    <>
      <View style={{ height: MAP_HEIGHT_DP }}>
        <GestureDetector gesture={gesture} touchAction={onCenterChange ? 'none' : 'pan-y'}>
          <View
            accessible
            role="img"
            aria-label={t('reminders.map.label', { radius: formatDistance(radiusM) })}
            collapsable={false}
            style={{ flex: 1, overflow: 'hidden', backgroundColor: getMapColors(theme).land }}
          >
            {/* The key commits a new drawing and its transform in the same frame. */}
            <MapCanvas
              key={`${viewport.x}/${viewport.y}/${viewport.zoom}`}
              pack={pack}
              viewport={viewport}
              liveCamera={liveCamera}
            />
            <RadiusCircle radiusM={radiusM} viewport={viewport} liveCamera={liveCamera} />
            <ScaleBar
              distanceM={scaleStepM}
              label={formatDistance(scaleStepM)}
              liveCamera={liveCamera}
            />
          </View>
        </GestureDetector>
        <Stack gap={8} style={{ position: 'absolute', right: 8, bottom: 8 }}>
          <IconButton
            icon="plus"
            variant="surface"
            label={t('reminders.map.zoomIn')}
            isDisabled={camera.zoom >= MAX_ZOOM}
            onPress={() => changeZoom(1)}
          />
          <IconButton
            icon="minus"
            variant="surface"
            label={t('reminders.map.zoomOut')}
            isDisabled={camera.zoom <= MIN_ZOOM}
            onPress={() => changeZoom(-1)}
          />
        </Stack>
      </View>
      <MapCaption
        pack={pack}
        hasPosition={center !== null}
        {...camera}
        width={width}
        height={MAP_HEIGHT_DP}
      />
    </>
  );
}
