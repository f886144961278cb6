import { useTranslation } from 'react-i18next';
import { Screen, Text, useIsLargeText } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectUser } from '../../store/slices/sessionSlice';
import { CameraPreview } from '../cameras/CameraPreview';
import { SharePositionButton } from '../emergency/SharePositionButton';
import type { ScreenProps } from '../routeTypes';
import { QueryFallback } from '../shared/QueryFallback';
import { ContactRecipientList, MemberRecipientList } from './details/RecipientLists';
import { ResolutionSummary } from './details/ResolutionSummary';
import { ResponseSummary } from './details/ResponseSummary';
import { SenderPosition } from './details/SenderPosition';
import { TriggerList } from './details/TriggerList';
import { IncidentActions } from './IncidentActions';
import { IncidentHeader } from './IncidentHeader';
import { useIncident } from './useIncident';

export function IncidentScreen({ navigation, route }: ScreenProps<'Incident'>) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const userId = useAppSelector(selectUser)?.id;
  const { summary, incident, error, refetch } = useIncident(route.params.incidentId);
  const requestState = (!!error || !incident) && <QueryFallback error={error} onRetry={refetch} />;
  if (!summary) return <Screen onBack={navigation.goBack}>{requestState}</Screen>;

  const { kind, resolvedAt } = summary;
  const isSender = summary.senderId === userId;
  const advice = !resolvedAt && (
    <Text variant="bodyStrong" style={{ paddingHorizontal: 4 }}>
      {t(`incident.advice.${isSender ? 'sender' : kind}`)}
    </Text>
  );
  return (
    <Screen onBack={navigation.goBack} testID="incident-screen">
      <IncidentHeader summary={summary} />
      {resolvedAt && (
        <ResolutionSummary resolvedAt={resolvedAt} resolvedByName={summary.resolvedByName} />
      )}
      {/* In large text, the advice would push the main action off the screen. */}
      {!isLargeText && advice}
      <IncidentActions summary={summary} incident={incident} />
      {isLargeText && advice}
      {/* Content that arrives later stays below the actions, so that no button moves. */}
      {incident && !resolvedAt && (
        <>
          <ResponseSummary incident={incident} />
          {incident.position && <SenderPosition position={incident.position} isSender={isSender} />}
          {isSender && <SharePositionButton incident={incident} />}
        </>
      )}
      <CameraPreview deviceId={summary.triggers[0]?.deviceId} incidentId={summary.id} />
      {kind !== 'emergency' && <TriggerList summary={summary} />}
      {incident && <MemberRecipientList incident={incident} />}
      {incident && <ContactRecipientList incident={incident} />}
      {requestState}
    </Screen>
  );
}
