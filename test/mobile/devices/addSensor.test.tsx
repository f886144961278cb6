import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp, server } from '../support';

async function startLearnMode() {
  const scenario = server.createScenario();
  await renderApp({ scenario, route: 'Devices' });
  await pressButton('Add device');
  await pressButton(/^Add sensor/);
  await pressButton(/^Door sensor/);
  await screen.findByText('Trigger the sensor now');
  return scenario;
}

test('lists a sensor that pairs after the screen was left under a default name', async () => {
  const { panel } = await startLearnMode();
  await pressButton('Back');
  panel.emitEvent({ zone: 'd-20', code: 'paired', kind: 'door' });
  expect(await screen.findByText('No room')).toBeOnTheScreen();
  expect(screen.getByLabelText('Door sensor, Closed')).toBeOnTheScreen();
});

test('ends the countdown when the system is armed', async () => {
  const { panel } = await startLearnMode();
  panel.emitEvent({ zone: 'd-8', code: 'arm_home' });
  expect(
    await screen.findByText('Pairing stopped because the system was armed.'),
  ).toBeOnTheScreen();
});

test('starts no countdown when the panel does not confirm learn mode', async () => {
  const scenario = server.createScenario();
  scenario.panel.isIgnoringCommands = true;
  await renderApp({ scenario, route: 'AddSensor' });
  await pressButton(/^Door sensor/);
  expect(screen.getByText('Getting the panel ready…')).toBeOnTheScreen();
  await advanceTime(15);
  expect(await screen.findByText('Panel did not respond')).toBeOnTheScreen();
  expect(screen.getByText('What are you adding?')).toBeOnTheScreen();
});
