import { deriveArmState, findArmFaults, findArmWarnings } from '@vakta/core';
import { describe, expect, it } from 'vitest';
import {
  ANNA,
  createAlarmMachine,
  createTestDevice,
  getTimeAt,
  SENSORS,
  START_MS,
} from '../../support/alarmMachine';
import { catchError } from '../../support/catchError';

describe('deriveArmState', () => {
  it.each([
    ['disarmed', null, false, 'disarmed'],
    ['home', null, false, 'home'],
    ['away', getTimeAt(1), false, 'arming'],
    ['away', getTimeAt(0), false, 'away'],
    ['away', getTimeAt(1), true, 'alarm'],
    ['disarmed', null, true, 'alarm'],
  ])(
    'maps mode %s, exitDeadline %s and incident %s to %s',
    (armMode, exitDeadline, hasIncident, expected) => {
      expect(deriveArmState({ armMode, exitDeadline }, hasIncident, START_MS)).toBe(expected);
    },
  );
});

describe('mode changes', () => {
  it('changes the mode on the ack, and is away only after the exit delay', () => {
    const machine = createAlarmMachine();
    const commandId = machine.issueCommand('arm', { mode: 'away' });
    expect(machine.getView().armState).toBe('disarmed');
    machine.sendAck(commandId);
    machine.advanceTime(59);
    expect(machine.getView()).toMatchObject({ armState: 'arming', armMode: 'away' });
    machine.advanceTime(1);
    expect(machine.getView()).toMatchObject({ armState: 'away', exitDeadline: null });
    expect(machine.getEvents('armed')).toMatchObject([{ actor: ANNA, params: { source: 'app' } }]);
  });

  it.each([
    ['home', 60],
    ['away', 0],
  ])('arms %s at once with exitDelaySec %i', (mode, exitDelaySec) => {
    const machine = createAlarmMachine({ settings: { exitDelaySec } });
    machine.runCommand('arm', { mode });
    expect(machine.getView().armState).toBe(mode);
  });

  it("counts a status with a pending command's mode as its ack", () => {
    const machine = createAlarmMachine();
    const commandId = machine.issueCommand('arm', { mode: 'away' });
    machine.sendStatus({ arm: 'away' });
    expect(machine.getCommandStatus(commandId)).toBe('done');
    expect(machine.getView()).toMatchObject({
      armState: 'arming',
      lastModeChange: { actorName: 'Anna' },
    });
    expect(machine.sendAck(commandId)).toEqual([]);
  });

  it('applies any other mode from a status without an exit delay, and logs it', () => {
    const machine = createAlarmMachine();
    machine.sendStatus({ arm: 'away' });
    expect(machine.getView().armState).toBe('away');
    machine.sendStatus({ arm: 'disarmed' });
    expect(machine.getEvents('armed', 'disarmed')).toMatchObject([
      { code: 'armed', params: { source: 'panel' }, actor: null },
      { code: 'disarmed', params: { source: 'panel' }, actor: null },
    ]);
  });

  it('lets no status cancel an entry deadline or resolve an incident', () => {
    const machine = createAlarmMachine({ armMode: 'away' });
    machine.sendEvent('door', 'intrusion');
    machine.sendStatus({ arm: 'disarmed' });
    machine.advanceTime(30);
    machine.sendStatus({ arm: 'away' });
    machine.sendStatus({ arm: 'disarmed' });
    expect(machine.getView()).toMatchObject({ armState: 'alarm', armMode: 'disarmed' });
  });

  it.each([
    ['arm_away', {}, 'arming'],
    ['arm_away', { replayed: true }, 'away'],
    ['arm_home', {}, 'home'],
  ])("follows a remote's %s %j to %s, with the remote as actor", (code, body, expected) => {
    const machine = createAlarmMachine();
    machine.sendEvent('remote', code, body);
    expect(machine.getView()).toMatchObject({
      armState: expected,
      lastModeChange: { source: 'remote', actorName: 'remote' },
    });
  });

  it('changes nothing when arming to the current mode', () => {
    const machine = createAlarmMachine({ armMode: 'away' });
    const commandId = machine.issueCommand('arm', { mode: 'away' });
    machine.sendEvent('remote', 'arm_away');
    expect(machine.getCommandStatus(commandId)).toBe('done');
    expect(machine.getView()).toMatchObject({ armState: 'away', lastModeChange: null });
    expect(machine.getEvents('armed', 'mode_confirmed')).toMatchObject([
      { code: 'mode_confirmed', actor: ANNA },
    ]);
  });

  it.each([
    ['an entry delay', 'door', 'intrusion', 'alarm_in_progress'],
    ['an intrusion incident', 'window', 'intrusion', 'alarm_in_progress'],
    ['a water incident', 'water', 'water', undefined],
  ])('answers arming during %s (%s, %s) with error %s', (_title, zone, code, expectedCode) => {
    const machine = createAlarmMachine({ armMode: 'home' });
    machine.sendEvent(zone, code);
    expect(catchError(() => machine.issueCommand('arm', { mode: 'away' }))?.code).toBe(
      expectedCode,
    );
  });

  it('keeps an entry deadline that started before the arm ack', () => {
    const machine = createAlarmMachine({ armMode: 'home' });
    const commandId = machine.issueCommand('arm', { mode: 'away' });
    machine.sendEvent('door', 'intrusion');
    machine.sendAck(commandId);
    expect(machine.getView()).toMatchObject({ armState: 'away', entryDeadline: getTimeAt(30) });
  });
});

