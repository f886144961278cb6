import type { TrackedCommand } from '../alarm/alarmState';
import { startLearnMode } from '../alarm/installation/learnMode';
import type { Transition } from '../alarm/transition';
import type { PanelAckBody } from '../schemas/panelProtocol';
import type { ArmMode } from '../schemas/systems';
import { removeDevice } from './deviceCommands';
import { applyModeCommand } from './modeCommands';
import { storeParameters } from './parameterCommands';
import {
  changesConfig,
  completeCommand,
  failCommand,
  getTargetMode,
  untrackCommand,
} from './trackedCommands';

/** The panel executes commands in order, so the mode commands before an acked one are void. */
function discardModeCommands(transition: Transition, commands: TrackedCommand[]): void {
  for (const command of commands.filter(({ request }) => getTargetMode(request))) {
    if (command.status === 'pending') failCommand(transition, command, 'superseded');
    else untrackCommand(transition, command);
  }
}

function handleModeAck(transition: Transition, command: TrackedCommand, mode: ArmMode): void {
  const { commands } = transition.state;
  if (command.status === 'timeout' && command.isSuperseded) return;
  discardModeCommands(transition, commands.slice(0, commands.indexOf(command)));
  applyModeCommand(transition, command, mode);
}

function handleInstallationAck(transition: Transition, command: TrackedCommand): void {
  const { action, payload } = command.request;
  if (command.status === 'timeout') {
    // The user was told that nothing changed, so the panel has to revert.
    if (changesConfig(command.request)) transition.shouldSendConfig = true;
  } else if (action === 'sensor_learn') startLearnMode(transition, command, payload.kind);
  else if (action === 'parameter_save') storeParameters(transition, command, payload);
  else if (action === 'device_remove') removeDevice(transition, command, payload.deviceId);
}

/** An unknown or repeated `commandId` is ignored. A late ack leaves the status `timeout`. */
export function handleAck(transition: Transition, { commandId, ok, reason }: PanelAckBody): void {
  const { commands, sirenStop } = transition.state;
  if (sirenStop?.commandId === commandId && ok) transition.updateState({ sirenStop: null });
  const command = commands.find((item) => item.commandId === commandId);
  if (!command) return;

  if (command.status === 'pending') {
    if (ok) completeCommand(transition, command);
    else failCommand(transition, command, reason);
  }
  if (ok) {
    const mode = getTargetMode(command.request);
    if (mode) handleModeAck(transition, command, mode);
    else handleInstallationAck(transition, command);
  }
  untrackCommand(transition, command);
}
