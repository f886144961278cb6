import type { KeyValueStorage } from '@vakta/mobile/src/platform/platformServices';

export const SECURE_KEY_PREFIX = 'fake-secure-storage:';

/** Keeps values unencrypted in `storage`, under keys of their own. */
export function createFakeSecureStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(SECURE_KEY_PREFIX + key),
    setItem: (key, value) => storage.setItem(SECURE_KEY_PREFIX + key, value),
    removeItem: (key) => storage.removeItem(SECURE_KEY_PREFIX + key),
  };
}
