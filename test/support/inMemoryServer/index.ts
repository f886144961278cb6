import { randomUUID } from 'node:crypto';
import { createAlarmDevice, DEFAULT_PANEL_SETTINGS } from '@vakta/core';
import { SITE_FIXTURES } from '../../../dev/server/scenarios/sites';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { createAccountRoutes } from './accountRoutes';
import { createAlarmRoutes } from './alarmRoutes';
import { createRouter } from './router';
import { createStore } from './store';
import { applyInput, getCurrentTime, incrementVersion } from './systemRecord';

const mapValues = (record, mapValue) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]));

/** The in-memory equivalent of the dev server's `createScenario`. */
function createScenario(store, options) {
  const {
    siteType = 'home',
    language = 'en',
    armMode = 'disarmed',
    hasCamera,
    name,
    ...settings
  } = options;
  const { sensors, camera, ...site } = SITE_FIXTURES[siteType];
  const fixtures = {
    ...sensors,
    ...(hasCamera && { camera: { ...camera, kind: 'camera', zone: null } }),
  };
  const devices = mapValues(fixtures, ({ tempC = null, ...fixture }) =>
    createAlarmDevice({
      ...fixture,
      id: randomUUID(),
      temperatureC: tempC,
      addedAt: getCurrentTime(),
    }),
  );
  const users = mapValues(TEST_LOGINS, (login) =>
    store.addUser({ name: login.name, language, isEmailVerified: true }),
  );
  const system = store.addSystem(
    store.addPanel(),
    {
      ...site,
      name: name ?? site.name,
      siteType,
      timeZone: 'Europe/Stockholm',
      ownerId: users.owner.id,
    },
    {
      armMode,
      language,
      devices: Object.values(devices),
      settings: { ...DEFAULT_PANEL_SETTINGS, ...settings },
    },
  );
  system.contactCount = 2;
  const members = mapValues(users, (user, role) => ({
    ...store.addSession(user),
    userId: user.id,
    name: user.name,
    membership: store.addMembership(system, user, role),
  }));

  return {
    systemId: system.fields.id,
    name: system.fields.name,
    panel: system.panel,
    members,
    devices,
    applyInput: (input) => applyInput(system, input),
    /** Lets `mutateSystem` edit the stored system, then ends pending status polls. */
    updateSystem(mutateSystem) {
      mutateSystem(system);
      incrementVersion(system);
    },
  };
}

/** The HTTP API as a `fetch` function. It runs on the global timers, so fake timers drive it. */
export function createInMemoryServer() {
  const store = createStore();
  const router = createRouter();
  const routes = { ...createAccountRoutes(store), ...createAlarmRoutes(store) };
  for (const [route, handleRequest] of Object.entries(routes)) {
    router.addRoute(route, handleRequest);
  }

  return {
    ...router,
    createScenario: (options = {}) => createScenario(store, options),
    /** Returns `{ token, user }` for an account with no system. */
    createUser: (fields = {}) => store.addSession(store.addUser(fields)),
    /** Returns an online panel that no system has claimed. */
    createPanel: store.addPanel,
    revokeSessions: () => store.sessionsByToken.clear(),
    stop: () => store.panels.forEach((panel) => panel.stop()),
  };
}
