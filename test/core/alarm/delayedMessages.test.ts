import { expect, it } from 'vitest';
import { createAlarmMachine, getTimeAt } from '../../support/alarmMachine';

function applyDelayedEvent(machine, receivedAtSec, zone, code) {
  const receivedAtMs = Date.parse(getTimeAt(receivedAtSec));
  const message = { serial: 'serial', ts: receivedAtMs, type: 'event', body: { zone, code } };
  machine.applyInput({ type: 'panel_message', message, receivedAtMs });
}

it('ignores motion from the exit delay after another process has fired the exit deadline', () => {
  const machine = createAlarmMachine();
  machine.armSystem('away');
  machine.advanceTime(10);
  applyDelayedEvent(machine, 59, 'motion', 'intrusion');
  expect(machine.getIncidentKinds()).toEqual([]);
  applyDelayedEvent(machine, 60, 'motion', 'intrusion');
  expect(machine.getIncidentKinds()).toEqual(['intrusion']);
});

it('starts the siren and notifies once for a backlog of triggers', () => {
  const machine = createAlarmMachine();
  machine.advanceTime(600);
  applyDelayedEvent(machine, 0, 'smoke', 'smoke');
  applyDelayedEvent(machine, 300, 'smoke', 'smoke');
  expect(machine.getEffects('send_command')).toMatchObject([{ deadline: getTimeAt(615) }]);
  expect(machine.getEffects('join_incident')).toEqual([]);
});

it('starts no exit delay for an arming that a status confirms only after a long outage', () => {
  const machine = createAlarmMachine();
  const commandId = machine.issueCommand('arm', { mode: 'away' });
  // No deadline fires while the backend is down.
  machine.nowMs += 300_000;
  machine.sendStatus({ arm: 'away' });
  expect(machine.getCommandStatus(commandId)).toBe('done');
  expect(machine.getView().armState).toBe('away');
});
