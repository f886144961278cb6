import type { Transition } from '../alarm/transition';
import { VaktaError } from '../errors';
import { MAX_DEVICE_COUNT } from '../limits';
import { isOnline } from '../status/availability';
import { createValidationError } from '../validation';

/** `requirement` completes "<field> must …". */
export function rejectField(field: string, requirement: string): never {
  throw createValidationError([
    { field, rule: 'invalid', message: `${field} must ${requirement}` },
  ]);
}

export function assertPanelOnline({ state, nowMs }: Transition): void {
  if (isOnline(state.lastSeen, nowMs)) return;
  throw new VaktaError('panel_offline', `the panel is offline; lastSeen is ${state.lastSeen}`);
}

export function assertDisarmed({ state }: Transition): void {
  if (state.armMode === 'disarmed') return;
  throw new VaktaError('disarm_required', `armMode must be disarmed; it is ${state.armMode}`);
}

export function assertDeviceCapacity({ state }: Transition): void {
  if (state.devices.length < MAX_DEVICE_COUNT) return;
  throw new VaktaError('device_limit_reached', `a system has at most ${MAX_DEVICE_COUNT} devices`);
}
