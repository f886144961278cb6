import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runBuildTool } from './expoCli';

const EXPORT_TIMEOUT_MS = 900_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

let outputDirectory;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'vakta-release-'));
  await runBuildTool([
    ...['expo', 'export', '--source-maps', '--output-dir', outputDirectory],
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundlePath;
  let sourcePaths;

  beforeAll(async () => {
    const metadata = JSON.parse(
      await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'),
    );
    bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    sourcePaths = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')).sources;
  });

  test.runIf(hasHermesCompiler)('is Hermes bytecode', async () => {
    expect((await readFile(bundlePath)).subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_NUMBER);
  });

  test('contains source from core and mobile, and none from dev, test or backend', () => {
    const workspaces = sourcePaths
      .filter((sourcePath) => /\.tsx?$/.test(sourcePath) && !sourcePath.includes('node_modules/'))
      .map((sourcePath) => sourcePath.split('/')[1]);
    expect([...new Set(workspaces)].sort()).toEqual(['core', 'mobile']);
  });

  test.each([
    '@bugsnag/expo',
    'expo-camera',
    'expo-location',
    'expo-notifications',
    'expo-secure-store',
  ])('contains %s', (packageName) => {
    expect(
      sourcePaths.some((sourcePath) => sourcePath.includes(`/node_modules/${packageName}/`)),
    ).toBe(true);
  });
});
