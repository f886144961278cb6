import type { AlarmState, IssuedCommand, TrackedCommand } from '../alarm/alarmState';
import { removeItems, type Transition } from '../alarm/transition';
import { COMMAND_TIMEOUT_SEC } from '../limits';
import type { CommandRequest } from '../schemas/commands';
import type { EventContent } from '../schemas/events';
import type { PanelCommand } from '../schemas/panelProtocol';
import type { ArmMode } from '../schemas/systems';

/** How many timed-out commands are remembered for a late ack. */
const MAX_EXPIRED_COMMAND_COUNT = 8;

/** The mode that `request` sets, or null if it sets none. */
export function getTargetMode(request: CommandRequest): ArmMode | null {
  if (request.action === 'arm' || request.action === 'bypass') return request.payload.mode;
  return request.action === 'disarm' ? 'disarmed' : null;
}

/** Oldest first. */
export function getPendingCommands(state: AlarmState): TrackedCommand[] {
  return state.commands.filter(({ status }) => status === 'pending');
}

export function sendCommand(
  transition: Transition,
  { commandId, request, actor, schedule }: IssuedCommand,
  command: PanelCommand,
  { hasCancelledEntryDelay = false } = {},
): void {
  const deadline = transition.getTimeAfter(COMMAND_TIMEOUT_SEC);
  const tracked: TrackedCommand = {
    commandId,
    request,
    actor,
    schedule,
    status: 'pending',
    deadline,
    isSuperseded: false,
    hasCancelledEntryDelay,
  };
  transition.updateState({ commands: [...transition.state.commands, tracked] });
  transition.addEffect({ type: 'send_command', commandId, command, deadline });
}

export function untrackCommand(transition: Transition, { commandId }: IssuedCommand): void {
  transition.updateState({
    commands: removeItems(transition.state.commands, (item) => item.commandId === commandId),
  });
}

export function completeCommand(
  transition: Transition,
  { commandId }: IssuedCommand,
  result: { incidentId?: string } = {},
): void {
  transition.addEffect({ type: 'complete_command', commandId, status: 'done', ...result });
}

function recordFailure(
  transition: Transition,
  { request, actor, schedule }: TrackedCommand,
  content: Extract<EventContent, { code: 'command_failed' | 'command_timeout' }>,
): void {
  if (schedule) {
    const reason = content.code === 'command_timeout' ? 'timeout' : 'failed';
    const params = { ...schedule, reason, deviceNames: [] as string[] } as const;
    return transition.recordEvent({ code: 'schedule_failed', params, actor });
  }
  const deviceId = 'deviceId' in request.payload ? request.payload.deviceId : undefined;
  const device = deviceId ? transition.findDevice(deviceId) : null;
  transition.recordEvent({ ...content, actor, device });
}

export function failCommand(
  transition: Transition,
  command: TrackedCommand,
  reason?: string,
): void {
  const { commandId, request } = command;
  untrackCommand(transition, command);
  transition.addEffect({
    type: 'complete_command',
    commandId,
    status: 'failed',
    failureReason: reason,
  });
  recordFailure(transition, command, {
    code: 'command_failed',
    params: { action: request.action, reason: reason ?? null },
  });
}

export function changesConfig({ action }: CommandRequest): boolean {
  return action === 'parameter_save' || action === 'device_remove';
}

export function expireCommands(transition: Transition): void {
  const { commands } = transition.state;
  const isDue = ({ deadline }: TrackedCommand) => transition.isDue(deadline);
  const dueCommands = getPendingCommands(transition.state).filter(isDue);
  if (dueCommands.length === 0) return;

  const expiredCommands = commands
    .filter(isDue)
    .slice(-MAX_EXPIRED_COMMAND_COUNT)
    .map((command) => ({ ...command, status: 'timeout' as const }));
  transition.updateState({ commands: [...expiredCommands, ...removeItems(commands, isDue)] });
  for (const command of dueCommands) {
    const { commandId, request } = command;
    transition.addEffect({ type: 'complete_command', commandId, status: 'timeout' });
    recordFailure(transition, command, {
      code: 'command_timeout',
      params: { action: request.action },
    });
    // The panel may have applied the change and lost only the ack.
    if (changesConfig(request)) transition.shouldSendConfig = true;
  }
}
