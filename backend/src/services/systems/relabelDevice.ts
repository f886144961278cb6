import { listSettingChanges, VaktaError, type Device, type UpdateDeviceRequest } from '@vakta/core';
import type { ServerContext } from '../../context';
import type { Requester } from '../../models/accounts/access';
import { findDevice, updateDeviceLabels } from '../../models/systems/devices';
import { recordEvents } from '../events/recordEvents';
import { runAsMember } from '../members/runAsMember';

/** Changes a device's name and room. The panel stores neither, so no command is needed. */
export function relabelDevice(
  context: ServerContext,
  requester: Requester,
  deviceId: string,
  labels: UpdateDeviceRequest,
): Promise<Device> {
  const { systemId } = requester;
  return runAsMember(context, requester, 'manageDevices', async ({ transaction, actor, now }) => {
    const stored = await findDevice(transaction, systemId, deviceId, now);
    if (!stored) throw new VaktaError('not_found', 'deviceId matches no device of this system');

    const device = {
      ...stored,
      name: labels.name ?? stored.name,
      room: labels.room ?? stored.room,
    };
    const changes = listSettingChanges(stored, device, ['name', 'room']);
    if (changes.length === 0) return device;
    await updateDeviceLabels(transaction, device);
    const event = { code: 'settings_changed' as const, params: { changes }, actor, device };
    await recordEvents(transaction, systemId, [event], now);
    return device;
  });
}
