import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressButton, renderApp, server } from './support';

const LIST_ROUTE = 'GET /systems/:systemId/schedules';
const CREATE_ROUTE = 'POST /systems/:systemId/schedules';

/** It is Monday 17:59 at the site, a minute before the schedule runs. */
function createScheduledScenario(fields = {}) {
  jest.setSystemTime(new Date('2027-01-11T17:59:00+01:00'));
  const scenario = server.createScenario({ siteType: 'business' });
  const schedule = {
    id: 'schedule-1',
    systemId: scenario.systemId,
    name: 'Closing time',
    weekdays: [1, 2, 3, 4, 5],
    time: '18:00',
    mode: 'away',
    isEnabled: true,
    nextRunAt: '2027-01-11T17:00:00.000Z',
    skippedRunAt: null,
    ...fields,
  };
  server.addRoute(LIST_ROUTE, () => ({ items: [schedule] }));
  return scenario;
}

test.each([
  ['admin', 1],
  ['arm', 0],
])('shows role %s the next run in site time, with %i skip button', async (role, buttonCount) => {
  await renderApp({ scenario: createScheduledScenario(), role });
  expect(await screen.findByText('Today 18:00')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: 'Skip once' })).toHaveLength(buttonCount);
});

test('shows a skipped run before the next one, until its time has passed', async () => {
  const scenario = createScheduledScenario({
    skippedRunAt: '2027-01-11T17:00:00.000Z',
    nextRunAt: '2027-01-12T17:00:00.000Z',
  });
  await renderApp({ scenario, route: 'Schedules' });
  expect(await screen.findByText('Skipped · Closing time')).toBeOnTheScreen();
  expect(screen.getByText('Away arm · Mon–Fri')).toBeOnTheScreen();
  expect(screen.getByText('Tomorrow 18:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Skip once' })).toBeNull();

  await advanceTime(75);
  expect(screen.queryByText('Skipped · Closing time')).toBeNull();
  expect(screen.getByRole('button', { name: 'Skip once' })).toBeOnTheScreen();
});

test('says so when a skip fails, and keeps showing the run', async () => {
  server.failRequests('PUT /systems/:systemId/schedules/:scheduleId/skip', 'conflict');
  await renderApp({ scenario: createScheduledScenario(), route: 'Schedules' });
  await pressButton('Skip once');
  expect(await screen.findByText(/Something changed in the meantime/)).toBeOnTheScreen();
  expect(screen.getByText('Away arm · Closing time')).toBeOnTheScreen();
});

test('keeps the edits when a save is refused', async () => {
  server.failRequests(CREATE_ROUTE, 'schedule_limit_reached');
  await renderApp({ scenario: createScheduledScenario(), route: 'EditSchedule' });
  await fillField('Time', '1930');
  await pressButton('Save');
  expect(await screen.findByText(/no room for more schedules/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('1930')).toBeOnTheScreen();
  expect(server.getRequests(CREATE_ROUTE)).toMatchObject([
    { body: { name: null, time: '19:30', mode: 'away', weekdays: [1, 2, 3, 4, 5] } },
  ]);
});
