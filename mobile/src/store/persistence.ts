import { createMigrate, type MigrationManifest, type PersistConfig } from 'redux-persist';
import type { KeyValueStorage } from '../platform/platformServices';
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

export function createPersistConfig(storage: KeyValueStorage): PersistConfig<RootState> {
  return {
    key: 'vakta',
    version: STORED_STATE_VERSION,
    storage,
    whitelist: PERSISTED_SLICES,
    migrate: createMigrate(MIGRATIONS),
    // After the default timeout, a slow read would be overwritten with the initial state.
    timeout: 0,
  };
}
