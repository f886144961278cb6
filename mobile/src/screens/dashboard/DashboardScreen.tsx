import { useEffect, useRef } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { Screen } from '../../components';
import { usePermission, useSystemStatus } from '../../hooks';
import { CameraStrip } from '../cameras/CameraStrip';
import { EmergencyButton } from '../emergency/EmergencyButton';
import { AttentionSummary } from '../health/AttentionSummary';
import { HealthTiles } from '../health/HealthTiles';
import { IncidentHeader } from '../incident/IncidentHeader';
import { SetupChecklist } from '../panelSettings/SetupChecklist';
import { PushNotice } from '../push/PushNotice';
import type { TabScreenProps } from '../routeTypes';
import { NextScheduleCard } from '../schedules/NextScheduleCard';
import { ArmControl } from './ArmControl';
import { DashboardHeader } from './DashboardHeader';
import { RecentEvents } from './RecentEvents';
import { UnacknowledgedIncidents } from './UnacknowledgedIncidents';

const MIN_TILES_FIRST_HEIGHT_DP = 700;

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>) {
  const { system, activeIncidents } = useSystemStatus();
  const canSendEmergency = usePermission('emergency');
  const canManageSettings = usePermission('manageSettings');
  const { height, fontScale } = useWindowDimensions();
  // Where height is scarce, the tiles move below the emergency button to keep it in view.
  const areTilesFirst =
    activeIncidents.length === 0 && height / fontScale >= MIN_TILES_FIRST_HEIGHT_DP;
  const systemId = system.id;
  const openIncident = (incidentId: string) =>
    navigation.navigate('Incident', { systemId, incidentId });

  // Brings a new alarm or entry delay into view.
  const scrollRef = useRef<ScrollView>(null);
  const alertKey = [system.entryDeadline, ...activeIncidents.map(({ id }) => id)].join('');
  useEffect(() => {
    if (alertKey) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [alertKey]);

  return (
    <Screen scrollRef={scrollRef} testID="dashboard-screen">
      <DashboardHeader onSwitchSystem={() => navigation.popTo('SystemList')} />
      {activeIncidents.map((summary) => (
        <IncidentHeader
          key={summary.id}
          summary={summary}
          onPress={() => openIncident(summary.id)}
        />
      ))}
      <ArmControl />
      {areTilesFirst && <HealthTiles />}
      {canSendEmergency && (
        <EmergencyButton onTrigger={() => navigation.navigate('Emergency', { systemId })} />
      )}
      <UnacknowledgedIncidents onOpenIncident={openIncident} />
      {!areTilesFirst && <HealthTiles />}
      <AttentionSummary />
      {canManageSettings ? <SetupChecklist /> : <PushNotice />}
      <NextScheduleCard />
      <RecentEvents
        onOpenHistory={() => navigation.navigate('History')}
        onOpenIncident={openIncident}
      />
      <CameraStrip />
    </Screen>
  );
}
