import type { ExpoConfig } from 'expo/config';
import englishTexts from './config/locales/en.json';
import { version } from './package.json';
import type { BugsnagSettings } from './src/platform/crashReports/bugsnagReporter';

/** What the build embeds in the app, as `extra`. */
export interface BuildSettings {
  apiUrl: string;
  bugsnag: BugsnagSettings;
}

const BRAND_COLOR = '#4338CA';
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;
const settingErrors: string[] = [];

function readSetting(name: string, pattern: RegExp, requirement: string, defaultValue = '') {
  const value = process.env[name]?.trim() || defaultValue;
  if (!pattern.test(value)) {
    settingErrors.push(`${name} must be ${requirement}; received "${value}"`);
  }
  return value;
}

function readUrlSetting(name: string, defaultValue?: string): string {
  return readSetting(name, HTTPS_URL_PATTERN, 'an https:// URL', defaultValue).replace(/\/+$/, '');
}

const extra: BuildSettings = {
  apiUrl: readUrlSetting('VAKTA_API_URL'),
  bugsnag: {
    apiKey: readSetting('BUGSNAG_API_KEY', /^[0-9a-f]{32}$/i, '32 hexadecimal digits'),
    notifyUrl: readUrlSetting('BUGSNAG_NOTIFY_URL', 'https://notify.bugsnag.com'),
  },
};
const appId = readSetting(
  'VAKTA_APP_ID',
  /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i,
  'a reverse domain name',
);
const buildNumber = readSetting('VAKTA_BUILD_NUMBER', /^[1-9]\d*$/, 'a positive integer', '1');
const criticalAlerts = readSetting(
  'VAKTA_CRITICAL_ALERTS',
  /^(true|false)$/,
  'true or false',
  'false',
);
if (settingErrors.length > 0) throw new Error(settingErrors.join('\n'));

export default {
  name: 'Vakta',
  slug: 'vakta',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra,
  locales: {
    en: './config/locales/en.json',
    sv: './config/locales/sv.json',
    de: './config/locales/de.json',
  },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    infoPlist: {
      ...englishTexts.ios,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(criticalAlerts === 'true' && {
        'com.apple.developer.usernotifications.critical-alerts': true,
      }),
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The stored state holds each site's location and arm state.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-localization', { supportedLocales: ['en', 'sv', 'de'] }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        mode: 'production',
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        sounds: ['./assets/alarm.wav'],
        defaultChannel: 'warning',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#F5F5FA',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0C0C18' },
      },
    ],
  ],
} satisfies ExpoConfig;
