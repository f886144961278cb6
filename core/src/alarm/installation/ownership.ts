import { failCommand, getPendingCommands } from '../../commands/trackedCommands';
import { getTranslator } from '../../i18n/translator';
import type { Actor } from '../../schemas/events';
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

export function eraseUser(transition: Transition, userId: string): void {
  const { commands, learnMode, sensorTest, lastModeChange } = transition.state;
  const eraseActor = <Value extends { actor: Actor | null }>(value: Value): Value =>
    value.actor?.userId === userId ? { ...value, actor: null } : value;

  transition.updateState({
    commands: commands.map(eraseActor),
    learnMode: learnMode && eraseActor(learnMode),
    sensorTest: sensorTest && eraseActor(sensorTest),
    lastModeChange:
      lastModeChange?.actorUserId === userId
        ? { ...lastModeChange, actorUserId: null, actorName: null }
        : lastModeChange,
  });
}
