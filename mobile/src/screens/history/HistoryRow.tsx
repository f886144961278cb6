import { useNavigation } from '@react-navigation/native';
import { formatSiteTime, getEventSubtitle, isIncidentEvent, type SystemEvent } from '@vakta/core';
import { memo } from 'react';
import { EventRow } from '../../components';
import { useLanguage } from '../../hooks';
import { AlarmActions } from './AlarmActions';

interface HistoryRowProps {
  event: SystemEvent;
  timeZone: string;
}

export const HistoryRow = memo(function HistoryRow({ event, timeZone }: HistoryRowProps) {
  const navigation = useNavigation();
  const language = useLanguage();
  const isAlarm = isIncidentEvent(event);
  const openIncident = () =>
    navigation.navigate('Incident', { systemId: event.systemId, incidentId: event.id });

  return (
    <>
      <EventRow
        event={event}
        time={formatSiteTime(event.createdAt, timeZone)}
        subtitle={getEventSubtitle(event, language, timeZone)}
        onPress={isAlarm ? openIncident : undefined}
      />
      {isAlarm && <AlarmActions event={event} />}
    </>
  );
});
