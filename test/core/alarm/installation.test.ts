import { getInstallationView, MAX_DEVICE_COUNT } from '@vakta/core';
import { describe, expect, it } from 'vitest';
import {
  ANNA,
  createAlarmMachine,
  createTestDevice,
  ERIK,
  getTimeAt,
} from '../../support/alarmMachine';
import { catchError } from '../../support/catchError';

function createLearningMachine(kind, fields = {}) {
  const machine = createAlarmMachine(fields);
  machine.runCommand('sensor_learn', { kind });
  return machine;
}

function createTestingMachine() {
  const machine = createAlarmMachine();
  machine.applyInput({ type: 'sensor_test_start', actor: ANNA });
  return machine;
}

const selectDetector = (machine, deviceId) =>
  machine.applyInput({ type: 'detector_test_start', deviceId, actor: ANNA });

describe('learn mode', () => {
  it('adds one sensor with a default name, and names the member as actor', () => {
    const machine = createLearningMachine('door');
    machine.advanceTime(59);
    for (const zone of ['d-1', 'd-2']) machine.sendEvent(zone, 'paired');
    expect(machine.getEffects('add_device')).toMatchObject([
      { device: { zone: 'd-1', kind: 'door', name: 'Door sensor' } },
    ]);
    expect(machine.getEvents('device_added')).toMatchObject([{ actor: ANNA }]);
  });

  it.each([
    ['its timeout', (machine) => machine.advanceTime(60)],
    ['arming', (machine) => machine.sendEvent('remote', 'arm_home')],
  ])('adds nothing after %s', (_title, endLearnMode) => {
    const machine = createLearningMachine('door');
    expect(getInstallationView(machine.state).learnMode).toEqual({
      commandId: 'id-1',
      kind: 'door',
      deadline: getTimeAt(60),
    });
    endLearnMode(machine);
    expect(getInstallationView(machine.state).learnMode).toBeNull();
    expect(machine.sendEvent('d-1', 'paired')).toEqual([{ type: 'send_config' }]);
  });

  it('counts a pairing as the ack of a pending sensor_learn', () => {
    const machine = createAlarmMachine();
    const commandId = machine.issueCommand('sensor_learn', { kind: 'door' });
    machine.sendEvent('d-1', 'paired');
    expect(machine.getCommandStatus(commandId)).toBe('done');
    expect(machine.getEffects('add_device')).toMatchObject([{ commandId }]);
  });

  it('does not pair a zone twice', () => {
    const machine = createLearningMachine('door');
    machine.sendEvent('door', 'paired');
    expect(machine.getEffects('add_device')).toEqual([]);
  });

  it('raises no alarm for the trigger that pairs a detector, only for its next one', () => {
    const machine = createLearningMachine('smoke');
    for (const code of ['smoke', 'paired']) machine.sendEvent('d-1', code);
    machine.sendStatus({ zones: [{ zone: 'd-1', open: true }] });
    expect(machine.getIncidentKinds()).toEqual([]);
    machine.sendEvent('d-1', 'smoke');
    expect(machine.getIncidentKinds()).toEqual(['smoke']);
  });

  it('can be restarted by its member, and not by another', () => {
    const machine = createLearningMachine('door');
    expect(
      catchError(() => machine.issueCommand('sensor_learn', { kind: 'door' }, { actor: ERIK }))
        .code,
    ).toBe('learn_in_progress');
    machine.runCommand('sensor_learn', { kind: 'motion' });
    expect(machine.state.learnMode.kind).toBe('motion');
  });

  it('stops at the device limit, also if a camera reached it during learn mode', () => {
    const devices = Array.from({ length: MAX_DEVICE_COUNT }, (_, index) =>
      createTestDevice(`camera-${index}`, { kind: 'camera', zone: null }),
    );
    const machine = createLearningMachine('door', { devices: devices.slice(1) });
    machine.state = { ...machine.state, devices };
    machine.sendEvent('d-1', 'paired');
    expect(machine.state.devices).toHaveLength(MAX_DEVICE_COUNT);
    for (const action of ['sensor_learn', 'camera_bind']) {
      expect(catchError(() => machine.issueCommand(action, { kind: 'door' })).code).toBe(
        'device_limit_reached',
      );
    }
  });
});

