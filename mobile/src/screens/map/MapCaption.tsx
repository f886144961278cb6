import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../../components';
import { getCameraCenter, getScaleStepM, type Viewport } from '../../map/mapCamera';
import type { MapPack } from '../../map/mapPack';
import { findNearestTown } from '../../map/nearestTown';
import { isStreetMapMissing } from '../../map/scene';
import { useDistanceFormatter } from './useDistanceFormatter';

const VERTICAL_PADDING_DP = 8;
const LINE_HEIGHT_DP = 16;
/** Two lines of description and one of attribution. */
const RESERVED_LINE_COUNT = 3;

export function getCaptionHeightDp(fontScale: number): number {
  return 2 * VERTICAL_PADDING_DP + RESERVED_LINE_COUNT * LINE_HEIGHT_DP * fontScale;
}

/** Says where the pin is and whether streets are missing, and credits the map's data. */
export const MapCaption = memo(function MapCaption({
  pack,
  hasPosition,
  ...viewport
}: Viewport & { pack: MapPack; hasPosition: boolean }) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormatter();
  const town = hasPosition ? findNearestTown(pack, getCameraCenter(viewport)) : null;
  // Town positions are accurate to about 100 m.
  const townDistanceM = Number((Math.ceil((town?.distanceM ?? 0) / 100) * 100).toPrecision(2));
  return (
    <Stack gap={0} style={{ paddingHorizontal: 16, paddingVertical: VERTICAL_PADDING_DP }}>
      <Text variant="caption" color="text">
        {clsx(
          !hasPosition && t('reminders.map.noPosition'),
          town &&
            t('reminders.map.nearestTown', {
              name: town.name,
              distance: formatDistance(townDistanceM),
            }),
          isStreetMapMissing(pack, viewport) &&
            t('reminders.map.noStreets', { distance: formatDistance(getScaleStepM(viewport)) }),
        )}
      </Text>
      <Text variant="caption" style={{ fontSize: 10 }}>
        {pack.manifest.attribution}
      </Text>
    </Stack>
  );
});
