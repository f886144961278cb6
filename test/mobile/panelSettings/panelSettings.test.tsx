import { screen } from '@testing-library/react-native';
import { errors } from '../../../mobile/src/i18n/locales/en/errors';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  server,
  waitUntilSettled,
} from '../support';
import { UPDATE_SYSTEM_ROUTE } from '../support/routes';

const SAVE_CONTACTS_ROUTE = 'PUT /systems/:systemId/contacts';

async function renderSettings({ contactCount = 1, role = 'admin', ...scenarioOptions } = {}) {
  const scenario = server.createScenario(scenarioOptions);
  const items = Array.from({ length: contactCount }, (_item, order) => ({
    id: `contact-${order}`,
    systemId: scenario.systemId,
    label: `Contact ${order}`,
    phone: `+4670174061${order}`,
    channels: ['sms'],
    order,
  }));
  server.addRoute('GET /systems/:systemId/contacts', () => ({ items }));
  server.addRoute(UPDATE_SYSTEM_ROUTE, () => ({}));
  await renderApp({ scenario, role, route: 'PanelSettings' });
  return scenario;
}

test('keeps an edit when the panel does not respond, and asks before discarding it', async () => {
  const { panel } = await renderSettings();
  panel.isIgnoringCommands = true;
  await fillField('Exit delay', '90');
  await pressButton('Save');
  await advanceTime(17);

  expect(panel.receivedCommands.at(-1).payload).toEqual({ params: { exitDelaySec: 90 } });
  expect(screen.getAllByText('Panel did not respond')[0]).toBeOnTheScreen();
  expect(screen.getByLabelText('Exit delay')).toHaveDisplayValue('90');
  await pressButton('Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test("while armed, disables the panel's parameters and saves only the changed site field", async () => {
  const scenario = await renderSettings({ armMode: 'away' });
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await fillField('System name', ' Ekbacken  4 ');
  scenario.updateSystem((system) => (system.fields.timeZone = 'Europe/Helsinki'));
  await waitUntilSettled();
  await pressButton('Update details');
  expect(server.getRequests(UPDATE_SYSTEM_ROUTE).map(({ body }) => body)).toEqual([
    { name: 'Ekbacken 4' },
  ]);
});

test('offers no sixth contact', async () => {
  await renderSettings({ contactCount: 5 });
  expect(screen.getAllByTestId('contact-row')).toHaveLength(5);
  expect(screen.queryByText('Add contact')).toBeNull();
});

test('refuses a contact without a channel, and keeps the edits after a failed save', async () => {
  await renderSettings();
  server.failRequests(SAVE_CONTACTS_ROUTE, 'service_unavailable');
  await pressButton(/Contact 0/);
  await pressButton('SMS', 'switch');
  await pressButton('Save');
  expect(screen.getByText('Turn on SMS, Call or both')).toBeOnTheScreen();
  expect(server.getRequests(SAVE_CONTACTS_ROUTE)).toEqual([]);

  await pressButton('Call', 'switch');
  await pressButton('Save');
  expect(screen.getByText(errors.service_unavailable)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Call' })).toBeChecked();
});

test('shows an arm-only member no settings', async () => {
  await renderSettings({ role: 'arm' });
  expect(screen.getByText(/Only the owner and admins/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Entry delay')).toBeNull();
});
