import type { Device } from '@vakta/core';

interface RoomGroup {
  key: string;
  /** As the room's first device spells it; empty for devices without a room. */
  room: string;
  data: Device[];
}

export function getRoomKey(room: string): string {
  return room.trim().toLowerCase();
}

/** Rooms are in alphabetical order, after the devices that have no room yet. */
export function groupByRoom(devices: Device[], language: string): RoomGroup[] {
  const groupByKey = new Map<string, RoomGroup>();
  for (const device of devices) {
    const key = `room:${getRoomKey(device.room)}`;
    const group = groupByKey.get(key) ?? { key, room: device.room, data: [] };
    group.data.push(device);
    groupByKey.set(key, group);
  }
  return [...groupByKey.values()].sort((left, right) =>
    left.key.localeCompare(right.key, language, { numeric: true }),
  );
}
