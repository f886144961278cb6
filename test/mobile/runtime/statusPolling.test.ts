import { selectPollState } from '../../../mobile/src/store/slices/connectionSlice';
import { selectStatus } from '../../../mobile/src/store/slices/systemsSlice';
import { fetchSystemStatus } from '../../../mobile/src/store/systemThunks';
import { advanceTime, server, startRuntime, waitUntilSettled } from '../support';
import { STATUS_ROUTE } from '../support/routes';

const countRequests = () => server.getRequests(STATUS_ROUTE).length;

async function startPolling() {
  const scenario = server.createScenario();
  const app = startRuntime({ scenario });
  const { store, polling } = app.runtime;
  const unsubscribe = polling.subscribeToStatus(scenario.systemId);
  await waitUntilSettled();
  return {
    ...app,
    scenario,
    store,
    unsubscribe,
    getStatus: () => selectStatus(store.getState(), scenario.systemId),
    getPollState: () => selectPollState(store.getState(), scenario.systemId),
  };
}

test('receives a change without waiting for the poll period', async () => {
  const { scenario, getStatus } = await startPolling();
  scenario.panel.emitEvent({ zone: scenario.devices.smokeDetector.zone, code: 'smoke' });
  await waitUntilSettled();
  expect(getStatus().system.armState).toBe('alarm');
});

test('runs one loop for all subscribers and stops after the last one', async () => {
  const { scenario, runtime, unsubscribe } = await startPolling();
  const unsubscribeSecond = runtime.polling.subscribeToStatus(scenario.systemId);
  const initialCount = countRequests();
  await advanceTime(15);
  unsubscribe();
  await advanceTime(15);
  unsubscribeSecond();
  await advanceTime(30);
  expect(countRequests() - initialCount).toBe(10);
});

test('keeps the identity of everything that did not change', async () => {
  const { scenario, getStatus } = await startPolling();
  const status = getStatus();
  await advanceTime(10);
  expect(getStatus()).toBe(status);

  scenario.panel.emitEvent({ zone: scenario.devices.frontDoor.zone, code: 'intrusion' });
  await waitUntilSettled();
  const changedDevices = getStatus().devices.filter((device) => !status.devices.includes(device));
  expect(changedDevices.map(({ id }) => id)).toEqual([scenario.devices.frontDoor.id]);
});

test('pauses in the background, and treats the cache as unconfirmed until a new response', async () => {
  const { setForeground, getPollState } = await startPolling();
  setForeground(false);
  const requestCount = countRequests();
  await advanceTime(60);
  expect(countRequests()).toBe(requestCount);

  setForeground(true);
  expect(getPollState()).toBe('connecting');
  await waitUntilSettled();
  expect(getPollState()).toBe('current');
});

test('backs off while the backend is unreachable, and recovers within 5 s', async () => {
  const { getPollState } = await startPolling();
  const restoreRequests = server.dropRequests();
  const initialCount = countRequests();
  await advanceTime(60);
  expect(getPollState()).toBe('failed');
  expect(countRequests() - initialCount).toBeLessThan(30);

  restoreRequests();
  await advanceTime(5);
  await waitUntilSettled();
  expect(getPollState()).toBe('current');
});

test('reports a hanging request as slow, then as failed for as long as retries hang', async () => {
  const { getPollState } = await startPolling();
  server.delayRequests(STATUS_ROUTE, 600_000);
  await advanceTime(9);
  expect(getPollState()).toBe('slow');
  await advanceTime(7);
  expect(getPollState()).toBe('failed');
  await advanceTime(7);
  expect(getPollState()).toBe('failed');
});

test('follows a change of connectivity at once', async () => {
  const { setConnected, getPollState } = await startPolling();
  const restoreRequests = server.dropRequests();
  setConnected(false);
  expect(getPollState()).toBe('failed');
  await advanceTime(30);

  restoreRequests();
  setConnected(true);
  await waitUntilSettled();
  expect(getPollState()).toBe('current');
});

test.each([
  ['a captive portal page', 200, '<html>Sign in to Wi-Fi</html>'],
  ['an empty body', 200, ''],
  ['a 404 page from a proxy', 404, '<html>Not found</html>'],
  ['a 404 in another JSON format', 404, '{"message":"no route"}'],
  ['a 502 without a body', 502, ''],
])('keeps the cached status after %s', async (_description, status, body) => {
  const { getStatus, getPollState } = await startPolling();
  server.addRoute(STATUS_ROUTE, () => new Response(body, { status }));
  await advanceTime(4);
  expect(getPollState()).toBe('failed');
  expect(getStatus().system.armState).toBe('disarmed');
});

test('ignores a response that a newer one has overtaken', async () => {
  const { scenario, store, getStatus } = await startPolling();
  const removeRoute = server.addRoute(STATUS_ROUTE, async (_request, callNextHandler) => {
    removeRoute();
    const body = JSON.stringify(await callNextHandler());
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return JSON.parse(body);
  });
  const lateResult = store.dispatch(fetchSystemStatus(scenario.systemId));
  await waitUntilSettled();
  scenario.panel.emitEvent({ zone: scenario.devices.smokeDetector.zone, code: 'smoke' });
  await advanceTime(1.5);

  expect((await lateResult).data.system.armState).toBe('disarmed');
  expect(getStatus().system.armState).toBe('alarm');
});

test('accepts a lower version after a database restore', async () => {
  const { getStatus } = await startPolling();
  const status = { ...getStatus(), version: getStatus().version - 1 };
  server.addRoute(STATUS_ROUTE, () => ({ ...status, serverTime: new Date() }));
  server.delayRequests(STATUS_ROUTE, 1000);
  await advanceTime(5);
  expect(getStatus().version).toBe(status.version);
});

test('resolves an aborted request without AbortSignal.abort, which React Native lacks', async () => {
  const { scenario, store } = await startPolling();
  const abortSpy = jest.spyOn(AbortSignal, 'abort');
  const controller = new AbortController();
  const result = store.dispatch(
    fetchSystemStatus(scenario.systemId, { signal: controller.signal }),
  );
  controller.abort();
  expect(await result).toEqual({ error: { code: 'network_error' } });
  expect(abortSpy).not.toHaveBeenCalled();
});
