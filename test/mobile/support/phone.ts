import { createAppChannel } from '../../../dev/app/appChannel';
import { createFakeServices } from '../../../dev/app/fakeServices';

/** Fake platform services. `storedValues` is the phone's storage, which outlives an app start. */
export function createPhone(fetch, storedValues = new Map(), locale = {}) {
  const channel = createAppChannel();
  const foregroundListeners = [];
  const connectivityListeners = [];
  let isInForeground = true;

  const environment = {
    apiUrl: 'http://127.0.0.1',
    fetch,
    storage: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
      removeItem: async (key) => void storedValues.delete(key),
    },
  };
  const services = {
    ...environment,
    ...createFakeServices({ ...environment, channel }),
    crashReporter: { reportError: jest.fn() },
    device: {
      getLocale: () => ({
        languageCodes: ['en'],
        region: 'SE',
        timeZone: 'Europe/Stockholm',
        ...locale,
      }),
      isInForeground: () => isInForeground,
      addForegroundListener: (listener) => foregroundListeners.push(listener),
      addConnectivityListener: (listener) => connectivityListeners.push(listener),
    },
  };

  return {
    services,
    storedValues,
    sendMessage: channel.sendMessage,
    setForeground(value) {
      isInForeground = value;
      foregroundListeners.forEach((listener) => listener(value));
    },
    setConnected: (value) => connectivityListeners.forEach((listener) => listener(value)),
  };
}
