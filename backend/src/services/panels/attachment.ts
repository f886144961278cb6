import { isOnline, OFFLINE_TIMEOUT_SEC, VaktaError } from '@vakta/core';
import type { DatabaseContext } from '../../context';
import type { Transaction } from '../../db/transaction';
import { clearZoneReadings } from '../../models/panels/heartbeats';
import { lockPanelClaim } from '../../models/panels/panelRegistry';
import { updateSystem } from '../../models/systems/systems';
import { queuePanelConfig } from '../alarm/applyEffect';
import { applySystemChange, requireLockedState } from '../alarm/applySystemChange';

/** Releases the system's panel. The system disarms and keeps its devices. */
export async function detachPanel(
  context: DatabaseContext,
  transaction: Transaction,
  systemId: string,
): Promise<void> {
  const { system, now } = await applySystemChange(context, transaction, systemId, {
    type: 'panel_detached',
  });
  if (!system.panelSerial) return;
  await updateSystem(transaction, systemId, { panelSerial: null });
  await clearZoneReadings(transaction, systemId, system.panelSerial);
  await queuePanelConfig(transaction, system.panelSerial, null, now);
}

/** Gives the system an online, unclaimed panel, in place of any that it has. */
export async function attachPanel(
  context: DatabaseContext,
  transaction: Transaction,
  systemId: string,
  serial: string,
): Promise<void> {
  const { system } = await requireLockedState(context, transaction, systemId);
  const panel = await lockPanelClaim(transaction, serial);
  const now = new Date(context.clock.now());
  if (!panel) throw new VaktaError('panel_not_found', 'panelSerial matches no provisioned panel');
  if (panel.systemId) throw new VaktaError('panel_claimed', 'panelSerial belongs to a system');
  if (!isOnline(panel.lastSeen, now.getTime())) {
    throw new VaktaError('panel_offline', `panel sent no status within ${OFFLINE_TIMEOUT_SEC} s`);
  }

  if (system.panelSerial) await detachPanel(context, transaction, systemId);
  await updateSystem(transaction, systemId, { panelSerial: serial });
  const { state } = await requireLockedState(context, transaction, systemId);
  await queuePanelConfig(transaction, serial, state, now);
}
