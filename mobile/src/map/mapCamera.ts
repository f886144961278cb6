import { geoDistance, geoMercator } from 'd3-geo';
import type { Coordinates } from '../platform/location/locationService';

/** `x` and `y` are the centre in Web Mercator, from 0 to 1. */
export interface MapCamera {
  x: number;
  y: number;
  zoom: number;
}

/** A camera with the size of its drawing area in dp. */
export interface Viewport extends MapCamera {
  width: number;
  height: number;
}

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
const TILE_SIZE_DP = 256;
const EARTH_RADIUS_M = 6_371_000;
const MAX_SCALE_STEP_DP = 90;

const projection = geoMercator()
  .scale(1 / (2 * Math.PI))
  .translate([0.5, 0.5]);

export function getWorldSizeDp(zoom: number): number {
  'worklet';
  return TILE_SIZE_DP * 2 ** zoom;
}

export function clampCamera({ x, y, zoom }: MapCamera): MapCamera {
  'worklet';
  return {
    x: Math.min(1, Math.max(0, x)),
    y: Math.min(1, Math.max(0, y)),
    zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom)),
  };
}

export function createCamera({ lat, lng }: Coordinates, zoom: number): MapCamera {
  const [x, y] = projection([lng, lat]) ?? [0, 0];
  return clampCamera({ x, y, zoom });
}

/** Rounds to 6 decimals, which is about 0.1 m. */
export function getCameraCenter({ x, y }: Pick<MapCamera, 'x' | 'y'>): Coordinates {
  const [lng, lat] = projection.invert?.([x, y]) ?? [0, 0];
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return geoDistance([from.lng, from.lat], [to.lng, to.lat]) * EARTH_RADIUS_M;
}

export function getMetersPerDp({ y, zoom }: MapCamera): number {
  'worklet';
  const scaleFactor = Math.cosh((y - 0.5) * 2 * Math.PI);
  return (2 * Math.PI * EARTH_RADIUS_M) / scaleFactor / getWorldSizeDp(zoom);
}

/** The zoom at which `distanceM` measures `lengthDp` at the camera's centre. */
export function getZoomForDistance(camera: MapCamera, distanceM: number, lengthDp: number): number {
  return camera.zoom + Math.log2((lengthDp * getMetersPerDp(camera)) / distanceM);
}

/** The longest distance of 1, 2 or 5 times a power of ten that fits the scale bar. */
export function getScaleStepM(camera: MapCamera): number {
  const maxDistanceM = getMetersPerDp(camera) * MAX_SCALE_STEP_DP;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxDistanceM) ?? 1);
}
