import { createTokenStore } from './api/tokenStore';
import type { AppRuntime } from './appRuntime';
import { createI18n, findSupportedLanguage } from './i18n/createI18n';
import type { PlatformServices } from './platform/platformServices';
import { createAppStore } from './store/createAppStore';
import { createPolling } from './tasks/polling/createPolling';
import { startPush } from './tasks/push/startPush';
import { startReminders } from './tasks/reminders/startReminders';
import { restoreSession, startSessionSync } from './tasks/sessionSync';

/** Call at module scope of the entry point, where background tasks must be defined. */
export function createAppRuntime(services: PlatformServices): AppRuntime {
  const tokenStore = createTokenStore(services.secureStorage);
  const { rehydration, ...storeContext } = createAppStore({ services, tokenStore });

  const phoneLanguage = findSupportedLanguage(services.device.getLocale().languageCodes);
  const i18n = createI18n(phoneLanguage);
  storeContext.store.subscribe(() => {
    const language = storeContext.store.getState().preferences.language ?? phoneLanguage;
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  const runtime: AppRuntime = {
    ...storeContext,
    services,
    i18n,
    polling: createPolling(storeContext, services.device),
    ready: rehydration.then(() => restoreSession(storeContext, tokenStore)),
  };
  startSessionSync(runtime);
  startPush(runtime);
  startReminders(runtime);
  return runtime;
}
