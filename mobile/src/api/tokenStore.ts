import type { KeyValueStorage } from '../platform/platformServices';

/** Holds the session token in secure storage, outside the Redux store. */
export function createTokenStore(secureStorage: KeyValueStorage, storageKey = 'sessionToken') {
  let cachedToken: string | null | undefined;
  return {
    /** Rejects while secure storage is unreadable; the next call reads again. */
    async getToken(): Promise<string | null> {
      if (cachedToken !== undefined) return cachedToken;
      const storedToken = await secureStorage.getItem(storageKey);
      // `setToken` or `clearToken` may have run during the read.
      if (cachedToken === undefined) cachedToken = storedToken;
      return cachedToken;
    },
    async setToken(token: string): Promise<void> {
      await secureStorage.setItem(storageKey, token);
      cachedToken = token;
    },
    async clearToken(): Promise<void> {
      cachedToken = null;
      await secureStorage.removeItem(storageKey);
    },
  };
}

export type TokenStore = ReturnType<typeof createTokenStore>;
