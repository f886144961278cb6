import { COMMAND_TIMEOUT_SEC } from '../../limits';
import type { Transition } from '../transition';

function sendSirenCommand(transition: Transition, action: 'siren_start' | 'siren_stop') {
  const delivery = {
    commandId: transition.generateId(),
    deadline: transition.getTimeAfter(transition.queueDelaySec + COMMAND_TIMEOUT_SEC),
  };
  transition.addEffect({ type: 'send_command', ...delivery, command: { action, payload: {} } });
  return delivery;
}

export function startSiren(transition: Transition): void {
  sendSirenCommand(transition, 'siren_start');
  transition.updateState({ sirenStop: null });
}

/** Stops the siren unless an incident is still active. */
export function stopSiren(transition: Transition): void {
  if (transition.state.incidents.length > 0) return;
  transition.updateState({ sirenStop: sendSirenCommand(transition, 'siren_stop') });
}

/** Repeats, once, a `siren_stop` that timed out, as after End alarm with the panel offline. */
export function retrySirenStop(transition: Transition): void {
  if (!transition.isDue(transition.state.sirenStop?.deadline)) return;
  sendSirenCommand(transition, 'siren_stop');
  transition.updateState({ sirenStop: null });
}
