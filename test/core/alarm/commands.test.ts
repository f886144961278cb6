import { describe, expect, it } from 'vitest';
import { ANNA, createAlarmMachine, createTestDevice, ERIK } from '../../support/alarmMachine';
import { catchError } from '../../support/catchError';

const PANEL_COMMANDS = [
  ['arm', { mode: 'away' }],
  ['bypass', { mode: 'away', deviceIds: ['door'] }],
  ['disarm', {}],
  ['sensor_learn', { kind: 'door' }],
  ['parameter_save', { params: { entryDelaySec: 45 } }],
  ['parameter_save', { deviceId: 'door', params: { chime: true } }],
  ['device_remove', { deviceId: 'door' }],
];

const getStoredValues = ({ state: { armMode, settings, devices, learnMode } }) => ({
  armMode,
  settings,
  devices,
  learnMode,
});

describe.each(PANEL_COMMANDS)('%s %j', (action, payload) => {
  it('is refused from 90 s after the last status', () => {
    const machine = createAlarmMachine();
    machine.isPanelReporting = false;
    machine.advanceTime(89);
    machine.issueCommand(action, payload);
    machine.advanceTime(1);
    expect(catchError(() => machine.issueCommand(action, payload)).code).toBe('panel_offline');
  });

  it('writes one event with its actor on the ack', () => {
    const machine = createAlarmMachine();
    machine.runCommand(action, payload);
    expect(machine.getEffects('record_event')).toMatchObject([{ event: { actor: ANNA } }]);
  });

  it('times out after 15 s and changes nothing', () => {
    const machine = createAlarmMachine();
    const commandId = machine.issueCommand(action, payload);
    machine.advanceTime(14);
    expect(machine.getCommandStatus(commandId)).toBe('pending');
    machine.advanceTime(1);
    expect(machine.getCommandStatus(commandId)).toBe('timeout');
    expect(machine.getEvents('command_timeout')).toMatchObject([
      { actor: ANNA, params: { action } },
    ]);
    expect(getStoredValues(machine)).toEqual(getStoredValues(createAlarmMachine()));
  });

  it('fails on a negative ack and changes nothing', () => {
    const machine = createAlarmMachine();
    const commandId = machine.issueCommand(action, payload);
    machine.sendAck(commandId, { ok: false, reason: 'busy' });
    expect(machine.sendAck(commandId)).toEqual([]);
    expect(machine.getCommandStatus(commandId)).toBe('failed');
    expect(machine.getEvents('command_failed')).toMatchObject([
      { actor: ANNA, params: { reason: 'busy' } },
    ]);
    expect(getStoredValues(machine)).toEqual(getStoredValues(createAlarmMachine()));
  });
});

describe('disarm', () => {
  it('goes to the panel of a disarmed system, and fails an undelivered arm command', () => {
    const machine = createAlarmMachine();
    const armId = machine.issueCommand('arm', { mode: 'away' });
    const learnId = machine.issueCommand('sensor_learn', { kind: 'door' });
    machine.issueCommand('disarm', {}, { undeliveredCommandIds: [armId, learnId] });
    expect(machine.getSentActions().at(-1)).toBe('disarm');
    expect([armId, learnId].map(machine.getCommandStatus)).toEqual(['failed', 'pending']);
  });

  it.each([
    [[0, 1], 'done'],
    [[1, 0], 'failed'],
  ])('supersedes a delivered arm command with acks in order %j', (order, expectedArmStatus) => {
    const machine = createAlarmMachine();
    const commandIds = [
      machine.issueCommand('arm', { mode: 'away' }),
      machine.issueCommand('disarm'),
    ];
    for (const index of order) machine.sendAck(commandIds[index]);
    expect(machine.getView().armState).toBe('disarmed');
    expect(commandIds.map(machine.getCommandStatus)).toEqual([expectedArmStatus, 'done']);
  });
});

