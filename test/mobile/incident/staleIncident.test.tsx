import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp, server, waitUntilSettled } from '../support';

test('stops showing an ended alarm as active although one refetch failed', async () => {
  const scenario = server.createScenario({ armMode: 'away' });
  scenario.panel.emitEvent({ zone: scenario.devices.livingRoomMotion.zone, code: 'intrusion' });
  const incidentId = scenario.panel.system.incidents[0].id;
  await renderApp({ scenario, route: 'Incident', params: { incidentId } });
  await pressButton(/on my way/);

  const restoreRoute = server.dropRequests('GET /systems/:systemId/incidents/:eventId');
  await pressButton('Disarm');
  await advanceTime(1);
  await waitUntilSettled();
  restoreRoute();
  await advanceTime(6);
  await waitUntilSettled();
  expect(screen.queryByRole('button', { name: 'Disarm' })).toBeNull();
  expect(screen.getByText(/^Ended by/)).toBeVisible();
});
