import type { VectorTileFeature } from '@mapbox/vector-tile';
import { tile as createTileLayout } from 'd3-tile';
import { getWorldSizeDp, type Viewport } from './mapCamera';
import type { MapPack } from './mapPack';
import type { TileSetName } from './packFormat';

/** dp from the viewport's top left corner. */
type ScreenPoint = [x: number, y: number];

export interface ScreenFeature {
  properties: VectorTileFeature['properties'];
  /** The points, lines or rings of the geometry. */
  parts: ScreenPoint[][];
}

const GEOMETRY_TYPES = { point: 1, line: 2, polygon: 3 };

/** Gives access to the parts of `tileSet` at `tileZoom` that intersect `viewport`. */
export function queryTiles(
  pack: MapPack,
  tileSet: TileSetName,
  tileZoom: number,
  viewport: Viewport,
) {
  const { width, height, zoom } = viewport;
  const worldSizeDp = getWorldSizeDp(zoom);
  const layOutTiles = createTileLayout()
    .size([width, height])
    .zoomDelta(tileZoom - zoom);
  const addresses = layOutTiles({
    k: worldSizeDp,
    x: width / 2 + (0.5 - viewport.x) * worldSizeDp,
    y: height / 2 + (0.5 - viewport.y) * worldSizeDp,
  });
  const tiles = addresses.flatMap((address) => {
    const layers = pack.readTile(tileSet, address);
    const projectPoint = (x: number, y: number, extent = 1): ScreenPoint => [
      (address[0] + addresses.translate[0] + x / extent) * addresses.scale,
      (address[1] + addresses.translate[1] + y / extent) * addresses.scale,
    ];
    return layers ? [{ layers, projectPoint }] : [];
  });

  return {
    /** The square of each tile that the pack has. */
    listOutlines: (): ScreenFeature[] =>
      tiles.map(({ projectPoint }) => ({
        properties: {},
        parts: [[projectPoint(0, 0), projectPoint(1, 0), projectPoint(1, 1), projectPoint(0, 1)]],
      })),

    listFeatures: (layerName: string, type: keyof typeof GEOMETRY_TYPES): ScreenFeature[] =>
      tiles.flatMap(({ layers, projectPoint }) =>
        (layers[layerName] ?? [])
          .filter(({ feature, bounds: [minX = 0, minY = 0, maxX = 0, maxY = 0] }) => {
            const [left, top] = projectPoint(minX, minY, feature.extent);
            const [right, bottom] = projectPoint(maxX, maxY, feature.extent);
            const isVisible = right >= 0 && left <= width && bottom >= 0 && top <= height;
            return isVisible && feature.type === GEOMETRY_TYPES[type];
          })
          .map(({ feature }) => ({
            properties: feature.properties,
            parts: feature
              .loadGeometry()
              .map((part) => part.map(({ x, y }) => projectPoint(x, y, feature.extent))),
          })),
      ),
  };
}
