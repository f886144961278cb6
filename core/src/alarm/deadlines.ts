import { expireCommands, getPendingCommands } from '../commands/trackedCommands';
import type { AlarmState } from './alarmState';
import { expireSensorTest } from './installation/sensorTest';
import { endExitDelay, raiseIntrusion } from './intrusion';
import { applyAssumedRestores } from './panel/zoneRestores';
import type { Transition } from './transition';

export function getNextDeadlineMs(state: AlarmState): number | null {
  const deadlinesMs = [
    state.exitDeadline,
    state.entryDelay?.deadline,
    state.learnMode?.deadline,
    state.sensorTest?.deadline,
    state.sensorTest?.selectedDetector?.deadline,
    state.outageSmsDeadline,
    ...state.assumedRestores.map((restore) => restore.deadline),
    ...getPendingCommands(state).map((command) => command.deadline),
  ].flatMap((deadline) => (deadline ? [Date.parse(deadline)] : []));
  return deadlinesMs.length > 0 ? Math.min(...deadlinesMs) : null;
}

export function fireDeadlines(transition: Transition): void {
  const { state } = transition;
  if (transition.isDue(state.exitDeadline)) endExitDelay(transition);
  if (transition.isDue(transition.state.entryDelay?.deadline)) raiseIntrusion(transition, []);
  expireCommands(transition);
  if (transition.isDue(state.learnMode?.deadline)) transition.updateState({ learnMode: null });
  expireSensorTest(transition);
  applyAssumedRestores(transition);
  if (transition.isDue(state.outageSmsDeadline)) {
    const isArmed = state.armMode !== 'disarmed';
    transition.updateState({ outageSmsDeadline: null, isOutageSmsSent: isArmed });
    if (isArmed) transition.addEffect({ type: 'send_outage_sms' });
  }
}
