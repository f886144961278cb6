import { SUPERVISION_CYCLE_SEC } from '../../limits';
import { setFault } from '../../status/faults';
import { unsilenceZone } from '../incidents';
import { removeItems, upsertZoneItem, type Transition } from '../transition';

export function confirmRestoreReports(transition: Transition): void {
  if (transition.state.hasRestoreReports) return;
  transition.updateState({ hasRestoreReports: true, assumedRestores: [] });
}

export function closeZone(transition: Transition, zone: string): void {
  const sensor = transition.findSensor(zone);
  if (sensor) transition.updateDevice(sensor.id, { open: false });
  unsilenceZone(transition, zone);
}

function restoreZone(transition: Transition, zone: string): void {
  closeZone(transition, zone);
  setFault(transition, transition.findSensor(zone)?.id ?? null, 'tamper', false);
}

export function handleRestore(transition: Transition, zone: string): void {
  confirmRestoreReports(transition);
  restoreZone(transition, zone);
}

/** Keeps a zone from blocking arming permanently if its panel never reports a restore. */
export function scheduleAssumedRestore(transition: Transition, zone: string): void {
  const { hasRestoreReports, assumedRestores } = transition.state;
  if (hasRestoreReports) return;
  transition.updateState({
    assumedRestores: upsertZoneItem(assumedRestores, {
      zone,
      deadline: transition.getTimeAfter(SUPERVISION_CYCLE_SEC),
    }),
  });
}

export function applyAssumedRestores(transition: Transition): void {
  const { assumedRestores } = transition.state;
  const isDue = ({ deadline }: { deadline: string }) => transition.isDue(deadline);
  transition.updateState({ assumedRestores: removeItems(assumedRestores, isDue) });
  for (const { zone } of assumedRestores.filter(isDue)) restoreZone(transition, zone);
}
