import type { Transition } from '../alarm/transition';
import { OFFLINE_TIMEOUT_SEC, OUTAGE_SMS_DELAY_SEC } from '../limits';
import { setFault } from './faults';

/** Whether a panel or camera that last reported at `lastSeen` is online. */
export function isOnline(lastSeen: string | Date | null | undefined, nowMs: number): boolean {
  return !!lastSeen && nowMs - new Date(lastSeen).getTime() < OFFLINE_TIMEOUT_SEC * 1000;
}

export function checkAvailability(transition: Transition): void {
  const { state, nowMs } = transition;
  if (state.lastSeen === null || state.faults.includes('panel_offline')) return;
  if (isOnline(state.lastSeen, nowMs)) return;
  setFault(transition, null, 'panel_offline', true);
  transition.updateState({
    outageSmsDeadline: transition.getTimeAfter(OUTAGE_SMS_DELAY_SEC - OFFLINE_TIMEOUT_SEC),
  });
}

export function markPanelOnline(transition: Transition): void {
  setFault(transition, null, 'panel_offline', false);
  if (transition.state.isOutageSmsSent) transition.addEffect({ type: 'send_recovery_sms' });
  transition.updateState({ outageSmsDeadline: null, isOutageSmsSent: false });
}
