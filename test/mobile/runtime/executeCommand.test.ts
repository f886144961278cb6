import { selectStatus } from '../../../mobile/src/store/slices/systemsSlice';
import { executeCommand } from '../../../mobile/src/tasks/commands/executeCommand';
import { advanceTime, server, startRuntime, waitUntilSettled } from '../support';
import { COMMAND_ROUTE } from '../support/routes';

const ARM_HOME = { action: 'arm', payload: { mode: 'home' } };
const DISARM = { action: 'disarm', payload: {} };

async function openSystem() {
  const scenario = server.createScenario();
  const { runtime } = startRuntime({ scenario });
  runtime.polling.subscribeToStatus(scenario.systemId);
  await waitUntilSettled();

  /** The returned object gains the result, and the arm mode at that moment. */
  function sendCommand(request) {
    const outcome = {};
    void executeCommand(runtime, scenario.systemId, request).then((result) => {
      const { armMode } = selectStatus(runtime.store.getState(), scenario.systemId).system;
      Object.assign(outcome, result, { armMode });
    });
    return outcome;
  }
  return { panel: scenario.panel, sendCommand };
}

test('stays pending until the ack, then resolves at once with the status updated', async () => {
  const { panel, sendCommand } = await openSystem();
  panel.isIgnoringCommands = true;
  const outcome = sendCommand(ARM_HOME);
  await advanceTime(4.3);
  expect(outcome).toEqual({});

  panel.emitAck({ ok: true });
  await waitUntilSettled();
  expect(outcome).toMatchObject({ data: { status: 'done' }, armMode: 'home' });
});

test('times out after 15 s without an ack', async () => {
  const { panel, sendCommand } = await openSystem();
  panel.isIgnoringCommands = true;
  const outcome = sendCommand(ARM_HOME);
  await advanceTime(14.9);
  expect(outcome).toEqual({});
  await advanceTime(0.3);
  expect(outcome).toEqual({ error: { code: 'command_timeout' }, armMode: 'disarmed' });
});

test.each([
  ['arm_blocked', 'arm_blocked'],
  ['E42', 'command_failed'],
])('maps the failure reason %s to %s', async (reason, code) => {
  const { panel, sendCommand } = await openSystem();
  panel.isIgnoringCommands = true;
  const outcome = sendCommand(ARM_HOME);
  await waitUntilSettled();
  panel.emitAck({ ok: false, reason });
  await waitUntilSettled();
  expect(outcome.error.code).toBe(code);
});

test('executes once when the response is lost and the request is resent', async () => {
  const { panel, sendCommand } = await openSystem();
  const removeRoute = server.addRoute(COMMAND_ROUTE, async (_request, callNextHandler) => {
    removeRoute();
    await callNextHandler();
    throw new TypeError('Network request failed');
  });
  const outcome = sendCommand(ARM_HOME);
  await advanceTime(1);
  expect(outcome.data.status).toBe('done');
  expect(server.getRequests(COMMAND_ROUTE)).toHaveLength(2);
  expect(panel.receivedCommands).toHaveLength(1);
});

test('reports an unknown outcome when the connection is lost after sending', async () => {
  const { panel, sendCommand } = await openSystem();
  panel.isIgnoringCommands = true;
  const outcome = sendCommand(ARM_HOME);
  await waitUntilSettled();
  server.dropRequests();
  await advanceTime(25);
  expect(outcome.error.code).toBe('command_unconfirmed');
});

test('blocks a command while offline and never sends it later', async () => {
  const { sendCommand } = await openSystem();
  const restoreRequests = server.dropRequests();
  await advanceTime(4);
  const outcome = sendCommand(ARM_HOME);
  restoreRequests();
  await advanceTime(30);
  expect(outcome.error.code).toBe('network_error');
  expect(server.getRequests(COMMAND_ROUTE)).toEqual([]);
});

test('attempts an emergency although the last poll failed', async () => {
  const { sendCommand } = await openSystem();
  server.dropRequests('GET /systems/:systemId/status');
  await advanceTime(4);
  const outcome = sendCommand({ action: 'emergency', payload: {} });
  await waitUntilSettled();
  expect(outcome.data.status).toBe('done');
});

test('resends a disarm whose request hangs, as after a change of network', async () => {
  const { panel, sendCommand } = await openSystem();
  const removeRoute = server.addRoute(COMMAND_ROUTE, () => new Promise(() => removeRoute()));
  const outcome = sendCommand(DISARM);
  await advanceTime(3.5);
  expect(outcome.data?.status).toBe('done');
  expect(panel.receivedCommands).toHaveLength(1);
});

test('executes a resent disarm once on a slow connection', async () => {
  const { panel, sendCommand } = await openSystem();
  server.delayRequests(COMMAND_ROUTE, 7000);
  const outcome = sendCommand(DISARM);
  await advanceTime(7.5);
  expect(outcome.data?.status).toBe('done');
  await advanceTime(20);
  expect(panel.receivedCommands).toHaveLength(1);
});

test('never resends an arm request after a disarm', async () => {
  const { panel, sendCommand } = await openSystem();
  const removeRoute = server.addRoute(COMMAND_ROUTE, async () => {
    removeRoute();
    await new Promise((resolve) => setTimeout(resolve, 2000));
    throw new TypeError('Network request failed');
  });
  const armOutcome = sendCommand(ARM_HOME);
  await advanceTime(1);
  sendCommand(DISARM);
  await advanceTime(20);
  expect(armOutcome.error?.code).toBe('command_superseded');
  expect(panel.receivedCommands).toMatchObject([{ action: 'disarm' }]);
});

test.each([
  ['no response', () => new Promise(() => {})],
  ['an empty response', () => new Response('')],
  ["a proxy's error page", () => new Response('<h1>Gateway Timeout</h1>', { status: 504 })],
])('reports an unknown outcome after %s, and sends nothing later', async (_case, handleRequest) => {
  const { sendCommand } = await openSystem();
  server.addRoute(COMMAND_ROUTE, handleRequest);
  const outcome = sendCommand(DISARM);
  await advanceTime(12.5);
  expect(outcome.error?.code).toBe('command_unconfirmed');
  const requestCount = server.getRequests(COMMAND_ROUTE).length;
  await advanceTime(30);
  expect(server.getRequests(COMMAND_ROUTE)).toHaveLength(requestCount);
});

test('does not report a failure when reading the pending command gives a 500', async () => {
  const { sendCommand } = await openSystem();
  const restoreRoute = server.failRequests('GET /systems/:systemId/commands/:id', 'internal_error');
  const outcome = sendCommand(ARM_HOME);
  await advanceTime(1);
  restoreRoute();
  await advanceTime(2);
  expect(outcome).toMatchObject({ data: { status: 'done' }, armMode: 'home' });
});
