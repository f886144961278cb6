import { admitCommand } from '../commands/admitCommand';
import { checkAvailability } from '../status/availability';
import type { AlarmEffect } from './alarmEffect';
import type { AlarmInput } from './alarmInput';
import type { AlarmState } from './alarmState';
import { fireDeadlines, getNextDeadlineMs } from './deadlines';
import { eraseUser } from './eraseUser';
import { resolveIncidents } from './incidents';
import { detachPanel } from './installation/ownership';
import { finishSensorTest, startDetectorTest, startSensorTest } from './installation/sensorTest';
import { handlePanelMessage } from './panel/handlePanelMessage';
import { Transition } from './transition';

interface AlarmTransition {
  state: AlarmState;
  effects: AlarmEffect[];
}

function applyInput(transition: Transition, input: AlarmInput): void {
  switch (input.type) {
    case 'command':
      return admitCommand(transition, input);
    case 'panel_message':
      return handlePanelMessage(transition, input);
    case 'deadline':
      return fireDeadlines(transition);
    case 'availability_check':
      return checkAvailability(transition);
    case 'end_incident':
      return resolveIncidents(transition, ({ id }) => id === input.incidentId, input.actor);
    case 'sensor_test_start':
      return startSensorTest(transition, input.actor);
    case 'sensor_test_finish':
      return finishSensorTest(transition, input.actor);
    case 'detector_test_start':
      return startDetectorTest(transition, input.deviceId, input.actor);
    case 'panel_detached':
      return detachPanel(transition);
    case 'user_erased':
      return eraseUser(transition, input.userId);
  }
}

/**
 * Applies one input to one system. `state` is not mutated, and is returned as it is if nothing
 * changed. A refused request throws a `VaktaError`; panel messages and deadlines never throw.
 */
export function transitionAlarmState(
  state: AlarmState,
  input: AlarmInput,
  nowMs: number,
  generateId: () => string,
): AlarmTransition {
  const inputTimeMs = input.type === 'panel_message' ? (input.receivedAtMs ?? nowMs) : nowMs;
  const transition = new Transition(state, inputTimeMs, generateId, (nowMs - inputTimeMs) / 1000);
  applyInput(transition, input);

  for (const previous of state.devices) {
    const device = transition.findDevice(previous.id);
    if (device && device !== previous) transition.addEffect({ type: 'update_device', device });
  }
  if (transition.shouldSendConfig) transition.addEffect({ type: 'send_config' });

  const deadlineMs = getNextDeadlineMs(transition.state);
  // The `deadline` input consumes the timer, even if it ran early.
  const scheduledMs = input.type === 'deadline' ? null : getNextDeadlineMs(state);
  if (deadlineMs !== null && deadlineMs !== scheduledMs) {
    transition.addEffect({ type: 'schedule_deadline', deadlineMs });
  }
  return { state: transition.state, effects: transition.effects };
}
