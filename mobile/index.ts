import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import type { BuildSettings } from './app.config';
import { App } from './src/App';
import { createAppRuntime } from './src/createAppRuntime';
import { startBugsnag } from './src/platform/crashReports/bugsnagReporter';
import { createExpoDeviceService } from './src/platform/expoDeviceService';
import { expoScannerService } from './src/platform/expoScannerService';
import { expoSecureStorage } from './src/platform/expoSecureStorage';
import { expoLocationService } from './src/platform/location/expoLocationService';
import { createExpoPushService } from './src/platform/push/expoPushService';
import { readExpoAsset } from './src/platform/readExpoAsset';

const { apiUrl, bugsnag } = Constants.expoConfig?.extra as BuildSettings;

void SplashScreen.preventAutoHideAsync();
const runtime = createAppRuntime({
  apiUrl,
  fetch,
  device: createExpoDeviceService(),
  crashReporter: startBugsnag(bugsnag),
  storage: AsyncStorage,
  secureStorage: expoSecureStorage,
  scanner: expoScannerService,
  push: createExpoPushService(),
  location: expoLocationService,
  readAsset: readExpoAsset,
});

registerRootComponent(() => createElement(App, { runtime }));