describe('the sensor test', () => {
  it.each([
    ['its timeout', (machine) => machine.advanceTime(900)],
    ['a request', (machine) => machine.applyInput({ type: 'sensor_test_finish', actor: ANNA })],
    ['arming', (machine) => machine.sendEvent('remote', 'arm_home')],
  ])('ends on %s and logs the sensors that did not respond', (_title, endTest) => {
    const machine = createTestingMachine();
    for (const zone of ['door', 'door', 'patio', 'motion', 'hall']) {
      machine.sendEvent(zone, 'intrusion');
    }
    endTest(machine);
    expect(machine.state.sensorTest).toBeNull();
    expect(machine.getEvents('sensor_test_finished')).toMatchObject([
      { actor: ANNA, params: { respondedCount: 4, missingDeviceNames: ['window', 'garage'] } },
    ]);
  });

  it.each([
    ['smoke', ['smoke']],
    ['panic', ['panic']],
    ['safe', ['intrusion', 'alarm']],
  ])('logs only the next trigger of the selected zone %s as a test', (zone, codes) => {
    const machine = createTestingMachine();
    selectDetector(machine, zone);
    for (const code of codes) machine.sendEvent(zone, code);
    expect(machine.getEvents('detector_tested')).toMatchObject([{ device: { id: zone } }]);
    expect(machine.getSentActions()).toEqual(['siren_stop']);
    expect(machine.getView().armState).toBe('disarmed');
    machine.sendEvent(zone, codes[0]);
    expect(machine.getView().armState).toBe('alarm');
  });

  it.each([
    ['water', 0, 'alarm'],
    ['smoke', 59, 'disarmed'],
    ['smoke', 60, 'alarm'],
  ])(
    'with smoke selected in its last second, %s after %i s gives state %s',
    (zone, delaySec, expected) => {
      const machine = createTestingMachine();
      machine.advanceTime(899);
      selectDetector(machine, 'smoke');
      machine.advanceTime(delaySec);
      machine.sendEvent(zone, zone);
      expect(machine.getView().armState).toBe(expected);
    },
  );

  it('needs a disarmed system, and a running test and an always-active zone to select', () => {
    const armed = createAlarmMachine({ armMode: 'home' });
    expect(
      catchError(() => armed.applyInput({ type: 'sensor_test_start', actor: ANNA })).code,
    ).toBe('disarm_required');
    expect(catchError(() => selectDetector(armed, 'smoke')).code).toBe('sensor_test_inactive');
    expect(catchError(() => selectDetector(createTestingMachine(), 'door')).code).toBe(
      'validation_failed',
    );
  });
});

describe('ownership changes', () => {
  it('disarms and fails commands when the panel is detached, and loses no alarm', () => {
    const machine = createAlarmMachine({ armMode: 'home', faults: ['mains_loss'] });
    const commandId = machine.issueCommand('arm', { mode: 'away' });
    machine.sendEvent('smoke', 'smoke');
    machine.sendEvent('door', 'intrusion');
    machine.applyInput({ type: 'panel_detached' });
    machine.advanceTime(30);
    expect(machine.getView()).toMatchObject({ armMode: 'disarmed', faults: [] });
    expect(machine.getCommandStatus(commandId)).toBe('failed');
    expect(machine.getIncidentKinds()).toEqual(['intrusion', 'smoke']);
  });

  it("erases a deleted user's name", () => {
    const machine = createAlarmMachine({ armMode: 'home' });
    machine.runCommand('disarm');
    machine.runCommand('sensor_learn', { kind: 'door' });
    machine.applyInput({ type: 'sensor_test_start', actor: ANNA });
    machine.issueCommand('disarm');
    machine.applyInput({ type: 'user_erased', userId: ANNA.userId });
    expect(JSON.stringify(machine.state)).not.toMatch(/anna/i);
  });
});
