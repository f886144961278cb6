import { describe, expect, it } from 'vitest';
import { createAlarmMachine, getTimeAt } from '../../support/alarmMachine';
import { catchError } from '../../support/catchError';

describe('duplicate events', () => {
  it.each([
    [{ id: 1, ts: 1 }, { id: 1, ts: 1 }, 3600, true],
    [{ id: 1, ts: 1 }, { id: 1, ts: 2 }, 0, false],
    [{ id: 1, ts: 1 }, { id: 2, ts: 1 }, 0, false],
    [{ id: undefined, ts: 1 }, { id: undefined, ts: 1 }, 4, true],
    [{ id: undefined, ts: 1 }, { id: undefined, ts: 1 }, 5, false],
  ])('treats %j then %j after %i s as a duplicate: %s', (first, second, delaySec, isDuplicate) => {
    const machine = createAlarmMachine();
    const body = { zone: 'panic', code: 'panic' };
    machine.sendMessage('event', body, first);
    machine.endIncident('panic');
    machine.advanceTime(delaySec);
    machine.sendMessage('event', body, second);
    expect(machine.getView().armState).toBe(isDuplicate ? 'disarmed' : 'alarm');
  });

  it('accepts a reused id and ts with another zone or code', () => {
    const machine = createAlarmMachine();
    for (const code of ['smoke', 'water']) {
      machine.sendMessage('event', { zone: code, code }, { id: 1, ts: 0 });
    }
    expect(machine.getIncidentKinds()).toEqual(['smoke', 'water']);
  });
});

describe('replayed events', () => {
  it.each([
    ['door', 'intrusion', 'away'],
    ['safe', 'intrusion', 'away'],
    ['smoke', 'smoke', 'alarm'],
    ['water', 'water', 'alarm'],
    ['panic', 'panic', 'alarm'],
  ])('marks %s open on %s and gives state %s', (zone, code, armState) => {
    const machine = createAlarmMachine({ armMode: 'away' });
    machine.sendEvent(zone, code, { replayed: true });
    expect(machine.getView()).toMatchObject({ armState, entryDeadline: null });
    expect(machine.getDevice(zone).open).toBe(true);
  });
});

describe('a stale connection', () => {
  const envelope = { id: 1, ts: 1, isStaleConnection: true };

  it('still raises an alarm', () => {
    const machine = createAlarmMachine({ armMode: 'away' });
    machine.sendMessage('event', { zone: 'motion', code: 'intrusion' }, envelope);
    expect(machine.getView().armState).toBe('alarm');
  });

  it('changes no mode or fault, and its ignored event counts when it is sent again', () => {
    const machine = createAlarmMachine({ armMode: 'away' });
    const commandId = machine.issueCommand('disarm');
    const event = { zone: 'remote', code: 'disarm' };
    expect(machine.sendMessage('status', { arm: 'disarmed', battery: 1 }, envelope)).toEqual([]);
    expect(machine.sendMessage('ack', { commandId, ok: true }, envelope)).toEqual([]);
    expect(machine.sendMessage('event', event, envelope)).toEqual([]);
    machine.sendMessage('event', event, { ...envelope, isStaleConnection: false });
    expect(machine.state.armMode).toBe('disarmed');
  });
});

describe('zone states in a status', () => {
  it('triggers a zone that opened without an event', () => {
    const machine = createAlarmMachine({ armMode: 'away' });
    machine.sendStatus({ zones: ['door', 'smoke'].map((zone) => ({ zone, open: true })) });
    expect(machine.getView().entryDeadline).toBe(getTimeAt(30));
    expect(machine.getIncidentKinds()).toEqual(['smoke']);
  });

  it('does not trigger a sensor that reconnects in the same state', () => {
    const machine = createAlarmMachine({ armMode: 'away' });
    machine.sendEvent('window', 'intrusion');
    machine.endIncident('intrusion');
    for (const lastSeenAgeSec of [1800, 0]) {
      machine.sendStatus({ zones: [{ zone: 'window', open: true, lastSeenAgeSec }] });
    }
    expect(machine.getView().armState).toBe('away');
  });
});

describe('a panel that never reports a restore', () => {
  it('arms, alarms, disarms and alarms again', () => {
    const machine = createAlarmMachine({ hasRestoreReports: false });
    for (let cycleIndex = 0; cycleIndex < 2; cycleIndex += 1) {
      machine.armSystem('away');
      machine.sendMessage('event', { zone: 'door', code: 'intrusion' }, { id: undefined, ts: 0 });
      machine.advanceTime(30);
      expect(machine.getView().armState).toBe('alarm');
      machine.runCommand('disarm');
      expect(machine.getView().armState).toBe('disarmed');
    }
  });

  it.each([
    ['intrusion', false, undefined],
    ['tamper', false, undefined],
    ['intrusion', true, 'arm_blocked'],
  ])(
    'answers arming 15 minutes after %s (restore seen: %s) with error %s',
    (code, hasRestored, expectedCode) => {
      const machine = createAlarmMachine({ hasRestoreReports: false });
      const getArmError = () => catchError(() => machine.issueCommand('arm', { mode: 'home' }));
      machine.sendEvent('door', code);
      if (hasRestored) machine.sendEvent('patio', 'restore');
      expect(getArmError().code).toBe('arm_blocked');
      machine.advanceTime(900);
      expect(getArmError()?.code).toBe(expectedCode);
    },
  );
});
