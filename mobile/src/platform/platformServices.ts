import type { ComponentType } from 'react';
import type { LocationService } from './location/locationService';
import type { PushService } from './push/pushService';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceLocale {
  /** In order of preference. */
  languageCodes: (string | null)[];
  /** ISO 3166-1 alpha-2; completes national phone numbers. */
  region: string | undefined;
  timeZone: string | undefined;
}

export interface DeviceService {
  getLocale(): DeviceLocale;
  isInForeground(): boolean;
  addForegroundListener(listener: (isInForeground: boolean) => void): void;
  addConnectivityListener(listener: (isConnected: boolean) => void): void;
}

export interface ScannerService {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Fills its parent with the camera preview and reports the text of each QR code. */
  Viewfinder: ComponentType<{ onScan: (text: string) => void }>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Everything that an entry point hands to `createAppRuntime`. */
export interface PlatformServices {
  /** The backend's address, without `/api/v1` or a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  device: DeviceService;
  scanner: ScannerService;
  crashReporter: CrashReporter;
  push: PushService;
  location: LocationService;
  /** Reads a file that Metro bundled. */
  readAsset(moduleId: number): Promise<Uint8Array>;
}
