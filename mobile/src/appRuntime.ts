import type { i18n } from 'i18next';
import type { PlatformServices } from './platform/platformServices';
import type { createAppStore } from './store/createAppStore';
import type { Polling } from './tasks/polling/createPolling';

export type StoreContext = Omit<ReturnType<typeof createAppStore>, 'rehydration'>;

/** The app without React. It serves both `App` and background tasks. */
export interface AppRuntime extends StoreContext {
  services: PlatformServices;
  i18n: i18n;
  polling: Polling;
  /** Resolves once the stored state is loaded. Earlier changes to it would be overwritten. */
  ready: Promise<void>;
}
