import type { CommandStatus } from '../schemas/commands';
import type { Actor, EventDraft } from '../schemas/events';
import type { IncidentKind, IncidentTrigger } from '../schemas/incidents';
import type { PanelCommand } from '../schemas/panelProtocol';
import type { AlarmDevice } from './alarmState';

interface TriggeredIncident {
  id: string;
  trigger: IncidentTrigger;
  /** Set for an emergency. */
  sender?: Actor;
}

/** What the caller must do, in order and atomically with storing the next state. */
export type AlarmEffect =
  | { type: 'record_event'; event: EventDraft }
  // Each incident effect implies its own event; no `record_event` accompanies it.
  | { type: 'open_incident'; incident: TriggeredIncident & { kind: IncidentKind } }
  | { type: 'join_incident'; incident: TriggeredIncident & { shouldNotify: boolean } }
  | { type: 'resolve_incident'; incident: { id: string; actor: Actor | null } }
  | { type: 'warn_entry_delay'; device: { id: string; name: string } | null; deadline: string }
  | { type: 'send_outage_sms' }
  | { type: 'send_recovery_sms' }
  /** Deliver at most once, and never at or after `deadline`. */
  | { type: 'send_command'; commandId: string; command: PanelCommand; deadline: string }
  | {
      type: 'complete_command';
      commandId: string;
      status: Exclude<CommandStatus, 'pending'>;
      failureReason?: string;
      incidentId?: string;
    }
  | { type: 'send_config' }
  /** `commandId` is the `sensor_learn` command that paired the device. */
  | { type: 'add_device'; device: AlarmDevice; commandId: string }
  /** `open`, `bypassed`, `online`, `faults`, `params` or `lastSeen` changed. */
  | { type: 'update_device'; device: AlarmDevice }
  | { type: 'remove_device'; device: AlarmDevice }
  /** Replaces the system's one timer. When it fires, apply the `deadline` input. */
  | { type: 'schedule_deadline'; deadlineMs: number };
