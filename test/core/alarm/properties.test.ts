import { ARM_MODES, ARMED_MODES, isAlwaysActive, SENSOR_KINDS, VaktaError } from '@vakta/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ANNA, createAlarmMachine, SENSORS } from '../../support/alarmMachine';
import { catchError } from '../../support/catchError';

const RUN_OPTIONS = { seed: 20270111, numRuns: 300 };

/** A step is a method of the machine and its arguments. */
const defineStep = (method, ...parameters) => fc.tuple(fc.constant(method), ...parameters);

const zone = fc.constantFrom(...Object.keys(SENSORS), 'unknown');
const mode = fc.constantFrom(...ARMED_MODES);
const eventBody = fc.constantFrom({}, {}, { replayed: true });
const zoneReport = fc.record({
  zone,
  open: fc.boolean(),
  lastSeenAgeSec: fc.constantFrom(0, 1800),
});

const sensorStep = fc.oneof(
  defineStep('sendEvent', zone, fc.constantFrom('intrusion', 'restore'), eventBody),
  defineStep('sendEvent', fc.constantFrom('door', 'patio', 'hall'), fc.constant('intrusion')),
  defineStep(
    'sendEvent',
    zone,
    fc.constantFrom('smoke', 'water', 'panic', 'tamper', 'alarm', 'paired'),
    eventBody,
  ),
  defineStep(
    'sendStatus',
    fc.record({ battery: fc.nat(100), zones: fc.array(zoneReport, { maxLength: 2 }) }),
  ),
  defineStep('advanceTime', fc.constantFrom(1, 5, 15, 30, 60, 900)),
);

const commandStep = fc
  .tuple(
    fc.constantFrom('issueCommand', 'runCommand'),
    fc.oneof(
      defineStep('arm', fc.record({ mode })),
      defineStep(
        'bypass',
        fc.record({ mode, deviceIds: fc.subarray(['door', 'patio', 'window', 'motion', 'safe']) }),
      ),
      defineStep('disarm'),
      defineStep('emergency'),
      defineStep('sensor_learn', fc.record({ kind: fc.constantFrom(...SENSOR_KINDS) })),
      defineStep(
        'parameter_save',
        fc.record({
          deviceId: fc.constant('patio'),
          params: fc.record({ is24Hour: fc.boolean() }),
        }),
      ),
    ),
  )
  .map(([method, request]) => [method, ...request]);

const controlStep = fc.oneof(
  defineStep('ackCommand', fc.nat(3), fc.boolean()),
  defineStep(
    'sendEvent',
    fc.constant('remote'),
    fc.constantFrom('arm_home', 'arm_away', 'disarm'),
    eventBody,
  ),
  defineStep('sendStatus', fc.record({ arm: fc.constantFrom(...ARM_MODES) })),
  defineStep('endIncident', fc.constantFrom('intrusion', 'smoke', 'water', 'panic', 'emergency')),
  defineStep('applyInput', fc.constant({ type: 'sensor_test_start', actor: ANNA })),
);

const history = fc.record({
  fields: fc.record({ armMode: fc.constantFrom(...ARM_MODES), hasRestoreReports: fc.boolean() }),
  steps: fc.array(fc.oneof(sensorStep, commandStep, controlStep), { maxLength: 40, size: 'max' }),
});

function runStep(machine, [method, ...parameters]) {
  if (method === 'ackCommand') {
    const [offset, ok] = parameters;
    machine.sendAck(machine.getEffects('send_command').at(-1 - offset)?.commandId ?? 'unknown', {
      ok,
    });
    return;
  }
  const error = catchError(() => machine[method](...parameters));
  const isRefusal = error instanceof VaktaError && /Command|applyInput/.test(method);
  if (error && !isRefusal) throw error;
}

function runHistory({ fields, steps }, checkMachine = () => {}) {
  const machine = createAlarmMachine(fields);
  for (const step of steps) {
    runStep(machine, step);
    checkMachine(machine);
  }
  return machine;
}

const assertProperty = (...parameters) => fc.assert(fc.property(...parameters), RUN_OPTIONS);

describe('after any history', () => {
  it('sensor steps preserve armMode and active incidents, and never postpone an entry deadline', () => {
    let entryDelayCount = 0;
    assertProperty(history, fc.array(sensorStep, { minLength: 5 }), (input, steps) => {
      const machine = runHistory(input);
      for (const step of steps) {
        const { armMode, entryDelay, incidents } = machine.state;
        runStep(machine, step);
        expect(machine.state.armMode).toBe(armMode);
        expect(machine.state.incidents.map(({ id }) => id)).toEqual(
          expect.arrayContaining(incidents.map(({ id }) => id)),
        );
        if (!entryDelay) continue;
        entryDelayCount += 1;
        if (!machine.state.entryDelay) expect(machine.getIncidentKinds()).toContain('intrusion');
        else expect(machine.state.entryDelay.deadline <= entryDelay.deadline).toBe(true);
      }
    });
    expect(entryDelayCount).toBeGreaterThan(100);
  });

  it('smoke, water and panic alarm at once', () => {
    assertProperty(
      history,
      fc.constantFrom('smoke', 'water', 'panic'),
      eventBody,
      (input, kind, body) => {
        const machine = runHistory(input);
        machine.sendEvent(kind, 'restore');
        machine.sendEvent(kind, kind, body);
        expect(machine.getIncidentKinds()).toContain(kind);
      },
    );
  });

  it('each kind has at most one incident, and only armed, bypassable zones are bypassed', () => {
    assertProperty(history, (input) => {
      runHistory(input, ({ state, getIncidentKinds }) => {
        expect(getIncidentKinds()).toEqual([...new Set(getIncidentKinds())]);
        expect(
          state.devices.filter(
            (device) => device.bypassed && (state.armMode === 'disarmed' || isAlwaysActive(device)),
          ),
        ).toEqual([]);
      });
    });
  });

  it('the last siren command matches whether an incident is active', () => {
    assertProperty(history, (input) => {
      runHistory(input, ({ state, getSentActions }) => {
        const lastAction = getSentActions().findLast((action) => action.startsWith('siren_'));
        expect(lastAction === 'siren_start').toBe(state.incidents.length > 0);
      });
    });
  });

  it('the timer alone ends every delay and completes every command exactly once', () => {
    assertProperty(history, (input) => {
      const machine = runHistory(input);
      machine.advanceTime(3600);
      const getIds = (effects) => effects.map(({ commandId }) => commandId).sort();
      const sent = machine
        .getEffects('send_command')
        .filter(({ command }) => !command.action.startsWith('siren_'));
      const completed = machine.getEffects('complete_command');
      expect(getIds(completed).filter((id) => getIds(sent).includes(id))).toEqual(getIds(sent));
      expect(machine.state).toMatchObject({
        exitDeadline: null,
        entryDelay: null,
        learnMode: null,
        sensorTest: null,
      });
    });
  });

  it('disarm is accepted and ends the intrusion', () => {
    assertProperty(history, (input) => {
      const machine = runHistory(input);
      machine.runCommand('disarm');
      machine.advanceTime(3600);
      expect(machine.state.armMode).toBe('disarmed');
      expect(machine.getIncidentKinds()).not.toContain('intrusion');
    });
  });
});
