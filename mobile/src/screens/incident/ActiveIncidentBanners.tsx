import { StackActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useSystemStatus } from '../../hooks';
import { IncidentBanner } from './IncidentBanner';

/**
 * One banner for the active incidents that the screen does not show itself. With several, it
 * opens the Dashboard, which lists them all.
 */
export function ActiveIncidentBanners() {
  const navigation = useNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  const { system, activeIncidents } = useSystemStatus();
  const shownIncidentId = (route.params as { incidentId?: string } | undefined)?.incidentId;
  const incidents = activeIncidents.filter(({ id }) => id !== shownIncidentId);
  const summary = incidents.at(-1);
  if (!summary || !isFocused || route.name === 'Dashboard') return null;

  const systemId = system.id;
  const otherCount = incidents.length - 1;
  return (
    <View style={{ paddingTop: 8 }}>
      <IncidentBanner
        summary={summary}
        timeZone={system.timeZone}
        otherCount={otherCount}
        onPress={() =>
          otherCount > 0
            ? navigation.dispatch(StackActions.popTo('System', { systemId, screen: 'Dashboard' }))
            : navigation.navigate('Incident', { systemId, incidentId: summary.id })
        }
      />
    </View>
  );
}
