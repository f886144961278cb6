import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { App } from '@vakta/mobile/src/App';
import { createAppRuntime } from '@vakta/mobile/src/createAppRuntime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import type { AppMessage } from '../appMessages';
import { createAppChannel } from './appChannel';
import { createDevDeviceService } from './devDeviceService';
import { createDevFetch } from './devFetch';
import { createFakeServices } from './fakeServices';
import { NotificationOverlay } from './push/NotificationOverlay';

const channel = createAppChannel();
if (Platform.OS === 'web') {
  // `parent` is the console, or this window when it is not framed.
  window.addEventListener('message', ({ source, data }: MessageEvent<AppMessage | null>) => {
    if (source === window.parent && data?.type) channel.sendMessage(data);
  });
}

const environment = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL || window.location.origin,
  fetch: createDevFetch(channel),
  storage: AsyncStorage,
};
const fakeServices = createFakeServices({ ...environment, channel });
const runtime = createAppRuntime({
  ...environment,
  ...fakeServices,
  device: createDevDeviceService(channel),
  crashReporter: { reportError: (error) => console.error(error) },
});

registerRootComponent(() =>
  createElement(App, { runtime }, createElement(NotificationOverlay, { push: fakeServices.push })),
);
