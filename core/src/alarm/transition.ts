import { VaktaError } from '../errors';
import { MAX_DEVICE_COUNT } from '../limits';
import type { EventDraft } from '../schemas/events';
import type { AlarmEffect } from './alarmEffect';
import type { AlarmDevice, AlarmState } from './alarmState';

/** Returns `record` itself if it already holds every value of `fields`. */
function mergeFields<Fields extends object>(record: Fields, fields: Partial<Fields>): Fields {
  const keys = Object.keys(fields) as (keyof Fields)[];
  return keys.every((key) => record[key] === fields[key]) ? record : { ...record, ...fields };
}

/** Returns `items` itself if no item matches. */
export function removeItems<Item>(items: Item[], isMatch: (item: Item) => boolean): Item[] {
  return items.some(isMatch) ? items.filter((item) => !isMatch(item)) : items;
}

/** Bounds per-zone lists, which a faulty panel could otherwise fill with unknown zones. */
export const MAX_TRACKED_ZONE_COUNT = 2 * MAX_DEVICE_COUNT;

/** Replaces the item of the same zone, or appends `item` and drops the oldest past the bound. */
export function upsertZoneItem<Item extends { zone: string }>(items: Item[], item: Item): Item[] {
  return [...items.filter(({ zone }) => zone !== item.zone), item].slice(-MAX_TRACKED_ZONE_COUNT);
}

/** Accumulates the next state and the effects of one input. Unchanged values keep their identity. */
export class Transition {
  readonly effects: AlarmEffect[] = [];
  readonly now: string;
  shouldSendConfig = false;

  constructor(
    public state: AlarmState,
    readonly nowMs: number,
    readonly generateId: () => string,
    /** How long after `nowMs` the effects are carried out. */
    readonly queueDelaySec = 0,
  ) {
    this.now = new Date(nowMs).toISOString();
  }

  getTimeAfter(delaySec: number): string {
    return new Date(this.nowMs + delaySec * 1000).toISOString();
  }

  isDue(time: string | null | undefined): boolean {
    return !!time && Date.parse(time) <= this.nowMs;
  }

  findSensor(zone: string): AlarmDevice | undefined {
    return this.state.devices.find((device) => device.zone === zone);
  }

  findDevice(deviceId: string): AlarmDevice | undefined {
    return this.state.devices.find((device) => device.id === deviceId);
  }

  getDevice(deviceId: string): AlarmDevice {
    const device = this.findDevice(deviceId);
    if (!device) throw new VaktaError('not_found', `deviceId ${deviceId} is not in this system`);
    return device;
  }

  updateState(fields: Partial<AlarmState>): void {
    this.state = mergeFields(this.state, fields);
  }

  updateDevice(deviceId: string, fields: Partial<AlarmDevice>): void {
    const previous = this.getDevice(deviceId);
    const next = mergeFields(previous, fields);
    if (next === previous) return;
    this.updateState({
      devices: this.state.devices.map((device) => (device === previous ? next : device)),
    });
  }

  addEffect(effect: AlarmEffect): void {
    this.effects.push(effect);
  }

  recordEvent(draft: EventDraft): void {
    const device = draft.device ? { id: draft.device.id, name: draft.device.name } : null;
    this.addEffect({ type: 'record_event', event: { ...draft, device } });
  }
}
