import { hasPermission, type Permission } from '@vakta/core';
import { createContext, use } from 'react';
import { selectPollState } from '../store/slices/connectionSlice';
import type { StatusSnapshot } from '../store/slices/systemsSlice';
import { useAppSelector } from './useAppStore';

/** Omits `version`, which also changes with each delivery and pending command. */
type StatusContent = Omit<StatusSnapshot, 'version'>;

/** Navigation provides it to every screen whose route has a `systemId`. */
export const SystemStatusContext = createContext<StatusContent | null>(null);

/** The status of the screen's system. Each part keeps its identity until its content changes. */
export function useSystemStatus(): StatusContent {
  const status = use(SystemStatusContext);
  if (!status) throw new Error('useSystemStatus requires a route with the parameter systemId');
  return status;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useSystemStatus().role, permission);
}

export function useConnection() {
  const { system } = useSystemStatus();
  const pollState = useAppSelector((state) => selectPollState(state, system.id));
  const isOffline = pollState === 'failed';
  return {
    /** The status is unconfirmed, so no part of it may be shown as current. */
    isLastKnown: pollState !== 'current',
    /** The backend is unreachable. */
    isOffline,
    /** Applies to the commands that need the panel. */
    canSendCommands: !isOffline && system.online,
  };
}

/** Whether the panel accepts pairing, parameter changes and sensor tests. */
export function useCanConfigurePanel(): boolean {
  const { armMode } = useSystemStatus().system;
  return useConnection().canSendCommands && armMode === 'disarmed';
}
