import type { CommandRequest, PanelCommand } from '@vakta/core';
import type { PanelRules } from './panelRules';

function toRequest({ action, payload }: PanelCommand): CommandRequest {
  if (action === 'bypass') {
    return { action, payload: { mode: payload.mode, deviceIds: payload.zones } };
  }
  if (action === 'device_remove') return { action, payload: { deviceId: payload.zone } };
  if (action === 'parameter_save' && payload.zone !== undefined) {
    return { action, payload: { deviceId: payload.zone, params: payload.params } };
  }
  return { action, payload } as CommandRequest;
}

/** Executes a command from the backend. Throws a `VaktaError` if the panel refuses it. */
export function executePanelCommand(
  rules: PanelRules,
  command: PanelCommand,
  hasUnacknowledgedEvents: boolean,
): void {
  if (command.action === 'siren_start') return rules.setSiren(true);
  if (command.action === 'siren_stop') {
    rules.endIncidents();
    return rules.setSiren(false);
  }
  // End alarm sends no `siren_stop` while another incident is active. A backend that has
  // every event and still admits arming has therefore ended the intrusion.
  const isArming = command.action === 'arm' || command.action === 'bypass';
  if (isArming && !hasUnacknowledgedEvents) rules.endIncidents('intrusion');
  rules.executeRequest(toRequest(command));
}
