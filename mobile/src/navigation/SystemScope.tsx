import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Screen, ScreenBannerContext } from '../components';
import {
  SystemStatusContext,
  useAppSelector,
  useRuntime,
  useSystemStatus,
  useToast,
} from '../hooks';
import { ActiveIncidentBanners } from '../screens/incident/ActiveIncidentBanners';
import { ConnectionBanner } from '../screens/shared/ConnectionBanner';
import { FirstLoadState } from '../screens/shared/FirstLoadState';
import type { RootState } from '../store/rootReducer';
import { selectStatus, systemRemoved } from '../store/slices/systemsSlice';
import { getRouteSystemId } from './getRouteSystemId';

function selectStatusContent(state: RootState, systemId: string) {
  const status = selectStatus(state, systemId);
  if (!status) return null;
  const { version, ...content } = status;
  return content;
}

function SystemBanners() {
  const { system } = useSystemStatus();
  return (
    <>
      <ActiveIncidentBanners />
      <ConnectionBanner pollKey={system.id} system={system} />
    </>
  );
}

const SYSTEM_BANNERS = <SystemBanners />;

/** Closes the system's screens once the user has lost access to it. */
function useExitOnRemoval(systemId: string): void {
  const { t } = useTranslation();
  const { store, startListening } = useRuntime();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const [isRemoved, setIsRemoved] = useState(false);

  useEffect(
    () =>
      startListening({
        predicate: (action) => systemRemoved.match(action) && action.payload === systemId,
        effect: () => setIsRemoved(true),
      }),
    [startListening, systemId],
  );
  // Runs after the screen has unmounted, so that its guard for unsaved edits cannot block the exit.
  useEffect(() => {
    if (!isRemoved) return;
    if (!store.getState().toast.content) showToast(t('systems.accessEnded'), 'neutral');
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => getRouteSystemId(route) !== systemId);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [isRemoved, navigation, showToast, store, systemId, t]);
}

/** Polls a system's status, and renders a screen once there is a status to give it. */
export function SystemScope({ systemId, children }: PropsWithChildren<{ systemId: string }>) {
  const { polling } = useRuntime();
  const navigation = useNavigation();
  const status = useAppSelector((state) => selectStatusContent(state, systemId), shallowEqual);
  useEffect(() => polling.subscribeToStatus(systemId), [polling, systemId]);
  useExitOnRemoval(systemId);

  if (!status) {
    return (
      <Screen onBack={navigation.goBack}>
        <FirstLoadState pollKey={systemId} />
      </Screen>
    );
  }
  return (
    <SystemStatusContext value={status}>
      <ScreenBannerContext value={SYSTEM_BANNERS}>{children}</ScreenBannerContext>
    </SystemStatusContext>
  );
}
