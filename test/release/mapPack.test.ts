import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import GeoJSONVT from 'geojson-vt';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import { afterAll, expect, test } from 'vitest';
import encoder from 'vt-pbf';
import {
  createCamera,
  getCameraCenter,
  getDistanceM,
  getMetersPerDp,
  getScaleStepM,
  getWorldSizeDp,
} from '../../mobile/src/map/mapCamera';
import { openMapPack } from '../../mobile/src/map/mapPack';
import { findNearestTown } from '../../mobile/src/map/nearestTown';
import { createScene, isStreetMapMissing } from '../../mobile/src/map/scene';

const UPPSALA = { lat: 59.8586, lng: 17.6389 };
const SYDNEY = { lat: -33.868, lng: 151.207 };
const KIRUNA = { lat: 67.85, lng: 20.23 };

const bundledBytes = await readFile('mobile/assets/map-pack.zip');
const bundledPack = openMapPack(bundledBytes);
const directory = await mkdtemp(join(tmpdir(), 'vakta-map-'));
afterAll(() => rm(directory, { recursive: true }));

const createViewport = (center, zoom) => ({
  ...createCamera(center, zoom),
  width: 360,
  height: 232,
});
const getLayers = (pack, center, zoom) =>
  Object.fromEntries(createScene(pack, createViewport(center, zoom)).layers);

/** An uncompressed PMTiles v3 archive of one tile, with a line through Uppsala in `layerName`. */
function createExtract(layerName) {
  const coordinates = [
    [UPPSALA.lng, UPPSALA.lat],
    [UPPSALA.lng + 0.008, UPPSALA.lat],
  ];
  const road = {
    type: 'Feature',
    properties: { kind: 'minor', name: 'Ågatan' },
    geometry: { type: 'LineString', coordinates },
  };
  const { x, y } = createCamera(UPPSALA, 12);
  const address = [12, Math.floor(x * 2 ** 12), Math.floor(y * 2 ** 12)];
  const tile = encoder.fromGeojsonVt({ [layerName]: new GeoJSONVT(road).getTile(...address) });
  const writer = new PbfWriter();
  for (const value of [1, zxyToTileId(...address), 1, tile.length, 1]) writer.writeVarint(value);
  const sections = [
    writer.finish(),
    Buffer.from('{"attribution":"<a>&copy; Surveyor</a>"}'),
    Buffer.alloc(0),
    tile,
  ];

  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  sections.reduce((offset, { length }, index) => {
    header.writeUInt32LE(offset, 8 + index * 16);
    header.writeUInt32LE(length, 16 + index * 16);
    return offset + length;
  }, header.length);
  header.set([Compression.None, Compression.None, TileType.Mvt, 12, 12], 97);
  return Buffer.concat([header, ...sections]);
}

async function buildPack(extractBytes) {
  const [inputPath, outputPath] = ['streets.pmtiles', 'pack.zip'].map((name) =>
    join(directory, name),
  );
  await writeFile(inputPath, extractBytes);
  await promisify(execFile)('npm', [
    'run',
    'map:build',
    '--',
    '--streets',
    inputPath,
    '--output',
    outputPath,
  ]);
  return openMapPack(await readFile(outputPath));
}

test('bundles a pack of at most 4 MB that credits its data', () => {
  expect(bundledBytes.length).toBeLessThanOrEqual(4_000_000);
  expect(bundledPack.manifest.attribution).toMatch(/Natural Earth.*GeoNames/);
});

test.each([UPPSALA, SYDNEY, KIRUNA, { lat: 0, lng: 0 }])('is true to scale at %j', (center) => {
  const camera = createCamera(center, 14.6);
  const offset = 200 / getMetersPerDp(camera) / getWorldSizeDp(camera.zoom);
  for (const edge of [{ x: camera.x + offset }, { y: camera.y - offset }]) {
    expect(getDistanceM(center, getCameraCenter({ ...camera, ...edge }))).toBeCloseTo(200, 0);
  }
  const [first, second] = getLayers(bundledPack, center, camera.zoom).grid.match(/(?<=M)[\d.]+/g);
  expect(
    Math.abs(((second - first) * getMetersPerDp(camera)) / getScaleStepM(camera) - 1),
  ).toBeLessThan(0.015);
});

test.each([
  [UPPSALA, 'Uppsala'],
  [SYDNEY, 'Sydney'],
  [{ ...KIRUNA, lat: 68.1 }, 'Kiruna'],
  [{ lat: -45, lng: -130 }, undefined],
  [{ lat: 90, lng: 180 }, undefined],
])('finds the town nearest to %j', (center, expectedName) => {
  expect(findNearestTown(bundledPack, center)?.name).toBe(expectedName);
});

test('replaces the coarse coastline with a grid at close zoom', () => {
  expect(getLayers(bundledPack, UPPSALA, 6).land).toMatch(/^M/);
  expect(getLayers(bundledPack, UPPSALA, 15)).toMatchObject({
    sea: '',
    land: '',
    grid: expect.stringMatching(/^M/),
  });
});

test('merges the streets and attribution of a PMTiles extract', async () => {
  const pack = await buildPack(createExtract('roads'));
  expect(pack.manifest.attribution).toBe('© Surveyor · Natural Earth · GeoNames (CC BY 4.0)');
  expect(getLayers(pack, UPPSALA, 15).minorRoads).toMatch(/^M1(79|80)[.\d]*,11[56]/);
  expect(createScene(pack, createViewport(UPPSALA, 16)).labels.map(({ text }) => text)).toContain(
    'Ågatan',
  );
  expect(isStreetMapMissing(pack, createViewport(UPPSALA, 15))).toBe(false);
  expect(isStreetMapMissing(pack, createViewport(KIRUNA, 15))).toBe(true);
});

test.each([
  ['another format', Buffer.alloc(200), /cannot read --streets .* as PMTiles/],
  ['no roads', createExtract('rivers'), /has a layer named roads/],
])('refuses an extract with %s', async (_problem, extractBytes, expectedMessage) => {
  await expect(buildPack(extractBytes)).rejects.toThrow(expectedMessage);
});
