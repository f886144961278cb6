import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressButton, renderApp, server } from '../support';

function issueCommand({ members, applyInput }, action, payload) {
  const { userId, name } = members.admin;
  applyInput({
    type: 'command',
    commandId: action,
    actor: { userId, name },
    request: { action, payload },
  });
}

async function renderFrontDoor(scenarioOptions = {}) {
  const scenario = server.createScenario(scenarioOptions);
  const params = { deviceId: scenario.devices.frontDoor.id };
  await renderApp({ scenario, route: 'DeviceDetail', params });
  return scenario;
}

test('keeps the edits after a timeout and sends them again', async () => {
  const { panel } = await renderFrontDoor();
  panel.isIgnoringCommands = true;
  await fillField(/Entry delay/, ' 45 ');
  await pressButton('Save');
  await advanceTime(15);
  expect(await screen.findByText('Panel did not respond')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('45')).toBeOnTheScreen();

  panel.isIgnoringCommands = false;
  await pressButton('Save');
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  const expectedPayload = { zone: 'd-3', params: { entryDelaySec: 45 } };
  expect(panel.receivedCommands.map(({ payload }) => payload)).toEqual([
    expectedPayload,
    expectedPayload,
  ]);
});

test('returns to the entry delay of the panel when the field is cleared', async () => {
  const { panel } = await renderFrontDoor();
  for (const text of ['0', '']) {
    await fillField(/Entry delay/, text);
    await pressButton('Save');
    await advanceTime(1);
  }
  expect(panel.receivedCommands.map(({ payload }) => payload.params)).toEqual([
    { entryDelaySec: 0 },
    { entryDelaySec: null },
  ]);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('shows a parameter that another member changed and does not overwrite it', async () => {
  const scenario = await renderFrontDoor();
  const { panel, devices } = scenario;
  await fillField(/Entry delay/, '20');
  const payload = { deviceId: devices.frontDoor.id, params: { chime: true } };
  issueCommand(scenario, 'parameter_save', payload);
  await advanceTime(1);
  expect(screen.getByRole('switch', { name: 'Chime' })).toBeChecked();
  await pressButton('Save');
  expect(panel.receivedCommands.at(-1).payload.params).toEqual({ entryDelaySec: 20 });
});

test('rejects an entry delay out of range without sending a command', async () => {
  const { panel } = await renderFrontDoor();
  await fillField(/Entry delay/, '900');
  await pressButton('Save');
  expect(screen.getByText(/0.+240/)).toBeOnTheScreen();
  expect(panel.receivedCommands).toEqual([]);
});

test('disables the parameters while armed and says why', async () => {
  await renderFrontDoor({ armMode: 'home' });
  expect(screen.getByText('Disarm it to change these settings.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Chime' })).toBeDisabled();
});

test('renames a device and takes its room from the suggestions', async () => {
  const route = 'PATCH /systems/:systemId/devices/:deviceId';
  server.addRoute(route, ({ body }) => body);
  await renderFrontDoor();
  await pressButton('Edit name and room');
  await fillField('Name', ' Side  door ');
  await pressButton('Kitchen', 'radio');
  await pressButton('Save');
  expect(server.getRequests(route)).toMatchObject([
    { body: { name: 'Side door', room: 'Kitchen' } },
  ]);
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('removes a camera while armed and closes its screen', async () => {
  const scenario = server.createScenario({ hasCamera: true, armMode: 'away' });
  server.addRoute('DELETE /systems/:systemId/devices/:deviceId', ({ params: { deviceId } }) => {
    issueCommand(scenario, 'device_remove', { deviceId });
    return { status: 'done' };
  });
  await renderApp({
    scenario,
    route: 'DeviceDetail',
    params: { deviceId: scenario.devices.camera.id },
  });
  await pressButton('Remove device');
  await pressButton('Remove');
  expect(await screen.findByText('Hall camera was removed')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Devices' })).toBeOnTheScreen();
});
