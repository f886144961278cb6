import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { strFromU8, unzipSync } from 'fflate';
import { PbfReader } from 'pbf';
import {
  getTilePath,
  MANIFEST_PATH,
  type PackManifest,
  type TileAddress,
  type TileSetName,
} from './packFormat';

const MAX_CACHED_TILE_COUNT = 48;

/** `bounds` is [left, top, right, bottom] in the units of `feature.extent`. */
type DecodedTile = Record<string, { feature: VectorTileFeature; bounds: number[] }[]>;

export interface MapPack {
  manifest: PackManifest;
  /** Features by layer name; null if the pack lacks the tile. */
  readTile(tileSet: TileSetName, address: TileAddress): DecodedTile | null;
}

function decodeTile(bytes: Uint8Array): DecodedTile {
  const { layers } = new VectorTile(new PbfReader(bytes));
  return Object.fromEntries(
    Object.values(layers).map((layer) => [
      layer.name,
      Array.from({ length: layer.length }, (_, index) => {
        const feature = layer.feature(index);
        return { feature, bounds: feature.bbox() };
      }),
    ]),
  );
}

/** Opens a pack. Each tile is inflated and decoded when it is first read. */
export function openMapPack(archive: Uint8Array): MapPack {
  const readEntry = (path: string) =>
    unzipSync(archive, { filter: ({ name }) => name === path })[path];
  const manifestBytes = readEntry(MANIFEST_PATH);
  if (!manifestBytes) throw new Error(`map pack has no entry ${MANIFEST_PATH}`);
  // Insertion order is least recently used first.
  const tileCache = new Map<string, DecodedTile | null>();

  return {
    manifest: JSON.parse(strFromU8(manifestBytes)),
    readTile(tileSet, address) {
      const path = getTilePath(tileSet, address);
      let tile = tileCache.get(path);
      if (tile === undefined) {
        const bytes = readEntry(path);
        tile = bytes ? decodeTile(bytes) : null;
      }
      tileCache.delete(path);
      tileCache.set(path, tile);
      const [oldestPath = path] = tileCache.keys();
      if (tileCache.size > MAX_CACHED_TILE_COUNT) tileCache.delete(oldestPath);
      return tile;
    },
  };
}