describe('a late ack', () => {
  it('changes the mode with the original actor, and leaves the status timeout', () => {
    const machine = createAlarmMachine();
    const commandId = machine.issueCommand('arm', { mode: 'home' }, { actor: ERIK });
    machine.advanceTime(20);
    machine.sendAck(commandId);
    expect(machine.getCommandStatus(commandId)).toBe('timeout');
    expect(machine.getView()).toMatchObject({
      armState: 'home',
      lastModeChange: { actorName: 'Erik' },
    });
  });

  it.each([
    ['a command', (machine) => machine.runCommand('disarm')],
    ['a remote', (machine) => machine.sendEvent('remote', 'disarm')],
    ['a status', (machine) => machine.sendStatus({ arm: 'home' })],
  ])('is ignored after %s has set the mode', (_title, setMode) => {
    const machine = createAlarmMachine();
    const commandId = machine.issueCommand('arm', { mode: 'away' });
    machine.advanceTime(20);
    setMode(machine);
    expect(machine.sendAck(commandId)).toEqual([]);
  });

  it('reverts parameters on the panel, as the timeout did', () => {
    const machine = createAlarmMachine();
    const commandId = machine.issueCommand('parameter_save', { params: { sirenSec: 60 } });
    machine.advanceTime(20);
    expect(machine.getEffects('send_config')).toHaveLength(1);
    expect(machine.sendAck(commandId)).toEqual([{ type: 'send_config' }]);
    expect(machine.state.settings.sirenSec).toBe(180);
  });
});

describe('installation commands', () => {
  it.each([
    ['sensor_learn', { kind: 'door' }, 'disarm_required'],
    ['parameter_save', { params: { sirenSec: 60 } }, 'disarm_required'],
    ['device_remove', { deviceId: 'door' }, 'disarm_required'],
    ['device_remove', { deviceId: 'remote' }, undefined],
    ['device_remove', { deviceId: 'unknown' }, 'not_found'],
    ['parameter_save', { deviceId: 'smoke', params: { chime: true } }, 'validation_failed'],
  ])('answers %s %j while armed with error %s', (action, payload, expectedCode) => {
    const machine = createAlarmMachine({ armMode: 'away' });
    expect(catchError(() => machine.issueCommand(action, payload))?.code).toBe(expectedCode);
  });

  it('stores parameters on the ack, and logs the old and new values', () => {
    const machine = createAlarmMachine();
    machine.runCommand('parameter_save', { params: { entryDelaySec: 0, sirenSec: 180 } });
    machine.runCommand('parameter_save', { deviceId: 'patio', params: { entryDelaySec: null } });
    expect(machine.getEvents('settings_changed').map(({ params }) => params.changes)).toEqual([
      [{ field: 'entryDelaySec', oldValue: 30, newValue: 0 }],
      [{ field: 'entryDelaySec', oldValue: 10, newValue: null }],
    ]);
    machine.armSystem('home');
    machine.sendEvent('patio', 'intrusion');
    expect(machine.getView().armState).toBe('alarm');
  });

  it('binds and removes a camera without the panel, also while armed', () => {
    const devices = [createTestDevice('camera', { kind: 'camera', zone: null })];
    const machine = createAlarmMachine({ armMode: 'away', devices, lastSeen: null });
    machine.isPanelReporting = false;
    machine.issueCommand('device_remove', { deviceId: 'camera' });
    machine.issueCommand('camera_bind', { name: 'Hall', room: '' });
    expect(machine.getEffects('complete_command')).toMatchObject([
      { status: 'done' },
      { status: 'done' },
    ]);
    expect(machine.getEffects('remove_device')).toMatchObject([{ device: { id: 'camera' } }]);
    expect(machine.getSentActions()).toEqual([]);
  });
});

describe("a schedule's command", () => {
  const options = { actor: null, schedule: { scheduleName: null, mode: 'home', time: '23:00' } };

  it('never lowers away to home, also while away is pending', () => {
    const machine = createAlarmMachine();
    const commandId = machine.issueCommand('arm', { mode: 'away' });
    expect(catchError(() => machine.issueCommand('arm', { mode: 'home' }, options)).code).toBe(
      'conflict',
    );
    machine.sendAck(commandId);
    machine.runCommand('arm', { mode: 'home' }, options);
    expect(machine.state.armMode).toBe('away');
    expect(machine.getSentActions()).toEqual(['arm']);
  });

  it('reports a timeout and a refusal as failures of the schedule', () => {
    const machine = createAlarmMachine();
    machine.issueCommand('arm', { mode: 'home' }, options);
    machine.advanceTime(15);
    machine.sendAck(machine.issueCommand('arm', { mode: 'home' }, options), { ok: false });
    expect(machine.getEvents('schedule_failed').map(({ params }) => params.reason)).toEqual([
      'timeout',
      'failed',
    ]);
  });
});
