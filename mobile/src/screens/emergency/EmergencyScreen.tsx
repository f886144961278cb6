import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Inline,
  Screen,
  Spinner,
  Text,
  useAnnouncement,
} from '../../components';
import { useFormatters, useRuntime } from '../../hooks';
import { selectIsPositionShared } from '../../store/slices/emergencySlice';
import { toastDismissed } from '../../store/slices/toastSlice';
import { sharePosition } from '../../tasks/emergency/sharePosition';
import type { ScreenProps } from '../routeTypes';
import { EmergencyCallButton } from './EmergencyCallButton';
import { useEmergencyRequest } from './useEmergencyRequest';

/** Shows an emergency until the backend confirms it, then gives way to its Incident screen. */
export function EmergencyScreen({ navigation, route }: ScreenProps<'Emergency'>) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const runtime = useRuntime();
  const { systemId } = route.params;
  const { state, incidentId, restartRequest } = useEmergencyRequest(systemId);
  const isStopped = state.status === 'stopped';
  const phase = isStopped || state.status === 'retrying' ? 'notSent' : 'sending';
  useAnnouncement(t(`emergency.${phase}.title`));

  // Going back during the first attempt would hide its failure.
  usePreventRemove(state.status === 'sending', ({ data: { action } }) => {
    if (action.type !== 'GO_BACK' && action.type !== 'POP') navigation.dispatch(action);
  });

  // An earlier toast would cover the call button.
  useEffect(() => {
    runtime.store.dispatch(toastDismissed());
  }, [runtime]);

  useEffect(() => {
    if (!incidentId) return;
    if (selectIsPositionShared(runtime.store.getState())) {
      // After a failure, the Incident screen still offers to share the position.
      sharePosition(runtime, { systemId, incidentId }).catch(() => {});
    }
    navigation.replace('Incident', { systemId, incidentId });
  }, [incidentId, navigation, runtime, systemId]);

  return (
    <Screen
      testID="emergency-screen"
      footer={
        <>
          <EmergencyCallButton kind="emergency" />
          {isStopped && <Button label={t('emergency.sendNow')} onPress={restartRequest} />}
          <Button
            label={t(isStopped ? 'components.close' : 'emergency.stopTrying')}
            variant="outline"
            isDisabled={phase === 'sending'}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <EmptyState
        icon={phase === 'sending' ? 'send' : 'alert-octagon'}
        tone={phase === 'sending' ? 'primary' : 'error'}
        title={t(`emergency.${phase}.title`)}
        message={t(`emergency.${phase}.message`)}
      >
        <Inline gap={8} justify="center">
          {!isStopped && <Spinner />}
          {state.status === 'retrying' && (
            <Text variant="secondary">{t('emergency.retrying')}</Text>
          )}
          {isStopped && (
            <Text variant="secondaryStrong" align="center">
              {state.error ? formatError(state.error) : t('emergency.paused')}
            </Text>
          )}
        </Inline>
      </EmptyState>
    </Screen>
  );
}
