import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { NotificationOverlay } from '../../../dev/app/push/NotificationOverlay';
import { App } from '../../../mobile/src/App';
import { createAppRuntime } from '../../../mobile/src/createAppRuntime';
import { createInMemoryServer } from '../../support/inMemoryServer';
import { createStoredSession } from '../../support/storedSession';
import { createPhone } from './phone';

const TAB_NAMES = ['Dashboard', 'Devices', 'History', 'Settings'];
const SETTLE_ROUND_COUNT = 3;

/** A new in-memory server for each test. */
export let server: ReturnType<typeof createInMemoryServer>;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  server = createInMemoryServer();
});

afterEach(() => {
  cleanup();
  server.stop();
  jest.clearAllTimers();
});

export async function advanceTime(durationSec) {
  await act(() => jest.advanceTimersByTimeAsync(durationSec * 1000));
}

/** Lets requests, and the renders and requests that they cause, finish. Takes 60 ms of fake time. */
export async function waitUntilSettled() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) await advanceTime(0.02);
}

export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitUntilSettled();
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Starts the app without React, as for a background task. */
export function startRuntime(options = {}) {
  const { scenario, role = 'owner', member = scenario?.members[role], locale } = options;
  const storedValues =
    options.storedValues ?? new Map(member ? createStoredSession(member, scenario?.systemId) : []);
  const phone = createPhone(server.fetch, storedValues, locale);
  phone.setForeground(options.isInForeground ?? true);
  options.configurePhone?.(phone);
  return { ...phone, runtime: createAppRuntime(phone.services) };
}

function createInitialState({ scenario, route, params }) {
  if (!route) return undefined;
  const systemId = scenario?.systemId;
  const isTab = TAB_NAMES.includes(route);
  const routes = [{ name: 'SystemList' }];
  if (route === 'SystemList') return { routes };
  if (systemId) {
    routes.push({ name: 'System', params: { systemId, screen: isTab ? route : 'Settings' } });
  }
  if (!isTab) routes.push({ name: route, params: { systemId, ...params } });
  return { routes };
}

/** Renders the real app, signed in as `member` or as `scenario`'s member with `role`. */
export async function renderApp(options = {}) {
  const app = startRuntime(options);
  const { unmount } = render(
    <App runtime={app.runtime} initialState={createInitialState(options)}>
      <NotificationOverlay push={app.services.push} />
    </App>,
    { wrapper: options.wrapper },
  );
  await waitUntilSettled();

  return {
    ...app,
    /** A cold start with the same storage. */
    async restartApp(restartOptions = {}) {
      unmount();
      app.setForeground(false);
      await app.runtime.flushStore();
      const storedValues = new Map(app.storedValues);
      return renderApp({ locale: options.locale, storedValues, ...restartOptions });
    },
  };
}
