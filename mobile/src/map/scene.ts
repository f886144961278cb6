import { line } from 'd3-shape';
import {
  createRoadLabels,
  createTownLabels,
  removeOverlappingLabels,
  type MapLabel,
} from './labels';
import {
  createCamera,
  getCameraCenter,
  getMetersPerDp,
  getScaleStepM,
  getWorldSizeDp,
  type Viewport,
} from './mapCamera';
import type { MapPack } from './mapPack';
import { TILE_ZOOMS } from './packFormat';
import { queryTiles, type ScreenFeature } from './visibleFeatures';

/** Beyond this zoom the world coastline is so coarse that it puts homes in the sea. */
const MAX_COASTLINE_ZOOM = 9;
const MIN_ALL_TOWNS_ZOOM = 7;
const MIN_STREET_DETAIL_ZOOM = 14;
const MAJOR_ROAD_KIND_PATTERN = /^(highway|major)/;

export type MapLayerName =
  'sea' | 'land' | 'water' | 'boundaries' | 'grid' | 'buildings' | 'minorRoads' | 'majorRoads';

interface MapScene {
  /** One SVG path per layer, bottom layer first. */
  layers: [name: MapLayerName, pathData: string][];
  labels: MapLabel[];
}

const formatLine = line().digits(1);

function toPathData(features: ScreenFeature[]): string {
  return features.flatMap(({ parts }) => parts.map((part) => formatLine(part))).join('');
}

function createGridPathData(viewport: Viewport): string {
  const { width, height, zoom } = viewport;
  // A rounded latitude keeps the lines fixed to the ground while panning; the error is about 1%.
  const lat = Math.round(getCameraCenter(viewport).lat * 2) / 2;
  const stepDp = getScaleStepM(viewport) / getMetersPerDp(createCamera({ lat, lng: 0 }, zoom));
  const listOffsets = (center: number, lengthDp: number) => {
    const startDp = center * getWorldSizeDp(zoom) - lengthDp / 2;
    return Array.from({ length: Math.ceil(lengthDp / stepDp) }, (_, index) =>
      ((Math.ceil(startDp / stepDp) + index) * stepDp - startDp).toFixed(1),
    );
  };
  return [
    ...listOffsets(viewport.x, width).map((x) => `M${x},0V${height}`),
    ...listOffsets(viewport.y, height).map((y) => `M0,${y}H${width}`),
  ].join('');
}

function listTowns(pack: MapPack, viewport: Viewport): ScreenFeature[] {
  return queryTiles(pack, 'towns', TILE_ZOOMS.towns.max, viewport).listFeatures('places', 'point');
}

function queryStreetTiles(pack: MapPack, viewport: Viewport) {
  const { minZoom = 0, maxZoom = 0 } = pack.manifest.streets ?? {};
  // Street tiles are generalized for 512 dp, which is one zoom level above their own.
  const preferredZoom = Math.max(minZoom, Math.floor(viewport.zoom) - 1);
  const tileZoom = Math.min(maxZoom, preferredZoom, Math.floor(viewport.zoom));
  return queryTiles(pack, 'streets', tileZoom, viewport);
}

function createWorldScene(pack: MapPack, viewport: Viewport): MapScene {
  const { width, height, zoom } = viewport;
  const world = queryTiles(
    pack,
    'world',
    Math.min(Math.floor(zoom) - 1, TILE_ZOOMS.world.max),
    viewport,
  );
  const towns =
    zoom < MIN_ALL_TOWNS_ZOOM ? world.listFeatures('places', 'point') : listTowns(pack, viewport);
  return {
    layers: [
      ['sea', `M0,0H${width}V${height}H0`],
      ['land', toPathData(world.listFeatures('land', 'polygon'))],
      ['boundaries', toPathData(world.listFeatures('boundaries', 'line'))],
    ],
    labels: removeOverlappingLabels(createTownLabels(towns, viewport)),
  };
}

function createLocalScene(pack: MapPack, viewport: Viewport): MapScene {
  const streets = queryStreetTiles(pack, viewport);
  const listAreas = (layerName: string) => streets.listFeatures(layerName, 'polygon');
  const roads = streets.listFeatures('roads', 'line');
  const isMajorRoad = (road: ScreenFeature) =>
    MAJOR_ROAD_KIND_PATTERN.test(String(road.properties.kind));
  const isDetailed = viewport.zoom >= MIN_STREET_DETAIL_ZOOM;
  return {
    layers: [
      ['grid', createGridPathData(viewport)],
      ['sea', toPathData(streets.listOutlines())],
      ['land', toPathData([...listAreas('land'), ...listAreas('earth')])],
      ['water', toPathData(listAreas('water'))],
      ['buildings', isDetailed ? toPathData(listAreas('buildings')) : ''],
      ['minorRoads', toPathData(roads.filter((road) => !isMajorRoad(road)))],
      ['majorRoads', toPathData(roads.filter(isMajorRoad))],
    ],
    labels: removeOverlappingLabels([
      ...createTownLabels(listTowns(pack, viewport), viewport),
      ...(isDetailed ? createRoadLabels(roads, viewport) : []),
    ]),
  };
}

export function createScene(pack: MapPack, viewport: Viewport): MapScene {
  return viewport.zoom > MAX_COASTLINE_ZOOM
    ? createLocalScene(pack, viewport)
    : createWorldScene(pack, viewport);
}

/** Whether `viewport` is past the coastline's zoom range and has no road to show. */
export function isStreetMapMissing(pack: MapPack, viewport: Viewport): boolean {
  return (
    viewport.zoom > MAX_COASTLINE_ZOOM &&
    queryStreetTiles(pack, viewport).listFeatures('roads', 'line').length === 0
  );
}
