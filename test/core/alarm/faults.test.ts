import { requiresWritePath } from '@vakta/core';
import { describe, expect, it } from 'vitest';
import { createAlarmMachine, START_MS } from '../../support/alarmMachine';

function getFaultLog(machine) {
  return machine
    .getEvents('fault_started', 'fault_cleared')
    .map(
      ({ code, params, device }) =>
        `${device?.id ?? 'panel'} ${params.fault} ${code.replace('fault_', '')}`,
    );
}

describe('reading faults', () => {
  const THRESHOLD_CASES = [
    ['battery', [20, 20], 'low_battery', []],
    ['battery', [19, 20, 19, 21, 18], 'low_battery', ['started']],
    ['battery', [19, 24, 25, 20, 0], 'low_battery', ['started', 'cleared', 'started']],
    ['battery', [null, 19, null, undefined, 19], 'low_battery', ['started']],
    ['tempC', [5, null], 'frost', []],
    ['tempC', [4.9, 6.9, 4, 7], 'frost', ['started', 'cleared']],
  ];

  it.each([
    ...THRESHOLD_CASES,
    ['mains', [true, false, null, false, true], 'mains_loss', ['started', 'cleared']],
  ])('logs panel %s %j as %s %j', (reading, values, fault, expected) => {
    const machine = createAlarmMachine();
    for (const value of values) machine.sendStatus({ [reading]: value });
    expect(getFaultLog(machine)).toEqual(expected.map((change) => `panel ${fault} ${change}`));
  });

  it.each(THRESHOLD_CASES)('logs sensor %s %j as %s %j', (reading, values, fault, expected) => {
    const machine = createAlarmMachine();
    for (const value of values) machine.sendStatus({ zones: [{ zone: 'door', [reading]: value }] });
    expect(getFaultLog(machine)).toEqual(expected.map((change) => `door ${fault} ${change}`));
  });

  it.each([
    ['door', 'door'],
    ['unknown', 'panel'],
  ])('logs tamper on zone %s once for the %s while disarmed', (zone, owner) => {
    const machine = createAlarmMachine();
    for (const code of ['tamper', 'tamper', 'restore']) machine.sendEvent(zone, code);
    expect(getFaultLog(machine)).toEqual([`${owner} tamper started`, `${owner} tamper cleared`]);
  });
});

describe('supervision', () => {
  it.each([
    ['door', [1799], []],
    ['door', [1800, 1830], ['started']],
    ['door', [1800, 0], ['started', 'cleared']],
    ['remote', [86_400], []],
  ])('logs %s with lastSeenAgeSec %j as %j', (zone, ages, expected) => {
    const machine = createAlarmMachine();
    for (const lastSeenAgeSec of ages) machine.sendStatus({ zones: [{ zone, lastSeenAgeSec }] });
    expect(getFaultLog(machine)).toEqual(
      expected.map((change) => `${zone} device_missing ${change}`),
    );
    expect(machine.getDevice(zone).online).toBe(expected.at(-1) !== 'started');
  });

  it('marks a sensor missing that the zone list omits, but none without a zone list', () => {
    const machine = createAlarmMachine();
    machine.advanceTime(1800);
    expect(machine.sendStatus()).toEqual([]);
    machine.sendStatus({ zones: [{ zone: 'patio' }] });
    expect(['door', 'patio'].map((id) => machine.getDevice(id).online)).toEqual([false, true]);
  });

  it.each([
    ['its next event', (machine) => machine.sendEvent('door', 'restore')],
    [
      'turning supervision off',
      (machine) =>
        machine.runCommand('parameter_save', { deviceId: 'door', params: { supervised: false } }),
    ],
  ])('clears a missing sensor on %s', (_title, clearFault) => {
    const machine = createAlarmMachine();
    machine.sendStatus({ zones: [{ zone: 'door', lastSeenAgeSec: 1800 }] });
    clearFault(machine);
    expect(machine.getDevice('door')).toMatchObject({ online: true, faults: [] });
  });
});

describe('a silent panel', () => {
  function createSilentMachine(armMode, silenceSec) {
    const machine = createAlarmMachine({ armMode });
    machine.isPanelReporting = false;
    machine.advanceTime(silenceSec);
    return machine;
  }

  it.each([
    [89, []],
    [90, ['panel_offline']],
  ])('after %i s has the faults %j', (silenceSec, expected) => {
    const machine = createSilentMachine('away', silenceSec);
    machine.applyInput({ type: 'availability_check' });
    expect(machine.getView().faults).toEqual(expected);
  });

  it.each([
    ['away', 299, 0],
    ['away', 300, 1],
    ['home', 3600, 1],
    ['disarmed', 3600, 0],
  ])(
    'in mode %s for %i s gives one episode and %i SMS',
    (armMode, silenceSec, expectedSmsCount) => {
      const machine = createSilentMachine(armMode, 90);
      machine.applyInput({ type: 'availability_check' });
      machine.advanceTime(silenceSec - 90);
      machine.applyInput({ type: 'availability_check' });
      machine.sendStatus();
      machine.advanceTime(600);
      expect(getFaultLog(machine)).toEqual([
        'panel panel_offline started',
        'panel panel_offline cleared',
      ]);
      expect(machine.getEffects('send_outage_sms')).toHaveLength(expectedSmsCount);
    },
  );
});

describe('requiresWritePath', () => {
  it.each([
    [{ battery: 87, signal: 1, tempC: 21.5, mains: true, arm: 'disarmed' }, [], false],
    [
      {
        zones: [
          { zone: 'door', open: false, battery: 50 },
          { zone: 'unknown', open: true },
        ],
      },
      [],
      false,
    ],
    [{ battery: 24 }, ['low_battery'], false],
    [{ battery: 25 }, ['low_battery'], true],
    [{ arm: 'away' }, [], true],
    [{ mains: false }, [], true],
    [{ zones: [{ zone: 'door', open: true }] }, [], true],
    [{}, ['panel_offline'], true],
  ])('for %j with faults %j is %s', (body, faults, expected) => {
    expect(requiresWritePath(createAlarmMachine({ faults }).state, body, START_MS)).toBe(expected);
  });
});
