import { openAsBlob } from 'node:fs';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { FileSource, PMTiles, tileIdToZxy, TileType, type Header } from 'pmtiles';
import encoder from 'vt-pbf';
import { getTilePath, TILE_ZOOMS, type TileAddress } from '../../src/map/packFormat';
import type { PackEntry } from './openDataTiles';

/** The app holds the whole pack in memory while a map is open. */
const MAX_EXTRACT_BYTES = 50_000_000;
const STREET_LAYER_NAMES = ['land', 'earth', 'water', 'buildings', 'roads'];
const DEFAULT_ATTRIBUTION = '© OpenStreetMap contributors';

async function* listTileAddresses(
  archive: PMTiles,
  header: Header,
  offset = header.rootDirectoryOffset,
  length = header.rootDirectoryLength,
): AsyncGenerator<TileAddress> {
  for (const entry of await archive.cache.getDirectory(archive.source, offset, length, header)) {
    if (entry.runLength === 0) {
      yield* listTileAddresses(
        archive,
        header,
        header.leafDirectoryOffset + entry.offset,
        entry.length,
      );
    }
    for (let index = 0; index < entry.runLength; index++) {
      const [z, x, y] = tileIdToZxy(entry.tileId + index);
      yield [x, y, z];
    }
  }
}

/** Reads the street-level tiles that have roads from a PMTiles archive, without unused layers. */
export async function readStreetTiles(archivePath: string) {
  const blob = await openAsBlob(archivePath);
  if (blob.size > MAX_EXTRACT_BYTES) {
    throw new Error(`size must be at most ${MAX_EXTRACT_BYTES} bytes; received ${blob.size}`);
  }
  const archive = new PMTiles(new FileSource(new File([blob], archivePath)));
  const header = await archive.getHeader();
  if (header.tileType !== TileType.Mvt) {
    throw new Error(`tile type must be Mvt; received ${TileType[header.tileType]}`);
  }

  const entries: PackEntry[] = [];
  const zooms = new Set<number>();
  for await (const [x, y, z] of listTileAddresses(archive, header)) {
    if (z < TILE_ZOOMS.streets.min || z > TILE_ZOOMS.streets.max) continue;
    const tile = await archive.getZxy(z, x, y);
    const layers = tile ? new VectorTile(new PbfReader(tile.data)).layers : {};
    if (!layers.roads) continue;
    const usedLayers = Object.entries(layers).filter(([name]) => STREET_LAYER_NAMES.includes(name));
    const bytes = encoder.fromVectorTileJs({ layers: Object.fromEntries(usedLayers) });
    entries.push([getTilePath('streets', [x, y, z]), bytes]);
    zooms.add(z);
  }
  if (entries.length === 0) {
    const { min, max } = TILE_ZOOMS.streets;
    throw new Error(`no tile at zoom ${min} to ${max} has a layer named roads`);
  }

  const metadata = (await archive.getMetadata()) as { attribution?: string };
  // TileJSON attribution is HTML.
  const attribution = (metadata.attribution ?? DEFAULT_ATTRIBUTION)
    .replace(/<[^>]*>/g, '')
    .replaceAll('&copy;', '©');
  return {
    entries,
    attribution,
    zoomRange: { minZoom: Math.min(...zooms), maxZoom: Math.max(...zooms) },
  };
}