describe('arm faults', () => {
  it.each([
    ['door', { open: true }, 'home', 'open', undefined],
    ['door', { open: true, online: false }, 'away', 'offline', undefined],
    ['door', { faults: ['tamper'] }, 'away', 'tampered', undefined],
    ['door', { faults: ['low_battery'] }, 'away', undefined, undefined],
    ['motion', { open: true }, 'away', undefined, undefined],
    ['motion', { online: false }, 'away', 'offline', undefined],
    ['motion', { online: false }, 'home', undefined, undefined],
    ['garage', { faults: ['tamper'] }, 'home', 'tampered', undefined],
    ['safe', { open: true }, 'away', undefined, 'open'],
    ['smoke', { online: false }, 'away', undefined, 'offline'],
    ['remote', { online: false }, 'away', undefined, undefined],
  ])(
    'gives %s with %j in mode %s the fault %s and the warning %s',
    (id, fields, mode, fault, warning) => {
      const devices = [createTestDevice(id, { ...SENSORS[id], ...fields })];
      expect(findArmFaults(devices, mode)[0]?.reason).toBe(fault);
      expect(findArmWarnings(devices)[0]?.reason).toBe(warning);
    },
  );

  it('lists all faults again if one appeared after the user saw the list', () => {
    const machine = createAlarmMachine();
    machine.sendEvent('door', 'intrusion');
    machine.sendEvent('motion', 'tamper');
    expect(
      catchError(() => machine.issueCommand('bypass', { mode: 'away', deviceIds: ['door'] })),
    ).toMatchObject({
      code: 'arm_blocked',
      details: {
        faults: [
          { deviceId: 'door', reason: 'open' },
          { deviceId: 'motion', reason: 'tampered' },
        ],
      },
    });
  });

  it('ignores a bypassed zone for one arm cycle', () => {
    const machine = createAlarmMachine();
    machine.sendEvent('window', 'intrusion');
    machine.runCommand('bypass', { mode: 'away', deviceIds: ['window'] });
    machine.advanceTime(60);
    for (const code of ['restore', 'intrusion', 'tamper']) machine.sendEvent('window', code);
    expect(machine.getView()).toMatchObject({ armState: 'away', entryDeadline: null });
    machine.runCommand('disarm');
    expect(machine.getDevice('window').bypassed).toBe(false);
    expect(catchError(() => machine.issueCommand('arm', { mode: 'away' })).code).toBe(
      'arm_blocked',
    );
  });

  it('replaces the bypass set on each arming, and tells the panel', () => {
    const machine = createAlarmMachine();
    machine.runCommand('bypass', { mode: 'home', deviceIds: ['door'] });
    expect(machine.runCommand('bypass', { mode: 'away', deviceIds: ['patio'] })).toContainEqual({
      type: 'send_config',
    });
    expect(machine.state.devices.filter(({ bypassed }) => bypassed)).toMatchObject([
      { id: 'patio' },
    ]);
  });

  it.each(['smoke', 'water', 'panic', 'safe', 'unknown'])('refuses to bypass %s', (deviceId) => {
    const error = catchError(() =>
      createAlarmMachine().issueCommand('bypass', { mode: 'away', deviceIds: [deviceId] }),
    );
    expect(error.details.fields).toMatchObject([{ field: 'payload.deviceIds' }]);
  });
});

describe('exit delay', () => {
  it.each([
    ['door', 'away'],
    ['window', 'away'],
    ['motion', 'away'],
    ['unknown', 'away'],
    ['safe', 'alarm'],
  ])('ends with zone %s triggered and restored in state %s', (zone, expected) => {
    const machine = createAlarmMachine();
    machine.runCommand('arm', { mode: 'away' });
    machine.sendEvent(zone, 'intrusion');
    machine.sendEvent(zone, 'restore');
    machine.advanceTime(120);
    expect(machine.getView().armState).toBe(expected);
  });

  it('starts the entry delay for a door that is still open', () => {
    const machine = createAlarmMachine();
    machine.runCommand('arm', { mode: 'away' });
    machine.sendEvent('door', 'intrusion');
    machine.advanceTime(60);
    expect(machine.getView()).toMatchObject({ armState: 'away', entryDeadline: getTimeAt(90) });
  });
});
