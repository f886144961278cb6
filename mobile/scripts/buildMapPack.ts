import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { strToU8, zipSync } from 'fflate';
import timeZoneData from 'moment-timezone/data/meta/latest.json';
import { MANIFEST_PATH, type PackManifest } from '../src/map/packFormat';
import { encodeOpenDataTiles, OPEN_DATA_CREDITS } from './mapPack/openDataTiles';
import { readStreetTiles } from './mapPack/streetTiles';

const DEFAULT_OUTPUT_PATH = fileURLToPath(new URL('../assets/map-pack.zip', import.meta.url));
/** ZIP stores local time, so a fixed local date makes the output reproducible. */
const ENTRY_DATE = new Date(2000, 0, 1);

async function buildMapPack(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      streets: { type: 'string' },
      output: { type: 'string', default: DEFAULT_OUTPUT_PATH },
    },
  });
  const streets = options.streets
    ? await readStreetTiles(options.streets).catch((error: Error) => {
        throw new Error(`cannot read --streets ${options.streets} as PMTiles: ${error.message}`);
      })
    : null;
  const manifest: PackManifest = {
    timeZoneCenters: Object.fromEntries(
      Object.values(timeZoneData.zones).map((zone) => [zone.name, [zone.long, zone.lat]]),
    ),
    streets: streets?.zoomRange ?? null,
    attribution: [
      ...new Set([...(streets?.attribution.split(', ') ?? []), ...OPEN_DATA_CREDITS]),
    ].join(' · '),
  };
  const tileEntries = [...encodeOpenDataTiles(), ...(streets?.entries ?? [])];
  const bytes = zipSync(
    { [MANIFEST_PATH]: strToU8(JSON.stringify(manifest)), ...Object.fromEntries(tileEntries) },
    { level: 9, mtime: ENTRY_DATE },
  );
  await writeFile(options.output, bytes);
  console.log(
    `Wrote ${options.output}: ${bytes.length} bytes, ${tileEntries.length} tiles, ` +
      `${streets?.entries.length ?? 0} with streets`,
  );
}

buildMapPack().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
