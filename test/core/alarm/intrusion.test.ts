import { describe, expect, it } from 'vitest';
import { createAlarmMachine, getTimeAt } from '../../support/alarmMachine';

function createEntryDelayMachine() {
  const machine = createAlarmMachine({ armMode: 'away' });
  machine.sendEvent('door', 'intrusion');
  return machine;
}

const getTriggerZones = (machine) =>
  machine.effects.flatMap(({ incident }) => incident?.trigger?.zone ?? []);

describe('a trigger', () => {
  it.each([
    ['disarmed', 'door', 'intrusion', 'disarmed', null],
    ['disarmed', 'motion', 'intrusion', 'disarmed', null],
    ['disarmed', 'safe', 'intrusion', 'alarm', null],
    ['disarmed', 'door', 'tamper', 'disarmed', null],
    ['disarmed', 'door', 'alarm', 'alarm', null],
    ['home', 'door', 'intrusion', 'home', 30],
    ['home', 'motion', 'intrusion', 'home', null],
    ['home', 'garage', 'intrusion', 'alarm', null],
    ['home', 'motion', 'tamper', 'alarm', null],
    ['away', 'door', 'intrusion', 'away', 30],
    ['away', 'patio', 'intrusion', 'away', 10],
    ['away', 'window', 'intrusion', 'alarm', null],
    ['away', 'unknown', 'intrusion', 'away', 30],
    ['away', 'motion', 'intrusion', 'alarm', null],
    ['away', 'hall', 'intrusion', 'alarm', null],
    ['away', 'door', 'restore', 'away', null],
  ])(
    'in mode %s from %s (%s) gives state %s and entry delay %s',
    (armMode, zone, code, armState, delaySec) => {
      const machine = createAlarmMachine({ armMode });
      machine.sendEvent(zone, code);
      expect(machine.getView()).toMatchObject({
        armMode,
        armState,
        entryDeadline: delaySec && getTimeAt(delaySec),
      });
    },
  );
});

describe('the entry delay', () => {
  it('warns once, and neither closing nor reopening the door moves the alarm', () => {
    const machine = createEntryDelayMachine();
    machine.advanceTime(29);
    for (const code of ['restore', 'intrusion', 'restore']) machine.sendEvent('door', code);
    expect(machine.getView().armState).toBe('away');
    machine.advanceTime(1);
    expect(machine.getView()).toMatchObject({ armState: 'alarm', entryDeadline: null });
    expect(machine.getEffects('warn_entry_delay')).toMatchObject([
      { device: { id: 'door' }, deadline: getTimeAt(30) },
    ]);
  });

  it('ends earlier if a door with a shorter delay opens', () => {
    const machine = createEntryDelayMachine();
    machine.sendEvent('patio', 'intrusion');
    expect(machine.getView().entryDeadline).toBe(getTimeAt(10));
  });

  it('delays a motion sensor with followsEntryDelay, and records both sensors', () => {
    const machine = createEntryDelayMachine();
    machine.sendEvent('hall', 'intrusion');
    expect(machine.getView().armState).toBe('away');
    machine.advanceTime(30);
    expect(getTriggerZones(machine)).toEqual(['door', 'hall']);
  });

  it('becomes part of the alarm that another motion sensor raises', () => {
    const machine = createEntryDelayMachine();
    machine.sendEvent('motion', 'intrusion');
    expect(getTriggerZones(machine)).toEqual(['motion', 'door']);
    machine.endIncident('intrusion');
    machine.advanceTime(60);
    expect(machine.getView().armState).toBe('away');
  });

  it('is cancelled by a disarm request that gets no ack', () => {
    const machine = createEntryDelayMachine();
    machine.issueCommand('disarm');
    machine.advanceTime(60);
    expect(machine.getView().armState).toBe('away');
    machine.sendEvent('door', 'alarm');
    expect(machine.getView().armState).toBe('alarm');
  });

  it('ignores the hall sensor only while the disarm awaits its ack', () => {
    const machine = createEntryDelayMachine();
    machine.issueCommand('disarm');
    machine.sendEvent('hall', 'intrusion');
    expect(machine.getView().armState).toBe('away');
    machine.advanceTime(15);
    machine.sendEvent('hall', 'intrusion');
    expect(machine.getView().armState).toBe('alarm');
  });

  it('does nothing after disarm and re-arm', () => {
    const machine = createEntryDelayMachine();
    machine.sendEvent('door', 'restore');
    machine.sendEvent('remote', 'disarm');
    machine.armSystem('home');
    expect(machine.getEffects('open_incident')).toEqual([]);
  });

  it('yields, when overdue, to a buffered disarm but not to a new disarm request', () => {
    const [buffered, requested] = [createEntryDelayMachine(), createEntryDelayMachine()];
    buffered.nowMs = requested.nowMs += 600_000;
    buffered.sendEvent('remote', 'disarm', { replayed: true });
    buffered.advanceTime(2);
    requested.runCommand('disarm');
    expect(buffered.getEffects('open_incident')).toHaveLength(0);
    expect(requested.getEffects('open_incident')).toHaveLength(1);
  });
});

describe("the panel's own alarm report", () => {
  const STEPS = {
    report: (machine) => machine.sendEvent('door', 'alarm'),
    deadline: (machine) => machine.advanceTime(30),
    outage: (machine) => machine.advanceTime(3600),
    end: (machine) => machine.endIncident('intrusion'),
    disarm: (machine) => machine.runCommand('disarm'),
    rearm: (machine) => machine.sendEvent('remote', 'arm_home'),
    status: (machine) => machine.sendStatus(),
  };

  it.each([
    ['report deadline', 1],
    ['deadline report', 1],
    ['report end deadline', 1],
    ['deadline disarm status report', 1],
    ['deadline outage report', 1],
    ['deadline end outage report', 1],
    ['deadline report end report', 2],
    ['deadline disarm rearm report', 2],
    ['deadline end outage status report', 2],
  ])('in the order "%s" notifies %i time(s)', (order, expectedCount) => {
    const machine = createEntryDelayMachine();
    for (const step of order.split(' ')) STEPS[step](machine);
    expect(machine.getEffects('open_incident')).toHaveLength(expectedCount);
    expect(machine.getEffects('join_incident')).toEqual([]);
  });
});
