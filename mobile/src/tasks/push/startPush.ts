import type { PushTokenRequest } from '@vakta/core';
import type { AppRuntime } from '../../appRuntime';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { notificationTapped } from '../../store/slices/pendingTargetSlice';
import { pushToggled } from '../../store/slices/pushSlice';
import { fetchSystems } from '../../store/systemThunks';
import { addActivationListener, selectIsSessionActive } from '../sessionSync';
import { syncPushRegistration } from './syncPushRegistration';

/** Keeps this phone's push token registered, and passes notification taps to navigation. */
export function startPush(runtime: AppRuntime): void {
  const { store, services, i18n, ready, startListening } = runtime;
  const { push, crashReporter } = services;

  function configureChannels(): Promise<void> {
    return push
      .configureChannels({
        alarm: i18n.t('push.channels.alarm'),
        warning: i18n.t('push.channels.warning'),
        activity: i18n.t('push.channels.activity'),
      })
      .catch(crashReporter.reportError);
  }

  // Synchronizations run in sequence, so that a slow PUT cannot undo a later DELETE.
  // Android offers its permission prompt only after a channel exists.
  let lastSync = ready.then(configureChannels);
  function queueSync(rotatedToken?: PushTokenRequest): void {
    lastSync = lastSync.then(() => syncPushRegistration(runtime, rotatedToken));
  }

  addActivationListener(runtime, () => queueSync());
  startListening({
    predicate: (action, state, previousState) =>
      pushToggled.match(action) || (selectIsOffline(previousState) && !selectIsOffline(state)),
    effect: () => queueSync(),
  });
  push.addTokenListener(queueSync);

  // An alarm may concern a system other than the open one.
  push.addMessageListener(() => {
    if (selectIsSessionActive(store.getState())) void store.dispatch(fetchSystems());
  });

  void ready.then(() => {
    i18n.on('languageChanged', () => void configureChannels());
    push.addTapListener((data) => store.dispatch(notificationTapped(data)));
  });
}
