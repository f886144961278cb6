import { advanceTime, server } from '../support';
import { STATUS_ROUTE } from '../support/routes';
import {
  AWAY,
  getPositionNorth,
  grantAccess,
  HOME,
  reopenApp,
  setReminders,
  startPhone,
  startPhoneWithReminders,
} from './reminderPhone';

const getActions = (phone) => phone.getReminders().map(({ data }) => data.action);
const relaunchInBackground = (phone) =>
  startPhone({ storedValues: new Map(phone.storedValues), isInForeground: false });

test.each([
  ['disarmed', ['arm']],
  ['home', []],
  ['away', ['disarm']],
])(
  'leaving and returning while %s reminds of %j and sends no command or position',
  async (armMode, expectedActions) => {
    const scenario = server.createScenario({ armMode });
    const phone = await startPhoneWithReminders({ scenario, role: 'arm' });
    const earlierRequestCount = server.getRequests('*').length;
    await phone.movePhone(AWAY, HOME);

    expect(getActions(phone)).toEqual(expectedActions);
    const requests = server.getRequests('*').slice(earlierRequestCount);
    expect(requests).toEqual(server.getRequests(STATUS_ROUTE).slice(-2));
    expect(requests.map(({ query }) => query)).toEqual([{}, {}]);
  },
);

test.each([
  ['disarmed', AWAY],
  ['away', HOME],
])(
  'gives no reminder while %s on registration, foreground or restart at %j',
  async (armMode, position) => {
    const phone = await startPhoneWithReminders({
      scenario: server.createScenario({ armMode }),
      position,
    });
    await reopenApp(phone);
    const restartedPhone = await relaunchInBackground(phone);
    await reopenApp(restartedPhone);
    expect(restartedPhone.getRegions()).toHaveLength(1);
    expect([...getActions(phone), ...getActions(restartedPhone)]).toEqual([]);
  },
);

test("reminds in the user's language when the first report of a background launch is a transition", async () => {
  const scenario = server.createScenario({
    language: 'sv',
    name: 'Stugan $t(common.save) {{name}}',
  });
  const phone = await startPhoneWithReminders({ scenario });
  const restartedPhone = await startPhone({
    storedValues: new Map(phone.storedValues),
    isInForeground: false,
    configurePhone: ({ services }) =>
      services.location.setGeofenceHandler.mockImplementation((handleReport) =>
        handleReport({ regionId: phone.getRegions()[0].id, state: 'outside' }),
      ),
  });
  expect(restartedPhone.getReminders()).toMatchObject([
    { title: `Larma på ${scenario.name}?`, data: { systemId: scenario.systemId, action: 'arm' } },
  ]);
});

test('gives one reminder in 10 minutes for a position that flaps at the boundary, across a restart', async () => {
  const [inside, outside] = [195, 205].map(getPositionNorth);
  const phone = await startPhoneWithReminders({ scenario: server.createScenario() });
  await phone.movePhone(outside, inside, outside, inside, outside);
  expect(getActions(phone)).toEqual(['arm']);

  const restartedPhone = await relaunchInBackground(phone);
  await advanceTime(590);
  await restartedPhone.movePhone(inside, outside);
  expect(getActions(restartedPhone)).toEqual([]);
  await advanceTime(10);
  await restartedPhone.movePhone(inside, outside);
  expect(getActions(restartedPhone)).toEqual(['arm']);
});

test.each([
  [[AWAY, HOME], []],
  [[AWAY, HOME, AWAY], ['arm']],
])(
  'follows the latest of the transitions %j made during a slow request',
  async (positions, expectedActions) => {
    const phone = await startPhoneWithReminders({ scenario: server.createScenario() });
    server.delayRequests(STATUS_ROUTE, 3000);
    await phone.movePhone(...positions);
    await advanceTime(4);
    expect(getActions(phone)).toEqual(expectedActions);
  },
);

test('decides on fresh state when another member has armed meanwhile', async () => {
  const scenario = server.createScenario();
  const phone = await startPhoneWithReminders({ scenario });
  scenario.panel.emitStatus({ arm: 'away' });
  await phone.movePhone(AWAY, HOME);
  expect(getActions(phone)).toEqual(['disarm']);
});

test.each([
  ['unreachable', () => server.dropRequests()],
  ['not answering', () => server.delayRequests(STATUS_ROUTE, 60_000)],
])(
  'says that it used the last known state when the backend is %s',
  async (_condition, breakBackend) => {
    const phone = await startPhoneWithReminders({ scenario: server.createScenario() });
    breakBackend();
    await phone.movePhone(AWAY);
    await advanceTime(7);
    expect(phone.getReminders()).toMatchObject([
      { body: expect.stringContaining('last known state is disarmed') },
    ]);
  },
);

test('gives no reminder in a direction that is turned off', async () => {
  const scenario = server.createScenario();
  const phone = await startPhoneWithReminders({ scenario });
  await setReminders(phone, scenario, false, ['leave']);
  await phone.movePhone(AWAY);
  expect(phone.getRegions()).toHaveLength(1);
  expect(getActions(phone)).toEqual([]);
});

test('ignores a report that arrives after the permission was revoked', async () => {
  const phone = await startPhoneWithReminders({ scenario: server.createScenario() });
  grantAccess(phone, { permission: 'foreground' });
  await advanceTime(1);
  void phone.sendReport({ regionId: phone.getRegions()[0].id, state: 'outside' });
  await advanceTime(1);
  expect(getActions(phone)).toEqual([]);
});

test('withdraws a reminder once the mode has changed', async () => {
  const scenario = server.createScenario();
  const phone = await startPhoneWithReminders({ scenario });
  await phone.movePhone(AWAY);
  const { dismissNotification } = phone.services.push;
  dismissNotification.mockClear();
  scenario.panel.emitStatus({ arm: 'away' });
  await reopenApp(phone);
  expect(dismissNotification).toHaveBeenCalledWith(phone.getReminders()[0].id);
});

test('keeps a reminder when the app is relaunched with the mode unchanged', async () => {
  const phone = await startPhoneWithReminders({ scenario: server.createScenario() });
  await phone.movePhone(AWAY);
  const restartedPhone = await relaunchInBackground(phone);
  expect(restartedPhone.services.push.dismissNotification).not.toHaveBeenCalled();
});
