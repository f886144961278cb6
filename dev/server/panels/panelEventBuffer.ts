import type { AlarmState, PanelEventBody, PanelMessage } from '@vakta/core';

type BufferedEvent = Extract<PanelMessage, { type: 'event' }> & { id: number; ts: number };

/** Whether the entry or exit delay that the event belongs to is still running. */
function isDelayRunning(
  { ts, body }: BufferedEvent,
  state: AlarmState,
  isLastOfCode: boolean,
): boolean {
  if (body.code === 'arm_away') return isLastOfCode && state.exitDeadline !== null;
  const triggers = body.code === 'intrusion' ? (state.entryDelay?.triggers ?? []) : [];
  return triggers.some(
    ({ zone, triggeredAt }) => zone === body.zone && ts >= Date.parse(triggeredAt),
  );
}

/** Holds a panel's events until the backend has committed or refused them. */
export function createPanelEventBuffer(serial: string) {
  const eventsById = new Map<string | number, BufferedEvent>();
  let lastId = 0;

  return {
    addEvent(body: PanelEventBody, ts: number): BufferedEvent {
      const event: BufferedEvent = { serial, ts, id: ++lastId, type: 'event', body };
      eventsById.set(event.id, event);
      return event;
    },
    removeEvent: (id: string | number) => eventsById.delete(id),
    hasEvents: () => eventsById.size > 0,
    /** The buffered events, oldest first, as they are sent after a reconnect. */
    getReplayEvents: (state: AlarmState): BufferedEvent[] =>
      [...eventsById.values()].map((event, _index, events) => {
        const isLastOfCode = events.findLast(({ body }) => body.code === event.body.code) === event;
        if (isDelayRunning(event, state, isLastOfCode)) return event;
        return { ...event, body: { ...event.body, replayed: true } };
      }),
  };
}
