import type { AppRuntime } from '../../appRuntime';
import { selectGeofenceRegions, selectLastKnownSystem } from '../../store/reminderSelectors';
import type { RootState } from '../../store/rootReducer';
import {
  geofenceReported,
  registrationFinished,
  registrationStarted,
} from '../../store/slices/remindersSlice';
import { addActivationListener } from '../sessionSync';
import { getNotificationId, handleTransition } from './handleTransition';
import { refreshPhoneAccess } from './phoneAccess';

function selectRegionKey(state: RootState): string {
  return selectGeofenceRegions(state)
    .map(({ id }) => id)
    .join();
}

/** The systems whose reminder, if one is showing, states a mode that is no longer true. */
function listOutdatedSystemIds(state: RootState, previousState: RootState): string[] {
  return Object.keys(previousState.reminders.bySystemId).filter(
    (systemId) =>
      selectLastKnownSystem(state, systemId)?.armMode !==
      selectLastKnownSystem(previousState, systemId)?.armMode,
  );
}

async function registerRegions({ store, services }: AppRuntime): Promise<void> {
  const regions = selectGeofenceRegions(store.getState());
  store.dispatch(registrationStarted(regions));
  try {
    await services.location.setGeofenceRegions(regions);
    store.dispatch(registrationFinished({ hasFailed: false }));
  } catch (error) {
    store.dispatch(registrationFinished({ hasFailed: regions.length > 0 }));
    services.crashReporter.reportError(error);
  }
}

/** Keeps the phone's geofences equal to the store's, and turns their transitions into reminders. */
export function startReminders(runtime: AppRuntime): void {
  const { store, services, startListening } = runtime;
  // Each registration replaces all regions, so they run in order.
  let registration = Promise.resolve();
  const queueRegistration = () =>
    (registration = registration.then(() => registerRegions(runtime)));

  // Added after rehydration, which must not register the regions again in a background launch.
  const listenerSetup = runtime.ready.then(() =>
    startListening({
      predicate: (_action, state, previousState) =>
        selectRegionKey(state) !== selectRegionKey(previousState),
      effect: queueRegistration,
    }),
  );

  // The operating system drops geofences without notice, as when location services are turned off.
  addActivationListener(runtime, async () => {
    await store.dispatch(refreshPhoneAccess());
    await queueRegistration();
  });

  startListening({
    predicate: (_action, state, previousState) =>
      listOutdatedSystemIds(state, previousState).length > 0,
    async effect(_action, { getState, getOriginalState }) {
      const systemIds = listOutdatedSystemIds(getState(), getOriginalState());
      await Promise.all(
        systemIds.map((systemId) => services.push.dismissNotification(getNotificationId(systemId))),
      );
    },
  });

  services.location.setGeofenceHandler(async (report) => {
    await listenerSetup;
    const region = store.getState().reminders.regions[report.regionId];
    store.dispatch(geofenceReported(report));
    if (!region) {
      await queueRegistration();
    } else if (region.state && region.state !== report.state) {
      await handleTransition(runtime, region.systemId, report).catch(
        services.crashReporter.reportError,
      );
    }
    await registration;
    await runtime.flushStore();
  });
}
