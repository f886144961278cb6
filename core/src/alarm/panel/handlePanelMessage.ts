import { handleAck } from '../../commands/handleAck';
import { getPendingCommands } from '../../commands/trackedCommands';
import type { PanelEventBody, PanelEventCode, PanelMessage } from '../../schemas/panelProtocol';
import type { PanelMessageInput } from '../alarmInput';
import { pairSensor } from '../installation/learnMode';
import { handleAlarmReport } from '../intrusion';
import { applyArm, applyDisarm, type ModeChangeOrigin } from '../modeChanges';
import { removeItems, type Transition } from '../transition';
import { handleStatus } from './handleStatus';
import { handleRestore } from './zoneRestores';
import { handleTamper, handleTrigger, markSensorSeen } from './zoneTriggers';

type EventMessage = Extract<PanelMessage, { type: 'event' }>;

/** Bounds the events that a panel may have sent without having received their `event_ack`. */
const MAX_SEEN_EVENT_COUNT = 128;
const DUPLICATE_WINDOW_SEC = 5;
const TRIGGER_CODES: PanelEventCode[] = ['intrusion', 'smoke', 'water', 'panic', 'tamper', 'alarm'];

/** Remembers the event. Returns false if it is a duplicate. */
function registerEvent(
  transition: Transition,
  { id, ts, body }: EventMessage,
  isOutOfOrder: boolean,
): boolean {
  const key = [id, ts, body.code, body.zone].join(' ');
  const seenEvents = removeItems(transition.state.seenEvents, ({ expiresAt }) =>
    transition.isDue(expiresAt),
  );
  if (seenEvents.some((event) => event.key === key)) return false;
  // The panel's repeat must apply too, after the event that this one overtook.
  if (isOutOfOrder && id !== undefined) return true;

  const event =
    id === undefined ? { key, expiresAt: transition.getTimeAfter(DUPLICATE_WINDOW_SEC) } : { key };
  transition.updateState({ seenEvents: [...seenEvents, event].slice(-MAX_SEEN_EVENT_COUNT) });
  return true;
}

function handleRemote(transition: Transition, { zone, code, replayed }: PanelEventBody): void {
  const remote = transition.findSensor(zone);
  const origin: ModeChangeOrigin = {
    source: 'remote',
    actor: remote ? { userId: null, name: remote.name } : null,
  };
  if (code === 'disarm') return applyDisarm(transition, origin);
  const mode = code === 'arm_away' ? 'away' : 'home';
  if (mode === transition.state.armMode) return;
  applyArm(transition, mode, origin, { hasExitDelay: !replayed });
}

/** A pairing shows that the panel is in learn mode, even if its ack was lost. */
function handlePaired(transition: Transition, body: PanelEventBody): void {
  const command = getPendingCommands(transition.state).find(
    ({ request }) => request.action === 'sensor_learn',
  );
  if (command && !transition.state.learnMode) {
    handleAck(transition, { commandId: command.commandId, ok: true });
  }
  pairSensor(transition, body);
}

function handleEvent(transition: Transition, body: PanelEventBody): void {
  const { zone, code, replayed = false } = body;
  if (!replayed) markSensorSeen(transition, zone);
  switch (code) {
    case 'intrusion':
    case 'smoke':
    case 'water':
    case 'panic':
      return handleTrigger(transition, zone, code, replayed);
    case 'restore':
      return handleRestore(transition, zone);
    case 'tamper':
      return handleTamper(transition, zone);
    case 'alarm':
      return handleAlarmReport(transition, zone);
    case 'arm_home':
    case 'arm_away':
    case 'disarm':
      return handleRemote(transition, body);
    case 'paired':
      return handlePaired(transition, body);
  }
}

/** On a stale connection only triggers count; its other messages may be older than the state. */
export function handlePanelMessage(
  transition: Transition,
  { message, isStaleConnection, isOutOfOrder = false }: PanelMessageInput,
): void {
  const isTrigger = message.type === 'event' && TRIGGER_CODES.includes(message.body.code);
  if (isStaleConnection && !isTrigger) return;

  if (message.type === 'status') handleStatus(transition, message.body);
  else if (message.type === 'ack') handleAck(transition, message.body);
  else if (registerEvent(transition, message, isOutOfOrder)) handleEvent(transition, message.body);
}
