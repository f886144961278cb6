import { describe, expect, it } from 'vitest';
import { ANNA, createAlarmMachine, ERIK } from '../../support/alarmMachine';

describe('incidents', () => {
  it('records each further sensor once, and notifies again only after sirenSec', () => {
    const machine = createAlarmMachine({ armMode: 'away' });
    for (const zone of ['motion', 'door', 'door']) machine.sendEvent(zone, 'intrusion');
    machine.advanceTime(179);
    machine.sendEvent('motion', 'intrusion');
    machine.advanceTime(1);
    machine.sendEvent('motion', 'intrusion');
    expect(machine.getEffects('open_incident')).toHaveLength(1);
    expect(machine.getEffects('join_incident')).toMatchObject([
      { incident: { trigger: { zone: 'door' }, shouldNotify: false } },
      { incident: { trigger: { zone: 'motion' }, shouldNotify: true } },
    ]);
    expect(machine.getSentActions()).toEqual(['siren_start', 'siren_start']);
  });

  it('stays armed and in alarm after the siren period', () => {
    const machine = createAlarmMachine({ armMode: 'away' });
    machine.sendEvent('motion', 'intrusion');
    machine.advanceTime(3600);
    expect(machine.getView()).toMatchObject({ armState: 'alarm', armMode: 'away' });
  });

  it('opens a second incident for smoke during an intrusion, which disarm leaves active', () => {
    const machine = createAlarmMachine({ armMode: 'away' });
    machine.sendEvent('motion', 'intrusion');
    machine.sendEvent('smoke', 'smoke');
    expect(machine.getIncidentKinds()).toEqual(['intrusion', 'smoke']);
    machine.runCommand('disarm');
    expect(machine.getIncidentKinds()).toEqual(['smoke']);
    expect(machine.getSentActions()).not.toContain('siren_stop');
    machine.endIncident('smoke');
    expect(machine.getSentActions().at(-1)).toBe('siren_stop');
  });

  it('ends an alarm with the panel offline, and stops the siren when it is back', () => {
    const machine = createAlarmMachine({ armMode: 'away' });
    machine.sendEvent('motion', 'intrusion');
    machine.isPanelReporting = false;
    machine.advanceTime(100);
    machine.endIncident('intrusion');
    expect(machine.getView()).toMatchObject({ armState: 'away', online: false });
    machine.advanceTime(30);
    expect(machine.sendStatus()).toMatchObject([{ command: { action: 'siren_stop' } }]);
    machine.advanceTime(30);
    expect(machine.sendStatus()).toEqual([]);
  });

  it('does not repeat siren_stop into a newer alarm', () => {
    const machine = createAlarmMachine();
    machine.sendEvent('water', 'water');
    machine.endIncident('water');
    machine.advanceTime(30);
    machine.sendEvent('smoke', 'smoke', { replayed: true });
    expect(machine.sendStatus()).toEqual([]);
  });

  it.each(['intrusion', 'smoke', 'tamper'])(
    'keeps the state bounded under %s from unknown zones',
    (code) => {
      const machine = createAlarmMachine({ armMode: 'away', hasRestoreReports: false });
      const [firstSize, secondSize] = [1000, 2000].map((offset) => {
        for (let index = 0; index < 150; index += 1) machine.sendEvent(`d-${offset + index}`, code);
        return JSON.stringify(machine.state).length;
      });
      expect(secondSize).toBeLessThan(firstSize * 1.02);
      machine.advanceTime(30);
      expect(machine.getEffects('open_incident')).toHaveLength(1);
    },
  );

  it('ignores End alarm for an incident that is not active', () => {
    expect(createAlarmMachine().endIncident('smoke')).toEqual([]);
  });
});

describe('a new trigger after End alarm', () => {
  it.each([
    ['smoke', 'smoke', 'end', false],
    ['water', 'water', 'end', false],
    ['smoke', 'smoke', 'end restore', true],
    ['smoke', 'smoke', 'restore end', true],
    ['smoke', 'smoke', 'restore smoke end', false],
    ['smoke', 'smoke', 'end wait', true],
    ['panic', 'panic', 'end', true],
    ['window', 'intrusion', 'end', true],
    ['motion', 'intrusion', 'end', true],
  ])('from %s (%s) after "%s" alarms: %s', (zone, code, steps, isAlarmExpected) => {
    const machine = createAlarmMachine({ armMode: 'away' });
    for (const step of [code, ...steps.split(' '), code]) {
      if (step === 'end') machine.endIncident(code);
      else if (step === 'wait') machine.advanceTime(180);
      else machine.sendEvent(zone, step);
    }
    expect(machine.getView().armState).toBe(isAlarmExpected ? 'alarm' : 'away');
    expect(machine.getDevice(zone).open).toBe(true);
  });
});

describe('an emergency', () => {
  it('is done at once with the panel offline', () => {
    const machine = createAlarmMachine({ lastSeen: null });
    machine.isPanelReporting = false;
    const commandId = machine.issueCommand('emergency');
    const [{ incident }] = machine.getEffects('open_incident');
    expect(incident).toMatchObject({ kind: 'emergency', sender: ANNA });
    expect(machine.getEffects('complete_command')).toMatchObject([
      { commandId, status: 'done', incidentId: incident.id },
    ]);
  });

  it('has one incident per sender, and each hold notifies again', () => {
    const machine = createAlarmMachine();
    for (const actor of [ANNA, ERIK, ANNA]) machine.issueCommand('emergency', {}, { actor });
    machine.runCommand('disarm');
    expect(machine.getIncidentKinds()).toEqual(['emergency', 'emergency']);
    expect(machine.getEffects('join_incident')).toMatchObject([
      { incident: { sender: ANNA, shouldNotify: true } },
    ]);
  });
});
