import { VaktaError, type Actor, type Device, type UpdateDeviceRequest } from '@vakta/core';
import type { ServerContext } from '../../context';
import { findDevice, updateDeviceLabels } from '../../models/devices';
import { recordEvents } from '../events/recordEvents';
import { runWithSystemLock } from '../systemTransaction';

const LABEL_FIELDS = ['name', 'room'] as const;

/** Changes a device's name and room. The panel stores neither, so no command is needed. */
export function relabelDevice(
  context: ServerContext,
  systemId: string,
  deviceId: string,
  labels: UpdateDeviceRequest,
  actor: Actor,
): Promise<Device> {
  return runWithSystemLock(context, systemId, async ({ transaction, now }) => {
    const stored = await findDevice(transaction, systemId, deviceId, now);
    if (!stored) throw new VaktaError('not_found', 'deviceId matches no device of this system');

    const device = {
      ...stored,
      name: labels.name ?? stored.name,
      room: labels.room ?? stored.room,
    };
    const changes = LABEL_FIELDS.filter((field) => device[field] !== stored[field]).map(
      (field) => ({ field, oldValue: stored[field], newValue: device[field] }),
    );
    if (changes.length === 0) return device;
    await updateDeviceLabels(transaction, device);
    const event = { code: 'settings_changed' as const, params: { changes }, actor, device };
    await recordEvents(transaction, systemId, [event], now);
    return device;
  });
}
