import { act, screen } from '@testing-library/react-native';
import { VaktaError } from '@vakta/core';
import { BackHandler, Linking } from 'react-native';
import { positionSharingChanged } from '../../../mobile/src/store/slices/emergencySlice';
import { advanceTime, pressButton, renderApp, server } from '../support';
import { COMMAND_ROUTE } from '../support/routes';
import { completeHold, getCommandRequests } from './holdGesture';

const SENT_TEXT = /^Your emergency is sent/;
const POSITION_ROUTE = 'PUT /systems/:systemId/incidents/:eventId/position';

const renderDashboard = () => renderApp({ scenario: server.createScenario(), role: 'arm' });
const countIdempotencyKeys = () =>
  new Set(getCommandRequests().map(({ headers }) => new Headers(headers).get('Idempotency-Key')))
    .size;

test('shows "Not sent" with the dialler, and retries with one idempotency key', async () => {
  await renderDashboard();
  const restoreRoute = server.failRequests(COMMAND_ROUTE, 'service_unavailable');
  await completeHold();
  expect(screen.getByText('Not sent')).toBeVisible();
  Linking.openURL.mockResolvedValue(true);
  await pressButton('Call 112');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');

  await advanceTime(90);
  restoreRoute();
  await advanceTime(3);
  expect(await screen.findByText(SENT_TEXT)).toBeVisible();
  expect(countIdempotencyKeys()).toBe(1);
});

test('ignores Back while "Sending", and shows "Not sent" when the request hangs', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderDashboard();
  server.addRoute(COMMAND_ROUTE, () => new Promise(() => {}));
  await completeHold();
  act(() => void addBackListener.mock.lastCall[1]());
  expect(screen.getByText('Sending…')).toBeVisible();
  await advanceTime(3);
  expect(screen.getByText('Not sent')).toBeVisible();
});

test('accepts the status as confirmation when the response is lost', async () => {
  await renderDashboard();
  server.addRoute(COMMAND_ROUTE, async (_request, callNextHandler) => {
    await callNextHandler();
    throw new VaktaError('service_unavailable', 'response lost');
  });
  await completeHold();
  expect(await screen.findByText(SENT_TEXT)).toBeVisible();
});

test('gives a second hold its own key, and does not confirm it with the first', async () => {
  await renderDashboard();
  await completeHold();
  await pressButton('Back');
  server.failRequests(COMMAND_ROUTE, 'service_unavailable');
  await completeHold();
  expect(screen.getByText('Not sent')).toBeVisible();
  expect(countIdempotencyKeys()).toBe(2);
});

test('never sends after the user has closed the screen', async () => {
  await renderDashboard();
  const restoreRoute = server.failRequests(COMMAND_ROUTE, 'service_unavailable');
  await completeHold();
  await pressButton('Stop trying');
  const requestCount = getCommandRequests().length;
  restoreRoute();
  await advanceTime(30);
  expect(getCommandRequests()).toHaveLength(requestCount);
});

test('aborts a hanging request when the user stops trying', async () => {
  const { services } = await renderDashboard();
  const fetchSpy = jest.spyOn(services, 'fetch');
  server.addRoute(COMMAND_ROUTE, () => new Promise(() => {}));
  await completeHold();
  await advanceTime(4);
  await pressButton('Stop trying');
  const requests = fetchSpy.mock.calls.flat().filter(({ method }) => method === 'POST');
  expect(requests.map(({ signal }) => signal.aborted)).toEqual([true, true]);
});

test('never sends in the background, and asks again after a long absence', async () => {
  const app = await renderDashboard();
  const restoreRoute = server.failRequests(COMMAND_ROUTE, 'service_unavailable');
  await completeHold();
  const requestCount = getCommandRequests().length;
  act(() => app.setForeground(false));
  restoreRoute();
  await advanceTime(120);
  act(() => app.setForeground(true));
  await advanceTime(5);
  expect(getCommandRequests()).toHaveLength(requestCount);

  await pressButton('Send now');
  expect(await screen.findByText(SENT_TEXT)).toBeVisible();
  expect(countIdempotencyKeys()).toBe(1);
});

test('shows a refusal without retrying', async () => {
  await renderDashboard();
  server.failRequests(COMMAND_ROUTE, 'forbidden');
  await completeHold();
  await advanceTime(10);
  expect(screen.getByTestId('emergency-screen')).toHaveTextContent(
    /Not sent.*Your role does not allow/,
  );
  expect(getCommandRequests()).toHaveLength(1);
});

describe('position', () => {
  async function renderWithLocationPermission(isPositionShared) {
    const app = await renderDashboard();
    await act(async () => {
      await app.services.location.requestPermission('foreground');
      app.runtime.store.dispatch(positionSharingChanged(isPositionShared));
    });
    return app;
  }

  test('is not uploaded on the location permission alone', async () => {
    await renderWithLocationPermission(false);
    await completeHold();
    expect(await screen.findByText('Share my position')).toBeVisible();
    expect(server.getRequests(POSITION_ROUTE)).toHaveLength(0);
  });

  test('is attached after the emergency, which does not wait for it', async () => {
    const app = await renderWithLocationPermission(true);
    const position = { lat: 59.3, lng: 18.1, accuracyM: 9 };
    app.services.location.getCurrentPosition = () =>
      new Promise((resolve) => setTimeout(resolve, 10_000, position));
    await completeHold();
    expect(await screen.findByText(SENT_TEXT)).toBeVisible();
    expect(server.getRequests(POSITION_ROUTE)).toHaveLength(0);

    await advanceTime(10);
    expect(server.getRequests(POSITION_ROUTE)).toMatchObject([{ body: position }]);
    expect(await screen.findByText('Members can see your position')).toBeVisible();
  });

  test('sharing is switched on after an explanation, and survives a restart', async () => {
    const options = { scenario: server.createScenario(), route: 'Practice' };
    const app = await renderApp(options);
    await pressButton('Share my position', 'switch');
    expect((await app.services.location.getAccess()).permission).toBe('undetermined');
    await pressButton('Continue');
    await app.restartApp(options);
    expect(screen.getByRole('switch', { name: 'Share my position' })).toBeChecked();
  });
});
