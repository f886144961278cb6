import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { listCameras, type Device } from '@vakta/core';
import { useEffect } from 'react';
import { useAppSelector, useRuntime } from '../hooks';
import type { NotificationData } from '../platform/push/pushService';
import type { StackRoutes } from '../screens/routeTypes';
import { pendingTargetConsumed } from '../store/slices/pendingTargetSlice';
import { selectStatus } from '../store/slices/systemsSlice';
import { toastShown } from '../store/slices/toastSlice';
import { fetchSystemStatus } from '../store/systemThunks';
import { getRouteSystemId } from './getRouteSystemId';

/** After this time, the cached devices decide between the camera and the incident. */
const STATUS_TIMEOUT_MS = 2500;

type Navigation = NavigationContainerRef<StackRoutes>;
type Route = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

/** The screen that opens above the Dashboard, if any. */
function findDetailRoute(target: NotificationData, devices: Device[]): Route | undefined {
  if (target.type === 'reminder' || !target.eventId) return undefined;
  const { type, systemId, deviceId, eventId: incidentId } = target;
  if (type === 'alarm' && listCameras(devices).length > 0) {
    return { name: 'Camera', params: { systemId, deviceId, incidentId } };
  }
  return { name: 'Incident', params: { systemId, incidentId } };
}

function openSystem(navigation: Navigation, systemId: string, detailRoute?: Route): void {
  const openRoutes = navigation.getRootState()?.routes ?? [];
  const isOpen = openRoutes.some(
    (route) => route.name === 'System' && getRouteSystemId(route) === systemId,
  );
  if (!isOpen) {
    const routes = [{ name: 'SystemList' }, { name: 'System', params: { systemId } }];
    navigation.resetRoot({ routes: detailRoute ? [...routes, detailRoute] : routes });
  } else if (detailRoute) {
    // NAVIGATE would reuse an open screen with its state, such as the selected camera.
    const type = openRoutes.at(-1)?.name === detailRoute.name ? 'REPLACE' : 'PUSH';
    navigation.dispatch({ type, payload: detailRoute });
  } else {
    navigation.dispatch(StackActions.popTo('System', { systemId, screen: 'Dashboard' }));
  }
}

/** Opens the tapped notification's screen as soon as `isEnabled`. True while it does so. */
export function usePendingTarget(navigation: Navigation, isEnabled: boolean): boolean {
  const { store } = useRuntime();
  const pendingTarget = useAppSelector((state) => state.pendingTarget);

  useEffect(() => {
    if (!pendingTarget || !isEnabled) return;
    const controller = new AbortController();
    const { signal } = controller;

    async function openTarget(target: NotificationData): Promise<void> {
      const { systemId } = target;
      if (target.type === 'invitation') {
        navigation.dispatch(StackActions.popTo('SystemList'));
      } else {
        const result =
          target.type === 'alarm' || target.type === 'emergency'
            ? await store.dispatch(
                fetchSystemStatus(systemId, { signal, timeoutMs: STATUS_TIMEOUT_MS }),
              )
            : undefined;
        // After a 401, the target waits for the next sign-in.
        if (signal.aborted || result?.error?.code === 'invalid_session') return;
        const devices = selectStatus(store.getState(), systemId)?.devices ?? [];
        if (result?.error?.code === 'not_found') {
          store.dispatch(toastShown({ error: result.error }));
        } else openSystem(navigation, systemId, findDetailRoute(target, devices));
      }
      store.dispatch(pendingTargetConsumed());
    }

    void openTarget(pendingTarget);
    return () => controller.abort();
  }, [pendingTarget, isEnabled, navigation, store]);

  return pendingTarget !== null && isEnabled;
}
