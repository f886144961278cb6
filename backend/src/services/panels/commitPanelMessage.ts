import type { PanelMessage } from '@vakta/core';
import type { DatabaseContext } from '../../context';
import { runInTransaction } from '../../db/transaction';
import { isCurrentConnection, type ConnectionKey } from '../../models/panels/connections';
import { createHeartbeat, storeHeartbeats } from '../../models/panels/heartbeats';
import { recordReadings } from '../../models/panels/readings';
import { lockAlarmState } from '../../models/systems/alarmStates';
import { applyInput } from '../alarm/applySystemChange';

/** Applies `message` to the panel's system. A message from an unclaimed panel is discarded. */
export function commitPanelMessage(
  context: DatabaseContext,
  key: ConnectionKey,
  message: PanelMessage,
  receivedAt: Date,
  isOutOfOrder: boolean,
): Promise<{ isStaleConnection: boolean }> {
  return runInTransaction(context.pool, async (transaction) => {
    const [locked, isCurrent] = await Promise.all([
      lockAlarmState(transaction, 'panel_serial', key.serial, new Date(context.clock.now())),
      isCurrentConnection(transaction, key),
    ]);
    const isStaleConnection = !isCurrent;
    if (locked) {
      await applyInput(context, transaction, locked, {
        type: 'panel_message',
        message,
        receivedAtMs: receivedAt.getTime(),
        isStaleConnection,
        isOutOfOrder,
      });
    }
    // A fault and the reading that started or cleared it become visible together.
    if (message.type === 'status') {
      const heartbeat = createHeartbeat(key, message.body, receivedAt, locked?.state.devices);
      await recordReadings(transaction, await storeHeartbeats(transaction, [heartbeat]));
    }
    return { isStaleConnection };
  });
}
