import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@vakta/core';
import { beforeAll, expect, test } from 'vitest';
import { MOBILE_DIRECTORY, runBuildTool } from './expoCli';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

const readConfig = async (type, environment = {}) =>
  JSON.parse(await runBuildTool(['expo', 'config', '--json', '--type', type], environment));

/** The permissions that Gradle merges in from the manifests of linked packages. */
async function listLibraryPermissions() {
  const [{ modules }, { dependencies }] = await Promise.all(
    ['resolve', 'react-native-config'].map(async (command) =>
      JSON.parse(
        await runBuildTool([
          'expo-modules-autolinking',
          command,
          '--platform',
          'android',
          '--json',
        ]),
      ),
    ),
  );
  return [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map((match) => match[1]);
}

let config;
beforeAll(async () => {
  config = await readConfig('introspect', { VAKTA_API_URL: ' https://alarm.example.com/ ' });
});

test('takes the API address from the build environment', () => {
  expect(config.extra.apiUrl).toBe('https://alarm.example.com');
});

test('refuses an address without HTTPS, and names every invalid setting', async () => {
  const environment = { VAKTA_API_URL: 'http://alarm.example.com', BUGSNAG_API_KEY: '' };
  await expect(readConfig('public', environment)).rejects.toThrow(
    /VAKTA_API_URL must be an https:\/\/ URL.*\n.*BUGSNAG_API_KEY must be/,
  );
});

test('requests only the Android permissions that the app uses', async () => {
  const entries = config._internal.modResults.android.manifest.manifest['uses-permission'];
  const permissions = new Set(await listLibraryPermissions());
  for (const { $: attributes } of entries) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('requests only the iOS permissions that the app uses', () => {
  // expo-dev-launcher adds this key, and a build phase that strips it from release builds.
  const { NSLocalNetworkUsageDescription, ...infoPlist } =
    config._internal.modResults.ios.infoPlist;
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(keys.sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  for (const key of keys) expect(infoPlist[key]).toMatch(/^Vakta /);
});

test.each(USAGE_DESCRIPTION_KEYS)('explains %s in every language', (key) => {
  const texts = LANGUAGES.map(
    (language) =>
      JSON.parse(readFileSync(path.join(MOBILE_DIRECTORY, config.locales[language]), 'utf8')).ios[
        key
      ],
  );
  expect(new Set(texts.filter(Boolean)).size).toBe(LANGUAGES.length);
});

test('allows no cleartext traffic', () => {
  const { ios, android } = config._internal.modResults;
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  expect(android.manifest.manifest.application[0].$).not.toHaveProperty(
    'android:usesCleartextTraffic',
  );
});

test('claims the critical alerts entitlement only when the build enables it', async () => {
  const prefix = 'com.apple.developer.usernotifications';
  expect(config.ios.entitlements[`${prefix}.time-sensitive`]).toBe(true);
  expect(config.ios.entitlements[`${prefix}.critical-alerts`]).toBeUndefined();
  const { ios } = await readConfig('public', { VAKTA_CRITICAL_ALERTS: 'true' });
  expect(ios.entitlements[`${prefix}.critical-alerts`]).toBe(true);
});
