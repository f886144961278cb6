import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../../dev/testLogins';
import { endSession, startSession } from '../../../mobile/src/store/sessionThunks';
import { STORED_STATE_KEY, STORED_TOKEN_KEY } from '../../support/storedSession';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  server,
  startRuntime,
  waitUntilSettled,
} from '../support';

const findKeysContaining = ({ storedValues }, text) =>
  [...storedValues].filter(([, value]) => value.includes(text)).map(([key]) => key);

async function dispatchAction({ runtime }, action) {
  await act(async () => runtime.store.dispatch(action));
  await waitUntilSettled();
}

test('keeps the token in secure storage and never in the persisted store', async () => {
  const { members, name } = server.createScenario();
  const app = await renderApp();
  await dispatchAction(app, startSession(members.owner));
  await advanceTime(1);

  expect(screen.getByText(name)).toBeOnTheScreen();
  expect(findKeysContaining(app, name)).toEqual([STORED_STATE_KEY]);
  expect(findKeysContaining(app, members.owner.token)).toEqual([STORED_TOKEN_KEY]);
});

test('signs out on a 401 and deletes the token and the cached state', async () => {
  const scenario = server.createScenario();
  const app = await renderApp({ scenario });
  server.revokeSessions();
  await advanceTime(4);

  expect(screen.getByText('You have been signed out. Sign in again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  const { token, user } = scenario.members.owner;
  for (const text of [token, user.email, scenario.systemId]) {
    expect(findKeysContaining(app, text)).toEqual([]);
  }
});

test('discards a response that belongs to the previous user', async () => {
  const scenario = server.createScenario();
  const restoreRequests = server.delayRequests('*', 1000);
  const app = await renderApp({ member: scenario.members.owner });
  restoreRequests();
  server.dropRequests('GET /systems');
  await dispatchAction(app, endSession());
  await dispatchAction(app, startSession(server.createUser()));
  await advanceTime(2);

  expect(screen.getByText('Your systems')).toBeOnTheScreen();
  expect(findKeysContaining(app, scenario.systemId)).toEqual([]);
});

test('stays signed in while secure storage is unreadable', async () => {
  const scenario = server.createScenario();
  let readSpy;
  await renderApp({
    member: scenario.members.owner,
    configurePhone({ services }) {
      readSpy = jest
        .spyOn(services.secureStorage, 'getItem')
        .mockRejectedValue(new Error('locked'));
    },
  });
  expect(server.getRequests('GET /systems')).toEqual([]);

  readSpy.mockRestore();
  await advanceTime(1);
  expect(screen.getByText(scenario.name)).toBeOnTheScreen();
});

test('signs in although a leftover token is unreadable', async () => {
  const { members, name } = server.createScenario();
  await renderApp({
    configurePhone({ services }) {
      services.secureStorage.getItem = () => Promise.reject(new Error('decryption failed'));
    },
  });
  await fillField('Email', members.owner.user.email);
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');
  expect(await screen.findByText(name)).toBeOnTheScreen();
});

test('keeps the stored state when a background launch cannot read it', async () => {
  const scenario = server.createScenario();
  let readSpy;
  const app = startRuntime({
    scenario,
    isInForeground: false,
    configurePhone({ services }) {
      readSpy = jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('locked'));
    },
  });
  await advanceTime(1);
  readSpy.mockRestore();
  app.setForeground(true);
  await advanceTime(1);
  expect(app.runtime.store.getState().session.user?.id).toBe(scenario.members.owner.userId);
});

test('ends the backend session of an offline sign-out once it is reachable', async () => {
  const member = server.createUser();
  const headers = { Authorization: `Bearer ${member.token}` };
  const app = await renderApp({ member, route: 'Profile' });
  const restoreRequests = server.dropRequests();
  await pressButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();

  const restartedApp = await app.restartApp();
  restoreRequests();
  restartedApp.setConnected(true);
  await waitUntilSettled();
  expect((await server.fetch('http://127.0.0.1/api/v1/me', { headers })).status).toBe(401);
  expect(findKeysContaining(restartedApp, member.token)).toEqual([]);
});

test("removes the user's notifications from the phone on sign-out", async () => {
  const scenario = server.createScenario();
  const app = await renderApp({ scenario });
  const data = { type: 'alarm', systemId: scenario.systemId };
  await act(() => app.services.push.showNotification({ id: 'alarm', channel: 'alarm', data }));
  await dispatchAction(app, endSession());
  expect(app.services.push.getNotifications()).toEqual([]);
});

test('opens signed out when the stored state has lost its token', async () => {
  const app = await renderApp({ scenario: server.createScenario() });
  app.storedValues.delete(STORED_TOKEN_KEY);
  await app.restartApp();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test.each([
  [['fi', 'sv', 'en'], 'sv'],
  [['de'], 'de'],
  [['ja', null], 'en'],
])('starts with phone languages %j in %s', async (languageCodes, expectedLanguage) => {
  const { runtime } = await renderApp({ locale: { languageCodes } });
  expect(runtime.i18n.language).toBe(expectedLanguage);
});
