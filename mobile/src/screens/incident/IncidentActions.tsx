import type { Incident, IncidentKind, IncidentSummary } from '@vakta/core';
import { ButtonRow, Stack } from '../../components';
import { useAppSelector, usePermission } from '../../hooks';
import { selectUser } from '../../store/slices/sessionSlice';
import { EmergencyCallButton } from '../emergency/EmergencyCallButton';
import { AcknowledgeButton } from './actions/AcknowledgeButton';
import { DisarmButton } from './actions/DisarmButton';
import { EndAlarmButton } from './actions/EndAlarmButton';

const MAIN_ACTION_BY_KIND: Record<IncidentKind, 'disarm' | 'call' | 'respond'> = {
  intrusion: 'disarm',
  smoke: 'call',
  water: 'respond',
  panic: 'call',
  emergency: 'call',
};

interface IncidentActionsProps {
  summary: IncidentSummary;
  /** Absent while loading; the actions do not wait for it. */
  incident?: Incident;
}

/** The actions that the member's role allows, starting with the one that fits the kind. */
export function IncidentActions({ summary, incident }: IncidentActionsProps) {
  const userId = useAppSelector(selectUser)?.id;
  const canDisarm = usePermission('disarm');
  const canAcknowledge = usePermission('acknowledge');

  if (summary.resolvedAt) {
    return canAcknowledge && !summary.isAcknowledged ? (
      <AcknowledgeButton summary={summary} variant="filled" />
    ) : null;
  }

  const mainAction = MAIN_ACTION_BY_KIND[summary.kind];
  const isSender = summary.senderId === userId;
  const canRespond = canAcknowledge && !isSender;
  const ownAcknowledgement = incident?.acknowledgements.find((entry) => entry.userId === userId);
  return (
    <Stack key={summary.id} gap={8}>
      {mainAction === 'disarm' && canDisarm && <DisarmButton />}
      <ButtonRow>
        {mainAction === 'call' && <EmergencyCallButton kind={summary.kind} />}
        {canRespond &&
          (ownAcknowledgement?.isResponding ? (
            <AcknowledgeButton summary={summary} answer="cannotCome" />
          ) : (
            <AcknowledgeButton
              summary={summary}
              answer="onMyWay"
              variant={mainAction === 'disarm' || summary.kind === 'smoke' ? 'outline' : 'filled'}
            />
          ))}
        {mainAction !== 'call' && <EmergencyCallButton kind={summary.kind} variant="destructive" />}
        {canRespond && (!summary.isAcknowledged || !ownAcknowledgement) && (
          <AcknowledgeButton summary={summary} />
        )}
        {canDisarm && <EndAlarmButton summary={summary} isSender={isSender} />}
      </ButtonRow>
    </Stack>
  );
}
