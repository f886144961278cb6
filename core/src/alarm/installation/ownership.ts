import { failCommand, getPendingCommands } from '../../commands/trackedCommands';
import { getTranslator } from '../../i18n/translator';
import { createAlarmState, getMachineState } from '../alarmState';
import { recordDisarm } from '../modeChanges';
import type { Transition } from '../transition';
import { finishSensorTest } from './sensorTest';

/** Forgets all that the panel reported. Incidents and a running entry delay continue. */
export function detachPanel(transition: Transition): void {
  for (const command of getPendingCommands(transition.state)) {
    failCommand(transition, command, 'panel_detached');
  }
  finishSensorTest(transition);
  if (transition.state.armMode !== 'disarmed') {
    const name = getTranslator(transition.state.language)('eventSources.system');
    recordDisarm(transition, { source: 'app', actor: { userId: null, name } });
  }
  const { devices, incidents, entryDelay, lastModeChange } = transition.state;
  for (const { id, zone } of devices) {
    if (zone !== null) transition.updateDevice(id, { open: false, online: true, faults: [] });
  }
  transition.updateState(
    getMachineState(createAlarmState({ incidents, entryDelay, lastModeChange })),
  );
}
