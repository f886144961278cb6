// The map pack is a ZIP archive of a manifest and Mapbox Vector Tiles.

export const MANIFEST_PATH = 'manifest.json';

/** The tile zoom levels that each tile set may hold. */
export const TILE_ZOOMS = {
  world: { min: 0, max: 5 },
  towns: { min: 6, max: 6 },
  streets: { min: 10, max: 14 },
};

export type TileSetName = keyof typeof TILE_ZOOMS;
export type TileAddress = [x: number, y: number, z: number];

export interface PackManifest {
  /** [lng, lat] within 2° of each IANA time zone's principal city, for the initial view. */
  timeZoneCenters: Record<string, [number, number]>;
  streets: { minZoom: number; maxZoom: number } | null;
  attribution: string;
}

export function getTilePath(tileSet: TileSetName, [x, y, z]: TileAddress): string {
  return `${tileSet}/${z}/${x}/${y}.mvt`;
}
