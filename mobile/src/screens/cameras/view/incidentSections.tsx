import { useNavigation } from '@react-navigation/native';
import { ResolutionSummary } from '../../incident/details/ResolutionSummary';
import { IncidentActions } from '../../incident/IncidentActions';
import { IncidentHeader } from '../../incident/IncidentHeader';
import { useIncident } from '../../incident/useIncident';

/** The alarm's kind, as a link to the incident. */
export function IncidentHeading({ incidentId }: { incidentId: string }) {
  const navigation = useNavigation();
  const { summary } = useIncident(incidentId);
  if (!summary) return null;
  const params = { systemId: summary.systemId, incidentId };
  return (
    <IncidentHeader
      summary={summary}
      onPress={() => navigation.navigate('Incident', params, { pop: true })}
    />
  );
}

export function IncidentResponse({ incidentId }: { incidentId: string }) {
  const { summary, incident } = useIncident(incidentId);
  if (!summary) return null;
  const { resolvedAt, resolvedByName } = summary;
  return (
    <>
      {resolvedAt && <ResolutionSummary resolvedAt={resolvedAt} resolvedByName={resolvedByName} />}
      <IncidentActions summary={summary} incident={incident} />
    </>
  );
}
