import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Inline, Screen, ScreenBannerContext } from '../../components';
import { useAppSelector, useDataAgeLabel, useRuntime } from '../../hooks';
import { selectPollState, SYSTEM_LIST_POLL_KEY } from '../../store/slices/connectionSlice';
import { selectSystems } from '../../store/slices/systemsSlice';
import { IncidentBanner } from '../incident/IncidentBanner';
import { InvitationList } from '../members/InvitationList';
import { VerificationPrompt } from '../members/VerificationPrompt';
import type { ScreenProps } from '../routeTypes';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { FirstLoadState } from '../shared/FirstLoadState';
import { SystemCard } from './SystemCard';

const CONNECTION_BANNER = <ConnectionBanner pollKey={SYSTEM_LIST_POLL_KEY} />;

export function SystemListScreen({ navigation }: ScreenProps<'SystemList'>) {
  const { t } = useTranslation();
  const { polling } = useRuntime();
  const systems = useAppSelector(selectSystems);
  const pollState = useAppSelector((state) => selectPollState(state, SYSTEM_LIST_POLL_KEY));
  const ageLabel = useDataAgeLabel(SYSTEM_LIST_POLL_KEY);
  useFocusEffect(useCallback(() => polling.subscribeToSystemList(), [polling]));
  const hasSystems = !!systems?.length;
  const openAddPanel = () => navigation.navigate('AddPanel');

  return (
    <ScreenBannerContext value={systems && CONNECTION_BANNER}>
      <Screen
        title={t('systems.list.title')}
        subtitle={hasSystems ? ageLabel : undefined}
        headerRight={
          <Inline gap={8}>
            <IconButton
              icon="user"
              variant="surface"
              label={t('systems.settings.Profile.title')}
              onPress={() => navigation.navigate('Profile')}
            />
            {hasSystems && (
              <IconButton
                icon="plus"
                variant="filled"
                label={t('systems.list.add')}
                onPress={openAddPanel}
              />
            )}
          </Inline>
        }
      >
        {systems?.flatMap(({ id: systemId, name, timeZone, activeIncidents }) =>
          activeIncidents.map((incident) => (
            <IncidentBanner
              key={incident.id}
              summary={incident}
              systemName={name}
              timeZone={timeZone}
              onPress={() => navigation.navigate('Incident', { systemId, incidentId: incident.id })}
            />
          )),
        )}
        <InvitationList />
        {!systems && <FirstLoadState pollKey={SYSTEM_LIST_POLL_KEY} />}
        {systems?.length === 0 && (
          <EmptyState
            icon="shield"
            title={t('systems.list.emptyTitle')}
            message={t('systems.list.emptyMessage')}
            actionLabel={t('systems.list.addFirst')}
            onAction={openAddPanel}
          />
        )}
        {systems?.map((system) => (
          <SystemCard
            key={system.id}
            system={system}
            isLastKnown={pollState !== 'current'}
            onPress={() => navigation.navigate('System', { systemId: system.id })}
          />
        ))}
        {systems && <VerificationPrompt />}
      </Screen>
    </ScreenBannerContext>
  );
}
