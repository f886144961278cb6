import type { Coordinates } from '../platform/location/locationService';
import {
  createCamera,
  getCameraCenter,
  getDistanceM,
  getMetersPerDp,
  getWorldSizeDp,
} from './mapCamera';
import type { MapPack } from './mapPack';
import { TILE_ZOOMS } from './packFormat';
import { queryTiles } from './visibleFeatures';

const SEARCH_RADII_M = [20_000, 300_000];

export function findNearestTown(pack: MapPack, center: Coordinates) {
  const camera = createCamera(center, TILE_ZOOMS.towns.max);
  const worldSizeDp = getWorldSizeDp(camera.zoom);
  for (const radiusM of SEARCH_RADII_M) {
    const radiusDp = radiusM / getMetersPerDp(camera);
    const viewport = { ...camera, width: radiusDp * 2, height: radiusDp * 2 };
    const [nearest] = queryTiles(pack, 'towns', camera.zoom, viewport)
      .listFeatures('places', 'point')
      .flatMap(({ properties, parts }) =>
        parts.flat().map(([x, y]) => {
          const position = getCameraCenter({
            x: camera.x + (x - radiusDp) / worldSizeDp,
            y: camera.y + (y - radiusDp) / worldSizeDp,
          });
          return { name: String(properties.name), distanceM: getDistanceM(center, position) };
        }),
      )
      .sort((left, right) => left.distanceM - right.distanceM);
    if (nearest && nearest.distanceM <= radiusM) return nearest;
  }
  return null;
}
