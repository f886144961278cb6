import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp, server } from '../support';

const MANAGEMENT_ROWS = ['Panel settings', 'Members', 'Schedules', 'Sensor test'];
const ALL_ROWS = [
  ...MANAGEMENT_ROWS,
  'Reminders',
  'Practice',
  'Profile',
  'Leave system',
  'Delete system',
];

const listVisibleRows = () => ALL_ROWS.filter((title) => screen.queryByText(title));

test.each([
  ['owner', [...MANAGEMENT_ROWS, 'Reminders', 'Practice', 'Profile', 'Delete system']],
  ['admin', [...MANAGEMENT_ROWS, 'Reminders', 'Practice', 'Profile', 'Leave system']],
  ['arm', ['Reminders', 'Practice', 'Profile', 'Leave system']],
  ['viewer', ['Practice', 'Profile', 'Leave system']],
])('lists the settings of role %s', async (role, expectedRows) => {
  await renderApp({ scenario: server.createScenario(), role, route: 'Settings' });
  expect(listVisibleRows()).toEqual(expectedRows);
});

test('follows a change of role', async () => {
  const scenario = server.createScenario();
  await renderApp({ scenario, role: 'admin', route: 'Settings' });
  scenario.updateSystem(() => {
    scenario.members.admin.membership.role = 'viewer';
  });
  await advanceTime(4);
  expect(listVisibleRows()).toEqual(['Practice', 'Profile', 'Leave system']);
});
