import type { Actor } from '../schemas/events';
import type { PanelMessage } from '../schemas/panelProtocol';
import type { IssuedCommand } from './alarmState';

export interface CommandInput extends IssuedCommand {
  type: 'command';
  /** For `disarm`: the pending commands that have not been written to the panel's socket. */
  undeliveredCommandIds?: string[];
}

export interface PanelMessageInput {
  type: 'panel_message';
  message: PanelMessage;
  /** The arrival time, against which delays are evaluated. It precedes `nowMs` after an outage. */
  receivedAtMs?: number;
  /** The message is from a connection that a newer one has replaced. */
  isStaleConnection?: boolean;
  /** An earlier event of that connection takes effect only when the panel sends it again. */
  isOutOfOrder?: boolean;
}

export type AlarmInput =
  | CommandInput
  | PanelMessageInput
  /** Fires every deadline that is due. */
  | { type: 'deadline' }
  /** Opens the `panel_offline` fault if the panel has been silent for too long. */
  | { type: 'availability_check' }
  | { type: 'end_incident'; incidentId: string; actor: Actor | null }
  | { type: 'sensor_test_start'; actor: Actor }
  | { type: 'sensor_test_finish'; actor: Actor }
  | { type: 'detector_test_start'; deviceId: string; actor: Actor }
  /** The panel was released or is being replaced. */
  | { type: 'panel_detached' }
  /** The user's account was deleted. */
  | { type: 'user_erased'; userId: string };
