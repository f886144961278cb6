import { createMigrate, type MigrationManifest, type PersistConfig } from 'redux-persist';
import type { DeviceService, PlatformServices } from '../platform/platformServices';
import type { RootState } from './rootReducer';

const PERSISTED_SLICES: (keyof RootState)[] = [
  'emergency',
  'pendingTarget',
  'preferences',
  'push',
  'reminders',
  'session',
  'setup',
  'systems',
];

/**
 * A change to the shape of a persisted slice needs a new version, a migration under that number,
 * and a fixture in test/mobile/fixtures.
 */
const STORED_STATE_VERSION = 1;
const MIGRATIONS: MigrationManifest = {};

function waitForForeground(device: DeviceService): Promise<void> {
  return new Promise((resolve) => {
    if (device.isInForeground()) resolve();
    else device.addForegroundListener((isInForeground) => isInForeground && resolve());
  });
}

export function createPersistConfig({
  storage,
  device,
}: PlatformServices): PersistConfig<RootState> {
  return {
    key: 'vakta',
    version: STORED_STATE_VERSION,
    storage: {
      ...storage,
      // An iPhone's files are unreadable before its first unlock, and redux-persist overwrites
      // the stored state after a failed read, which would sign the user out.
      getItem: (key: string) =>
        storage.getItem(key).catch(async () => {
          await waitForForeground(device);
          return storage.getItem(key);
        }),
    },
    whitelist: PERSISTED_SLICES,
    migrate: createMigrate(MIGRATIONS),
    // After the default timeout, a slow read would be overwritten with the initial state.
    timeout: 0,
  };
}
