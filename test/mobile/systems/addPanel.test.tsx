import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp, server } from '../support';

const openAddPanel = (options = {}) =>
  renderApp({ member: server.createUser(), route: 'AddPanel', ...options });
const listClaims = () => server.getRequests('POST /systems').map(({ body }) => body);

async function submitPanel(serial) {
  await fillField('Panel serial', serial);
  await fillField('System name', ' Summer   house ');
  await pressButton('Add system');
}

test('claims a serial as people type it, in the time zone of the phone', async () => {
  const { serial } = server.createPanel();
  await openAddPanel({ locale: { timeZone: 'Europe/Helsinki' } });
  await pressButton('Business', 'radio');
  await submitPanel(` ${serial.toLowerCase().replaceAll('-', ' ')} `);

  expect(listClaims()).toEqual([
    {
      panelSerial: serial,
      name: 'Summer house',
      siteType: 'business',
      timeZone: 'Europe/Helsinki',
    },
  ]);
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('shows an error at each invalid field and sends nothing', async () => {
  await openAddPanel();
  await fillField('Panel serial', 'VK-123');
  await pressButton('Add system');
  expect(screen.getByText(/^Enter the serial as on the label/)).toBeOnTheScreen();
  expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
  expect(listClaims()).toEqual([]);
});

test.each([
  ['panel_not_found', undefined, /^No panel has this serial/],
  ['panel_claimed', undefined, /^This panel already belongs to a system/],
  ['panel_offline', undefined, /^The panel is offline/],
  ['rate_limited', { retryAfterSec: 600 }, /Try again in 10 minutes/],
  [
    'validation_failed',
    { fields: [{ field: 'name', rule: 'maxLength', max: 9 }] },
    'Use at most 9 characters',
  ],
])('explains the refusal %s and keeps the input', async (code, details, expectedText) => {
  await openAddPanel();
  server.failRequests('POST /systems', code, details);
  const { serial } = server.createPanel();
  await submitPanel(serial);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText('Panel serial')).toHaveDisplayValue(serial);
});

test('scans the label after explaining the permission, and rejects other codes', async () => {
  const { serial } = server.createPanel();
  const { sendMessage } = await openAddPanel();
  await pressButton('Scan label');
  await pressButton('Continue');
  await act(async () => sendMessage({ type: 'scan_code', text: 'https://example.com' }));
  expect(screen.getByText('That is not the code of a Vakta panel.')).toBeOnTheScreen();

  await act(async () => sendMessage({ type: 'scan_code', text: serial }));
  expect(screen.getByLabelText('Panel serial')).toHaveDisplayValue(serial);
});

test('offers Settings when the camera permission is denied', async () => {
  const { sendMessage, services } = await openAddPanel();
  const openSettings = jest.spyOn(services.scanner, 'openSettings');
  sendMessage({ type: 'set_camera_permission', isGranted: false });
  await pressButton('Scan label');
  await pressButton('Continue');
  await pressButton('Open Settings');
  expect(openSettings).toHaveBeenCalled();
});

test.each([
  [' new york', /^New York/, 'America/New_York'],
  ['ZÜRICH', /^Zurich/, 'Europe/Zurich'],
])('finds a time zone by searching for "%s"', async (query, rowName, timeZone) => {
  await openAddPanel();
  await pressButton(/^Time zone: Stockholm/);
  await fillField('Search for a city', query);
  await pressButton(rowName);
  await submitPanel(server.createPanel().serial);
  expect(listClaims()).toMatchObject([{ timeZone }]);
});

test('asks before discarding typed text', async () => {
  await openAddPanel();
  await fillField('System name', 'Cabin');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('System name')).toHaveDisplayValue('Cabin');

  await pressButton('Back');
  await pressButton('Discard');
  expect(screen.getByText('No systems yet')).toBeOnTheScreen();
});
