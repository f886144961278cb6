import NetInfo from '@react-native-community/netinfo';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { DeviceService } from './platformServices';

/** Must run before anything else subscribes to NetInfo, Bugsnag included. */
export function createExpoDeviceService(): DeviceService {
  // The default probe contacts a third party. Status polls already show whether the backend is up.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports `inactive` while the app is still visible, as under a permission prompt.
  const isInForeground = () => AppState.currentState !== 'background';
  return {
    getLocale: () => ({
      languageCodes: getLocales().map((locale) => locale.languageCode),
      region: getLocales()[0].regionCode ?? undefined,
      timeZone: getCalendars()[0].timeZone ?? undefined,
    }),
    isInForeground,
    addForegroundListener(listener) {
      AppState.addEventListener('change', () => listener(isInForeground()));
    },
    addConnectivityListener(listener) {
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  };
}
